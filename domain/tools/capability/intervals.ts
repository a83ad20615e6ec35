import { chisquare } from "jstat";

import { calculateNormalQuantile } from "@/domain/statistics/normalDistribution";

import type { Interval, PrimaryIndexName } from "./capabilitySchemas";

const CRITICAL_Z = calculateNormalQuantile(0.975);

interface StudySize {
  valueCount: number;
  subgroupSize: number;
}

/** Range-based estimates of sigma are less efficient than s, so they have fewer than N − 1. */
function calculateDegreesOfFreedom(
  indexName: PrimaryIndexName,
  { valueCount, subgroupSize }: StudySize,
): number {
  if (indexName === "ppk") return valueCount - 1;
  if (subgroupSize === 1) return 0.62 * (valueCount - 1);
  return 0.9 * Math.floor(valueCount / subgroupSize) * (subgroupSize - 1);
}

/** The 95% chi-square interval of Cp (when `indexName` is "cpk") or Pp. */
export function calculatePotentialInterval(
  index: number | null,
  indexName: PrimaryIndexName,
  size: StudySize,
): Interval | null {
  if (index === null) return null;
  const degreesOfFreedom = calculateDegreesOfFreedom(indexName, size);
  const calculateBound = (probability: number): number =>
    index *
    Math.sqrt(chisquare.inv(probability, degreesOfFreedom) / degreesOfFreedom);
  return { lower: calculateBound(0.025), upper: calculateBound(0.975) };
}

/** Bissell's 95% interval of Cpk or Ppk. */
export function calculateBissellInterval(
  index: number,
  indexName: PrimaryIndexName,
  size: StudySize,
): Interval {
  const degreesOfFreedom = calculateDegreesOfFreedom(indexName, size);
  const margin =
    CRITICAL_Z *
    Math.sqrt(1 / (9 * size.valueCount) + index ** 2 / (2 * degreesOfFreedom));
  return { lower: index - margin, upper: index + margin };
}
