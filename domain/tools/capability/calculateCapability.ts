import {
  calculateMean,
  calculateStandardDeviation,
  sortAscending,
} from "@/domain/statistics/descriptive";
import { findOutOfSpecValues } from "@/domain/statistics/specLimits";
import { estimateSigmaWithin } from "@/domain/statistics/subgroups";

import { discardOptimisticFit, fitBoxCox } from "./boxCox";
import type { CapabilityInputs, CapabilityOutputs } from "./capabilitySchemas";
import {
  calculateCpm,
  calculateExpectedPpm,
  calculateIndices,
  calculatePooledCpk,
} from "./indices";
import {
  calculateBissellInterval,
  calculatePotentialInterval,
} from "./intervals";
import { assessNormality, estimateResolution } from "./normality";
import { assessStability, isMonotonic } from "./stability";
import { decideVerdict } from "./verdict";

export function calculateCapability(
  inputs: CapabilityInputs,
): CapabilityOutputs {
  const { values, subgroupSize } = inputs;
  const size = { valueCount: values.length, subgroupSize };
  const mean = calculateMean(values);
  const sigmaWithin = estimateSigmaWithin(values, subgroupSize);
  const sigmaOverall = calculateStandardDeviation(values);
  const within = calculateIndices(mean, sigmaWithin, inputs);
  const overall = calculateIndices(mean, sigmaOverall, inputs);
  const primary = inputs.primaryIndexName === "cpk" ? within : overall;
  const outOfSpec = findOutOfSpecValues(values, inputs);

  const sortedValues = sortAscending(values);
  const resolution = estimateResolution(sortedValues);
  const normality = assessNormality(sortedValues, sigmaOverall, resolution);
  const candidateFit =
    normality.status === "nonNormal"
      ? fitBoxCox(inputs, sortedValues, resolution)
      : null;
  const fit = discardOptimisticFit(candidateFit, inputs, primary.minimum);

  const findings = {
    valueCount: values.length,
    mean,
    sigmaWithin,
    sigmaOverall,
    resolution,
    cp: within.potential,
    cpl: within.lower,
    cpu: within.upper,
    cpk: within.minimum,
    pp: overall.potential,
    ppl: overall.lower,
    ppu: overall.upper,
    ppk: overall.minimum,
    cpm: calculateCpm(inputs),
    pooledCpk: calculatePooledCpk(inputs, mean),
    intervals: {
      cp: calculatePotentialInterval(within.potential, "cpk", size),
      cpk: calculateBissellInterval(within.minimum, "cpk", size),
      pp: calculatePotentialInterval(overall.potential, "ppk", size),
      ppk: calculateBissellInterval(overall.minimum, "ppk", size),
    },
    expectedPpmWithin: calculateExpectedPpm(within),
    expectedPpmOverall: calculateExpectedPpm(overall),
    outOfSpecCount: outOfSpec.count,
    outOfSpecValueNumbers: outOfSpec.valueNumbers,
    isMonotonic: isMonotonic(values),
    normality,
    stability: assessStability(
      values,
      fit?.transformedValues ?? values,
      subgroupSize,
    ),
    boxCox: fit?.boxCox ?? null,
  };
  return { ...findings, verdict: decideVerdict(inputs, findings) };
}
