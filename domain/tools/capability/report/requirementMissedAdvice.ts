import type { RichText } from "@/domain/report/richText";

import { classifyIndex, meetsRequirement, roundIndex } from "../bands";
import type { LimitSide } from "../capabilitySchemas";
import { getPotentialIndex, MIN_CONFIRMING_VALUE_COUNT } from "../verdict";
import {
  describeForecast,
  describeMeanOutsideLimit,
  describeOutOfSpecCount,
  describeRequirement,
  joinSentences,
} from "./sentences";
import {
  formatDistance,
  formatPosition,
  type Advice,
  type Study,
} from "./study";

/** Words for a process that is too near the given limit. */
const SIDE_WORDS = {
  upper: {
    level: "high",
    extreme: "highest",
    position: "above",
    correction: "Lower",
  },
  lower: {
    level: "low",
    extreme: "lowest",
    position: "below",
    correction: "Raise",
  },
};

interface Tolerance {
  lowerLimit: number;
  upperLimit: number;
  middle: number;
  /** Cp or Pp. */
  centeredIndex: number;
}

function getTolerance({ inputs, outputs }: Study): Tolerance | null {
  const { lowerSpecLimit: lowerLimit, upperSpecLimit: upperLimit } = inputs;
  const centeredIndex = getPotentialIndex(inputs, outputs);
  if (lowerLimit === null || upperLimit === null || centeredIndex === null)
    return null;
  return {
    lowerLimit,
    upperLimit,
    middle: (lowerLimit + upperLimit) / 2,
    centeredIndex,
  };
}

function describeConsequences(study: Study): RichText {
  const { verdict, outOfSpecValueNumbers, valueCount } = study.outputs;
  const hasPassedByChance =
    outOfSpecValueNumbers.length === 0 &&
    classifyIndex(verdict.assessedIndex) === "notCapable";
  return joinSentences(
    describeMeanOutsideLimit(study),
    hasPassedByChance
      ? "Every measured part passed, but over a longer run some won’t."
      : describeOutOfSpecCount(study),
    describeForecast(study),
    valueCount < MIN_CONFIRMING_VALUE_COUNT
      ? `With only ${valueCount} values, that is a rough guide.`
      : "",
  );
}

/** Formats the cut in sigma that raises a positive `index` to the requirement, rounded up. */
function formatSpreadReduction({ inputs }: Study, index: number): string {
  const percent = Math.ceil(100 * (1 - index / inputs.requiredIndex));
  return percent < 100 ? `${percent}%` : "more than 99%";
}

function adviseOnZeroLimit(study: Study, { upperLimit }: Tolerance): Advice {
  const { indexLabel, inputs, outputs, formatter } = study;
  const upperIndex = Math.min(
    (upperLimit - outputs.mean) / (3 * study.sigma),
    outputs.boxCox?.[inputs.primaryIndexName] ?? Infinity,
  );
  return {
    title: `The lower limit of 0 holds ${indexLabel} down`,
    sentence: joinSentences(
      `${indexLabel} misses the ${study.requiredIndexText} you need on the side of 0. Against the upper limit alone it is ${formatter.formatStatistic(upperIndex)}, which ${meetsRequirement(upperIndex, inputs.requiredIndex) ? "passes" : "also misses it"}.`,
      describeMeanOutsideLimit(study),
      describeOutOfSpecCount(study),
    ),
    nextStep: {
      kind: "investigate",
      title: "Is zero a physical bound?",
      body: "If a reading can’t go below 0, as with flatness or runout, leave the lower limit empty and calculate again.",
    },
  };
}

function adviseRecenter(study: Study, tolerance: Tolerance): Advice {
  const { indexLabel, outputs, formatter, nearestLimit } = study;
  const words = SIDE_WORDS[nearestLimit];
  const offset = formatDistance(study, outputs.mean - tolerance.middle);
  return {
    title: `Tight enough, but running ${words.level}`,
    sentence: joinSentences(
      `The average is ${offset} ${words.position} the middle of the tolerance, so ${indexLabel} misses the ${study.requiredIndexText} you need.`,
      describeConsequences(study),
    ),
    nextStep: {
      kind: "center",
      title: `${words.correction} the average by ${offset}`,
      body: `Centred on ${formatPosition(study, tolerance.middle)}, the same process would reach ${indexLabel} ${formatter.formatStatistic(tolerance.centeredIndex)}.`,
    },
  };
}

