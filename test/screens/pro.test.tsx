import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import { buildHistoryEntries, buildProEntries } from "@/dev/data/storedEntries";
import {
  FAKE_MODE_KEY,
  FAKE_PURCHASE_KEY,
  PENDING_APPROVAL_MS,
  SLOW_RESPONSE_MS,
} from "@/dev/fakes/createFakeEntitlementService";
import { OFFER_TIMEOUT_MS } from "@/hooks/useOffer";

import {
  advanceTime,
  expectFieldText,
  expectTexts,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";

async function openProScreen(mode) {
  const app = await launchApp({ [FAKE_MODE_KEY]: mode });
  await pressControls("FMEA, Pro");
  return app;
}

test("Home locks ten tools for a free user", async () => {
  await launchApp();

  expect(screen.getAllByLabelText(/, Pro$/)).toHaveLength(10);
});

test("a started trial opens the tool", async () => {
  await openProScreen("ok");

  await pressControls("Start trial");

  expectTexts("Failure mode 1");
});

test("Pro holds after a restart while the store is unreachable", async () => {
  const app = await openProScreen("ok");
  await pressControls("Start trial");
  app.storage.entries.set(FAKE_MODE_KEY, "unreachable");

  await restartApp(app);
  await pressControls("FMEA");

  expectTexts("Failure mode 1");
});

test("a refused purchase stays on the Pro screen with a message", async () => {
  await openProScreen("refused");

  await pressControls("Start trial");

  expectTexts("FMEA is part of Pro", "The store declined the purchase");
});

test.each([
  ["before", 0, "Waiting for approval or payment"],
  ["after", PENDING_APPROVAL_MS, "Failure mode 1"],
])(
  "a pending purchase %s its approval",
  async (_name, durationMs, expectedText) => {
    await openProScreen("pending");

    await pressControls("Start trial");
    await advanceTime(durationMs);

    expectTexts(expectedText);
  },
);

test("an approval while Terms is open leaves no Pro screen behind the tool", async () => {
  await openProScreen("pending");
  await pressControls("Start trial", "Terms");
  await advanceTime(PENDING_APPROVAL_MS);

  await pressControls("Back", "Back");

  expectTexts("Is your process capable?");
});

test("a slow offer appears when it arrives", async () => {
  await openProScreen("slow");

  await advanceTime(SLOW_RESPONSE_MS);

  expectTexts("€4.99 a month");
});

describe("an offer that exceeds the timeout", () => {
  beforeEach(async () => {
    const { services } = await launchApp();
    jest
      .spyOn(services.entitlementService, "getOffer")
      .mockReturnValueOnce(new Promise(() => undefined));
    await pressControls("FMEA, Pro");
    await advanceTime(OFFER_TIMEOUT_MS);
  });

  test("shows the store as unavailable", () => {
    expectTexts("Store unavailable — try again when online");
  });

  test("loads on Retry", async () => {
    await pressControls("Retry");

    expectTexts("€4.99 a month");
  });
});

test("Restore without a purchase says so", async () => {
  await openProScreen("ok");

  await pressControls("Restore");

  expectTexts("Nothing to restore");
});

test("Restore purchases in Settings finds a purchase from another device", async () => {
  const { storage } = await launchApp();
  storage.entries.set(FAKE_PURCHASE_KEY, buildProEntries()[FAKE_PURCHASE_KEY]);

  await pressControls("Settings", "Restore purchases");

  expectTexts("All 15 tools are unlocked.");
});

describe("when Pro lapses with a form open", () => {
  beforeEach(async () => {
    await launchApp(buildProEntries(Date.now() + millisecondsInDay));
    await pressControls("Sample size", "Use sample data");
    jest.setSystemTime(Date.now() + 5 * millisecondsInDay);
  });

  test.each([[["Calculate"]], [["Back", "Recent: Sample size"]]])(
    "%j opens the Pro screen",
    async (labels) => {
      await pressControls(...labels);

      expectTexts("Sample size is part of Pro");
    },
  );
});

describe("a saved Pro result after Pro has lapsed", () => {
  const shareText = jest.fn(async () => undefined);

  beforeEach(async () => {
    await launchApp(
      {
        ...buildProEntries(0),
        ...buildHistoryEntries(
          [INPUT_GENERATORS.sampleSize.runSample()],
          new Date(),
        ),
      },
      { shareText },
    );
    await pressControls("History", /^Coating thickness/);
  });

  test("opens and shares", async () => {
    await pressControls("Share as text");

    expect(shareText.mock.lastCall[0].message).toContain("Measure 62 parts");
  });

  test("can be edited only after subscribing", async () => {
    await pressControls("Edit inputs", "Subscribe");

    expectFieldText("Margin E", "0.5");
  });
});
