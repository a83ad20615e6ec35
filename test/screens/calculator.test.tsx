import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  KeyboardController,
  useKeyboardState,
} from "react-native-keyboard-controller";

import { DRAFT_WRITE_DELAY_MS } from "@/stores/draftsStore";

import {
  advanceTime,
  expectFieldText,
  expectTexts,
  fillFields,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";

async function openStudy(measurements, serviceOverrides = {}) {
  const app = await launchApp({}, serviceOverrides);
  await pressControls("New study");
  fillFields({ Measurements: measurements });
  return app;
}

describe("list entry", () => {
  test("shows the count and range of the values", async () => {
    await openStudy("9.8, 10.1, 10.0");

    expectTexts("3 values · 9.8 to 10.1");
  });

  test("names a non-numeric token and its line", async () => {
    await openStudy("9.8, 1O.1, 10.0");

    expectTexts("“1O.1” on line 1 is not a number.");
  });

  test("rewrites ambiguous text with the chosen candidate", async () => {
    await openStudy("9,8 10,1");

    await pressControls(/2 values$/);

    expectFieldText("Measurements", "9.8\n10.1");
  });

  test("keeps an invalid token across both mode switches", async () => {
    await openStudy("9.80, abc, 10.1");

    await pressControls("Row by row", "Paste a list");

    expectFieldText("Measurements", "9.80\nabc\n10.1");
  });

  test("adds a row on Next in the last row", async () => {
    await openStudy("9.8");
    await pressControls("Row by row");

    fireEvent(screen.getByLabelText("Value 1"), "submitEditing");

    expectFieldText("Value 2", "");
  });

  test("restores a deleted row on Undo without reverting later edits", async () => {
    await openStudy("1 2 3");
    await pressControls("Row by row", "Delete value 2");
    fillFields({ "Value 1": "7" });

    await pressControls("Undo", "Paste a list");

    expectFieldText("Measurements", "7\n2\n3");
  });
});

describe("pasting", () => {
  const SHEET =
    "Bore study\nNo\tx1\tx2\n1\t9.8\t10.1\n2\t9.9\t10.2\nMean\t9.85\t10.15";

  async function pasteText(clipboardText, measurements = "") {
    await openStudy(measurements, { readClipboard: async () => clipboardText });
    await pressControls("Paste Measurements");
  }

  test("inserts only the readings of a sheet", async () => {
    await pasteText(SHEET);
    await pressControls("Use 4 values");

    expectFieldText("Measurements", "9.8  10.1\n9.9  10.2");
  });

  test("sets the subgroup size from the selected columns", async () => {
    await pasteText(SHEET);
    await pressControls("Use 4 values");

    expectTexts("2 subgroups of 2");
  });

  test("follows a changed column selection", async () => {
    await pasteText(SHEET);
    await pressControls("Column x1", "Use 2 values");

    expectFieldText("Measurements", "10.1\n10.2");
  });

  test("fills an empty label with the heading of text that arrives in an empty field", async () => {
    await openStudy("Diameter\n9.8\n10.1");

    expectFieldText("Label (optional)", "Diameter");
  });

  test("restores removed heading lines on Undo", async () => {
    await pasteText("Diameter\n9.8\n10.1");
    await pressControls("Undo leaving out lines");

    expectFieldText("Measurements", "Diameter\n9.8\n10.1");
  });

  test("restores replaced values on Undo", async () => {
    await pasteText("9.8\n10.1", "1 2 3");
    await pressControls("Undo");

    expectFieldText("Measurements", "1 2 3");
  });

  test("inserts the chosen interpretation of an ambiguous column", async () => {
    await pasteText("74,030\n74,002");
    await pressControls(/^74\.030/);

    expectFieldText("Measurements", "74.030\n74.002");
  });

  test("refuses 10 MB without changing the field", async () => {
    await pasteText("9.8\n".repeat(2_500_000), "1 2 3");

    expectTexts(/too much text/, "3 values · 1 to 3");
  });
});

describe("validation", () => {
  test("saves nothing for invalid input", async () => {
    const { stores } = await openStudy("9.8 10.1");

    await pressControls("Calculate");

    expect(stores.history.getState().summaries).toEqual([]);
  });

  test("clears an error when its field is corrected", async () => {
    await openStudy("9.8 10.1");
    await pressControls("Calculate");
    const error = screen.getByText(
      "Enter a lower limit, an upper limit or both.",
    );

    fillFields({ "Upper (USL)": "11" });

    expect(error).not.toBeOnTheScreen();
  });
});

describe("drafts", () => {
  test.each(["Reset", "Use sample data"])("Undo reverts %s", async (label) => {
    await openStudy("9.8 10.1");

    await pressControls(label, "Undo");

    expectFieldText("Measurements", "9.8 10.1");
  });

  test("survive leaving the screen", async () => {
    await openStudy("9.8 10.");

    await pressControls("Back", "New study");

    expectFieldText("Measurements", "9.8 10.");
  });

  test("survive a kill after the write delay", async () => {
    const app = await openStudy("9.8 10.");
    await advanceTime(DRAFT_WRITE_DELAY_MS);

    await restartApp(app);
    await pressControls("New study");

    expectFieldText("Measurements", "9.8 10.");
  });

  test("are written as soon as the app leaves the foreground", async () => {
    AppState.addEventListener.mockClear();
    const { storage } = await openStudy("9.8 10.");

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener("background"),
      ),
    );

    expect(storage.entries.get("draft/capability")).toContain("9.8 10.");
  });

  test("report a failed write", async () => {
    const { storage } = await openStudy("9.8");
    storage.remainingWriteCount = 0;

    await advanceTime(DRAFT_WRITE_DELAY_MS);

    expectTexts("This form is not being saved");
  });
});

describe("keyboard bar", () => {
  const setKeyboardVisible = (isVisible) =>
    useKeyboardState.mockImplementation((selector) => selector({ isVisible }));

  beforeEach(async () => {
    setKeyboardVisible(true);
    await openStudy("-1 -2");
    fireEvent(screen.getByLabelText("Lower (LSL)"), "focus");
    fillFields({ "Lower (LSL)": "5" });
  });

  afterEach(() => setKeyboardVisible(false));

  test("negates the focused field", async () => {
    await pressControls("Change sign");

    expectFieldText("Lower (LSL)", "-5");
  });

  test("moves to the next field", async () => {
    await pressControls("Next");

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("next");
  });

  test("calculates on the first tap", async () => {
    await pressControls("Calculate");

    expectTexts("What to do next");
  });
});
