import type { Page } from "playwright-core";

import { INPUT_GENERATORS } from "@/dev/data/inputGenerators";
import {
  buildHistoryEntries,
  buildProEntries,
  buildSettingsEntry,
} from "@/dev/data/storedEntries";
import { TOOL_IDS } from "@/domain/tools/toolId";
import { encodeRecord } from "@/services/storage/records";

import {
  dragByTouch,
  fillFields,
  getControl,
  pressButtons,
  pressControl,
  waitForText,
} from "../preview/pageActions";
import type { ScreenState } from "./screenState";

const LONG_TITLE =
  "Rear bearing housing, inner bore after honing, night shift B";

const HISTORY_ENTRIES = buildHistoryEntries(
  [
    INPUT_GENERATORS.capability
      .generateScenario("typical", 3)
      .createRun(LONG_TITLE),
    ...TOOL_IDS.map((toolId) => INPUT_GENERATORS[toolId].runSample()),
  ],
  new Date(),
);

const USED_APP_ENTRIES = {
  ...HISTORY_ENTRIES,
  "recent-tools": encodeRecord({
    tools: TOOL_IDS.slice(0, 5).map((toolId) => ({
      toolId,
      lastUsedAt: new Date().toISOString(),
    })),
  }),
};

const CORRUPT_ENTRIES = {
  ...HISTORY_ENTRIES,
  [Object.keys(HISTORY_ENTRIES)[0]]: "{",
  "calculation-summary/corrupt": "{",
};

async function openTab(
  page: Page,
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await pressControl(page, tabName, "tab");
  await pressButtons(page, ...buttonNames);
}

const ONBOARDING_STATES: ScreenState[] = [[], ["Next"], ["Next", "Next"]].map(
  (buttonNames, index) => ({
    name: `onboarding-${index + 1}`,
    entries: buildSettingsEntry({ onboarded: false }),
    navigate: (page) =>
      pressButtons(page, ...buttonNames).then(() => page.waitForTimeout(600)),
  }),
);

const HISTORY_STATES: ScreenState[] = [
  {
    name: "history-empty",
    entries: {},
    navigate: (page) => openTab(page, "History"),
  },
  {
    name: "favorites-empty",
    entries: {},
    navigate: (page) => openTab(page, "Favorites"),
  },
  { name: "history-list", navigate: (page) => openTab(page, "History") },
  { name: "favorites-list", navigate: (page) => openTab(page, "Favorites") },
  {
    name: "history-no-match",
    navigate: (page) =>
      openTab(page, "History").then(() =>
        fillFields(page, { "Search by title": "gasket" }),
      ),
  },
  {
    name: "history-swipe",
    navigate: (page) =>
      openTab(page, "History").then(() =>
        dragByTouch(getControl(page, /^Bore/), { x: -130, y: 0 }),
      ),
  },
  {
    name: "history-options",
    navigate: (page) => openTab(page, "History", /^Options/),
  },
  {
    name: "history-rename",
    navigate: (page) => openTab(page, "History", /^Options/, "Rename"),
  },
  {
    name: "history-deleted",
    navigate: (page) => openTab(page, "History", /^Options/, "Delete"),
  },
  {
    name: "history-unreadable",
    entries: CORRUPT_ENTRIES,
    navigate: (page) => openTab(page, "History"),
  },
  {
    name: "result-unreadable",
    entries: CORRUPT_ENTRIES,
    navigate: (page) => openTab(page, "History", /^Rear/),
  },
  {
    name: "settings-delete-all",
    navigate: (page) => openTab(page, "Settings", "Delete all history"),
  },
  {
    name: "settings-licences",
    navigate: (page) => openTab(page, "Settings", "About", "Licences"),
  },
];

async function failWrites(page: Page, ...buttonNames: string[]): Promise<void> {
  await page.evaluate(
    "Storage.prototype.setItem = () => { throw new Error('Injected write failure'); }; null",
  );
  await pressButtons(page, ...buttonNames);
  await waitForText(page, /not (being )?saved/);
}

const FAILURE_STATES: ScreenState[] = [
  {
    name: "result-not-saved",
    navigate: (page) => failWrites(page, "Try a sample"),
  },
  {
    name: "draft-not-saved",
    navigate: (page) => failWrites(page, "New study", "Use sample data"),
  },
  {
    name: "settings-unreadable",
    entries: { ...buildProEntries(), settings: "{" },
    navigate: (page) => openTab(page, "Settings"),
  },
  {
    name: "unexpected-error",
    navigate: async (page) => {
      await page.evaluate(
        "Math.log10 = () => { throw new Error('Injected render failure'); }; null",
      );
      await pressButtons(page, "New study");
      await fillFields(page, { Measurements: "1 2" });
    },
  },
];

export const APP_STATES: ScreenState[] = [
  { name: "home-first-use" },
  { name: "home-used", entries: USED_APP_ENTRIES, isFixedHeight: true },
  {
    name: "formula-index",
    navigate: (page) => pressButtons(page, "Formula reference"),
  },
  {
    name: "settings-main",
    entries: USED_APP_ENTRIES,
    navigate: (page) => openTab(page, "Settings"),
  },
  {
    name: "settings-about",
    navigate: (page) => openTab(page, "Settings", "About"),
  },
  {
    name: "settings-privacy",
    navigate: (page) => openTab(page, "Settings", "About", "Privacy"),
  },
  {
    name: "settings-terms",
    navigate: (page) => openTab(page, "Settings", "About", "Terms"),
  },
  ...[...ONBOARDING_STATES, ...HISTORY_STATES, ...FAILURE_STATES].map(
    (state) => ({ entries: USED_APP_ENTRIES, isFixedHeight: true, ...state }),
  ),
];
