import { object, type InferType } from "yup";

import { numberArraySchema, numberSchema } from "@/domain/schemas";

import {
  CONTROL_CHART_CONSTANTS,
  INDIVIDUALS_LIMIT_FACTOR,
} from "./controlChartConstants";
import { calculateMean, calculateRange } from "./descriptive";
import { getEqualityTolerance } from "./rounding";
import {
  findOneSidedRuns,
  findPointsBeyondLimits,
  findTrends,
} from "./runRules";
import { calculateMovingRanges } from "./subgroups";

const controlChartSchema = object({
  centerLine: numberSchema,
  lowerControlLimit: numberSchema,
  upperControlLimit: numberSchema,
  /** One-based point numbers for each rule. */
  violations: object({
    R1: numberArraySchema,
    R2: numberArraySchema,
    R3: numberArraySchema,
  }).required(),
}).required();

export const controlChartPairSchema = object({
  locationChart: controlChartSchema,
  rangeChart: controlChartSchema,
});

export type ControlChartResult = InferType<typeof controlChartSchema>;
export type ControlChartPair = InferType<typeof controlChartPairSchema>;
type ControlLimits = Omit<ControlChartResult, "violations">;

/** The plotted points: values and moving ranges when `subgroupSize` is 1, else means and ranges. */
export interface ControlSeries {
  subgroupSize: number;
  locations: number[];
  ranges: number[];
}

/** A moving range has the number of its later value. */
export const FIRST_MOVING_RANGE_NUMBER = 2;

export function buildIndividualsSeries(values: number[]): ControlSeries {
  return {
    subgroupSize: 1,
    locations: values,
    ranges: calculateMovingRanges(values),
  };
}

export function buildSubgroupSeries(subgroups: number[][]): ControlSeries {
  return {
    subgroupSize: subgroups[0].length,
    locations: subgroups.map(calculateMean),
    ranges: subgroups.map(calculateRange),
  };
}

function findLimitViolations(
  points: number[],
  limits: ControlLimits,
  tolerance: number,
): number[] {
  return findPointsBeyondLimits(
    points,
    limits.lowerControlLimit - tolerance,
    limits.upperControlLimit + tolerance,
  );
}

function applyAllRules(
  points: number[],
  limits: ControlLimits,
  tolerance: number,
): ControlChartResult {
  const getPointNumber = (index: number): number => index + 1;
  return {
    ...limits,
    violations: {
      R1: findLimitViolations(points, limits, tolerance).map(getPointNumber),
      R2: findOneSidedRuns(points, limits.centerLine, tolerance).map(
        getPointNumber,
      ),
      R3: findTrends(points, tolerance).map(getPointNumber),
    },
  };
}

/** Applies R1 only: adjacent moving ranges share a value, so their runs are not signals. */
function applyMovingRangeRule(
  ranges: number[],
  limits: ControlLimits,
  tolerance: number,
): ControlChartResult {
  const R1 = findLimitViolations(ranges, limits, tolerance).map(
    (index) => index + FIRST_MOVING_RANGE_NUMBER,
  );
  return { ...limits, violations: { R1, R2: [], R3: [] } };
}

/** Calculates I-MR or X-bar R limits and rule violations, according to `subgroupSize`. */
export function calculateControlCharts({
  subgroupSize,
  locations,
  ranges,
}: ControlSeries): ControlChartPair {
  const isIndividuals = subgroupSize === 1;
  const { A2, D3, D4 } =
    CONTROL_CHART_CONSTANTS[isIndividuals ? 2 : subgroupSize];
  const mean = calculateMean(locations);
  const meanRange = calculateMean(ranges);
  const halfWidth = (isIndividuals ? INDIVIDUALS_LIMIT_FACTOR : A2) * meanRange;
  const tolerance = getEqualityTolerance(locations.concat(meanRange));
  const locationLimits = {
    centerLine: mean,
    lowerControlLimit: mean - halfWidth,
    upperControlLimit: mean + halfWidth,
  };
  const rangeLimits = {
    centerLine: meanRange,
    lowerControlLimit: D3 * meanRange,
    upperControlLimit: D4 * meanRange,
  };
  const applyRangeRules = isIndividuals ? applyMovingRangeRule : applyAllRules;
  return {
    locationChart: applyAllRules(locations, locationLimits, tolerance),
    rangeChart: applyRangeRules(ranges, rangeLimits, tolerance),
  };
}

/** Returns the ascending numbers of the points that violate at least one rule on any of `charts`. */
export function listFlaggedPointNumbers(
  ...charts: ControlChartResult[]
): number[] {
  const pointNumbers = charts.flatMap(({ violations }) =>
    Object.values(violations).flat(),
  );
  return [...new Set(pointNumbers)].sort((a, b) => a - b);
}
