import { fireEvent, screen } from "@testing-library/react-native";

import { buildSettingsEntry } from "@/dev/data/storedEntries";

import {
  advanceTime,
  countHistoryRows,
  expectFieldText,
  expectTexts,
  fillFields,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";

const listSummaries = ({ stores }) => stores.history.getState().summaries;

test("a result reopens from History after a restart", async () => {
  const app = await launchApp();
  await pressControls("Try a sample");

  await restartApp(app);
  await pressControls("History", /^Bore Ø25/);

  expectTexts("Tight enough, but running high");
});

test("shared text contains the verdict and the inputs", async () => {
  const shareText = jest.fn(async () => undefined);
  await launchApp({}, { shareText });

  await pressControls("Try a sample", "Share as text");

  expect(shareText.mock.calls[0][0].message).toMatch(
    /^Cp\/Cpk: Bore Ø25.*Cpk 1\.20: Marginal.*\(LSL\): 24\.950.*25\.013 {2}25\.028/s,
  );
});

test("Edit inputs loads a saved result into the form", async () => {
  await launchApp();

  await pressControls(
    "Try a sample",
    "Back",
    "History",
    /^Bore Ø25/,
    "Edit inputs",
  );

  expectFieldText("Lower (LSL)", "24.950");
});

test("figures use the device's decimal mark", async () => {
  await launchApp({}, { decimalMark: "," });

  await pressControls("Try a sample");

  expectTexts("Cpk is between 1,01 and 1,38 (95% confidence).");
});

describe("saving", () => {
  test("a double tap on Calculate saves one record", async () => {
    const app = await launchApp();
    await pressControls("New study", "Use sample data");
    const button = screen.getByLabelText("Calculate");

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(listSummaries(app)).toHaveLength(1);
  });

  test("10 and 10.0 are the same input", async () => {
    const app = await launchApp();
    await pressControls("New study");
    fillFields({ Measurements: "9.8 10", "Upper (USL)": "11" });
    await pressControls("Calculate", "Edit inputs");

    fillFields({ Measurements: "9.80, 10.0" });
    await pressControls("Calculate");

    expect(listSummaries(app)).toHaveLength(1);
  });

  test("edited sample data is not a sample", async () => {
    const app = await launchApp();
    await pressControls(
      "New study",
      "Use sample data",
      "Calculate",
      "Edit inputs",
    );

    fillFields({ "Upper (USL)": "25.06" });
    await pressControls("Calculate");

    expect(listSummaries(app).map(({ isSample }) => isSample)).toEqual([
      false,
      true,
    ]);
  });

  test("a full disk shows the result as not saved", async () => {
    const { storage } = await launchApp();
    storage.remainingWriteCount = 0;

    await pressControls("Try a sample");

    expectTexts("This result is not saved", "Tight enough, but running high");
  });

  test("Retry saves the result once the disk has space", async () => {
    const app = await launchApp();
    app.storage.remainingWriteCount = 0;
    await pressControls("Try a sample");

    app.storage.remainingWriteCount = Infinity;
    await pressControls("Retry");
    await restartApp(app);
    await pressControls("History");

    expect(countHistoryRows()).toBe(1);
  });
});

describe("review prompt", () => {
  test.each([
    ["on leaving the fourth result", 3, false, ["Try a sample", "Back"], 0],
    ["while the fifth result is open", 4, false, ["Try a sample"], 0],
    ["on leaving the fifth result", 4, false, ["Try a sample", "Back"], 1],
    [
      "across the fifth and sixth results",
      4,
      false,
      ["Try a sample", "Back", "Try a sample", "Back"],
      1,
    ],
    ["while offline", 4, true, ["Try a sample", "Back"], 0],
    [
      "after a failed calculation",
      9,
      false,
      ["New study", "Calculate", "Back"],
      0,
    ],
  ])(
    "request count %s",
    async (_name, successfulCalcCount, isOffline, labels, expectedCount) => {
      const requestReview = jest.fn(async () => undefined);
      await launchApp(buildSettingsEntry({ successfulCalcCount }), {
        requestReview,
        isOffline: async () => isOffline,
      });

      await pressControls(...labels);

      expect(requestReview).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
