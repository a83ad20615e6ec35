import { studentt } from "jstat";

import {
  calculateNormalCdf,
  calculateNormalDensity,
  calculateNormalQuantile,
} from "@/domain/statistics/normalDistribution";

interface NullDistribution {
  calculateCdf: (statistic: number) => number;
  calculateDensity: (statistic: number) => number;
  calculateQuantile: (probability: number) => number;
}

/** Student's t, or the standard normal when `degreesOfFreedom` is null. */
export function createNullDistribution(
  degreesOfFreedom: number | null,
): NullDistribution {
  if (degreesOfFreedom === null) {
    return {
      calculateCdf: calculateNormalCdf,
      calculateDensity: (z) => calculateNormalDensity(z, 0, 1),
      calculateQuantile: calculateNormalQuantile,
    };
  }
  return {
    calculateCdf: (t) => studentt.cdf(t, degreesOfFreedom),
    calculateDensity: (t) => studentt.pdf(t, degreesOfFreedom),
    calculateQuantile: (probability) =>
      studentt.inv(probability, degreesOfFreedom),
  };
}
