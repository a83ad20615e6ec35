import { findPointsBeyondLimits } from "./runRules";

export interface SpecLimits {
  lowerSpecLimit: number | null;
  upperSpecLimit: number | null;
}

interface OutOfSpecValues {
  count: { below: number; above: number };
  /** One-based positions in `values`. */
  valueNumbers: number[];
}

/** Finds the values strictly outside a limit. */
export function findOutOfSpecValues(
  values: number[],
  limits: SpecLimits,
): OutOfSpecValues {
  const lowerLimit = limits.lowerSpecLimit ?? -Infinity;
  const upperLimit = limits.upperSpecLimit ?? Infinity;
  const indices = findPointsBeyondLimits(values, lowerLimit, upperLimit);
  const below = indices.filter((index) => values[index] < lowerLimit).length;
  return {
    count: { below, above: indices.length - below },
    valueNumbers: indices.map((index) => index + 1),
  };
}
