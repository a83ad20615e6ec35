import { array, object, type InferType } from "yup";

import { createEnumSchema, numberSchema, textSchema } from "@/domain/schemas";

export const CATEGORIES = [
  "Man",
  "Machine",
  "Method",
  "Material",
  "Measurement",
  "Environment",
] as const;
export const MAX_CAUSES_PER_CATEGORY = 20;
export const MAX_CAUSE_LENGTH = 120;

const categorySchema = createEnumSchema(CATEGORIES);
const draftCauseSchema = object({
  id: textSchema,
  category: categorySchema,
  text: textSchema,
});

/** Within a category, the causes are in the user's order. */
export const fishboneDraftSchema = object({
  problem: textSchema,
  causes: array(draftCauseSchema).required(),
});

/** The causes are sorted by category, then by `order`. */
export const fishboneInputsSchema = object({
  problem: textSchema,
  causes: array(draftCauseSchema.shape({ order: numberSchema })).required(),
});

export const fishboneOutputsSchema = object({
  /** The categories that tie for the most causes. */
  largestCategories: array(categorySchema).required(),
  largestCauseCount: numberSchema,
  emptyCategories: array(categorySchema).required(),
});

export type FishboneDraft = InferType<typeof fishboneDraftSchema>;
export type FishboneInputs = InferType<typeof fishboneInputsSchema>;
export type FishboneOutputs = InferType<typeof fishboneOutputsSchema>;
export type Cause = InferType<typeof draftCauseSchema>;
export type Category = Cause["category"];
