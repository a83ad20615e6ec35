import type { CapabilityBand, PrimaryIndexName } from "./capabilitySchemas";

export const INDEX_LABELS: Record<PrimaryIndexName, string> = {
  cpk: "Cpk",
  ppk: "Ppk",
};

export const BAND_LABELS: Record<CapabilityBand, string> = {
  notCapable: "not capable",
  marginal: "marginal",
  capable: "capable",
  excellent: "excellent",
};
