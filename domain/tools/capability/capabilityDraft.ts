import { countDataDecimals } from "@/domain/formatting/dataDecimals";
import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftList,
  formatDraftNumber,
} from "@/domain/formatting/draftText";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import { NO_VARIATION_MESSAGE } from "@/domain/parsing/parseListField";
import { readSpecLimits } from "@/domain/parsing/readSpecLimits";
import type { InputDescription } from "@/domain/report/formatShareText";
import { calculateRange } from "@/domain/statistics/descriptive";
import { findOutOfSpecValues } from "@/domain/statistics/specLimits";
import {
  areAllRangesZero,
  splitIntoSubgroups,
} from "@/domain/statistics/subgroups";

import { INDEX_DECIMALS } from "./bands";
import type {
  CapabilityDraft,
  CapabilityInputs,
  PrimaryIndexName,
} from "./capabilitySchemas";

export const EMPTY_CAPABILITY_DRAFT: CapabilityDraft = {
  values: "",
  lowerSpecLimit: "",
  upperSpecLimit: "",
  target: "",
  subgroupSize: 1,
  requiredIndex: 1.33,
  unit: "",
};

/** Returns why sigma cannot be estimated from `values`, or null when it can. */
function findVariationError(
  values: number[],
  subgroupSize: number,
): string | null {
  if (values.length < subgroupSize) {
    return `A subgroup of ${subgroupSize} needs at least ${subgroupSize} values. Add values or lower the subgroup size.`;
  }
  if (calculateRange(values) === 0) {
    return NO_VARIATION_MESSAGE;
  }
  if (
    subgroupSize > 1 &&
    areAllRangesZero(splitIntoSubgroups(values, subgroupSize))
  ) {
    return "The values inside every subgroup are the same. Measure with a finer gauge, or set the subgroup size to 1.";
  }
  return null;
}

export function parseCapabilityDraft(
  draft: CapabilityDraft,
  decimalMark: DecimalMark,
  primaryIndexName: PrimaryIndexName,
): ParseResult<CapabilityInputs> {
  const { subgroupSize, requiredIndex } = draft;
  const reader = new DraftReader(decimalMark);

  const values = reader.readList("values", draft.values, 2);
  const variationError = values && findVariationError(values, subgroupSize);
  if (variationError) reader.addError("values", variationError);

  const limits = readSpecLimits(reader, draft);
  if (
    draft.lowerSpecLimit.trim() === "" &&
    draft.upperSpecLimit.trim() === ""
  ) {
    reader.addError(
      "lowerSpecLimit",
      "Enter a lower limit, an upper limit or both.",
    );
  }

  const target = reader.readOptionalNumber("target", draft.target);
  if (
    target !== null &&
    findOutOfSpecValues([target], limits).valueNumbers.length > 0
  ) {
    reader.addError("target", "The target must be inside the limits.");
  }

  if (values === null || reader.hasErrors()) return reader.getFailure();
  return {
    status: "ok",
    inputs: {
      values,
      ...limits,
      target,
      subgroupSize,
      requiredIndex,
      primaryIndexName,
      unit: draft.unit.trim(),
    },
  };
}

export function formatCapabilityDraft(
  inputs: CapabilityInputs,
  decimalMark: DecimalMark,
): CapabilityDraft {
  const { values, subgroupSize, requiredIndex, unit } = inputs;
  const decimals = countDataDecimals(values);
  return {
    values: formatDraftList(
      values,
      decimalMark,
      subgroupSize > 1 ? subgroupSize : undefined,
    ),
    lowerSpecLimit: formatDraftNumber(
      inputs.lowerSpecLimit,
      decimalMark,
      decimals,
    ),
    upperSpecLimit: formatDraftNumber(
      inputs.upperSpecLimit,
      decimalMark,
      decimals,
    ),
    target: formatDraftNumber(inputs.target, decimalMark, decimals),
    subgroupSize,
    requiredIndex,
    unit,
  };
}

export function describeCapabilityDraft(
  draft: CapabilityDraft,
  formatter: NumberFormatter,
): InputDescription[] {
  return [
    { label: "Lower limit (LSL)", value: draft.lowerSpecLimit },
    { label: "Target", value: draft.target },
    { label: "Upper limit (USL)", value: draft.upperSpecLimit },
    { label: "Unit", value: draft.unit },
    { label: "Subgroup size", value: String(draft.subgroupSize) },
    {
      label: "Index needed",
      value: formatter.formatFixed(draft.requiredIndex, INDEX_DECIMALS),
    },
    {
      label: "Values, in production order",
      value: draft.values,
    },
  ];
}
