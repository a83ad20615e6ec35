import { roundHalfUp } from "@/domain/statistics/rounding";

import type { CapabilityBand } from "./capabilitySchemas";

export const INDEX_DECIMALS = 2;

/** Inclusive lower edges. */
export const BAND_EDGES = { marginal: 1, capable: 1.33, excellent: 1.67 };

/** Indices are judged as reported, at two decimals. */
export function roundIndex(index: number): number {
  return roundHalfUp(index, INDEX_DECIMALS);
}

export function meetsRequirement(
  index: number,
  requiredIndex: number,
): boolean {
  return roundIndex(index) >= requiredIndex;
}

export function classifyIndex(index: number): CapabilityBand {
  if (meetsRequirement(index, BAND_EDGES.excellent)) return "excellent";
  if (meetsRequirement(index, BAND_EDGES.capable)) return "capable";
  if (meetsRequirement(index, BAND_EDGES.marginal)) return "marginal";
  return "notCapable";
}
