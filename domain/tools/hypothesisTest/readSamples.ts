import type { DraftReader } from "@/domain/parsing/draftReader";

import type {
  HypothesisTestDraft,
  MeanSample,
  PairedValues,
  ProportionSample,
  SamplePosition,
  SampleSummary,
} from "./hypothesisTestSchemas";

const MIN_SAMPLE_SIZE = 2;

function readSummary(
  reader: DraftReader,
  draft: HypothesisTestDraft,
  position: SamplePosition,
): SampleSummary | null {
  const deviationField = `${position}StandardDeviation` as const;
  const sampleSize = reader.readCount(
    `${position}SampleSize`,
    draft[`${position}SampleSize`],
    "the count",
    MIN_SAMPLE_SIZE,
  );
  const mean = reader.readNumber(
    `${position}Mean`,
    draft[`${position}Mean`],
    "the mean",
  );
  const standardDeviation = reader.readNumber(
    deviationField,
    draft[deviationField],
    "the standard deviation",
  );
  if (sampleSize === null || mean === null || standardDeviation === null)
    return null;
  if (standardDeviation < 0)
    return reader.addError(
      deviationField,
      "The standard deviation can’t be negative.",
    );
  return { kind: "summary", sampleSize, mean, standardDeviation };
}

function readValues(
  reader: DraftReader,
  draft: HypothesisTestDraft,
  position: SamplePosition,
): number[] | null {
  return reader.readList(
    `${position}Values`,
    draft[`${position}Values`],
    MIN_SAMPLE_SIZE,
  );
}

export function readMeanSample(
  reader: DraftReader,
  draft: HypothesisTestDraft,
  position: SamplePosition,
): MeanSample | null {
  if (draft.entryMode === "summary")
    return readSummary(reader, draft, position);
  const values = readValues(reader, draft, position);
  return values && { kind: "values", values };
}

export function readPairedSample(
  reader: DraftReader,
  draft: HypothesisTestDraft,
): PairedValues | SampleSummary | null {
  if (draft.entryMode === "summary") return readSummary(reader, draft, "first");
  const firstValues = readValues(reader, draft, "first");
  const secondValues = readValues(reader, draft, "second");
  if (firstValues === null || secondValues === null) return null;
  if (firstValues.length === secondValues.length)
    return { kind: "pairs", firstValues, secondValues };
  return reader.addError(
    "secondValues",
    `Each part needs both readings. The first list has ${firstValues.length} values and this one has ${secondValues.length}.`,
  );
}

export function readProportionSample(
  reader: DraftReader,
  draft: HypothesisTestDraft,
  position: SamplePosition,
): ProportionSample | null {
  const eventCount = reader.readCount(
    `${position}EventCount`,
    draft[`${position}EventCount`],
    "the number of defective items",
  );
  const trialCount = reader.readCount(
    `${position}TrialCount`,
    draft[`${position}TrialCount`],
    "the number of items checked",
    1,
  );
  if (eventCount === null || trialCount === null) return null;
  if (eventCount <= trialCount) return { eventCount, trialCount };
  return reader.addError(
    `${position}EventCount`,
    "There can’t be more defective items than were checked.",
  );
}
