import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  createUnionSchema,
  nullableNumberSchema,
  numberArraySchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";

export const TEST_KINDS = [
  "oneSampleT",
  "welchT",
  "pairedT",
  "oneProportionZ",
  "twoProportionZ",
] as const;

export const ALTERNATIVES = ["twoSided", "less", "greater"] as const;

const alternativeSchema = createEnumSchema(ALTERNATIVES);

/** Holds the fields of all five tests, so that switching tests loses nothing. */
export const hypothesisTestDraftSchema = object({
  kind: createEnumSchema(TEST_KINDS),
  entryMode: createEnumSchema(["values", "summary"]),
  alternative: alternativeSchema,
  alphaPercent: textSchema,
  nullMean: textSchema,
  nullDifference: textSchema,
  nullPercent: textSchema,
  firstValues: textSchema,
  firstSampleSize: textSchema,
  firstMean: textSchema,
  firstStandardDeviation: textSchema,
  firstEventCount: textSchema,
  firstTrialCount: textSchema,
  secondValues: textSchema,
  secondSampleSize: textSchema,
  secondMean: textSchema,
  secondStandardDeviation: textSchema,
  secondEventCount: textSchema,
  secondTrialCount: textSchema,
  unit: textSchema,
});

const valuesSchema = object({
  kind: createEnumSchema(["values"]),
  values: numberArraySchema,
});
const summarySchema = object({
  kind: createEnumSchema(["summary"]),
  sampleSize: numberSchema,
  mean: numberSchema,
  standardDeviation: numberSchema,
});
const pairsSchema = object({
  kind: createEnumSchema(["pairs"]),
  firstValues: numberArraySchema,
  secondValues: numberArraySchema,
});
const meanSampleSchema = createUnionSchema(valuesSchema, summarySchema);
const proportionSampleSchema = object({
  eventCount: numberSchema,
  trialCount: numberSchema,
}).required();

const settingsSchema = object({
  alternative: alternativeSchema,
  alpha: numberSchema,
  /** The mean, proportion or difference under the null hypothesis; defaults to 0. */
  nullValue: numberSchema.optional(),
  unit: textSchema,
});

export const hypothesisTestInputsSchema = createUnionSchema(
  settingsSchema.shape({
    kind: createEnumSchema(["oneSampleT"]),
    sample: meanSampleSchema,
  }),
  settingsSchema.shape({
    kind: createEnumSchema(["welchT"]),
    firstSample: meanSampleSchema,
    secondSample: meanSampleSchema,
  }),
  settingsSchema.shape({
    kind: createEnumSchema(["pairedT"]),
    sample: createUnionSchema(pairsSchema, summarySchema),
  }),
  settingsSchema.shape({
    kind: createEnumSchema(["oneProportionZ"]),
    sample: proportionSampleSchema,
  }),
  settingsSchema.shape({
    kind: createEnumSchema(["twoProportionZ"]),
    firstSample: proportionSampleSchema,
    secondSample: proportionSampleSchema,
  }),
);

export const hypothesisTestOutputsSchema = object({
  estimate: numberSchema,
  standardError: numberSchema,
  statistic: numberSchema,
  /** Null for a z test. */
  degreesOfFreedom: nullableNumberSchema,
  /** Positive; the rejection region lies beyond it on the side or sides of the alternative. */
  criticalValue: numberSchema,
  pValue: numberSchema,
  isNullRejected: booleanSchema,
  /** At confidence 1 − alpha. A one-sided test leaves one end null. */
  interval: object({
    lower: nullableNumberSchema,
    upper: nullableNumberSchema,
  }).required(),
  hasLowExpectedCount: booleanSchema,
});

export type HypothesisTestDraft = InferType<typeof hypothesisTestDraftSchema>;
export type HypothesisTestInputs = InferType<typeof hypothesisTestInputsSchema>;
export type HypothesisTestOutputs = InferType<
  typeof hypothesisTestOutputsSchema
>;
export type TestKind = HypothesisTestDraft["kind"];
export type Alternative = HypothesisTestDraft["alternative"];
export type TestSettings = InferType<typeof settingsSchema>;
export type SampleSummary = InferType<typeof summarySchema>;
export type PairedValues = InferType<typeof pairsSchema>;
export type MeanSample = InferType<typeof meanSampleSchema>;
export type ProportionSample = InferType<typeof proportionSampleSchema>;
/** The prefix of a sample's fields in the draft. */
export type SamplePosition = "first" | "second";
