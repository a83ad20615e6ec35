import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftNumber,
  formatDraftPercent,
} from "@/domain/formatting/draftText";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import { readAlpha } from "@/domain/parsing/readAlpha";
import type { InputDescription } from "@/domain/report/formatShareText";

import { findSampleSize } from "./calculatePower";
import {
  MAX_GROUP_SIZE,
  MIN_GROUP_SIZE,
  type PowerDesign,
  type PowerDraft,
  type PowerInputs,
} from "./powerSchemas";

const POWER_PERCENT_RANGE = { minimum: 50, maximum: 99 };

export const EMPTY_POWER_DRAFT: PowerDraft = {
  kind: "solveSampleSize",
  meanDifference: "",
  standardDeviation: "",
  alphaPercent: "5",
  powerPercent: "80",
  sampleSize: "",
  unit: "",
};

function readDesign(
  reader: DraftReader,
  draft: PowerDraft,
): PowerDesign | null {
  const meanDifference = reader.readNumber(
    "meanDifference",
    draft.meanDifference,
    "the difference that you want to detect",
  );
  const standardDeviation = reader.readPositiveNumber(
    "standardDeviation",
    draft.standardDeviation,
    "the standard deviation",
  );
  const alpha = readAlpha(reader, draft);
  if (meanDifference === 0)
    return reader.addError(
      "meanDifference",
      "The difference can’t be 0. Enter the smallest one that matters.",
    );
  if (meanDifference === null || standardDeviation === null || alpha === null)
    return null;
  return { meanDifference, standardDeviation, alpha, unit: draft.unit.trim() };
}

function readPowerTarget(
  reader: DraftReader,
  draft: PowerDraft,
): PowerInputs | null {
  const design = readDesign(reader, draft);
  const power = reader.readPercent(
    "powerPercent",
    draft.powerPercent,
    "the power",
    POWER_PERCENT_RANGE,
  );
  if (design === null || power === null) return null;
  if (findSampleSize(design, power) !== null)
    return { ...design, kind: "solveSampleSize", power };
  return reader.addError(
    "meanDifference",
    "A difference this small needs more than a million parts a group. Check its unit, or enter a larger one.",
  );
}

function readGroupSize(
  reader: DraftReader,
  draft: PowerDraft,
): PowerInputs | null {
  const design = readDesign(reader, draft);
  const sampleSize = reader.readCount(
    "sampleSize",
    draft.sampleSize,
    "the number of parts",
    MIN_GROUP_SIZE,
  );
  if (design === null || sampleSize === null) return null;
  if (sampleSize <= MAX_GROUP_SIZE)
    return { ...design, kind: "solvePower", sampleSize };
  return reader.addError(
    "sampleSize",
    "Enter a million parts a group at most.",
  );
}

export function parsePowerDraft(
  draft: PowerDraft,
  decimalMark: DecimalMark,
): ParseResult<PowerInputs> {
  const reader = new DraftReader(decimalMark);
  const inputs =
    draft.kind === "solveSampleSize"
      ? readPowerTarget(reader, draft)
      : readGroupSize(reader, draft);
  return inputs === null ? reader.getFailure() : { status: "ok", inputs };
}

export function formatPowerDraft(
  inputs: PowerInputs,
  decimalMark: DecimalMark,
): PowerDraft {
  return {
    ...EMPTY_POWER_DRAFT,
    ...(inputs.kind === "solvePower"
      ? { sampleSize: String(inputs.sampleSize) }
      : { powerPercent: formatDraftPercent(inputs.power, decimalMark) }),
    kind: inputs.kind,
    meanDifference: formatDraftNumber(inputs.meanDifference, decimalMark),
    standardDeviation: formatDraftNumber(inputs.standardDeviation, decimalMark),
    alphaPercent: formatDraftPercent(inputs.alpha, decimalMark),
    unit: inputs.unit,
  };
}

export function describePowerDraft(draft: PowerDraft): InputDescription[] {
  return [
    { label: "Difference to detect", value: draft.meanDifference },
    { label: "Standard deviation", value: draft.standardDeviation },
    { label: "Unit", value: draft.unit },
    { label: "α (%)", value: draft.alphaPercent },
    draft.kind === "solvePower"
      ? { label: "Parts in each group", value: draft.sampleSize }
      : { label: "Power needed (%)", value: draft.powerPercent },
  ];
}
