import {
  calculateMean,
  calculateStandardDeviation,
  calculateVariance,
} from "@/domain/statistics/descriptive";
import { estimateSigmaWithin } from "@/domain/statistics/subgroups";

import { meetsRequirement } from "./bands";
import type { BoxCox, CapabilityInputs } from "./capabilitySchemas";
import { calculateExpectedPpm, calculateIndices } from "./indices";
import { jitterTies, passesNormalityTest } from "./normality";

const LAMBDAS = [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2];

interface BoxCoxFit {
  boxCox: BoxCox;
  transformedValues: number[];
}

/** y = ((x/G)^λ − 1)/λ, or ln(x/G) at λ = 0. Dividing by G makes variances comparable across λ. */
function createTransform(
  lambda: number,
  geometricMean: number,
): (value: number) => number {
  if (lambda === 0) return (value) => Math.log(value / geometricMean);
  return (value) => ((value / geometricMean) ** lambda - 1) / lambda;
}

function selectLambda(values: number[], geometricMean: number): number {
  const variances = LAMBDAS.map((lambda) =>
    calculateVariance(values.map(createTransform(lambda, geometricMean))),
  );
  return LAMBDAS[variances.indexOf(Math.min(...variances))];
}

function calculateFit(
  inputs: CapabilityInputs,
  lambda: number,
  geometricMean: number,
): BoxCoxFit {
  const transformValue = createTransform(lambda, geometricMean);
  const transformLimit = (limit: number | null): number | null =>
    limit !== null && limit > 0 ? transformValue(limit) : null;
  const limits = {
    lowerSpecLimit: transformLimit(inputs.lowerSpecLimit),
    upperSpecLimit: transformLimit(inputs.upperSpecLimit),
  };
  const transformedValues = inputs.values.map(transformValue);
  const mean = calculateMean(transformedValues);
  const within = calculateIndices(
    mean,
    estimateSigmaWithin(transformedValues, inputs.subgroupSize),
    limits,
  );
  const overall = calculateIndices(
    mean,
    calculateStandardDeviation(transformedValues),
    limits,
  );
  return {
    transformedValues,
    boxCox: {
      lambda,
      cpk: within.minimum,
      ppk: overall.minimum,
      nearestLimit: overall.minimum === overall.upper ? "upper" : "lower",
      expectedPpm: calculateExpectedPpm(overall),
    },
  };
}

/** Fits a Box-Cox transform to non-normal values. Returns null when no fit can be trusted. */
export function fitBoxCox(
  inputs: CapabilityInputs,
  sortedValues: Float64Array,
  resolution: number,
): BoxCoxFit | null {
  const jitteredValues = jitterTies(sortedValues, resolution);
  const highestLimit = inputs.upperSpecLimit ?? inputs.lowerSpecLimit ?? 0;
  if (jitteredValues[0] <= 0 || highestLimit <= 0) return null;

  const geometricMean = Math.exp(calculateMean(inputs.values.map(Math.log)));
  const lambda = selectLambda(inputs.values, geometricMean);
  if (
    !passesNormalityTest(
      jitteredValues.map(createTransform(lambda, geometricMean)),
    )
  )
    return null;

  const fit = calculateFit(inputs, lambda, geometricMean);
  // A negative lambda bounds y from above, which alone can fail a capable process.
  const failsOnlyByUpperBound =
    lambda < 0 &&
    !isRequirementMet(fit, inputs) &&
    isRequirementMet(calculateFit(inputs, 0, geometricMean), inputs);
  return failsOnlyByUpperBound ? null : fit;
}

function isRequirementMet(
  { boxCox }: BoxCoxFit,
  inputs: CapabilityInputs,
): boolean {
  return meetsRequirement(
    boxCox[inputs.primaryIndexName],
    inputs.requiredIndex,
  );
}

/** Discards a fit that passes a study which `rawIndex` fails: a single outlier can produce one. */
export function discardOptimisticFit(
  fit: BoxCoxFit | null,
  inputs: CapabilityInputs,
  rawIndex: number,
): BoxCoxFit | null {
  const isOptimistic =
    fit !== null &&
    isRequirementMet(fit, inputs) &&
    !meetsRequirement(rawIndex, inputs.requiredIndex);
  return isOptimistic ? null : fit;
}
