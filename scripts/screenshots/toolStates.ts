import type { Page } from "playwright-core";

import { TOOL_CATALOG } from "@/config/toolCatalog";
import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import { buildDraftEntry, buildProEntries } from "@/dev/data/storedEntries";
import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";

import { getControl, pressButtons, pressControl } from "../preview/pageActions";
import type { ScreenState } from "./screenState";

async function expandDetails(page: Page): Promise<void> {
  await getControl(page, "Share as text").waitFor();
  const collapsedRows = page
    .locator("[aria-expanded=false]")
    .filter({ visible: true });
  while ((await collapsedRows.count()) > 0) await collapsedRows.first().click();
}

function listToolStates(toolId: ToolId): ScreenState[] {
  const openTool = (page: Page, ...buttonNames: string[]): Promise<void> =>
    pressButtons(page, TOOL_CATALOG[toolId].name, ...buttonNames);
  const states: ScreenState[] = [
    { name: "form", navigate: (page) => openTool(page, "Use sample data") },
    { name: "errors", navigate: (page) => openTool(page, "Calculate") },
    { name: "formula", navigate: (page) => openTool(page, "Formula") },
    {
      name: "result",
      navigate: (page) => openTool(page, "Use sample data", "Calculate"),
    },
    {
      name: "details",
      navigate: (page) =>
        openTool(page, "Use sample data", "Calculate").then(() =>
          expandDetails(page),
        ),
    },
    ...(["smallest", "largest"] as const).map((size) => ({
      name: size,
      entries: buildDraftEntry(
        INPUT_GENERATORS[toolId].generateScenario(size, 1),
      ),
      navigate: (page: Page) => openTool(page, "Calculate"),
    })),
  ];
  return states.map((state) => ({ ...state, name: `${toolId}-${state.name}` }));
}

const SHEET_STATES: ScreenState[] = [
  {
    name: "aql-sheet",
    isFixedHeight: true,
    navigate: (page) =>
      pressButtons(page, "AQL").then(() => pressControl(page, "More", "radio")),
  },
  {
    name: "fmea-sheet",
    isFixedHeight: true,
    navigate: (page) =>
      pressButtons(page, "FMEA", "Use sample data", /^Severity/),
  },
];

export const TOOL_STATES = [
  ...TOOL_IDS.flatMap(listToolStates),
  ...SHEET_STATES,
].map((state) => ({
  ...state,
  entries: { ...buildProEntries(), ...state.entries },
}));
