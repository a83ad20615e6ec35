import { gammaln } from "jstat";

import { splitIntoChunks } from "@/domain/arrays";

import { CONTROL_CHART_CONSTANTS } from "./controlChartConstants";
import {
  calculateMean,
  calculateRange,
  calculateVariance,
} from "./descriptive";

/** Splits `values` into consecutive subgroups. An incomplete last subgroup is omitted. */
export function splitIntoSubgroups(
  values: number[],
  subgroupSize: number,
): number[][] {
  return splitIntoChunks(values, subgroupSize).filter(
    (subgroup) => subgroup.length === subgroupSize,
  );
}

export function calculateMovingRanges(values: number[]): number[] {
  const ranges: number[] = [];
  for (let index = 1; index < values.length; index++) {
    ranges.push(Math.abs(values[index] - values[index - 1]));
  }
  return ranges;
}

/** Estimates short-term sigma as R-bar / d2, or as MR-bar / 1.128 when `subgroupSize` is 1. */
export function estimateSigmaWithin(
  values: number[],
  subgroupSize: number,
): number {
  if (subgroupSize === 1) {
    return (
      calculateMean(calculateMovingRanges(values)) /
      CONTROL_CHART_CONSTANTS[2].d2
    );
  }
  const ranges = splitIntoSubgroups(values, subgroupSize).map(calculateRange);
  return calculateMean(ranges) / CONTROL_CHART_CONSTANTS[subgroupSize].d2;
}

/** Minitab's default short-term sigma: the pooled standard deviation divided by c4. */
export function estimatePooledSigma(subgroups: number[][]): number {
  const degreesOfFreedom = subgroups.length * (subgroups[0].length - 1);
  const c4 =
    Math.sqrt(2 / degreesOfFreedom) *
    Math.exp(
      gammaln((degreesOfFreedom + 1) / 2) - gammaln(degreesOfFreedom / 2),
    );
  return Math.sqrt(calculateMean(subgroups.map(calculateVariance))) / c4;
}

export function areAllRangesZero(subgroups: number[][]): boolean {
  return subgroups.every((subgroup) => calculateRange(subgroup) === 0);
}
