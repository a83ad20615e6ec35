import { fireEvent, screen } from "@testing-library/react-native";

import { buildHistoryEntries } from "@/dev/data/storedEntries";

import {
  advanceTime,
  countHistoryRows,
  expectTexts,
  fillFields,
  launchApp,
  pressControls,
  restartApp,
} from "../support/appDriver";
import { buildLotEntries, createRun } from "../support/historyDriver";

async function openHistoryTab(entries) {
  const app = await launchApp(entries);
  await pressControls("History");
  return app;
}

test("groups rows by day", async () => {
  await openHistoryTab(buildLotEntries(8));

  expectTexts("Today", "Yesterday", "Thu 7 Jan 2027");
});

test.each(["PIECE", "o25"])(
  "the search %j ignores case and accents",
  async (query) => {
    await openHistoryTab(
      buildHistoryEntries(
        [createRun("Pièce Ø25"), createRun("Shaft")],
        new Date(),
      ),
    );

    fillFields({ "Search by title": query });

    expect(screen.getByLabelText(/^Options for/)).toHaveAccessibleName(
      "Options for Pièce Ø25",
    );
  },
);

test("Clear search restores the list", async () => {
  await openHistoryTab(buildLotEntries(2));
  fillFields({ "Search by title": "gasket" });

  await pressControls("Clear search");

  expect(countHistoryRows()).toBe(2);
});

test("a new title survives a restart", async () => {
  const app = await openHistoryTab(buildLotEntries(1));
  await pressControls("Options for Lot 1", "Rename");
  fillFields({ Title: "**=Shaft** <b>" });
  await pressControls("Save");

  await restartApp(app);
  await pressControls("History");

  expectTexts("**=Shaft** <b>");
});

test("Undo restores a deleted record", async () => {
  await openHistoryTab(buildLotEntries(1));

  await pressControls("Options for Lot 1", "Delete", "Undo", /^Lot 1/);

  expectTexts("What to do next");
});

test("a screen reader deletes a row through its accessibility action", async () => {
  await openHistoryTab(buildLotEntries(2));

  fireEvent(screen.getByLabelText(/^Lot 1/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTime();

  expect(countHistoryRows()).toBe(1);
});

test("counts unreadable records in a notice", async () => {
  await openHistoryTab({
    ...buildLotEntries(1),
    "calculation-summary/corrupt": "{",
  });

  expectTexts("1 saved result can’t be read");
});

test("explains a payload of the wrong shape", async () => {
  const entries = buildLotEntries(1);
  const payloadKey = Object.keys(entries).find((key) =>
    key.startsWith("calculation-payload/"),
  );
  await openHistoryTab({
    ...entries,
    [payloadKey]: '{"schemaVersion":1,"label":"","inputs":{},"outputs":{}}',
  });

  await pressControls(/^Lot 1/);

  expectTexts("This result can’t be read");
});
