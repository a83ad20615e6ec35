import {
  calculateNormalCdf,
  calculateNormalQuantile,
} from "@/domain/statistics/normalDistribution";

import type { SigmaLevelInputs, SigmaLevelOutputs } from "./sigmaLevelSchemas";

const SIGMA_SHIFT = 1.5;
const UPPER_BOUND_ALPHA = 0.05;

export function convertSigmaToDpmo(
  sigmaLevel: number,
  hasSigmaShift: boolean,
): number {
  return (
    1e6 * calculateNormalCdf((hasSigmaShift ? SIGMA_SHIFT : 0) - sigmaLevel)
  );
}

export function convertDpmoToSigma(
  dpmo: number,
  hasSigmaShift: boolean,
): number | null {
  if (dpmo <= 0 || dpmo >= 1e6) return null;
  return (
    (hasSigmaShift ? SIGMA_SHIFT : 0) - calculateNormalQuantile(dpmo / 1e6)
  );
}

function calculateDpmo(inputs: SigmaLevelInputs): number {
  switch (inputs.kind) {
    case "dpmo":
      return inputs.knownValue;
    case "yieldPercent":
      return 1e4 * (100 - inputs.knownValue);
    case "sigmaLevel":
      return convertSigmaToDpmo(inputs.knownValue, inputs.hasSigmaShift);
    case "counts":
      return (
        1e6 *
        (inputs.defectCount / (inputs.unitCount * inputs.opportunitiesPerUnit))
      );
  }
}

/** 10⁶·(1 − α^(1/N)) for zero defects in N opportunities. */
function calculateDpmoUpperBound(inputs: SigmaLevelInputs): number | null {
  if (inputs.kind !== "counts" || inputs.defectCount > 0) return null;
  return (
    -1e6 *
    Math.expm1(
      Math.log(UPPER_BOUND_ALPHA) /
        (inputs.unitCount * inputs.opportunitiesPerUnit),
    )
  );
}

export function calculateSigmaLevel(
  inputs: SigmaLevelInputs,
): SigmaLevelOutputs {
  const dpmo = calculateDpmo(inputs);
  return {
    dpmo,
    yieldPercent: 100 - dpmo / 1e4,
    sigmaLevel:
      inputs.kind === "sigmaLevel"
        ? inputs.knownValue
        : convertDpmoToSigma(dpmo, inputs.hasSigmaShift),
    dpmoUpperBound: calculateDpmoUpperBound(inputs),
  };
}
