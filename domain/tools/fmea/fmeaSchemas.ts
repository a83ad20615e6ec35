import { array, object, type InferType } from "yup";

import {
  booleanSchema,
  nullableNumberSchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

export const MAX_FMEA_ROW_COUNT = 200;

const textFields = { mode: textSchema, effect: textSchema, cause: textSchema };
const draftRowSchema = object({
  ...textFields,
  severity: nullableNumberSchema,
  occurrence: nullableNumberSchema,
  detection: nullableNumberSchema,
});
const rowSchema = object({
  ...textFields,
  severity: numberSchema,
  occurrence: numberSchema,
  detection: numberSchema,
});

const rankedRowSchema = object({
  /** The position of this failure mode in the input rows. */
  rowIndex: numberSchema,
  mode: textSchema,
  rpn: numberSchema,
  isPriority: booleanSchema,
});

export const fmeaDraftSchema = object({
  rows: array(draftRowSchema).required(),
});
export const fmeaInputsSchema = object({ rows: array(rowSchema).required() });
export const fmeaOutputsSchema = object({
  rows: array(rankedRowSchema).required(),
});

export type FmeaDraft = InferType<typeof fmeaDraftSchema>;
export type FmeaInputs = InferType<typeof fmeaInputsSchema>;
export type FmeaOutputs = InferType<typeof fmeaOutputsSchema>;
export type FmeaDraftRow = InferType<typeof draftRowSchema>;
export type FmeaRow = InferType<typeof rowSchema>;
export type RankedRow = InferType<typeof rankedRowSchema>;
