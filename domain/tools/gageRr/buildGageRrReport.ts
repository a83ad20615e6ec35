import { transposeRows } from "@/domain/arrays";
import {
  createMeasurementFormatter,
  type MeasurementFormatter,
} from "@/domain/formatting/measurementFormatter";
import {
  NOT_AVAILABLE,
  type NumberFormatter,
} from "@/domain/formatting/numberFormatter";
import {
  capitalize,
  formatQuantity,
  joinWithAnd,
} from "@/domain/formatting/phrases";
import type {
  ChartSection,
  Check,
  MetricsSection,
  Report,
  TableSection,
} from "@/domain/report/report";
import { calculateMean } from "@/domain/statistics/descriptive";

import { MARGINAL_PERCENT_RANGE } from "./gageConstants";
import { buildGageNextStep, buildGageVerdict } from "./gageRrConclusion";
import { OPERATOR_LETTERS } from "./gageRrDraft";
import type { GageRrInputs, GageRrOutputs } from "./gageRrSchemas";

const MIN_NDC = 5;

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

function buildCategoryCheck({ ndc }: GageRrOutputs): Check {
  if (ndc === null)
    return {
      tone: "neutral",
      title: "Size groups not counted",
      detail: "That takes some visible measurement error.",
    };
  const groups = `It sorts these parts into ${formatQuantity(ndc, "distinct size group")}`;
  return ndc >= MIN_NDC
    ? { tone: "success", title: "It tells parts apart", detail: `${groups}.` }
    : {
        tone: "warning",
        title: "It struggles to tell parts apart",
        detail: `${groups}; ${MIN_NDC} are needed. Make sure that the parts span the whole process.`,
      };
}

function buildRepeatCheck({ wideRanges, isProvisional }: GageRrOutputs): Check {
  if (wideRanges.length > 0) {
    const cells = wideRanges.map(
      ({ partIndex, operatorIndex }) =>
        `part ${partIndex + 1} by ${OPERATOR_LETTERS[operatorIndex]}`,
    );
    return {
      tone: "warning",
      title: "Some repeats differ unusually",
      detail: `Measure again: ${joinWithAnd(cells)}.`,
    };
  }
  return isProvisional
    ? {
        tone: "warning",
        title: "Most repeats are identical",
        detail: "The gauge’s steps hide its error.",
      }
    : {
        tone: "success",
        title: "Repeats are consistent",
        detail: "No operator had an unusual spread on any part.",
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
      {
        kind: "checks",
        title: "Can you trust this study?",
        checks: [buildCategoryCheck(outputs), buildRepeatCheck(outputs)],
      },
      buildOperatorSection(measurements, measurement),
    ],
    details: [buildFiguresTable(outputs, measurement)],
  };
}
