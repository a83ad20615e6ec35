import type { SpecLimits } from "@/domain/statistics/specLimits";

import type { DraftReader } from "./draftReader";

/** Reads both optional limits, and records an error unless the upper exceeds the lower. */
export function readSpecLimits(
  reader: DraftReader,
  draft: Record<keyof SpecLimits, string>,
): SpecLimits {
  const lowerSpecLimit = reader.readOptionalNumber(
    "lowerSpecLimit",
    draft.lowerSpecLimit,
  );
  const upperSpecLimit = reader.readOptionalNumber(
    "upperSpecLimit",
    draft.upperSpecLimit,
  );
  if (
    lowerSpecLimit !== null &&
    upperSpecLimit !== null &&
    upperSpecLimit <= lowerSpecLimit
  ) {
    reader.addError(
      "upperSpecLimit",
      "The upper limit must be above the lower limit.",
    );
  }
  return { lowerSpecLimit, upperSpecLimit };
}
