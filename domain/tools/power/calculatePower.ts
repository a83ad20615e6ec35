import { noncentralF, studentt } from "jstat";

import { calculateNormalQuantile } from "@/domain/statistics/normalDistribution";

import {
  MAX_GROUP_SIZE,
  MIN_GROUP_SIZE,
  type PowerDesign,
  type PowerInputs,
  type PowerOutputs,
} from "./powerSchemas";

const MAX_NONCENTRALITY = 200;

/** The power of a two-sided two-sample t test with `sampleSize` values in each group. */
export function calculatePowerAtSize(
  { meanDifference, standardDeviation, alpha }: PowerDesign,
  sampleSize: number,
): number {
  const degreesOfFreedom = 2 * sampleSize - 2;
  const noncentrality =
    (Math.abs(meanDifference) / standardDeviation) * Math.sqrt(sampleSize / 2);
  if (noncentrality > MAX_NONCENTRALITY) return 1;
  const criticalValue = studentt.inv(1 - alpha / 2, degreesOfFreedom);
  // The square of a noncentral t is a noncentral F, which gives both tails in one much faster call.
  return (
    1 -
    noncentralF.cdf(criticalValue ** 2, 1, degreesOfFreedom, noncentrality ** 2)
  );
}

function approximateSampleSize(
  { meanDifference, standardDeviation, alpha }: PowerDesign,
  power: number,
): number {
  const z =
    calculateNormalQuantile(1 - alpha / 2) + calculateNormalQuantile(power);
  return Math.ceil(2 * ((z * standardDeviation) / meanDifference) ** 2);
}

/** Returns the smallest group size that reaches `power`, or null above MAX_GROUP_SIZE. */
export function findSampleSize(
  design: PowerDesign,
  power: number,
): number | null {
  const isSufficient = (size: number): boolean =>
    size >= MIN_GROUP_SIZE && calculatePowerAtSize(design, size) >= power;
  const estimate = approximateSampleSize(design, power);
  if (estimate > 2 * MAX_GROUP_SIZE) return null;

  // Widen a bracket around the normal approximation, then bisect it.
  let insufficientSize = estimate - 1;
  let sufficientSize = estimate + 1;
  for (let step = 1; isSufficient(insufficientSize); step *= 4)
    insufficientSize -= step;
  for (let step = 1; !isSufficient(sufficientSize); step *= 4)
    sufficientSize += step;
  while (sufficientSize - insufficientSize > 1) {
    const middleSize = Math.floor((insufficientSize + sufficientSize) / 2);
    if (isSufficient(middleSize)) sufficientSize = middleSize;
    else insufficientSize = middleSize;
  }
  return sufficientSize <= MAX_GROUP_SIZE ? sufficientSize : null;
}

export function calculatePower(inputs: PowerInputs): PowerOutputs {
  const sampleSize =
    inputs.kind === "solvePower"
      ? inputs.sampleSize
      : findSampleSize(inputs, inputs.power);
  if (sampleSize === null)
    throw new RangeError(
      `meanDifference ${inputs.meanDifference} needs a sampleSize above ${MAX_GROUP_SIZE}`,
    );
  const power = calculatePowerAtSize(inputs, sampleSize);
  return { sampleSize, power, beta: 1 - power };
}