function adviseShiftMean(study: Study): Advice {
  const { inputs, outputs, nearestLimit } = study;
  const index = outputs.verdict.assessedIndex;
  const shift = 3 * study.sigma * (inputs.requiredIndex - index);
  const shiftedMean =
    nearestLimit === "upper" ? outputs.mean - shift : outputs.mean + shift;
  const alternative =
    index > 0
      ? ` Or keep the average and cut the spread by ${formatSpreadReduction(study, index)}.`
      : "";
  return {
    title: `Running ${index < 0 ? "beyond" : "too close to"} the ${nearestLimit} limit`,
    sentence: joinSentences(
      describeRequirement(study),
      describeConsequences(study),
    ),
    nextStep: {
      kind: "center",
      title: `${SIDE_WORDS[nearestLimit].correction} the average by ${formatDistance(study, shift)}`,
      body: `At about ${formatPosition(study, shiftedMean)}, the same process would reach ${study.indexLabel} ${study.requiredIndexText}.${alternative}`,
    },
  };
}

function adviseReduceSpread(
  study: Study,
  { middle, centeredIndex }: Tolerance,
): Advice {
  const { inputs, outputs, sigma } = study;
  const { formatSigma } = study.measurement;
  const requiredSigma = (sigma * centeredIndex) / inputs.requiredIndex;
  const isOffCenter =
    roundIndex(centeredIndex) > roundIndex(outputs.verdict.assessedIndex);
  const centering = isOffCenter
    ? ` ${SIDE_WORDS[study.nearestLimit].correction} the average by ${formatDistance(study, outputs.mean - middle)} as well, to centre it.`
    : "";
  return {
    title:
      classifyIndex(centeredIndex) === "notCapable"
        ? "Too much variation for this tolerance"
        : "The spread leaves too little margin",
    sentence: joinSentences(
      describeRequirement(study),
      "Centring alone can’t fix that.",
      describeConsequences(study),
    ),
    nextStep: {
      kind: "reduce",
      title: `Cut the spread by ${formatSpreadReduction(study, centeredIndex)}`,
      body: `Bring the spread (sigma) from ${formatSigma(sigma)} down to ${formatSigma(requiredSigma)}.${centering}`,
    },
  };
}

function describeSkewedTitle(
  { outputs }: Study,
  lambda: number,
  side: LimitSide,
): string {
  if (!outputs.verdict.isAdjusted)
    return `Too many readings run ${SIDE_WORDS[side].level}`;
  const longTail = lambda < 1 ? "upper" : "lower";
  return longTail === side
    ? `A long ${longTail} tail makes this look better than it is`
    : "Lopsided readings make this look better than it is";
}

function adviseReduceTail(
  study: Study,
  lambda: number,
  side: LimitSide,
): Advice {
  return {
    title: describeSkewedTitle(study, lambda, side),
    sentence: joinSentences(
      describeRequirement(study),
      describeConsequences(study),
    ),
    nextStep: {
      kind: "reduce",
      title:
        side === "upper"
          ? "Reduce the high readings"
          : "Raise the low readings",
      body: `Look for what the ${SIDE_WORDS[side].extreme} parts have in common.`,
    },
  };
}

/** Words the "recenter", "shiftMean" and "reduceVariation" actions. */
export function adviseOnMissedRequirement(study: Study): Advice {
  const { boxCox, verdict } = study.outputs;
  const tolerance = getTolerance(study);
  const canRecenter = verdict.recommendedAction === "recenter";
  // The side that sets the assessed index.
  const side =
    boxCox && verdict.isAdjusted ? boxCox.nearestLimit : study.nearestLimit;
  if (
    tolerance?.lowerLimit === 0 &&
    side === "lower" &&
    (canRecenter || boxCox !== null)
  )
    return adviseOnZeroLimit(study, tolerance);
  if (boxCox !== null) return adviseReduceTail(study, boxCox.lambda, side);
  if (tolerance === null) return adviseShiftMean(study);
  return canRecenter
    ? adviseRecenter(study, tolerance)
    : adviseReduceSpread(study, tolerance);
}
