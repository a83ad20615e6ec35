import { object, type InferType } from "yup";

import {
  nullableNumberSchema,
  numberArraySchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";
import { outOfSpecCountSchema } from "@/domain/statistics/specLimits";

export const histogramDraftSchema = object({
  values: textSchema,
  binCount: textSchema,
  lowerSpecLimit: textSchema,
  upperSpecLimit: textSchema,
  unit: textSchema,
});

export const histogramInputsSchema = object({
  values: numberArraySchema,
  /** Null chooses ceil(√N). */
  binCount: nullableNumberSchema,
  lowerSpecLimit: nullableNumberSchema,
  upperSpecLimit: nullableNumberSchema,
  unit: textSchema,
});

export const histogramOutputsSchema = object({
  frequencies: numberArraySchema,
  /** 0 when all values are equal. */
  binWidth: numberSchema,
  mean: numberSchema,
  standardDeviation: numberSchema,
  minimum: numberSchema,
  maximum: numberSchema,
  outOfSpecCount: outOfSpecCountSchema,
});

export type HistogramDraft = InferType<typeof histogramDraftSchema>;
export type HistogramInputs = InferType<typeof histogramInputsSchema>;
export type HistogramOutputs = InferType<typeof histogramOutputsSchema>;
