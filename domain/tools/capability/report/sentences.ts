import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { pluralize } from "@/domain/formatting/phrases";
import { emphasizeText, type RichText } from "@/domain/report/richText";

import { roundIndex } from "../bands";
import type { ExpectedPpm, LimitSide } from "../capabilitySchemas";
import { formatPosition, type Study } from "./study";

/** A forecast names one limit when that tail holds at least this share of the total. */
const DOMINANT_TAIL_FRACTION = 0.99;

const BEYOND_LIMIT_PHRASES: Record<LimitSide, string> = {
  lower: "below the lower limit",
  upper: "above the upper limit",
};

function describeTail({ below, above, total }: ExpectedPpm): string {
  if (above >= DOMINANT_TAIL_FRACTION * total)
    return BEYOND_LIMIT_PHRASES.upper;
  if (below >= DOMINANT_TAIL_FRACTION * total)
    return BEYOND_LIMIT_PHRASES.lower;
  return "outside the limits";
}

function describeRate(ppm: number, formatter: NumberFormatter): string {
  const percent = ppm / 1e4;
  return percent > 1
    ? `${formatter.formatSignificant(percent, 2)}% of parts`
    : `1 part in ${formatter.formatSignificant(1e6 / ppm, 2)}`;
}

/** Joins the non-empty `sentences` with spaces. */
export function joinSentences(...sentences: (RichText | string)[]): RichText {
  return sentences
    .filter((sentence) => sentence.length > 0)
    .flatMap((sentence, index) => (index === 0 ? [sentence] : [" ", sentence]))
    .flat();
}

export function describeForecast({ outputs, formatter }: Study): RichText {
  const { boxCox, verdict, expectedPpmOverall } = outputs;
  const ppm =
    boxCox && verdict.isAdjusted ? boxCox.expectedPpm : expectedPpmOverall;
  if (ppm.total < 1)
    return [
      "Expect ",
      emphasizeText("fewer than 1 in a million"),
      " out of spec.",
    ];
  return [
    "Expect about ",
    emphasizeText(describeRate(ppm.total, formatter)),
    ` ${describeTail(ppm)}.`,
  ];
}

export function describeMeanOutsideLimit(study: Study): string {
  if (study.outputs.cpk >= 0) return "";
  return `The average itself, ${formatPosition(study, study.outputs.mean)}, is ${BEYOND_LIMIT_PHRASES[study.nearestLimit]}.`;
}

export function describeOutOfSpecCount({ outputs }: Study): string {
  const count = outputs.outOfSpecValueNumbers.length;
  if (count === 0) return "";
  return `${count} of the ${outputs.valueCount} measured parts ${pluralize(count, "is", "are")} out of spec.`;
}

function describeRelation({ inputs, outputs }: Study): string {
  const roundedIndex = roundIndex(outputs.verdict.assessedIndex);
  if (roundedIndex === inputs.requiredIndex) return "right at";
  return roundedIndex > inputs.requiredIndex ? "above" : "below";
}

/** Compares the assessed index with the requirement, and quotes it when it differs from the headline. */
export function describeRequirement(study: Study): RichText {
  const { isAdjusted, assessedIndex } = study.outputs.verdict;
  const comparison = `${describeRelation(study)} the ${study.requiredIndexText} you need.`;
  if (!isAdjusted) return [`${study.indexLabel} is ${comparison}`];
  return [
    "Allowing for the skew, ",
    emphasizeText(
      `${study.indexLabel} is ${study.formatter.formatStatistic(assessedIndex)}`,
    ),
    `, ${comparison}`,
  ];
}
