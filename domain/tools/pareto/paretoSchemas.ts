import { array, object, type InferType } from "yup";

import {
  booleanSchema,
  numberSchema,
  textGridSchema,
  textSchema,
} from "@/domain/schemas";

export const MAX_PARETO_ROW_COUNT = 100;

const rowSchema = object({ category: textSchema, count: numberSchema });
const barSchema = rowSchema.shape({
  cumulativePercent: numberSchema,
  isHighlighted: booleanSchema,
});

/** Each row holds a category and a count. */
export const paretoDraftSchema = object({ rows: textGridSchema });
export const paretoInputsSchema = object({ rows: array(rowSchema).required() });
export const paretoOutputsSchema = object({
  totalCount: numberSchema,
  bars: array(barSchema).required(),
});

export type ParetoDraft = InferType<typeof paretoDraftSchema>;
export type ParetoInputs = InferType<typeof paretoInputsSchema>;
export type ParetoOutputs = InferType<typeof paretoOutputsSchema>;
export type ParetoRow = InferType<typeof rowSchema>;
