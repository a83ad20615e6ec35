import { centralF } from "jstat";

import {
  calculateMean,
  calculateVariance,
  sumSquaredDeviations,
} from "./descriptive";
import { calculateNormalCdf } from "./normalDistribution";
import { calculateMovingRanges } from "./subgroups";

/** One-sided p value of von Neumann's test for positive serial correlation. */
export function calculateVonNeumannPValue(values: number[]): number {
  const count = values.length;
  const successiveSquares = sumSquaredDeviations(
    calculateMovingRanges(values),
    0,
  );
  const totalSquares = sumSquaredDeviations(values, calculateMean(values));
  const statistic = 1 - successiveSquares / (2 * totalSquares);
  return calculateNormalCdf(
    -statistic / Math.sqrt((count - 2) / (count ** 2 - 1)),
  );
}

/** P value of the one-way ANOVA F test between `subgroups` of equal size. */
export function calculateAnovaPValue(subgroups: number[][]): number {
  const subgroupSize = subgroups[0].length;
  const meanSquareBetween =
    subgroupSize * calculateVariance(subgroups.map(calculateMean));
  const meanSquareWithin = calculateMean(subgroups.map(calculateVariance));
  return centralF.sf(
    meanSquareBetween / meanSquareWithin,
    subgroups.length - 1,
    subgroups.length * (subgroupSize - 1),
  );
}
