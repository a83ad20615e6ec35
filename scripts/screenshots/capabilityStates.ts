import type { Page } from "playwright-core";

import { buildDraftEntry } from "@/dev/data/storedEntries";
import { createScenario } from "@/dev/data/toolScenario";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { capabilityInputsSchema } from "@/domain/tools/capability/capabilitySchemas";
import referenceCases from "@/test/fixtures/reference/capability.json";

import { fillFields, pressButtons, pressControl } from "../preview/pageActions";
import type { ScreenState } from "./screenState";

const CASE_NAMES =
  /\/(acceptance-check-2|confirmed|excess-variation|drift|skewed|bimodal|two-valued|mistyped-value|large-offset)$/;

const SHEET_TEXT = [
  "Bore Ø25, line 2",
  "No\tDate\tx1\tx2\tx3",
  "1\t4 Jan\t25.013\t25.028\t25.027",
  "2\t4 Jan\t25.007\t25.010\t25.007",
  "3\t4 Jan\t25.019\t25.012\t25.021",
  "4\t4 Jan\t24.992\t25.031\t25.012",
  "Mean\t\t25.008\t25.020\t25.017",
].join("\n");

async function enterMeasurements(
  page: Page,
  text: string,
  ...buttonNames: string[]
): Promise<void> {
  await pressButtons(page, "New study");
  await fillFields(page, { Measurements: text });
  await pressButtons(page, ...buttonNames);
}

const ENTRY_STATES: ScreenState[] = [
  { name: "entry-empty", navigate: (page) => pressButtons(page, "New study") },
  {
    name: "entry-invalid",
    navigate: (page) => enterMeasurements(page, "9.8, 1O.1, 10.0, 9.9"),
  },
  {
    name: "entry-ambiguous",
    navigate: (page) => enterMeasurements(page, "9,8 10,1 10,0"),
  },
  {
    name: "entry-format-sheet",
    navigate: (page) => enterMeasurements(page, "74,030\n74,002\n74,019"),
  },
  {
    name: "entry-column-sheet",
    navigate: (page) => enterMeasurements(page, SHEET_TEXT),
  },
  {
    name: "entry-pasted",
    navigate: (page) => enterMeasurements(page, SHEET_TEXT, "Use 12 values"),
  },
  {
    name: "entry-rows",
    navigate: (page) =>
      pressButtons(page, "New study", "Use sample data").then(() =>
        pressControl(page, "Row by row", "radio"),
      ),
  },
  {
    name: "entry-reset",
    navigate: (page) =>
      pressButtons(page, "New study", "Use sample data", "Reset"),
  },
];

const CASE_STATES: ScreenState[] = referenceCases
  .filter(({ id }) => CASE_NAMES.test(id))
  .map(({ id, inputs }) => ({
    name: id.replace("capability/", "case-"),
    entries: buildDraftEntry(
      createScenario(
        capabilityDefinition,
        capabilityInputsSchema.validateSync({ ...inputs, unit: "mm" }),
      ),
    ),
    navigate: (page) => pressButtons(page, "New study", "Calculate"),
  }));

export const CAPABILITY_STATES: ScreenState[] = [
  ...ENTRY_STATES.map((state) => ({ ...state, isFixedHeight: true })),
  ...CASE_STATES,
];
