import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildFishboneReport } from "./buildFishboneReport";
import { calculateFishbone } from "./calculateFishbone";
import {
  describeFishboneDraft,
  formatFishboneDraft,
  parseFishboneDraft,
} from "./fishboneDraft";
import { FISHBONE_FORMULA_PAGE } from "./fishboneFormulas";
import { FISHBONE_SAMPLE_INPUTS } from "./fishboneSample";
import {
  fishboneDraftSchema,
  fishboneInputsSchema,
  fishboneOutputsSchema,
  type FishboneDraft,
  type FishboneInputs,
  type FishboneOutputs,
} from "./fishboneSchemas";

export const fishboneDefinition: ToolDefinition<
  FishboneDraft,
  FishboneInputs,
  FishboneOutputs
> = {
  id: "fishbone",
  emptyDraft: { problem: "", causes: [] },
  sampleLabel: "Valve body burrs",
  sampleInputs: FISHBONE_SAMPLE_INPUTS,
  formulaPage: FISHBONE_FORMULA_PAGE,
  parseDraft: parseFishboneDraft,
  formatDraft: formatFishboneDraft,
  describeDraft: describeFishboneDraft,
  calculateOutputs: calculateFishbone,
  buildReport: buildFishboneReport,
  normalizeInputs: ({ problem, causes }) => [
    problem,
    causes.map(({ category, text }) => [category, text]),
  ],
  validateDraft: createValidator(fishboneDraftSchema),
  validatePayload: createPayloadValidator(
    fishboneInputsSchema,
    fishboneOutputsSchema,
  ),
};
