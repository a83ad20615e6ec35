import { object, type InferType } from "yup";

import { numberSchema, textSchema } from "@/domain/schemas";

export const sampleSizeDraftSchema = object({
  standardDeviation: textSchema,
  marginOfError: textSchema,
  confidencePercent: textSchema,
  unit: textSchema,
});

export const sampleSizeInputsSchema = object({
  standardDeviation: numberSchema,
  marginOfError: numberSchema,
  /** A fraction from 0 to 1. */
  confidenceLevel: numberSchema,
  unit: textSchema,
});

export const sampleSizeOutputsSchema = object({
  criticalValue: numberSchema,
  sampleSize: numberSchema,
});

export type SampleSizeDraft = InferType<typeof sampleSizeDraftSchema>;
export type SampleSizeInputs = InferType<typeof sampleSizeInputsSchema>;
export type SampleSizeOutputs = InferType<typeof sampleSizeOutputsSchema>;
