import { screen } from "@testing-library/react-native";

import { buildProEntries } from "@/dev/data/storedEntries";
import { MemoryStorage } from "@/dev/fakes/memoryStorage";

import {
  countHistoryRows,
  expectTexts,
  fillFields,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";

const EMPTY_HISTORY_TEXT = "No calculations yet — run a tool to see it here.";

function expectLabels(...labels) {
  for (const label of labels)
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

async function runTool(toolName, fields) {
  await pressControls(toolName);
  fillFields(fields);
  await pressControls("Calculate");
}

const CAPABILITY_FIELDS = {
  Measurements: "9.8, 10.1, 10.0, 9.9, 10.2",
  "Lower (LSL)": "9",
  "Upper (USL)": "11",
};
const OEE_FIELDS = {
  "Planned time (min)": "480",
  "Downtime (min)": "60",
  "Ideal cycle time": "0.5",
  "Total count": "700",
  "Good count": "665",
};

describe("check 1, empty history", () => {
  let getOffer;

  beforeEach(async () => {
    const { services } = await launchApp({}, { storage: new MemoryStorage() });
    getOffer = jest.spyOn(services.entitlementService, "getOffer");
    await pressControls("Next", "Next", "Start", "History");
  });

  test("History shows its empty state after onboarding", () => {
    expectTexts(EMPTY_HISTORY_TEXT);
  });

  test("no paywall requested an offer", () => {
    expect(getOffer).not.toHaveBeenCalled();
  });
});

test("check 2, Cp/Cpk: five values show four indices and a band", async () => {
  await launchApp();

  await runTool("Cp/Cpk", CAPABILITY_FIELDS);

  expectLabels(
    /^Cp 1\.88,/,
    "Cpk 1.88, Short term · excellent",
    /^Pp 2\.11,/,
    /^Ppk 2\.11,/,
  );
});

test("check 3, I-MR: point 11 is flagged under R1", async () => {
  await launchApp();

  await runTool("I-MR", { Measurements: "10,10,10,10,10,10,10,10,10,10,25" });

  expectLabels(/^Individual values.*R1, beyond a limit: point 11\./);
  expectTexts("I chart: R1, beyond a limit", /^Point 11\. Usually a one-off/);
});

describe("check 4, AQL", () => {
  test("a lot of 500 shows its plan on the form", async () => {
    await launchApp();
    await pressControls("AQL", "II", "1.0", "Normal");

    fillFields({ "Lot size": "500" });

    expectLabels(
      "Inspect 50, of 500",
      "Accept (Ac) 1, or fewer",
      "Reject (Re) 2, or more",
    );
  });

  test("2 defects reject the lot under code letter H", async () => {
    await launchApp();

    await runTool("AQL", { "Lot size": "500", "Defects found": "2" });

    expectTexts("Reject", "H");
  });
});

test("check 5, OEE: the factors give 69.27%", async () => {
  await launchApp();

  await runTool("OEE", OEE_FIELDS);

  expectTexts("69.27%");
  expectLabels(/Availability 87\.50%; Performance 83\.33%; Quality 95\.00%/);
});

test("check 6, sigma conversion: 3.4 DPMO is 6σ with the shift", async () => {
  await launchApp();

  await runTool("Sigma", { "Defects per million opportunities": "3.4" });

  expectTexts("6.00σ");
});

test("check 7, duplicate prevention: the same OEE inputs keep one record", async () => {
  await launchApp();
  await runTool("OEE", OEE_FIELDS);

  await pressControls("Edit inputs", "Calculate", "Back", "Back", "History");

  expect(countHistoryRows()).toBe(1);
});

describe("check 8, favourite", () => {
  beforeEach(async () => {
    await launchApp();
    await pressControls(
      "Try a sample",
      "Add to Favorites",
      "Back",
      "Favorites",
    );
  });

  test("a starred result is listed", () => {
    expect(countHistoryRows()).toBe(1);
  });

  test("an unstarred result is removed", async () => {
    await pressControls(/^Bore Ø25/, "Remove from Favorites", "Back");

    expectTexts("Nothing starred yet");
  });
});

describe("check 9, locked tool", () => {
  beforeEach(async () => {
    await launchApp();
    await pressControls("FMEA, Pro");
  });

  test("the Pro screen names FMEA and the local price", () => {
    expectTexts("FMEA is part of Pro", "€4.99 a month");
  });

  test("Close returns to Home", async () => {
    await pressControls("Close");

    expectTexts("Is your process capable?");
  });
});

describe("check 10, offline", () => {
  beforeEach(() => launchApp({}, { isOffline: async () => true }));

  test("Cp/Cpk works", async () => {
    await runTool("Cp/Cpk", CAPABILITY_FIELDS);

    expectTexts("1.88");
  });

  test("AQL works", async () => {
    await runTool("AQL", { "Lot size": "500", "Defects found": "0" });

    expectTexts("Accept");
  });

  test("the Pro screen says that the store is unavailable", async () => {
    await pressControls("FMEA, Pro");

    expectTexts("Store unavailable — try again when online");
  });
});

test("check 11, FMEA: RPN 160 ranks above RPN 36, and both are priorities", async () => {
  async function enterRow(rowNumber, mode, ratings) {
    fillFields({ [`Failure mode ${rowNumber}`]: mode });
    for (const [name, rating] of Object.entries(ratings)) {
      await pressControls(
        `${name} of failure mode ${rowNumber}: not rated`,
        new RegExp(`^${rating} · `),
      );
    }
  }
  await launchApp(buildProEntries());
  await pressControls("FMEA", "Add a failure mode");
  await enterRow(1, "Loose wire", { Severity: 9, Occurrence: 2, Detection: 2 });
  await enterRow(2, "Leak", { Severity: 8, Occurrence: 5, Detection: 4 });

  await pressControls("Calculate");

  expect(
    screen
      .getAllByText(/^(RPN \d+$|Priority:)/)
      .map(({ props }) => props.children),
  ).toEqual([
    "RPN 160",
    "Priority: RPN of 100 or more",
    "RPN 36",
    "Priority: severity 9",
  ]);
});

test("check 12, delete: a deleted record is absent after a restart", async () => {
  const app = await launchApp();
  await pressControls(
    "Try a sample",
    "Back",
    "History",
    /^Options for/,
    "Delete",
  );

  await restartApp(app);
  await pressControls("History");

  expectTexts(EMPTY_HISTORY_TEXT);
});
