import { findExtent, type Sample } from "./descriptive";

const HALF_TOLERANCE = 1e-9;
const RELATIVE_EQUALITY_TOLERANCE = 1e-12;

/** Rounds halves away from zero, also where the nearest double is just below one (1.005). Never returns -0. */
export function roundHalfUp(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const magnitude =
    Math.round(Math.abs(value) * factor + HALF_TOLERANCE) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the largest difference at which two figures derived from `values` count as equal. */
export function getEqualityTolerance(values: Sample): number {
  const { minimum, maximum } = findExtent(values);
  return RELATIVE_EQUALITY_TOLERANCE * Math.max(-minimum, maximum);
}

/** Drops the last-digit error of decimal scaling: 100 × 0.07 is 7, not 7.000000000000001. */
export function removeRoundingNoise(value: number): number {
  return Number(value.toPrecision(15));
}
