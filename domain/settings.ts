import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  numberSchema,
  textSchema,
} from "./schemas";

export const DECIMALS_OPTIONS = [2, 3, 4, 5, 6] as const;

export const settingsSchema = object({
  onboarded: booleanSchema,
  decimals: createEnumSchema(DECIMALS_OPTIONS),
  reviewPromptShownAt: textSchema.nullable(),
  successfulCalcCount: numberSchema,
});

export type Settings = InferType<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  decimals: 2,
  reviewPromptShownAt: null,
  successfulCalcCount: 0,
};
