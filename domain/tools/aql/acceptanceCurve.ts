import { beta, binomial, gamma, poisson } from "jstat";

import { listEvenlySpaced } from "@/domain/arrays";
import { applyDecimalMark } from "@/domain/formatting/decimalMark";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { ChartSection } from "@/domain/report/report";

import type { AqlOutputs, AqlValue } from "./aqlSchemas";

/** Above this AQL, quality is in defects per 100 items instead of percent defective. */
const MAX_PERCENT_DEFECTIVE_AQL = 10;
const POINT_COUNT = 41;
const CONSUMER_RISK = 0.1;
const AXIS_END_PROBABILITY = 0.02;

/** `quality` is per 100 items. The two functions are inverses. */
interface AcceptanceModel {
  calculateProbability: (quality: number) => number;
  calculateQuality: (probability: number) => number;
}

export function isPercentDefective(aql: AqlValue): boolean {
  return Number(aql) <= MAX_PERCENT_DEFECTIVE_AQL;
}

function createBinomialModel({
  sampleSize,
  acceptanceNumber,
}: AqlOutputs): AcceptanceModel {
  return {
    calculateProbability: (quality) =>
      binomial.cdf(acceptanceNumber, sampleSize, quality / 100),
    calculateQuality: (probability) =>
      100 *
      beta.inv(
        1 - probability,
        acceptanceNumber + 1,
        sampleSize - acceptanceNumber,
      ),
  };
}

function createPoissonModel({
  sampleSize,
  acceptanceNumber,
}: AqlOutputs): AcceptanceModel {
  return {
    calculateProbability: (quality) =>
      poisson.cdf(acceptanceNumber, (sampleSize * quality) / 100),
    calculateQuality: (probability) =>
      (100 * gamma.inv(1 - probability, acceptanceNumber + 1, 1)) / sampleSize,
  };
}

export function buildAcceptanceCurveSection(
  aql: AqlValue,
  plan: AqlOutputs,
  formatter: NumberFormatter,
): ChartSection {
  const isPercent = isPercentDefective(aql);
  const model = isPercent
    ? createBinomialModel(plan)
    : createPoissonModel(plan);
  const percentAtAql = 100 * model.calculateProbability(Number(aql));
  const markerLabel = `${formatter.formatWholePercent(percentAtAql)} at AQL ${applyDecimalMark(aql, formatter.decimalMark)}`;
  const limitingQuality = formatter.formatSignificant(
    model.calculateQuality(CONSUMER_RISK),
    2,
  );
  const risk = `A lot with ${limitingQuality}${isPercent ? "% defective items" : " defects per 100 items"} still passes 1 time in 10`;
  return {
    kind: "chart",
    title: "Chance that a lot passes",
    subtitle: risk,
    summary: `${markerLabel}. ${risk}.`,
    chart: {
      kind: "curve",
      points: listEvenlySpaced(
        0,
        model.calculateQuality(AXIS_END_PROBABILITY),
        POINT_COUNT,
      ).map((quality) => [quality, 100 * model.calculateProbability(quality)]),
      xTitle: isPercent
        ? "Defective items in the lot"
        : "Defects per 100 items",
      xAxis: { suffix: isPercent ? "%" : "" },
      yAxis: { suffix: "%", maximum: 100 },
      marker: { x: Number(aql), y: percentAtAql, label: markerLabel },
    },
  };
}
