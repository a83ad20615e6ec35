import { capitalize } from "@/domain/formatting/phrases";
import type { Badge, Tone } from "@/domain/report/report";

import { classifyIndex } from "../bands";
import type { CapabilityBand, RecommendedAction } from "../capabilitySchemas";
import { BAND_LABELS } from "../labels";
import { MIN_CONFIRMING_VALUE_COUNT } from "../verdict";
import type { Study } from "./study";

const INVALID_MODEL_LABELS: Partial<Record<RecommendedAction, string>> = {
  improveResolution: "Gauge too coarse",
  stabilize: "Unstable",
  investigateDistribution: "Not bell-shaped",
};

const BAND_TONES: Record<CapabilityBand, Tone> = {
  notCapable: "danger",
  marginal: "warning",
  capable: "success",
  excellent: "success",
};

/** Returns the first reason why a capable or excellent band must not be green. */
function findQualifier({ outputs, requiredIndexText }: Study): Badge | null {
  const outOfSpecCount = outputs.outOfSpecValueNumbers.length;
  const { requirementStatus } = outputs.verdict;
  if (outOfSpecCount > 0)
    return { label: `${outOfSpecCount} out of spec`, tone: "warning" };
  if (requirementStatus === "notMet")
    return { label: `below ${requiredIndexText}`, tone: "warning" };
  if (outputs.valueCount < MIN_CONFIRMING_VALUE_COUNT)
    return { label: "provisional", tone: "neutral" };
  if (requirementStatus === "unconfirmed")
    return { label: "not yet proven", tone: "neutral" };
  return null;
}

export function buildBadge(study: Study): Badge {
  const { recommendedAction, assessedIndex, isAdjusted } =
    study.outputs.verdict;
  const invalidModelLabel = INVALID_MODEL_LABELS[recommendedAction];
  if (invalidModelLabel) return { label: invalidModelLabel, tone: "warning" };

  const band = classifyIndex(assessedIndex);
  const label = capitalize(BAND_LABELS[band]);
  const tone = BAND_TONES[band];
  const qualifier = tone === "success" ? findQualifier(study) : null;
  if (qualifier)
    return { label: `${label} · ${qualifier.label}`, tone: qualifier.tone };
  return { label: isAdjusted ? `${label} · adjusted` : label, tone };
}
