import {
  capitalize,
  formatNumberedItems,
  pluralize,
} from "@/domain/formatting/phrases";
import { emphasizeText, type RichText } from "@/domain/report/richText";

import { classifyIndex, meetsRequirement } from "../bands";
import {
  describeMeanOutsideLimit,
  describeOutOfSpecCount,
  joinSentences,
} from "./sentences";
import { formatGaugeStep, type Advice, type Study } from "./study";

const MAX_LISTED_OUTLIER_COUNT = 4;

function describeObservations(study: Study): RichText {
  return joinSentences(
    describeMeanOutsideLimit(study),
    describeOutOfSpecCount(study),
  );
}

function qualifyDeliveredIndex({
  inputs,
  outputs,
  requiredIndexText,
}: Study): string {
  if (classifyIndex(outputs.ppk) === "notCapable")
    return "which is not capable";
  if (!meetsRequirement(outputs.ppk, inputs.requiredIndex))
    return `below the ${requiredIndexText} you need`;
  return "but the next run may differ";
}

function describeDeliveredIndex(study: Study): RichText {
  return [
    "Over the whole run it delivered ",
    emphasizeText(`Ppk ${study.formatter.formatStatistic(study.outputs.ppk)}`),
    `, ${qualifyDeliveredIndex(study)}.`,
  ];
}

export function adviseImproveResolution(study: Study): Advice {
  const { resolution } = study.outputs;
  return {
    title: "The gauge is too coarse to judge this process",
    sentence: joinSentences(
      [
        "The readings move in steps of ",
        emphasizeText(formatGaugeStep(study, resolution)),
        `, which hides most of the real variation. This ${study.indexLabel} could be far off either way.`,
      ],
      describeObservations(study),
    ),
    nextStep: {
      kind: "measure",
      title: "Measure again with a finer gauge",
      body: `Use one that reads to ${formatGaugeStep(study, resolution / 10)}, and write down every digit.`,
    },
  };
}

function adviseOnDrift(study: Study): Advice {
  return {
    title: `Don’t rely on this ${study.indexLabel}: the process is drifting`,
    sentence: joinSentences(
      "Parts made close together agree, but the average moves.",
      describeDeliveredIndex(study),
      describeObservations(study),
    ),
    nextStep: {
      kind: "investigate",
      title: "Find what moves the average",
      body: "Check tool wear, warm-up and material changes, then measure again.",
    },
  };
}

export function getOutliers({ outputs }: Study): {
  noun: string;
  numbers: number[];
} {
  const { outlierValueNumbers, outlierSubgroupNumbers } = outputs.stability;
  return outlierValueNumbers.length > 0
    ? { noun: "value", numbers: outlierValueNumbers }
    : { noun: "subgroup", numbers: outlierSubgroupNumbers };
}

function adviseOnOutliers(study: Study): Advice {
  const { noun, numbers } = getOutliers(study);
  const outliers = formatNumberedItems(noun, numbers, MAX_LISTED_OUTLIER_COUNT);
  const mayBeSkew = study.outputs.normality.status === "nonNormal";
  return {
    title: `Don’t rely on this ${study.indexLabel}: ${pluralize(numbers.length, `one ${noun} strays`, `some ${noun}s stray`)}`,
    sentence: joinSentences(
      `${capitalize(outliers)} ${pluralize(numbers.length, "is", "are")} unusually far out for this process.`,
      describeDeliveredIndex(study),
      describeObservations(study),
    ),
    nextStep: {
      kind: "investigate",
      title: `Check ${outliers}`,
      body: mayBeSkew
        ? "Look for a typing error or a one-off event. If there is none, the cause may be skew: a process that naturally has a long tail on one side."
        : "Look for a typing error, a bad reading or a one-off event. Fix the cause, then measure again.",
    },
  };
}

export function adviseStabilize(study: Study): Advice {
  return study.outputs.stability.hasDrift
    ? adviseOnDrift(study)
    : adviseOnOutliers(study);
}

export function adviseInvestigateDistribution(study: Study): Advice {
  const { valueCount, verdict } = study.outputs;
  return {
    title: `Don’t rely on this ${study.indexLabel}: the readings aren’t bell-shaped`,
    sentence: joinSentences(
      `${study.indexLabel} assumes a single bell curve, so it can’t predict scrap here.`,
      verdict.requirementStatus === "notMet"
        ? `As it stands, it is below the ${study.requiredIndexText} you need.`
        : "",
      describeMeanOutsideLimit(study),
      describeOutOfSpecCount(study) ||
        `All ${valueCount} measured parts are in spec.`,
    ),
    nextStep: {
      kind: "investigate",
      title: "Look for mixed sources",
      body: "Parts from different machines, cavities or lots often cause this. Study each one on its own.",
    },
  };
}
