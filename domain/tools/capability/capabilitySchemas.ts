import { object, type InferType } from "yup";

import {
  booleanSchema,
  createEnumSchema,
  nullableNumberSchema,
  numberArraySchema,
  numberSchema,
  textSchema,
} from "@/domain/schemas";
import { outOfSpecCountSchema } from "@/domain/statistics/specLimits";

export const REQUIRED_INDICES = [1, 1.33, 1.67, 2] as const;

export const capabilityDraftSchema = object({
  values: textSchema,
  lowerSpecLimit: textSchema,
  upperSpecLimit: textSchema,
  target: textSchema,
  subgroupSize: numberSchema,
  requiredIndex: createEnumSchema(REQUIRED_INDICES),
  unit: textSchema,
});

export const capabilityInputsSchema = object({
  /** In production order. */
  values: numberArraySchema,
  lowerSpecLimit: nullableNumberSchema,
  upperSpecLimit: nullableNumberSchema,
  target: nullableNumberSchema,
  subgroupSize: numberSchema,
  requiredIndex: createEnumSchema(REQUIRED_INDICES),
  /** The index that the verdict judges. */
  primaryIndexName: createEnumSchema(["cpk", "ppk"]),
  unit: textSchema,
});

const intervalSchema = object({
  lower: numberSchema,
  upper: numberSchema,
}).required();

const ppmSchema = object({
  below: numberSchema,
  above: numberSchema,
  total: numberSchema,
}).required();

const normalitySchema = object({
  status: createEnumSchema([
    "notAssessed",
    "insufficientResolution",
    "normal",
    "coarseResolution",
    "nonNormal",
  ]),
  statistic: nullableNumberSchema,
  pValue: nullableNumberSchema,
}).required();

const stabilitySchema = object({
  status: createEnumSchema(["notAssessed", "stable", "unstable"]),
  hasDrift: booleanSchema,
  hasOutlier: booleanSchema,
  outlierValueNumbers: numberArraySchema,
  outlierSubgroupNumbers: numberArraySchema,
}).required();

const boxCoxSchema = object({
  lambda: numberSchema,
  cpk: numberSchema,
  ppk: numberSchema,
  nearestLimit: createEnumSchema(["lower", "upper"]),
  expectedPpm: ppmSchema,
}).required();

const verdictSchema = object({
  /** The band of the unadjusted primary index. */
  band: createEnumSchema(["notCapable", "marginal", "capable", "excellent"]),
  isAdjusted: booleanSchema,
  isProvisional: booleanSchema,
  isModelValid: booleanSchema,
  /** The lower of the primary index and its Box-Cox value. */
  assessedIndex: numberSchema,
  assessedInterval: intervalSchema,
  requirementStatus: createEnumSchema([
    "notMet",
    "inconclusive",
    "confirmed",
    "unconfirmed",
  ]),
  recommendedAction: createEnumSchema([
    "improveResolution",
    "stabilize",
    "investigateDistribution",
    "recenter",
    "shiftMean",
    "reduceVariation",
    "maintain",
    "collectData",
  ]),
  /** For "collectData", the value count that would confirm `assessedIndex`; null above 1,000. */
  confirmingValueCount: nullableNumberSchema,
}).required();

export const capabilityOutputsSchema = object({
  valueCount: numberSchema,
  mean: numberSchema,
  sigmaWithin: numberSchema,
  sigmaOverall: numberSchema,
  resolution: numberSchema,
  cp: nullableNumberSchema,
  cpl: nullableNumberSchema,
  cpu: nullableNumberSchema,
  cpk: numberSchema,
  pp: nullableNumberSchema,
  ppl: nullableNumberSchema,
  ppu: nullableNumberSchema,
  ppk: numberSchema,
  cpm: nullableNumberSchema,
  pooledCpk: nullableNumberSchema,
  intervals: object({
    cp: intervalSchema.nullable(),
    cpk: intervalSchema,
    pp: intervalSchema.nullable(),
    ppk: intervalSchema,
  }).required(),
  expectedPpmWithin: ppmSchema,
  expectedPpmOverall: ppmSchema,
  outOfSpecCount: outOfSpecCountSchema,
  outOfSpecValueNumbers: numberArraySchema,
  isMonotonic: booleanSchema,
  normality: normalitySchema,
  stability: stabilitySchema,
  boxCox: boxCoxSchema.nullable(),
  verdict: verdictSchema,
});

export type CapabilityDraft = InferType<typeof capabilityDraftSchema>;
export type CapabilityInputs = InferType<typeof capabilityInputsSchema>;
export type CapabilityOutputs = InferType<typeof capabilityOutputsSchema>;
export type Interval = InferType<typeof intervalSchema>;
export type ExpectedPpm = InferType<typeof ppmSchema>;
export type Normality = InferType<typeof normalitySchema>;
export type Stability = InferType<typeof stabilitySchema>;
export type BoxCox = InferType<typeof boxCoxSchema>;
export type CapabilityVerdict = InferType<typeof verdictSchema>;
export type PrimaryIndexName = CapabilityInputs["primaryIndexName"];
export type CapabilityBand = CapabilityVerdict["band"];
export type RequirementStatus = CapabilityVerdict["requirementStatus"];
export type RecommendedAction = CapabilityVerdict["recommendedAction"];
export type LimitSide = BoxCox["nearestLimit"];
