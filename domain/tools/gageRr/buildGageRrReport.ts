import { transposeRows } from "@/domain/arrays";
import {
  createMeasurementFormatter,
  type MeasurementFormatter,
} from "@/domain/formatting/measurementFormatter";
import {
  NOT_AVAILABLE,
  type NumberFormatter,
} from "@/domain/formatting/numberFormatter";
import { capitalize } from "@/domain/formatting/phrases";
import type {
  ChartSection,
  MetricsSection,
  Report,
  TableSection,
} from "@/domain/report/report";
import { calculateMean } from "@/domain/statistics/descriptive";

import { MARGINAL_PERCENT_RANGE, MIN_NDC } from "./gageConstants";
import { buildGageChecks } from "./gageRrChecks";
import { buildGageNextStep, buildGageVerdict } from "./gageRrConclusion";
import { OPERATOR_LETTERS } from "./gageRrDraft";
import type { GageRrInputs, GageRrOutputs } from "./gageRrSchemas";

const SOURCES = [
  { key: "ev", label: "Equipment (EV)" },
  { key: "av", label: "Operators (AV)" },
  { key: "grr", label: "Both together (GRR)" },
  { key: "pv", label: "Parts (PV)" },
] as const;

function buildSourcesSection(
  outputs: GageRrOutputs,
  formatter: NumberFormatter,
): ChartSection {
  const bars = SOURCES.map(({ key, label }) => {
    const percent = 100 * (outputs[key] / outputs.tv);
    return {
      label,
      percent,
      valueText: formatter.formatPercent(percent),
      isEmphasized: key === "grr",
    };
  });
  return {
    kind: "chart",
    title: "Where the variation comes from",
    subtitle: "Each against the total. They add up as squares, not to 100%.",
    summary: bars
      .map(({ label, valueText }) => `${label} ${valueText}`)
      .join("; "),
    chart: {
      kind: "barList",
      bars,
      thresholdPercents: Object.values(MARGINAL_PERCENT_RANGE),
    },
  };
}

function buildOperatorSection(
  measurements: number[][][],
  measurement: MeasurementFormatter,
): ChartSection {
  const series = transposeRows(measurements).map((parts, index) => ({
    label: `Operator ${OPERATOR_LETTERS[index]}`,
    values: parts.map(calculateMean),
  }));
  return {
    kind: "chart",
    title: "Part averages by operator",
    subtitle: "Operators who agree have lines that overlap",
    summary: series
      .map(
        ({ label, values }) =>
          `${label} averages ${measurement.formatValue(calculateMean(values))}.`,
      )
      .join(" "),
    chart: { kind: "series", series },
  };
}

function buildMetrics(
  { percentTolerance, toleranceVerdict, ndc }: GageRrOutputs,
  formatter: NumberFormatter,
): MetricsSection {
  const missingReason =
    percentTolerance === null ? "No tolerance entered" : "Gauge too coarse";
  return {
    kind: "metrics",
    title: "Tolerance and categories",
    metrics: [
      {
        label: "GRR of tolerance",
        value: formatter.formatPercent(
          toleranceVerdict ? percentTolerance : null,
        ),
        caption: toleranceVerdict
          ? capitalize(toleranceVerdict)
          : missingReason,
      },
      {
        label: "Size groups (ndc)",
        value: ndc === null ? NOT_AVAILABLE : formatter.formatCount(ndc),
        caption: `${MIN_NDC} or more needed`,
      },
    ],
  };
}

function buildFiguresTable(
  outputs: GageRrOutputs,
  measurement: MeasurementFormatter,
): TableSection {
  return {
    kind: "table",
    title: "Standard deviations",
    rows: [
      ...SOURCES.map(({ key, label }) => [
        label,
        measurement.formatSigma(outputs[key]),
      ]),
      ["Total (TV)", measurement.formatSigma(outputs.tv)],
    ],
  };
}

export function buildGageRrReport(
  { measurements, unit }: GageRrInputs,
  outputs: GageRrOutputs,
  formatter: NumberFormatter,
): Report {
  const measurement = createMeasurementFormatter(
    formatter,
    measurements.flat(2),
    unit,
  );
  return {
    headline: {
      label: "%GRR",
      prefix: "GRR ",
      figure:
        outputs.verdict === null
          ? { kind: "text", value: NOT_AVAILABLE }
          : { kind: "statistic", value: outputs.percentGrr, suffix: "%" },
    },
    verdict: buildGageVerdict(outputs, formatter),
    nextStep: buildGageNextStep(outputs),
    sections: [
      buildSourcesSection(outputs, formatter),
      buildMetrics(outputs, formatter),
      buildGageChecks(measurements.length, outputs),
      buildOperatorSection(measurements, measurement),
    ],
    details: [buildFiguresTable(outputs, measurement)],
  };
}
