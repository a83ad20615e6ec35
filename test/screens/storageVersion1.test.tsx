import { screen } from "@testing-library/react-native";

import { TOOL_CATALOG } from "@/config/toolCatalog";
import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import { TOOL_IDS } from "@/domain/tools/toolId";

import entries from "../fixtures/storage-v1.json";
import {
  expectTexts,
  launchApp,
  layOutCharts,
  pressControls,
} from "../support/appDriver";

describe.each(TOOL_IDS)("version 1 data of %s", (toolId) => {
  test("opens from History with its stored badge", async () => {
    const { stores } = await launchApp(entries);
    const { title, badge } = stores.history
      .getState()
      .summaries.find((summary) => summary.toolId === toolId);

    await pressControls(
      "History",
      TOOL_CATALOG[toolId].name,
      new RegExp(`^${title},`),
    );
    layOutCharts();

    expectTexts("What to do next", badge.label);
  });

  test("has a valid draft", () => {
    const { fields } = JSON.parse(entries[`draft/${toolId}`]);

    expect(INPUT_GENERATORS[toolId].definition.validateDraft(fields)).toEqual(
      fields,
    );
  });
});

test("version 1 settings load", async () => {
  const { stores } = await launchApp(entries);

  expect(stores.settings.getState().settings.decimals).toBe(3);
});

test("version 1 recent tools load", async () => {
  await launchApp(entries);

  expect(screen.getAllByLabelText(/^Recent: /)).toHaveLength(5);
});

test("a version 1 entitlement loads", async () => {
  const { stores } = await launchApp(entries, { isOffline: async () => true });

  expect(stores.entitlement.getState().hasPro).toBe(true);
});
