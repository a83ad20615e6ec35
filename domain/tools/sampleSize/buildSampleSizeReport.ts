import { listEvenlySpaced } from "@/domain/arrays";
import { formatDraftPercent } from "@/domain/formatting/draftText";
import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { pluralize } from "@/domain/formatting/phrases";
import type {
  ChartSection,
  Report,
  TableSection,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import { calculateSampleSize } from "./calculateSampleSize";
import type { SampleSizeInputs, SampleSizeOutputs } from "./sampleSizeSchemas";

const POINT_COUNT = 10;
const COMMON_CONFIDENCE_LEVELS = [0.9, 0.95, 0.99];

function buildCurveSection(
  inputs: SampleSizeInputs,
  sampleSize: number,
  { formatCount }: NumberFormatter,
): ChartSection {
  const { marginOfError, unit } = inputs;
  const calculateSize = (margin: number): number =>
    calculateSampleSize({ ...inputs, marginOfError: margin }).sampleSize;
  const halfMarginSize = calculateSize(marginOfError / 2);
  const subtitle = `Half the margin takes ${formatCount(halfMarginSize)}; twice the margin takes ${formatCount(calculateSize(2 * marginOfError))}`;
  return {
    kind: "chart",
    title: "What precision costs",
    subtitle,
    summary: `${subtitle}.`,
    chart: {
      kind: "curve",
      points: listEvenlySpaced(
        marginOfError / 2,
        2 * marginOfError,
        POINT_COUNT,
      ).map((margin) => [margin, calculateSize(margin)]),
      xTitle: unit === "" ? "Margin" : `Margin, in ${unit}`,
      xAxis: {},
      yAxis: { isInteger: true, maximum: halfMarginSize },
      marker: {
        x: marginOfError,
        y: sampleSize,
        label: `n = ${formatCount(sampleSize)}`,
      },
    },
  };
}

function buildConfidenceTable(
  inputs: SampleSizeInputs,
  formatter: NumberFormatter,
): TableSection {
  const levels = [
    ...new Set([...COMMON_CONFIDENCE_LEVELS, inputs.confidenceLevel]),
  ].sort((a, b) => a - b);
  return {
    kind: "table",
    title: "By confidence",
    headers: ["Confidence", "z", "Parts"],
    rows: levels.map((confidenceLevel) => {
      const { criticalValue, sampleSize } = calculateSampleSize({
        ...inputs,
        confidenceLevel,
      });
      return [
        `${formatDraftPercent(confidenceLevel, formatter.decimalMark)}%`,
        formatter.formatStatistic(criticalValue),
        formatter.formatCount(sampleSize),
      ];
    }),
  };
}

export function buildSampleSizeReport(
  inputs: SampleSizeInputs,
  { sampleSize }: SampleSizeOutputs,
  formatter: NumberFormatter,
): Report {
  const { formatExact, appendUnit } = createMeasurementFormatter(
    formatter,
    [inputs.marginOfError],
    inputs.unit,
  );
  const confidence = `${formatDraftPercent(inputs.confidenceLevel, formatter.decimalMark)}% confidence`;
  return {
    headline: {
      label: "Sample size",
      prefix: "n = ",
      figure: { kind: "count", value: sampleSize },
    },
    verdict: {
      appearance: "figure",
      badge: { label: confidence, tone: "neutral" },
      title: `Measure ${formatter.formatCount(sampleSize)} ${pluralize(sampleSize, "part")}`,
      sentence: [
        "Your estimate will be within ",
        emphasizeText(appendUnit(`±${formatExact(inputs.marginOfError)}`)),
        ` of the true average, with ${confidence}.`,
      ],
    },
    nextStep: {
      kind: "collect",
      title: "Pick at random from the whole lot",
      body: `This assumes a standard deviation of ${appendUnit(formatExact(inputs.standardDeviation))}. If the parts vary more, calculate again.`,
    },
    sections: [
      buildCurveSection(inputs, sampleSize, formatter),
      buildConfidenceTable(inputs, formatter),
    ],
    details: [],
  };
}
