import { listEvenlySpaced } from "@/domain/arrays";
import { formatDraftPercent } from "@/domain/formatting/draftText";
import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type {
  ChartSection,
  ChecksSection,
  NextStep,
  Report,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import { calculatePowerAtSize, findSampleSize } from "./calculatePower";
import {
  MIN_GROUP_SIZE,
  type PowerInputs,
  type PowerOutputs,
} from "./powerSchemas";

const CONVENTIONAL_POWER = 0.8;
const POINT_COUNT = 11;
const MIN_AXIS_END = 12;
/** Power is below 1 for every finite sample, even where it is computed as 1. */
const MAX_QUOTED_PERCENT = 99.9;
/** A power above this is quoted as ">99%". */
const NEAR_CERTAIN_POWER = 0.995;

function buildNextStep(
  inputs: PowerInputs,
  { sampleSize, power }: PowerOutputs,
  { formatCount }: NumberFormatter,
): NextStep {
  if (power >= CONVENTIONAL_POWER) {
    return {
      kind: "collect",
      title: `Measure ${formatCount(2 * sampleSize)} parts in all`,
      body: `Take ${formatCount(sampleSize)} at random from each group, then run a two-sample t test.`,
    };
  }
  const conventionalSize = findSampleSize(inputs, CONVENTIONAL_POWER);
  return conventionalSize === null
    ? {
        kind: "reduce",
        title: "Cut the variation first",
        body: "Even a million parts a group would not give the usual 80% power.",
      }
    : {
        kind: "collect",
        title: `Aim for ${formatCount(conventionalSize)} in each group`,
        body: "That gives the usual 80% power. With fewer, finding nothing tells you little.",
      };
}

function buildCurveSection(
  inputs: PowerInputs,
  { sampleSize, power }: PowerOutputs,
  markerLabel: string,
): ChartSection {
  const sizes = listEvenlySpaced(
    MIN_GROUP_SIZE,
    Math.max(MIN_AXIS_END, 2 * sampleSize - MIN_GROUP_SIZE),
    POINT_COUNT,
  ).map(Math.round);
  return {
    kind: "chart",
    title: "Power against sample size",
    subtitle: "The chance of detecting the difference",
    summary: `Power rises with the sample size. It is ${markerLabel}.`,
    chart: {
      kind: "curve",
      points: sizes.map((size) => [
        size,
        100 *
          (size === sampleSize ? power : calculatePowerAtSize(inputs, size)),
      ]),
      xTitle: "Parts in each group",
      xAxis: { isInteger: true },
      yAxis: { suffix: "%", maximum: 100 },
      marker: { x: sampleSize, y: 100 * power, label: markerLabel },
    },
  };
}

function buildRisksSection(
  { alpha }: PowerInputs,
  { power, beta }: PowerOutputs,
  formatter: NumberFormatter,
): ChecksSection {
  const minPercent = 10 ** -formatter.decimals;
  const betaText =
    100 * beta < minPercent
      ? `< ${formatter.formatPercent(minPercent)}`
      : `= ${formatter.formatPercent(100 * beta)}`;
  return {
    kind: "checks",
    title: "The two risks",
    checks: [
      {
        tone: "neutral",
        title: `False alarm: α = ${formatDraftPercent(alpha, formatter.decimalMark)}%`,
        detail:
          "The chance that the test reports a difference when there is none.",
      },
      {
        tone: power >= CONVENTIONAL_POWER ? "neutral" : "warning",
        title: `Miss: β ${betaText}`,
        detail:
          "The chance that it finds nothing although the difference is real.",
      },
    ],
  };
}

export function buildPowerReport(
  inputs: PowerInputs,
  outputs: PowerOutputs,
  formatter: NumberFormatter,
): Report {
  const { sampleSize, power } = outputs;
  const { formatExact, appendUnit } = createMeasurementFormatter(
    formatter,
    [inputs.meanDifference],
    inputs.unit,
  );
  // Rounded down, so that a power below a threshold is never quoted as reaching it.
  const quotedPercent =
    power > NEAR_CERTAIN_POWER ? MAX_QUOTED_PERCENT : Math.floor(100 * power);
  const powerText = formatter.formatWholePercent(quotedPercent);
  const sizeText = formatter.formatCount(sampleSize);
  const isAdequate = power >= CONVENTIONAL_POWER;
  const isSizeSolved = inputs.kind === "solveSampleSize";
  return {
    headline: isSizeSolved
      ? {
          label: "In each group",
          prefix: "n = ",
          figure: { kind: "count", value: sampleSize },
        }
      : {
          label: "Power",
          prefix: "Power ",
          figure: { kind: "statistic", value: 100 * power, suffix: "%" },
        },
    verdict: {
      appearance: "figure",
      badge: isAdequate
        ? { label: "Enough power", tone: "success" }
        : { label: "Low power", tone: "warning" },
      title: isSizeSolved
        ? `Take ${sizeText} parts from each group`
        : `${sizeText} parts a group ${isAdequate ? "are enough" : "may miss it"}`,
      sentence: [
        `If the averages really differ by ${appendUnit(formatExact(Math.abs(inputs.meanDifference)))}, the test will `,
        emphasizeText(`find it ${powerText} of the time`),
        ` and miss it ${formatter.formatWholePercent(100 - quotedPercent)} of the time.`,
      ],
    },
    nextStep: buildNextStep(inputs, outputs, formatter),
    sections: [
      buildCurveSection(inputs, outputs, `${powerText} at n = ${sizeText}`),
      buildRisksSection(inputs, outputs, formatter),
    ],
    details: [],
  };
}
