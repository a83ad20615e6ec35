import { object, type InferType } from "yup";

import {
  createEnumSchema,
  createUnionSchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

export const MIN_GROUP_SIZE = 2;
export const MAX_GROUP_SIZE = 1_000_000;

export const powerDraftSchema = object({
  kind: createEnumSchema(["solveSampleSize", "solvePower"]),
  meanDifference: textSchema,
  standardDeviation: textSchema,
  alphaPercent: textSchema,
  powerPercent: textSchema,
  sampleSize: textSchema,
  unit: textSchema,
});

const designSchema = object({
  meanDifference: numberSchema,
  standardDeviation: numberSchema,
  alpha: numberSchema,
  unit: textSchema,
});

export const powerInputsSchema = createUnionSchema(
  designSchema.shape({
    kind: createEnumSchema(["solveSampleSize"]),
    power: numberSchema,
  }),
  designSchema.shape({
    kind: createEnumSchema(["solvePower"]),
    sampleSize: numberSchema,
  }),
);

/** `sampleSize` is for each of the two groups. */
export const powerOutputsSchema = object({
  sampleSize: numberSchema,
  power: numberSchema,
  beta: numberSchema,
});

export type PowerDraft = InferType<typeof powerDraftSchema>;
export type PowerDesign = InferType<typeof designSchema>;
export type PowerInputs = InferType<typeof powerInputsSchema>;
export type PowerOutputs = InferType<typeof powerOutputsSchema>;
