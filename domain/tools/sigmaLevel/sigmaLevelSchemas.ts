import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  createUnionSchema,
  nullableNumberSchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

const KNOWN_VALUE_KINDS = ["dpmo", "yieldPercent", "sigmaLevel"] as const;

/** Each kind has its own fields, so switching kinds never reinterprets a number. */
export const sigmaLevelDraftSchema = object({
  kind: createEnumSchema([...KNOWN_VALUE_KINDS, "counts"]),
  dpmo: textSchema,
  yieldPercent: textSchema,
  sigmaLevel: textSchema,
  defectCount: textSchema,
  unitCount: textSchema,
  opportunitiesPerUnit: textSchema,
  hasSigmaShift: booleanSchema,
});

export const sigmaLevelInputsSchema = createUnionSchema(
  object({
    kind: createEnumSchema(KNOWN_VALUE_KINDS),
    knownValue: numberSchema,
    hasSigmaShift: booleanSchema,
  }),
  object({
    kind: createEnumSchema(["counts"]),
    defectCount: numberSchema,
    unitCount: numberSchema,
    opportunitiesPerUnit: numberSchema,
    hasSigmaShift: booleanSchema,
  }),
);

export const sigmaLevelOutputsSchema = object({
  dpmo: numberSchema,
  yieldPercent: numberSchema,
  /** Null at a DPMO of 0 or 1,000,000. */
  sigmaLevel: nullableNumberSchema,
  /** The 95% upper bound after zero counted defects, else null. */
  dpmoUpperBound: nullableNumberSchema,
});

export type SigmaLevelDraft = InferType<typeof sigmaLevelDraftSchema>;
export type SigmaLevelInputs = InferType<typeof sigmaLevelInputsSchema>;
export type SigmaLevelOutputs = InferType<typeof sigmaLevelOutputsSchema>;
export type KnownValueKind = (typeof KNOWN_VALUE_KINDS)[number];
