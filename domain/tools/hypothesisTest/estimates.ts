import {
  calculateMean,
  calculateRange,
  calculateStandardDeviation,
} from "@/domain/statistics/descriptive";
import { getEqualityTolerance } from "@/domain/statistics/rounding";

import type {
  HypothesisTestInputs,
  MeanSample,
  PairedValues,
  ProportionSample,
  SampleSummary,
} from "./hypothesisTestSchemas";

const MIN_EXPECTED_COUNT = 5;
const COUNT_TOLERANCE = 1e-9;

interface Bounds {
  lower: number;
  upper: number;
}

interface Estimate {
  value: number;
  /** Under the null hypothesis. */
  standardError: number;
  degreesOfFreedom: number | null;
  hasLowExpectedCount: boolean;
  calculateBounds: (criticalValue: number) => Bounds;
}

function summarizeValues(values: number[], tolerance = 0): SampleSummary {
  const standardDeviation =
    calculateRange(values) > tolerance ? calculateStandardDeviation(values) : 0;
  return {
    kind: "summary",
    sampleSize: values.length,
    mean: calculateMean(values),
    standardDeviation,
  };
}

/** Paired values are summarized by their differences, first minus second. */
export function summarizeSample(
  sample: MeanSample | PairedValues,
): SampleSummary {
  if (sample.kind === "summary") return sample;
  if (sample.kind === "values") return summarizeValues(sample.values);
  const { firstValues, secondValues } = sample;
  return summarizeValues(
    firstValues.map((value, index) => value - secondValues[index]),
    getEqualityTolerance(firstValues.concat(secondValues)),
  );
}

function createTEstimate(
  value: number,
  standardError: number,
  degreesOfFreedom: number,
): Estimate {
  return {
    value,
    standardError,
    degreesOfFreedom,
    hasLowExpectedCount: false,
    calculateBounds: (t) => ({
      lower: value - t * standardError,
      upper: value + t * standardError,
    }),
  };
}

function estimateMean({
  mean,
  standardDeviation,
  sampleSize,
}: SampleSummary): Estimate {
  return createTEstimate(
    mean,
    standardDeviation / Math.sqrt(sampleSize),
    sampleSize - 1,
  );
}

/** Uses the Welch-Satterthwaite degrees of freedom, unrounded. */
function estimateMeanDifference(
  first: SampleSummary,
  second: SampleSummary,
): Estimate {
  const firstVariance = first.standardDeviation ** 2 / first.sampleSize;
  const secondVariance = second.standardDeviation ** 2 / second.sampleSize;
  const variance = firstVariance + secondVariance;
  const degreesOfFreedom =
    variance ** 2 /
    (firstVariance ** 2 / (first.sampleSize - 1) +
      secondVariance ** 2 / (second.sampleSize - 1));
  return createTEstimate(
    first.mean - second.mean,
    Math.sqrt(variance),
    degreesOfFreedom,
  );
}

/** Wilson's score interval, which stays inside [0, 1] and agrees with the one-proportion test. */
function calculateWilsonBounds(
  { eventCount, trialCount }: ProportionSample,
  z: number,
): Bounds {
  const center = (eventCount + z ** 2 / 2) / (trialCount + z ** 2);
  const margin =
    (z *
      Math.sqrt(
        (eventCount * (trialCount - eventCount)) / trialCount + z ** 2 / 4,
      )) /
    (trialCount + z ** 2);
  return {
    lower: Math.max(0, center - margin),
    upper: Math.min(1, center + margin),
  };
}

function isExpectedCountLow(trialCount: number, proportion: number): boolean {
  return (
    trialCount * Math.min(proportion, 1 - proportion) <
    MIN_EXPECTED_COUNT - COUNT_TOLERANCE
  );
}

function estimateProportion(
  sample: ProportionSample,
  nullProportion: number,
): Estimate {
  return {
    value: sample.eventCount / sample.trialCount,
    standardError: Math.sqrt(
      (nullProportion * (1 - nullProportion)) / sample.trialCount,
    ),
    degreesOfFreedom: null,
    hasLowExpectedCount: isExpectedCountLow(sample.trialCount, nullProportion),
    calculateBounds: (z) => calculateWilsonBounds(sample, z),
  };
}

/** Tests with the pooled proportion; the bounds are Newcombe's combination of two Wilson intervals. */
function estimateProportionDifference(
  first: ProportionSample,
  second: ProportionSample,
): Estimate {
  const firstRate = first.eventCount / first.trialCount;
  const secondRate = second.eventCount / second.trialCount;
  const pooledRate =
    (first.eventCount + second.eventCount) /
    (first.trialCount + second.trialCount);
  const value = firstRate - secondRate;
  return {
    value,
    standardError: Math.sqrt(
      pooledRate *
        (1 - pooledRate) *
        (1 / first.trialCount + 1 / second.trialCount),
    ),
    degreesOfFreedom: null,
    hasLowExpectedCount: isExpectedCountLow(
      Math.min(first.trialCount, second.trialCount),
      pooledRate,
    ),
    calculateBounds: (z) => {
      const firstBounds = calculateWilsonBounds(first, z);
      const secondBounds = calculateWilsonBounds(second, z);
      return {
        lower:
          value -
          Math.hypot(
            firstRate - firstBounds.lower,
            secondBounds.upper - secondRate,
          ),
        upper:
          value +
          Math.hypot(
            firstBounds.upper - firstRate,
            secondRate - secondBounds.lower,
          ),
      };
    },
  };
}

export function estimateParameter(inputs: HypothesisTestInputs): Estimate {
  switch (inputs.kind) {
    case "oneSampleT":
    case "pairedT":
      return estimateMean(summarizeSample(inputs.sample));
    case "welchT":
      return estimateMeanDifference(
        summarizeSample(inputs.firstSample),
        summarizeSample(inputs.secondSample),
      );
    case "oneProportionZ":
      return estimateProportion(inputs.sample, inputs.nullValue ?? 0);
    case "twoProportionZ":
      return estimateProportionDifference(
        inputs.firstSample,
        inputs.secondSample,
      );
  }
}
