import { MAX_VALUE_COUNT } from "@/domain/limits";

import { classifyIndex, meetsRequirement } from "./bands";
import type {
  CapabilityInputs,
  CapabilityOutputs,
  CapabilityVerdict,
  RecommendedAction,
  RequirementStatus,
} from "./capabilitySchemas";
import { calculateBissellInterval } from "./intervals";

export const MIN_CONFIRMING_VALUE_COUNT = 30;

type Findings = Omit<CapabilityOutputs, "verdict">;

function isConfirmed(
  index: number,
  valueCount: number,
  inputs: CapabilityInputs,
): boolean {
  const { primaryIndexName, subgroupSize, requiredIndex } = inputs;
  const { lower } = calculateBissellInterval(index, primaryIndexName, {
    valueCount,
    subgroupSize,
  });
  return (
    valueCount >= MIN_CONFIRMING_VALUE_COUNT &&
    meetsRequirement(lower, requiredIndex)
  );
}

/** Returns the smallest larger value count, in whole subgroups, that would confirm `index`. */
function findConfirmingValueCount(
  index: number,
  inputs: CapabilityInputs,
): number | null {
  const { values, subgroupSize } = inputs;
  const firstCount =
    (Math.floor(values.length / subgroupSize) + 1) * subgroupSize;
  for (
    let count = firstCount;
    count <= MAX_VALUE_COUNT;
    count += subgroupSize
  ) {
    if (isConfirmed(index, count, inputs)) return count;
  }
  return null;
}

/** Returns the action that an invalid model calls for, or null when the model is valid. */
function findModelAction({
  normality,
  stability,
  boxCox,
}: Findings): RecommendedAction | null {
  if (normality.status === "insufficientResolution") return "improveResolution";
  if (stability.status === "unstable") return "stabilize";
  if (normality.status === "nonNormal" && boxCox === null)
    return "investigateDistribution";
  return null;
}

function getRequirementStatus(
  index: number,
  isModelValid: boolean,
  inputs: CapabilityInputs,
): RequirementStatus {
  if (!meetsRequirement(index, inputs.requiredIndex)) return "notMet";
  if (!isModelValid) return "inconclusive";
  return isConfirmed(index, inputs.values.length, inputs)
    ? "confirmed"
    : "unconfirmed";
}

/** Cp or Pp, whichever belongs to the primary index. */
export function getPotentialIndex(
  { primaryIndexName }: CapabilityInputs,
  { cp, pp }: Findings,
): number | null {
  return primaryIndexName === "cpk" ? cp : pp;
}

function getProcessAction(
  status: RequirementStatus,
  inputs: CapabilityInputs,
  findings: Findings,
): RecommendedAction {
  if (status === "confirmed") return "maintain";
  if (status === "unconfirmed") return "collectData";
  if (findings.boxCox !== null) return "reduceVariation";
  const potentialIndex = getPotentialIndex(inputs, findings);
  if (potentialIndex === null) return "shiftMean";
  return meetsRequirement(potentialIndex, inputs.requiredIndex)
    ? "recenter"
    : "reduceVariation";
}

export function decideVerdict(
  inputs: CapabilityInputs,
  findings: Findings,
): CapabilityVerdict {
  const { primaryIndexName, subgroupSize } = inputs;
  const { valueCount, boxCox } = findings;
  const primaryIndex = findings[primaryIndexName];
  const assessedIndex = Math.min(
    primaryIndex,
    boxCox?.[primaryIndexName] ?? Infinity,
  );
  const isAdjusted = assessedIndex < primaryIndex;
  const modelAction = findModelAction(findings);
  const isModelValid = modelAction === null;
  const requirementStatus = getRequirementStatus(
    assessedIndex,
    isModelValid,
    inputs,
  );
  return {
    band: classifyIndex(primaryIndex),
    isAdjusted,
    isProvisional:
      !isModelValid || isAdjusted || valueCount < MIN_CONFIRMING_VALUE_COUNT,
    isModelValid,
    assessedIndex,
    assessedInterval: calculateBissellInterval(
      assessedIndex,
      primaryIndexName,
      { valueCount, subgroupSize },
    ),
    requirementStatus,
    recommendedAction:
      modelAction ?? getProcessAction(requirementStatus, inputs, findings),
    confirmingValueCount:
      requirementStatus === "unconfirmed"
        ? findConfirmingValueCount(assessedIndex, inputs)
        : null,
  };
}
