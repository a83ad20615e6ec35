import { calculateMean } from "@/domain/statistics/descriptive";
import {
  calculateAnovaPValue,
  calculateVonNeumannPValue,
} from "@/domain/statistics/driftTests";
import { calculateNormalQuantile } from "@/domain/statistics/normalDistribution";
import { findPointsBeyondLimits } from "@/domain/statistics/runRules";
import {
  estimateSigmaWithin,
  splitIntoSubgroups,
} from "@/domain/statistics/subgroups";

import type { Stability } from "./capabilitySchemas";

export const MIN_STABILITY_VALUE_COUNT = 10;
const MIN_MONOTONIC_VALUE_COUNT = 8;
const DRIFT_SIGNIFICANCE_LEVEL = 0.02;
const OUTLIER_TAIL_PROBABILITY = 0.005;

/** Returns one-based numbers. The Bonferroni limit keeps the false-alarm rate independent of the point count. */
function findOutlierNumbers(points: number[], sigma: number): number[] {
  const mean = calculateMean(points);
  const margin =
    -calculateNormalQuantile(OUTLIER_TAIL_PROBABILITY / points.length) * sigma;
  return findPointsBeyondLimits(points, mean - margin, mean + margin).map(
    (index) => index + 1,
  );
}

function findOutlierSubgroupNumbers(
  values: number[],
  subgroupSize: number,
  sigma: number,
): number[] {
  if (subgroupSize === 1) return [];
  const means = splitIntoSubgroups(values, subgroupSize).map(calculateMean);
  return findOutlierNumbers(means, sigma / Math.sqrt(subgroupSize));
}

function calculateDriftPValue(values: number[], subgroupSize: number): number {
  return subgroupSize === 1
    ? calculateVonNeumannPValue(values)
    : calculateAnovaPValue(splitIntoSubgroups(values, subgroupSize));
}

/** Tests `rawValues` for drift, and `modelValues` (Box-Cox transformed, where a fit exists) for outliers. */
export function assessStability(
  rawValues: number[],
  modelValues: number[],
  subgroupSize: number,
): Stability {
  if (
    rawValues.length < Math.max(MIN_STABILITY_VALUE_COUNT, 2 * subgroupSize)
  ) {
    return {
      status: "notAssessed",
      hasDrift: false,
      hasOutlier: false,
      outlierValueNumbers: [],
      outlierSubgroupNumbers: [],
    };
  }
  const sigma = estimateSigmaWithin(modelValues, subgroupSize);
  const outlierValueNumbers = findOutlierNumbers(modelValues, sigma);
  const outlierSubgroupNumbers = findOutlierSubgroupNumbers(
    modelValues,
    subgroupSize,
    sigma,
  );
  const hasOutlier =
    outlierValueNumbers.length + outlierSubgroupNumbers.length > 0;
  const hasDrift =
    calculateDriftPValue(rawValues, subgroupSize) < DRIFT_SIGNIFICANCE_LEVEL;
  return {
    status: hasDrift || hasOutlier ? "unstable" : "stable",
    hasDrift,
    hasOutlier,
    outlierValueNumbers,
    outlierSubgroupNumbers,
  };
}

/** True when enough `values` never fall, or never rise, to suggest that they were sorted. */
export function isMonotonic(values: number[]): boolean {
  return (
    values.length >= MIN_MONOTONIC_VALUE_COUNT &&
    (values.every(
      (value, index) => index === 0 || value >= values[index - 1],
    ) ||
      values.every((value, index) => index === 0 || value <= values[index - 1]))
  );
}
