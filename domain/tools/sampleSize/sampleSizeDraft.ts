import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftNumber,
  formatDraftPercent,
} from "@/domain/formatting/draftText";
import { MAX_MAGNITUDE } from "@/domain/limits";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import type { InputDescription } from "@/domain/report/formatShareText";

import { calculateSampleSize } from "./calculateSampleSize";
import type { SampleSizeDraft, SampleSizeInputs } from "./sampleSizeSchemas";

const CONFIDENCE_PERCENT_RANGE = { minimum: 50, maximum: 99.999 };

export function parseSampleSizeDraft(
  draft: SampleSizeDraft,
  decimalMark: DecimalMark,
): ParseResult<SampleSizeInputs> {
  const reader = new DraftReader(decimalMark);
  const standardDeviation = reader.readPositiveNumber(
    "standardDeviation",
    draft.standardDeviation,
    "the standard deviation",
  );
  const marginOfError = reader.readPositiveNumber(
    "marginOfError",
    draft.marginOfError,
    "the margin",
  );
  const confidenceLevel = reader.readPercent(
    "confidencePercent",
    draft.confidencePercent,
    "the confidence",
    CONFIDENCE_PERCENT_RANGE,
  );
  if (
    standardDeviation === null ||
    marginOfError === null ||
    confidenceLevel === null
  )
    return reader.getFailure();

  const inputs = {
    standardDeviation,
    marginOfError,
    confidenceLevel,
    unit: draft.unit.trim(),
  };
  if (calculateSampleSize(inputs).sampleSize <= MAX_MAGNITUDE)
    return { status: "ok", inputs };
  return {
    status: "invalid",
    errors: {
      marginOfError:
        "This margin is too small to reach. Check that it has the same unit as the standard deviation.",
    },
  };
}

export function formatSampleSizeDraft(
  inputs: SampleSizeInputs,
  decimalMark: DecimalMark,
): SampleSizeDraft {
  return {
    standardDeviation: formatDraftNumber(inputs.standardDeviation, decimalMark),
    marginOfError: formatDraftNumber(inputs.marginOfError, decimalMark),
    confidencePercent: formatDraftPercent(inputs.confidenceLevel, decimalMark),
    unit: inputs.unit,
  };
}

export function describeSampleSizeDraft(
  draft: SampleSizeDraft,
): InputDescription[] {
  return [
    { label: "Standard deviation", value: draft.standardDeviation },
    { label: "Margin", value: draft.marginOfError },
    { label: "Confidence (%)", value: draft.confidencePercent },
    { label: "Unit", value: draft.unit },
  ];
}
