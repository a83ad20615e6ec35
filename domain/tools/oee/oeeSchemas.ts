import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

export const CYCLE_TIME_UNITS = ["minutes", "seconds"] as const;

export const oeeDraftSchema = object({
  plannedMinutes: textSchema,
  downtimeMinutes: textSchema,
  idealCycleTime: textSchema,
  cycleTimeUnit: createEnumSchema(CYCLE_TIME_UNITS),
  totalCount: textSchema,
  goodCount: textSchema,
});

export const oeeInputsSchema = object({
  plannedMinutes: numberSchema,
  downtimeMinutes: numberSchema,
  idealCycleTime: numberSchema,
  cycleTimeUnit: createEnumSchema(CYCLE_TIME_UNITS),
  totalCount: numberSchema,
  goodCount: numberSchema,
});

/** The factors and `oee` are fractions from 0 to 1. */
export const oeeOutputsSchema = object({
  availability: numberSchema,
  performance: numberSchema,
  quality: numberSchema,
  oee: numberSchema,
  uncappedPerformance: numberSchema,
  isPerformanceCapped: booleanSchema,
  productiveMinutes: numberSchema,
  lossMinutes: object({
    downtime: numberSchema,
    speed: numberSchema,
    quality: numberSchema,
  }).required(),
});

export type OeeDraft = InferType<typeof oeeDraftSchema>;
export type OeeInputs = InferType<typeof oeeInputsSchema>;
export type OeeOutputs = InferType<typeof oeeOutputsSchema>;
export type LossKind = keyof OeeOutputs["lossMinutes"];
