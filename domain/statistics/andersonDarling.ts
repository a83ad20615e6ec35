import { calculateMean, calculateStandardDeviation } from "./descriptive";
import { calculateNormalCdf } from "./normalDistribution";

interface AndersonDarlingResult {
  statistic: number;
  pValue: number;
}

/** D'Agostino and Stephens' approximation for an estimated mean and variance. */
function approximatePValue(statistic: number, count: number): number {
  const a = statistic * (1 + 0.75 / count + 2.25 / count ** 2);
  if (a < 0.2) return 1 - Math.exp(-13.436 + 101.14 * a - 223.73 * a * a);
  if (a < 0.34) return 1 - Math.exp(-8.318 + 42.796 * a - 59.938 * a * a);
  if (a < 0.6) return Math.exp(0.9177 - 4.279 * a - 1.38 * a * a);
  if (a < 10) return Math.exp(1.2937 - 5.709 * a + 0.0186 * a * a);
  return 3.7e-24;
}

/**
 * Tests `sortedValues` for normality. The sum is arranged by value,
 * Σ (2i − 1)·ln Φ(zᵢ) + (2N − 2i + 1)·ln Φ(−zᵢ), so that each distinct value
 * needs one evaluation of Φ.
 */
export function runAndersonDarlingTest(
  sortedValues: Float64Array,
): AndersonDarlingResult {
  const count = sortedValues.length;
  const mean = calculateMean(sortedValues);
  const sigma = calculateStandardDeviation(sortedValues);
  let sum = 0;
  let logLowerTail = 0;
  let logUpperTail = 0;
  for (let index = 0; index < count; index++) {
    if (index === 0 || sortedValues[index] !== sortedValues[index - 1]) {
      const z = (sortedValues[index] - mean) / sigma;
      const smallerTail = calculateNormalCdf(-Math.abs(z));
      const logSmallerTail = Math.log(smallerTail);
      const logLargerTail = Math.log1p(-smallerTail);
      logLowerTail = z < 0 ? logSmallerTail : logLargerTail;
      logUpperTail = z < 0 ? logLargerTail : logSmallerTail;
    }
    const weight = 2 * index + 1;
    sum += weight * logLowerTail + (2 * count - weight) * logUpperTail;
  }
  const statistic = -count - sum / count;
  return { statistic, pValue: approximatePValue(statistic, count) };
}
