import { array, object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  nullableNumberSchema,
  numberGridSchema,
  numberSchema,
  textGridSchema,
  textSchema,
} from "@/domain/schemas";

export const MIN_STUDY_SIZE = 2;
export const MAX_STUDY_SIZE = {
  partCount: 15,
  operatorCount: 5,
  trialCount: 3,
};

export const gageRrDraftSchema = object({
  partCount: numberSchema,
  operatorCount: numberSchema,
  trialCount: numberSchema,
  /** Indexed by operator, part and trial. It always has the maximum size, so resizing loses nothing. */
  grids: array(textGridSchema).required(),
  tolerance: textSchema,
  unit: textSchema,
});

export const gageRrInputsSchema = object({
  /** Indexed by part, operator and trial. */
  measurements: array(numberGridSchema).required(),
  tolerance: nullableNumberSchema,
  unit: textSchema,
});

const verdictSchema = createEnumSchema([
  "acceptable",
  "marginal",
  "unacceptable",
]);

export const gageRrOutputsSchema = object({
  ev: numberSchema,
  av: numberSchema,
  grr: numberSchema,
  pv: numberSchema,
  tv: numberSchema,
  percentGrr: numberSchema,
  percentTolerance: nullableNumberSchema,
  /** Null, like both verdicts, when `grr` is 0. */
  ndc: nullableNumberSchema,
  verdict: verdictSchema.nullable(),
  toleranceVerdict: verdictSchema.nullable(),
  /** True when most repeated readings are identical. */
  isProvisional: booleanSchema,
  /** The cells whose range exceeds D4 times the mean range. */
  wideRanges: array(
    object({ partIndex: numberSchema, operatorIndex: numberSchema }),
  ).required(),
});

export type GageRrDraft = InferType<typeof gageRrDraftSchema>;
export type GageRrInputs = InferType<typeof gageRrInputsSchema>;
export type GageRrOutputs = InferType<typeof gageRrOutputsSchema>;
export type GageVerdict = InferType<typeof verdictSchema>;
