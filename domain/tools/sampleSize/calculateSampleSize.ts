import { calculateNormalQuantile } from "@/domain/statistics/normalDistribution";

import type { SampleSizeInputs, SampleSizeOutputs } from "./sampleSizeSchemas";

const CEILING_TOLERANCE = 1e-9;

/** n = ceil((z·σ/E)²), with a two-sided z. */
export function calculateSampleSize({
  standardDeviation,
  marginOfError,
  confidenceLevel,
}: SampleSizeInputs): SampleSizeOutputs {
  const criticalValue = -calculateNormalQuantile((1 - confidenceLevel) / 2);
  const exactSize = ((criticalValue * standardDeviation) / marginOfError) ** 2;
  return {
    criticalValue,
    sampleSize: Math.max(1, Math.ceil(exactSize - CEILING_TOLERANCE)),
  };
}
