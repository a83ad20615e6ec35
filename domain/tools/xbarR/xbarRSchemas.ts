import { object, type InferType } from "yup";

import {
  numberGridSchema,
  numberSchema,
  textGridSchema,
  textSchema,
} from "@/domain/schemas";

/** A row keeps its cells beyond `subgroupSize`, so resizing loses nothing. */
export const xbarRDraftSchema = object({
  subgroupSize: numberSchema,
  rows: textGridSchema,
  unit: textSchema,
});
export const xbarRInputsSchema = object({
  subgroups: numberGridSchema,
  unit: textSchema,
});

export type XbarRDraft = InferType<typeof xbarRDraftSchema>;
export type XbarRInputs = InferType<typeof xbarRInputsSchema>;
