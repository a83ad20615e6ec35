import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftList,
  formatDraftNumber,
} from "@/domain/formatting/draftText";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import { readSpecLimits } from "@/domain/parsing/readSpecLimits";
import type { InputDescription } from "@/domain/report/formatShareText";

import type { HistogramDraft, HistogramInputs } from "./histogramSchemas";

export const MIN_BIN_COUNT = 3;
export const MAX_BIN_COUNT = 50;

export function parseHistogramDraft(
  draft: HistogramDraft,
  decimalMark: DecimalMark,
): ParseResult<HistogramInputs> {
  const reader = new DraftReader(decimalMark);
  const values = reader.readList("values", draft.values, 2);
  const limits = readSpecLimits(reader, draft);
  const binCount = reader.readOptionalCount("binCount", draft.binCount);
  if (
    binCount !== null &&
    (binCount < MIN_BIN_COUNT || binCount > MAX_BIN_COUNT)
  ) {
    reader.addError(
      "binCount",
      `Enter ${MIN_BIN_COUNT} to ${MAX_BIN_COUNT} bins, or leave it empty for automatic.`,
    );
  }
  if (values === null || reader.hasErrors()) return reader.getFailure();
  return {
    status: "ok",
    inputs: { values, binCount, ...limits, unit: draft.unit.trim() },
  };
}

export function formatHistogramDraft(
  inputs: HistogramInputs,
  decimalMark: DecimalMark,
): HistogramDraft {
  return {
    values: formatDraftList(inputs.values, decimalMark),
    binCount: formatDraftNumber(inputs.binCount, decimalMark),
    lowerSpecLimit: formatDraftNumber(inputs.lowerSpecLimit, decimalMark),
    upperSpecLimit: formatDraftNumber(inputs.upperSpecLimit, decimalMark),
    unit: inputs.unit,
  };
}

export function describeHistogramDraft(
  draft: HistogramDraft,
): InputDescription[] {
  return [
    { label: "Lower limit (LSL)", value: draft.lowerSpecLimit },
    { label: "Upper limit (USL)", value: draft.upperSpecLimit },
    { label: "Bins", value: draft.binCount || "Automatic" },
    { label: "Unit", value: draft.unit },
    { label: "Values", value: draft.values },
  ];
}
