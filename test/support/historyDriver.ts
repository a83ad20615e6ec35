import { buildCapabilityInputs } from "@/dev/data/inputGenerators";
import { buildHistoryEntries, repeatRun } from "@/dev/data/storedEntries";
import { createScenario } from "@/dev/data/toolScenario";
import { createNodeServices } from "@/dev/fakes/createNodeServices";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { createStores } from "@/stores/createStores";

export function createRun(label = "", overrides = {}) {
  return createScenario(
    capabilityDefinition,
    buildCapabilityInputs(overrides),
  ).createRun(label);
}

/** Returns stored records titled "Lot 1" (the newest) to "Lot <recordCount>". */
export function buildLotEntries(recordCount) {
  return buildHistoryEntries(
    repeatRun(createRun(), recordCount),
    new Date(Date.now() - 1000),
  );
}

/** Loads a new history store from `storage`, as a restart does. */
export async function openHistory(storage, serviceOverrides = {}) {
  const { history } = createStores(
    createNodeServices({ storage, ...serviceOverrides }),
  );
  await history.getState().loadHistory();
  return history;
}

export function listTitles(history) {
  return history.getState().summaries.map(({ title }) => title);
}
