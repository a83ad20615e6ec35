import { estimateParameter } from "./estimates";
import type {
  HypothesisTestInputs,
  HypothesisTestOutputs,
} from "./hypothesisTestSchemas";
import { createNullDistribution } from "./nullDistribution";

export function calculateHypothesisTest(
  inputs: HypothesisTestInputs,
): HypothesisTestOutputs {
  const { alternative, alpha, nullValue = 0 } = inputs;
  const {
    value,
    standardError,
    degreesOfFreedom,
    hasLowExpectedCount,
    calculateBounds,
  } = estimateParameter(inputs);
  const { calculateCdf, calculateQuantile } =
    createNullDistribution(degreesOfFreedom);
  const statistic = (value - nullValue) / standardError;
  const tailCount = alternative === "twoSided" ? 2 : 1;
  const lowerTailStatistic = {
    twoSided: -Math.abs(statistic),
    less: statistic,
    greater: -statistic,
  }[alternative];
  const pValue = tailCount * calculateCdf(lowerTailStatistic);
  const criticalValue = calculateQuantile(1 - alpha / tailCount);
  const { lower, upper } = calculateBounds(criticalValue);
  return {
    estimate: value,
    standardError,
    statistic,
    degreesOfFreedom,
    criticalValue,
    pValue,
    isNullRejected: pValue <= alpha,
    interval: {
      lower: alternative === "less" ? null : lower,
      upper: alternative === "greater" ? null : upper,
    },
    hasLowExpectedCount,
  };
}
