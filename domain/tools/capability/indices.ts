import { sumSquaredDeviations } from "@/domain/statistics/descriptive";
import { calculateNormalCdf } from "@/domain/statistics/normalDistribution";
import type { SpecLimits } from "@/domain/statistics/specLimits";
import {
  estimatePooledSigma,
  splitIntoSubgroups,
} from "@/domain/statistics/subgroups";

import type { CapabilityInputs, ExpectedPpm } from "./capabilitySchemas";

/** Cp, CPL, CPU and Cpk for sigma within; Pp, PPL, PPU and Ppk for sigma overall. */
export interface Indices {
  potential: number | null;
  lower: number | null;
  upper: number | null;
  minimum: number;
}

export function calculateIndices(
  mean: number,
  sigma: number,
  { lowerSpecLimit, upperSpecLimit }: SpecLimits,
): Indices {
  const lower =
    lowerSpecLimit === null ? null : (mean - lowerSpecLimit) / (3 * sigma);
  const upper =
    upperSpecLimit === null ? null : (upperSpecLimit - mean) / (3 * sigma);
  const potential =
    lowerSpecLimit === null || upperSpecLimit === null
      ? null
      : (upperSpecLimit - lowerSpecLimit) / (6 * sigma);
  return {
    potential,
    lower,
    upper,
    minimum: Math.min(lower ?? Infinity, upper ?? Infinity),
  };
}

function calculateTailPpm(oneSidedIndex: number | null): number {
  return oneSidedIndex === null
    ? 0
    : 1e6 * calculateNormalCdf(-3 * oneSidedIndex);
}

export function calculateExpectedPpm({ lower, upper }: Indices): ExpectedPpm {
  const below = calculateTailPpm(lower);
  const above = calculateTailPpm(upper);
  return { below, above, total: below + above };
}

/** Cpm is Cpk with the target as the mean and the RMS deviation from the target as sigma. */
export function calculateCpm(inputs: CapabilityInputs): number | null {
  const { values, target } = inputs;
  if (target === null) return null;
  const deviation = Math.sqrt(
    sumSquaredDeviations(values, target) / values.length,
  );
  return calculateIndices(target, deviation, inputs).minimum;
}

export function calculatePooledCpk(
  inputs: CapabilityInputs,
  mean: number,
): number | null {
  if (inputs.subgroupSize === 1) return null;
  const sigma = estimatePooledSigma(
    splitIntoSubgroups(inputs.values, inputs.subgroupSize),
  );
  return calculateIndices(mean, sigma, inputs).minimum;
}
