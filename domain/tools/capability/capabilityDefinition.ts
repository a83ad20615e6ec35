import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import {
  describeCapabilityDraft,
  EMPTY_CAPABILITY_DRAFT,
  formatCapabilityDraft,
  parseCapabilityDraft,
} from "./capabilityDraft";
import { CAPABILITY_FORMULA_PAGE } from "./capabilityFormulas";
import { CAPABILITY_SAMPLE_INPUTS } from "./capabilitySample";
import {
  capabilityDraftSchema,
  capabilityInputsSchema,
  capabilityOutputsSchema,
  type CapabilityDraft,
  type CapabilityInputs,
  type CapabilityOutputs,
} from "./capabilitySchemas";
import { calculateCapability } from "./calculateCapability";
import { buildCapabilityReport } from "./report/buildCapabilityReport";

export const capabilityDefinition: ToolDefinition<
  CapabilityDraft,
  CapabilityInputs,
  CapabilityOutputs
> = {
  id: "capability",
  emptyDraft: EMPTY_CAPABILITY_DRAFT,
  sampleLabel: "Bore Ø25, line 2",
  sampleInputs: CAPABILITY_SAMPLE_INPUTS,
  formulaPage: CAPABILITY_FORMULA_PAGE,
  parseDraft: (draft, decimalMark) =>
    parseCapabilityDraft(draft, decimalMark, "cpk"),
  formatDraft: formatCapabilityDraft,
  calculateOutputs: calculateCapability,
  buildReport: buildCapabilityReport,
  describeDraft: describeCapabilityDraft,
  validateDraft: createValidator(capabilityDraftSchema),
  validatePayload: createPayloadValidator(
    capabilityInputsSchema,
    capabilityOutputsSchema,
  ),
};
