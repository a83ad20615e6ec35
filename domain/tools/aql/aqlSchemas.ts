import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  nullableNumberSchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

export const INSPECTION_LEVELS = [
  "S1",
  "S2",
  "S3",
  "S4",
  "I",
  "II",
  "III",
] as const;
export const SEVERITIES = ["normal", "tightened", "reduced"] as const;

/** The preferred values, as the standard prints them. */
// prettier-ignore
export const AQL_VALUES = [
  "0.010", "0.015", "0.025", "0.040", "0.065",
  "0.10", "0.15", "0.25", "0.40", "0.65",
  "1.0", "1.5", "2.5", "4.0", "6.5",
  "10", "15", "25", "40", "65",
  "100", "150", "250", "400", "650", "1000",
] as const;

const schemeSchema = object({
  inspectionLevel: createEnumSchema(INSPECTION_LEVELS),
  aql: createEnumSchema(AQL_VALUES),
  severity: createEnumSchema(SEVERITIES),
});

export const aqlDraftSchema = schemeSchema.shape({
  lotSize: textSchema,
  defectCount: textSchema,
});

export const aqlInputsSchema = schemeSchema.shape({
  lotSize: numberSchema,
  defectCount: nullableNumberSchema,
});

export const aqlOutputsSchema = object({
  codeLetter: textSchema,
  /** The letter reached after following the table's arrow. */
  planLetter: textSchema,
  sampleSize: numberSchema,
  isFullInspection: booleanSchema,
  acceptanceNumber: numberSchema,
  rejectionNumber: numberSchema,
  decision: createEnumSchema(["accept", "reject"]).nullable(),
});

export type AqlDraft = InferType<typeof aqlDraftSchema>;
export type AqlInputs = InferType<typeof aqlInputsSchema>;
export type AqlOutputs = InferType<typeof aqlOutputsSchema>;
export type AqlValue = AqlInputs["aql"];
export type InspectionLevel = AqlInputs["inspectionLevel"];
export type Severity = AqlInputs["severity"];
