import { fireEvent, screen } from "@testing-library/react-native";

import { buildProEntries } from "@/dev/data/storedEntries";

import {
  advanceTime,
  expectFieldText,
  expectTexts,
  fillFields,
  launchApp,
  pressControls,
} from "../support/appDriver";

async function openTool(name, clipboardText = "") {
  await launchApp(buildProEntries(), {
    readClipboard: async () => clipboardText,
  });
  await pressControls(name);
}

describe("X-bar R", () => {
  test("resizing keeps the hidden cells", async () => {
    await openTool("X-bar R");
    fillFields({ "Subgroup 1, value 5": "9.8" });

    await pressControls("Decrease subgroup size", "Increase subgroup size");

    expectFieldText("Subgroup 1, value 5", "9.8");
  });

  test("Next in the last cell adds a subgroup", async () => {
    await openTool("X-bar R");

    fireEvent(screen.getByLabelText("Subgroup 2, value 5"), "submitEditing");

    expectFieldText("Subgroup 3, value 1", "");
  });

  test("a pasted sheet sets the cells and the subgroup size", async () => {
    await openTool("X-bar R", "No\tx1\tx2\n1\t11\t12\n2\t12\t14");

    await pressControls("Paste subgroups", "Use 4 values", "Calculate");

    expectTexts("9.43 to 15.07");
  });
});

describe("Gage R&R", () => {
  test("counts the entered readings", async () => {
    await openTool("Gage R&R");

    fillFields({ "Part 1, trial 1": "20.1", "Part 2, trial 3": "0" });

    expectTexts("2 of 90 entered");
  });

  test("jumps to the operator with the first empty cell", async () => {
    await openTool("Gage R&R", "20.1\t20.2\t20.3\n".repeat(10));

    await pressControls(
      "Paste readings",
      "Use 30 values",
      "Go to the first gap",
    );

    expect(screen.getByLabelText("B")).toBeChecked();
  });

  test("refuses a paste of the wrong shape", async () => {
    await openTool("Gage R&R", "20.1\n20.2");

    await pressControls("Paste readings");

    expectTexts(/needs 10 full rows/);
  });
});

test("Pareto calculates from pasted rows", async () => {
  await openTool("Pareto", "Defect\tCount\nDent\t10\nScratch\t90\nTotal\t100");

  await pressControls("Paste categories and counts", "Calculate");

  expectTexts("1 category makes up 90%");
});

describe("fishbone", () => {
  test("a screen reader moves a cause through its accessibility action", async () => {
    await openTool("Fishbone");
    await pressControls("Use sample data");

    fireEvent(
      screen.getByLabelText("Reorder Machine cause 1"),
      "accessibilityAction",
      { nativeEvent: { actionName: "moveDown" } },
    );
    await advanceTime();

    expectFieldText("Machine cause 2", "Worn drill");
  });

  test("an added cause appears in the result", async () => {
    await openTool("Fishbone");
    await pressControls("Add a cause to Method");
    fillFields({
      "Problem statement": "Burrs",
      "Method cause 1": "Feed too high",
    });

    await pressControls("Calculate");

    expectTexts("The causes gather under Method");
  });

  test("Undo restores a deleted cause at its index", async () => {
    await openTool("Fishbone");

    await pressControls("Use sample data", "Delete Machine cause 2", "Undo");

    expectFieldText("Machine cause 2", "Spindle runout");
  });
});

test("a one-sample t test runs from summary figures", async () => {
  await openTool("Hypothesis test");
  await pressControls(/^One-sample t/, "Summary figures");
  fillFields({
    Count: "16",
    Mean: "502",
    "Std deviation": "4",
    "Target average": "500",
  });

  await pressControls("Calculate");

  expectTexts("p = 0.064", "Fail to reject the null hypothesis");
});
