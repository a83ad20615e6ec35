import {
  NOT_AVAILABLE,
  type NumberFormatter,
} from "@/domain/formatting/numberFormatter";
import type { MetricsSection, TableSection } from "@/domain/report/report";

import { classifyIndex } from "../bands";
import type { ExpectedPpm, Interval } from "../capabilitySchemas";
import { BAND_LABELS } from "../labels";
import { formatPosition, type Study } from "./study";

export function buildIndexMetrics({
  outputs,
  formatter,
}: Study): MetricsSection {
  const { cp, cpk, pp, ppk } = outputs;
  const { formatStatistic } = formatter;
  const oneLimitCaption = cp === null ? "Needs both limits" : null;
  return {
    kind: "metrics",
    title: "Indices",
    metrics: [
      {
        label: "Cp",
        value: formatStatistic(cp),
        caption: oneLimitCaption ?? "If it were centred",
      },
      {
        label: "Cpk",
        value: formatStatistic(cpk),
        caption: `Short term · ${BAND_LABELS[classifyIndex(cpk)]}`,
      },
      {
        label: "Pp",
        value: formatStatistic(pp),
        caption: oneLimitCaption ?? "Overall, if centred",
      },
      {
        label: "Ppk",
        value: formatStatistic(ppk),
        caption: `Overall · ${BAND_LABELS[classifyIndex(ppk)]}`,
      },
    ],
  };
}

function formatInterval(
  interval: Interval | null,
  { formatStatistic }: NumberFormatter,
): string {
  return interval === null
    ? NOT_AVAILABLE
    : `${formatStatistic(interval.lower)} to ${formatStatistic(interval.upper)}`;
}

function buildShapeRows({ outputs, formatter }: Study): string[][] {
  const { normality, boxCox } = outputs;
  const rows: string[][] = [];
  if (normality.pValue !== null) {
    rows.push(
      ["Anderson-Darling A²", formatter.formatStatistic(normality.statistic)],
      ["Fit of the normal curve", formatter.formatPValue(normality.pValue)],
    );
  }
  if (boxCox !== null) {
    rows.push(
      ["Box-Cox rescaling, λ", formatter.formatFixed(boxCox.lambda, 1)],
      ["Cpk after rescaling", formatter.formatStatistic(boxCox.cpk)],
      ["Ppk after rescaling", formatter.formatStatistic(boxCox.ppk)],
    );
  }
  return rows;
}

export function buildFiguresTable(study: Study): TableSection {
  const { outputs, formatter, measurement } = study;
  const { intervals } = outputs;
  const { formatStatistic } = formatter;
  return {
    kind: "table",
    title: "All figures",
    rows: [
      ["Values", formatter.formatCount(outputs.valueCount)],
      ["Average", formatPosition(study, outputs.mean)],
      [
        "Sigma, short term (within)",
        measurement.formatSigma(outputs.sigmaWithin),
      ],
      ["Sigma, overall", measurement.formatSigma(outputs.sigmaOverall)],
      ["Cp, 95% interval", formatInterval(intervals.cp, formatter)],
      ["Cpk, 95% interval", formatInterval(intervals.cpk, formatter)],
      ["Pp, 95% interval", formatInterval(intervals.pp, formatter)],
      ["Ppk, 95% interval", formatInterval(intervals.ppk, formatter)],
      ["Cpk, lower side (CPL)", formatStatistic(outputs.cpl)],
      ["Cpk, upper side (CPU)", formatStatistic(outputs.cpu)],
      ["Ppk, lower side (PPL)", formatStatistic(outputs.ppl)],
      ["Ppk, upper side (PPU)", formatStatistic(outputs.ppu)],
      ["Cpm, against the target", formatStatistic(outputs.cpm)],
      ...buildShapeRows(study),
    ],
  };
}

function formatPpm(ppm: number, formatter: NumberFormatter): string {
  return ppm > 0 && ppm < 1 ? "< 1" : formatter.formatCount(ppm);
}

export function buildPpmTable({
  inputs,
  outputs,
  formatter,
}: Study): TableSection {
  const buildRow = (
    label: string,
    { below, above, total }: ExpectedPpm,
  ): string[] => [
    label,
    inputs.lowerSpecLimit === null
      ? NOT_AVAILABLE
      : formatPpm(below, formatter),
    inputs.upperSpecLimit === null
      ? NOT_AVAILABLE
      : formatPpm(above, formatter),
    formatPpm(total, formatter),
  ];
  const below = (1e6 * outputs.outOfSpecCount.below) / outputs.valueCount;
  const above = (1e6 * outputs.outOfSpecCount.above) / outputs.valueCount;
  // An invalid model supports no forecast, so its tail areas are labelled as theory.
  const modelLabel = outputs.verdict.isModelValid
    ? "Expected"
    : "In theory only";
  return {
    kind: "table",
    title: "Parts per million out of spec",
    headers: ["ppm", "Below", "Above", "Total"],
    rows: [
      buildRow("Observed", { below, above, total: below + above }),
      buildRow(`${modelLabel}, short term`, outputs.expectedPpmWithin),
      buildRow(`${modelLabel}, overall`, outputs.expectedPpmOverall),
      ...(outputs.boxCox
        ? [buildRow(`${modelLabel}, rescaled`, outputs.boxCox.expectedPpm)]
        : []),
    ],
  };
}
