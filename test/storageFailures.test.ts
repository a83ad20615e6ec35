import { buildSettingsEntry } from "@/dev/data/storedEntries";
import { createNodeServices } from "@/dev/fakes/createNodeServices";
import { MemoryStorage } from "@/dev/fakes/memoryStorage";
import { createStores, loadLaunchState } from "@/stores/createStores";

import {
  buildLotEntries,
  createRun,
  listTitles,
  openHistory,
} from "./support/historyDriver";

const ENTRIES = buildLotEntries(3);
const FIRST_SUMMARY_KEY = Object.keys(ENTRIES).find((key) =>
  key.startsWith("calculation-summary/"),
);

/** Restarts, and returns each record's title with the label in its payload. */
async function readRecords(storage) {
  storage.remainingWriteCount = Infinity;
  const { summaries, readPayload } = (await openHistory(storage)).getState();
  return Promise.all(
    summaries.map(async ({ id, title }) => [
      title,
      (await readPayload(id)).value?.label,
    ]),
  );
}

const OPERATIONS = {
  save: (state) => state.saveCalculation(createRun("New"), "New"),
  rename: (state) =>
    state.updateCalculation(state.summaries[0].id, { title: "Renamed" }),
  star: (state) =>
    state.updateCalculation(state.summaries[0].id, { isFavorite: true }),
  delete: (state) => state.deleteCalculation(state.summaries[0].id),
  deleteAll: (state) => state.deleteAllCalculations(),
};

describe.each([
  ["save", 0, ["Lot 1", "Lot 2", "Lot 3"]],
  ["save", 1, ["Lot 1", "Lot 2", "Lot 3"]],
  ["rename", 0, ["Lot 1", "Lot 2", "Lot 3"]],
  ["star", 0, ["Lot 1", "Lot 2", "Lot 3"]],
  ["delete", 0, ["Lot 1", "Lot 2", "Lot 3"]],
  ["delete", 1, ["Lot 2", "Lot 3"]],
  ["deleteAll", 0, ["Lot 1", "Lot 2", "Lot 3"]],
  ["deleteAll", 1, ["Lot 2", "Lot 3"]],
  ["deleteAll", 2, ["Lot 3"]],
  ["deleteAll", 3, []],
  ["deleteAll", 4, []],
  ["deleteAll", 5, []],
])(
  "%s failing after %i writes",
  (operationName, writeCount, expectedTitles) => {
    async function runOperation() {
      const storage = new MemoryStorage(ENTRIES);
      const history = await openHistory(storage);
      storage.remainingWriteCount = writeCount;
      await Promise.allSettled([OPERATIONS[operationName](history.getState())]);
      return { storage, history };
    }

    test("leaves each record whole or absent after a restart", async () => {
      const { storage } = await runOperation();

      expect(await readRecords(storage)).toEqual(
        expectedTitles.map((title) => [title, title]),
      );
    });

    test("leaves no orphaned payload after a restart", async () => {
      const { storage } = await runOperation();
      await readRecords(storage);

      expect(storage.entries.size).toBe(2 * expectedTitles.length);
    });

    test("lists only the records that storage holds", async () => {
      expect(listTitles((await runOperation()).history)).toEqual(
        expectedTitles,
      );
    });
  },
);

describe.each([
  ["malformed JSON", "{"],
  ["a JSON null", "null"],
  ["a missing field", '{"schemaVersion":1,"id":"x"}'],
  [
    "a newer schemaVersion",
    ENTRIES[FIRST_SUMMARY_KEY].replace(
      '"schemaVersion":1',
      '"schemaVersion":2',
    ),
  ],
])("a summary with %s", (_name, text) => {
  const entries = { ...ENTRIES, [FIRST_SUMMARY_KEY]: text };

  test("hides only itself", async () => {
    const history = await openHistory(new MemoryStorage(entries));

    expect(history.getState()).toMatchObject({
      summaries: [{ title: "Lot 2" }, { title: "Lot 3" }],
      unreadableCount: 1,
    });
  });

  test("stays in storage with its payload after a load and a save", async () => {
    const storage = new MemoryStorage(entries);

    await (
      await openHistory(storage)
    )
      .getState()
      .saveCalculation(createRun(), "New");

    expect(Object.fromEntries(storage.entries)).toMatchObject(entries);
  });
});

test("a failed star is not shown as a favourite", async () => {
  const history = await openHistory(
    Object.assign(new MemoryStorage(ENTRIES), { remainingWriteCount: 0 }),
  );

  await Promise.allSettled([OPERATIONS.star(history.getState())]);

  expect(history.getState().summaries[0].isFavorite).toBe(false);
});

test("history loads on retry after a failed read", async () => {
  const storage = Object.assign(new MemoryStorage(ENTRIES), {
    isReadFailing: true,
  });
  const history = await openHistory(storage);

  storage.isReadFailing = false;
  await history.getState().loadHistory();

  expect(listTitles(history)).toEqual(["Lot 1", "Lot 2", "Lot 3"]);
});

test("a failed settings read does not lead to a write of defaults", async () => {
  const storage = Object.assign(
    new MemoryStorage(
      buildSettingsEntry({ decimals: 5, successfulCalcCount: 7 }),
    ),
    { isReadFailing: true },
  );
  const stores = createStores(createNodeServices({ storage }));
  await loadLaunchState(stores);

  storage.isReadFailing = false;
  await stores.settings.getState().countCalculation();

  expect(JSON.parse(storage.entries.get("settings"))).toMatchObject({
    decimals: 5,
    successfulCalcCount: 8,
  });
});

test("settings with a newer schemaVersion are not overwritten", async () => {
  const text = '{"schemaVersion":2}';
  const storage = new MemoryStorage({ settings: text });

  await createStores(createNodeServices({ storage }))
    .settings.getState()
    .changeSettings({ decimals: 3 });

  expect(storage.entries.get("settings")).toBe(text);
});
