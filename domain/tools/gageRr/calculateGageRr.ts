import { transposeRows } from "@/domain/arrays";
import { CONTROL_CHART_CONSTANTS } from "@/domain/statistics/controlChartConstants";
import { calculateMean, calculateRange } from "@/domain/statistics/descriptive";
import {
  getEqualityTolerance,
  roundHalfUp,
} from "@/domain/statistics/rounding";

import {
  K1_BY_TRIAL_COUNT,
  K2_K3_BY_COUNT,
  MARGINAL_PERCENT_RANGE,
} from "./gageConstants";
import type { GageRrInputs, GageRrOutputs, GageVerdict } from "./gageRrSchemas";

type Variation = Pick<GageRrOutputs, "ev" | "av" | "grr" | "pv" | "tv">;

export function classifyGrr(percent: number): GageVerdict {
  const roundedPercent = roundHalfUp(percent, 2);
  if (roundedPercent < MARGINAL_PERCENT_RANGE.minimum) return "acceptable";
  return roundedPercent > MARGINAL_PERCENT_RANGE.maximum
    ? "unacceptable"
    : "marginal";
}

export function estimateVariation(measurements: number[][][]): Variation {
  const partCount = measurements.length;
  const operatorCount = measurements[0].length;
  const trialCount = measurements[0][0].length;
  const cellMeans = measurements.map((cells) => cells.map(calculateMean));
  const equalityTolerance = getEqualityTolerance(cellMeans.flat());

  function calculateRangeOfMeans(groups: number[][]): number {
    const range = calculateRange(groups.map(calculateMean));
    return range > equalityTolerance ? range : 0;
  }

  const ev =
    calculateMean(measurements.flat().map(calculateRange)) *
    K1_BY_TRIAL_COUNT[trialCount];
  const operatorSigma =
    calculateRangeOfMeans(transposeRows(cellMeans)) *
    K2_K3_BY_COUNT[operatorCount];
  const av = Math.sqrt(
    Math.max(0, operatorSigma ** 2 - ev ** 2 / (partCount * trialCount)),
  );
  const pv = calculateRangeOfMeans(cellMeans) * K2_K3_BY_COUNT[partCount];
  const grr = Math.hypot(ev, av);
  return { ev, av, grr, pv, tv: Math.hypot(grr, pv) };
}

function assessRanges(
  measurements: number[][][],
): Pick<GageRrOutputs, "isProvisional" | "wideRanges"> {
  const cells = measurements.flatMap((operators, partIndex) =>
    operators.map((trials, operatorIndex) => ({
      position: { partIndex, operatorIndex },
      range: calculateRange(trials),
    })),
  );
  const upperLimit =
    CONTROL_CHART_CONSTANTS[measurements[0][0].length].D4 *
    calculateMean(cells.map(({ range }) => range));
  return {
    isProvisional:
      2 * cells.filter(({ range }) => range === 0).length > cells.length,
    wideRanges: cells
      .filter(({ range }) => range > upperLimit)
      .map(({ position }) => position),
  };
}

export function calculateGageRr({
  measurements,
  tolerance,
}: GageRrInputs): GageRrOutputs {
  const variation = estimateVariation(measurements);
  const { grr, pv, tv } = variation;
  const percentGrr = 100 * (grr / tv);
  const percentTolerance =
    tolerance === null ? null : (100 * 6 * grr) / tolerance;
  return {
    ...variation,
    ...assessRanges(measurements),
    percentGrr,
    percentTolerance,
    ndc: grr === 0 ? null : Math.max(1, Math.floor((1.41 * pv) / grr)),
    verdict: grr === 0 ? null : classifyGrr(percentGrr),
    toleranceVerdict:
      grr === 0 || percentTolerance === null
        ? null
        : classifyGrr(percentTolerance),
  };
}
