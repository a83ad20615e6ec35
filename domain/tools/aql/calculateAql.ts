import type { AqlInputs, AqlOutputs } from "./aqlSchemas";
import { findCodeLetter, findSamplingPlan } from "./samplingPlans";

function decideLot(
  defectCount: number | null,
  acceptanceNumber: number,
): AqlOutputs["decision"] {
  if (defectCount === null) return null;
  return defectCount <= acceptanceNumber ? "accept" : "reject";
}

export function calculateAql({
  lotSize,
  inspectionLevel,
  aql,
  severity,
  defectCount,
}: AqlInputs): AqlOutputs {
  const codeLetter = findCodeLetter(lotSize, inspectionLevel);
  const { planLetter, sampleSize, acceptanceNumber } = findSamplingPlan(
    codeLetter,
    aql,
    severity,
  );
  return {
    codeLetter,
    planLetter,
    sampleSize: Math.min(sampleSize, lotSize),
    isFullInspection: sampleSize >= lotSize,
    acceptanceNumber,
    rejectionNumber: acceptanceNumber + 1,
    decision: decideLot(defectCount, acceptanceNumber),
  };
}
