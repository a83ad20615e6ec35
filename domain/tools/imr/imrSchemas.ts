import { object, type InferType } from "yup";

import { numberArraySchema, textSchema } from "@/domain/schemas";

export const imrDraftSchema = object({ values: textSchema, unit: textSchema });
export const imrInputsSchema = object({
  values: numberArraySchema,
  unit: textSchema,
});

export type ImrDraft = InferType<typeof imrDraftSchema>;
export type ImrInputs = InferType<typeof imrInputsSchema>;
