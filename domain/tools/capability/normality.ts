import { runAndersonDarlingTest } from "@/domain/statistics/andersonDarling";
import { sortAscending } from "@/domain/statistics/descriptive";

import type { Normality } from "./capabilitySchemas";

export const MIN_NORMALITY_VALUE_COUNT = 8;
const SIGNIFICANCE_LEVEL = 0.05;
const MIN_SIGMA_TO_RESOLUTION_RATIO = 0.6;

/** Estimates the gauge step as the lower median of the gaps between adjacent distinct values. */
export function estimateResolution(sortedValues: Float64Array): number {
  const gaps: number[] = [];
  for (let index = 1; index < sortedValues.length; index++) {
    const gap = sortedValues[index] - sortedValues[index - 1];
    if (gap > 0) gaps.push(gap);
  }
  return sortAscending(gaps)[Math.floor((gaps.length - 1) / 2)];
}

/** Spreads each run of equal values evenly over one gauge step. The result is sorted. */
export function jitterTies(
  sortedValues: Float64Array,
  resolution: number,
): Float64Array {
  const count = sortedValues.length;
  const jitteredValues = new Float64Array(count);
  let start = 0;
  while (start < count) {
    const value = sortedValues[start];
    let end = start + 1;
    while (end < count && sortedValues[end] === value) end += 1;
    for (let index = start; index < end; index++) {
      jitteredValues[index] =
        value + resolution * ((index - start + 0.5) / (end - start) - 0.5);
    }
    start = end;
  }
  return jitteredValues.sort();
}

export function passesNormalityTest(sortedValues: Float64Array): boolean {
  return runAndersonDarlingTest(sortedValues).pValue >= SIGNIFICANCE_LEVEL;
}

export function assessNormality(
  sortedValues: Float64Array,
  sigmaOverall: number,
  resolution: number,
): Normality {
  if (sortedValues.length < MIN_NORMALITY_VALUE_COUNT) {
    return { status: "notAssessed", statistic: null, pValue: null };
  }
  const test = runAndersonDarlingTest(sortedValues);
  if (sigmaOverall < MIN_SIGMA_TO_RESOLUTION_RATIO * resolution) {
    return { status: "insufficientResolution", ...test };
  }
  if (test.pValue >= SIGNIFICANCE_LEVEL) return { status: "normal", ...test };
  const isNormalWithoutTies = passesNormalityTest(
    jitterTies(sortedValues, resolution),
  );
  return {
    status: isNormalWithoutTies ? "coarseResolution" : "nonNormal",
    ...test,
  };
}
