import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import { createNodeServices } from "@/dev/fakes/createNodeServices";
import { MemoryStorage } from "@/dev/fakes/memoryStorage";
import {
  buildLotEntries,
  createRun,
  listTitles,
  openHistory,
} from "@/test/support/historyDriver";

import { createStores } from "./createStores";

async function saveRuns(...runs) {
  const history = await openHistory(new MemoryStorage());
  for (const run of runs)
    await history.getState().saveCalculation(run, "Title");
  return history.getState().summaries;
}

test("repeated inputs keep one record", async () => {
  expect(await saveRuns(createRun(), createRun())).toHaveLength(1);
});

test("another order of values adds a record", async () => {
  expect(
    await saveRuns(
      createRun("", { values: [1, 2, 4] }),
      createRun("", { values: [2, 1, 4] }),
    ),
  ).toHaveLength(2);
});

test("another label adds a record", async () => {
  expect(await saveRuns(createRun("Lot A"), createRun("Lot B"))).toHaveLength(
    2,
  );
});

test("only the tool's most recent record counts as a duplicate", async () => {
  expect(
    await saveRuns(createRun("Lot A"), createRun("Lot B"), createRun("Lot A")),
  ).toHaveLength(3);
});

test("a bumped record moves above a newer record of another tool", async () => {
  const summaries = await saveRuns(
    createRun(),
    INPUT_GENERATORS.oee.runSample(),
    createRun(),
  );

  expect(summaries.map(({ toolId }) => toolId)).toEqual(["capability", "oee"]);
});

test("a bumped record changes only its updatedAt", async () => {
  const getCurrentTime = jest.fn(() => new Date("2027-01-01T00:00:00.000Z"));
  const history = await openHistory(new MemoryStorage(), { getCurrentTime });
  const id = await history.getState().saveCalculation(createRun(), "Title");
  await history
    .getState()
    .updateCalculation(id, { title: "Renamed", isFavorite: true });
  const [summary] = history.getState().summaries;

  getCurrentTime.mockReturnValue(new Date("2027-01-02T00:00:00.000Z"));
  await history.getState().saveCalculation(createRun(), "Title");

  expect(history.getState().summaries).toEqual([
    { ...summary, updatedAt: "2027-01-02T00:00:00.000Z" },
  ]);
});

test("a duplicate saved before history has loaded keeps one record", async () => {
  const storage = new MemoryStorage();
  await (
    await openHistory(storage)
  )
    .getState()
    .saveCalculation(createRun(), "Title");

  await createStores(createNodeServices({ storage }))
    .history.getState()
    .saveCalculation(createRun(), "Title");

  expect(listTitles(await openHistory(storage))).toEqual(["Title"]);
});

test("a duplicate of a record with a corrupt payload adds a record", async () => {
  const storage = new MemoryStorage();
  const history = await openHistory(storage);
  const id = await history.getState().saveCalculation(createRun(), "First");
  storage.entries.set(`calculation-payload/${id}`, "{");

  await history.getState().saveCalculation(createRun(), "Second");

  expect(listTitles(history)).toEqual(["Second", "First"]);
});

test("restoring a deleted record returns storage to its earlier contents", async () => {
  const entries = buildLotEntries(3);
  const storage = new MemoryStorage(entries);
  const { summaries, deleteCalculation, restoreCalculation } = (
    await openHistory(storage)
  ).getState();

  await restoreCalculation(await deleteCalculation(summaries[1].id));

  expect(Object.fromEntries(storage.entries)).toEqual(entries);
});
