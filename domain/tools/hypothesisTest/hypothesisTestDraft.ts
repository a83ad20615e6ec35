import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftList,
  formatDraftNumber,
  formatDraftPercent,
} from "@/domain/formatting/draftText";
import { capitalize } from "@/domain/formatting/phrases";
import type { InputDescription } from "@/domain/report/formatShareText";

import type {
  Alternative,
  HypothesisTestDraft,
  HypothesisTestInputs,
  MeanSample,
  PairedValues,
  ProportionSample,
  SamplePosition,
} from "./hypothesisTestSchemas";
import { TEST_DESCRIPTIONS } from "./testKinds";

export const ALTERNATIVE_LABELS: Record<Alternative, string> = {
  twoSided: "different",
  less: "lower",
  greater: "higher",
};

export const EMPTY_HYPOTHESIS_TEST_DRAFT: HypothesisTestDraft = {
  kind: "welchT",
  entryMode: "values",
  alternative: "twoSided",
  alphaPercent: "5",
  nullMean: "",
  nullDifference: "0",
  nullPercent: "",
  firstValues: "",
  firstSampleSize: "",
  firstMean: "",
  firstStandardDeviation: "",
  firstEventCount: "",
  firstTrialCount: "",
  secondValues: "",
  secondSampleSize: "",
  secondMean: "",
  secondStandardDeviation: "",
  secondEventCount: "",
  secondTrialCount: "",
  unit: "",
};

export interface DraftSample {
  position: SamplePosition;
  title: string;
}

/** Returns the samples that the draft's test and entry mode use. */
export function listDraftSamples({
  kind,
  entryMode,
}: HypothesisTestDraft): DraftSample[] {
  if (kind === "oneSampleT" || kind === "oneProportionZ")
    return [{ position: "first", title: "Sample" }];
  if (kind === "pairedT" && entryMode === "summary")
    return [{ position: "first", title: "Differences (first minus second)" }];
  const noun = kind === "pairedT" ? "readings" : "group";
  return [
    { position: "first", title: `First ${noun}` },
    { position: "second", title: `Second ${noun}` },
  ];
}

function formatSample(
  sample: MeanSample | PairedValues | ProportionSample,
  position: SamplePosition,
  decimalMark: DecimalMark,
): Partial<HypothesisTestDraft> {
  if ("eventCount" in sample)
    return {
      [`${position}EventCount`]: String(sample.eventCount),
      [`${position}TrialCount`]: String(sample.trialCount),
    };
  switch (sample.kind) {
    case "values":
      return {
        [`${position}Values`]: formatDraftList(sample.values, decimalMark),
      };
    case "pairs":
      return {
        firstValues: formatDraftList(sample.firstValues, decimalMark),
        secondValues: formatDraftList(sample.secondValues, decimalMark),
      };
    case "summary":
      return {
        entryMode: "summary",
        [`${position}SampleSize`]: String(sample.sampleSize),
        [`${position}Mean`]: formatDraftNumber(sample.mean, decimalMark),
        [`${position}StandardDeviation`]: formatDraftNumber(
          sample.standardDeviation,
          decimalMark,
        ),
      };
  }
}

export function formatHypothesisTestDraft(
  inputs: HypothesisTestInputs,
  decimalMark: DecimalMark,
): HypothesisTestDraft {
  const { kind, alternative, unit, nullValue = 0 } = inputs;
  const { nullField, isProportion } = TEST_DESCRIPTIONS[kind];
  const formatNullValue = isProportion ? formatDraftPercent : formatDraftNumber;
  const sampleFields =
    "sample" in inputs
      ? formatSample(inputs.sample, "first", decimalMark)
      : {
          ...formatSample(inputs.firstSample, "first", decimalMark),
          ...formatSample(inputs.secondSample, "second", decimalMark),
        };
  return {
    ...EMPTY_HYPOTHESIS_TEST_DRAFT,
    ...sampleFields,
    ...(nullField && {
      [nullField.name]: formatNullValue(nullValue, decimalMark),
    }),
    kind,
    alternative,
    unit,
    alphaPercent: formatDraftPercent(inputs.alpha, decimalMark),
  };
}

export function describeHypothesisTestDraft(
  draft: HypothesisTestDraft,
): InputDescription[] {
  const { name, nullField } = TEST_DESCRIPTIONS[draft.kind];
  return [
    { label: "Test", value: name },
    ...(nullField
      ? [{ label: nullField.label, value: draft[nullField.name] }]
      : []),
    {
      label: "Looking for",
      value: capitalize(ALTERNATIVE_LABELS[draft.alternative]),
    },
    { label: "α (%)", value: draft.alphaPercent },
    { label: "Unit", value: draft.unit },
    ...listDraftSamples(draft).flatMap(({ position, title }) => [
      { label: title, value: draft[`${position}Values`] },
      { label: `${title}, count`, value: draft[`${position}SampleSize`] },
      { label: `${title}, mean`, value: draft[`${position}Mean`] },
      {
        label: `${title}, standard deviation`,
        value: draft[`${position}StandardDeviation`],
      },
      { label: `${title}, defective`, value: draft[`${position}EventCount`] },
      { label: `${title}, checked`, value: draft[`${position}TrialCount`] },
    ]),
  ];
}
