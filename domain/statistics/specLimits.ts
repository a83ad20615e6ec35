import { object, type InferType } from "yup";

import { numberSchema } from "@/domain/schemas";

import { findPointsBeyondLimits } from "./runRules";

export interface SpecLimits {
  lowerSpecLimit: number | null;
  upperSpecLimit: number | null;
}

export const outOfSpecCountSchema = object({
  below: numberSchema,
  above: numberSchema,
}).required();

interface OutOfSpecValues {
  count: InferType<typeof outOfSpecCountSchema>;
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
