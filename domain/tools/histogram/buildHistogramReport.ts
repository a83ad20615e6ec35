import {
  createMeasurementFormatter,
  type MeasurementFormatter,
} from "@/domain/formatting/measurementFormatter";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import {
  formatQuantity,
  joinWithAnd,
  pluralize,
} from "@/domain/formatting/phrases";
import { buildInputMarkers } from "@/domain/report/charts/histogramChart";
import type {
  ChartSection,
  Conclusion,
  MetricsSection,
  Report,
} from "@/domain/report/report";
import { emphasizeText, type RichText } from "@/domain/report/richText";

import type { HistogramInputs, HistogramOutputs } from "./histogramSchemas";

function formatBinRange(
  { minimum, binWidth }: HistogramOutputs,
  index: number,
  measurement: MeasurementFormatter,
): string {
  const formatEdge = (edgeIndex: number): string =>
    measurement.formatToResolve(minimum + edgeIndex * binWidth, binWidth);
  return `${formatEdge(index)} to ${formatEdge(index + 1)}`;
}

function describeSpread(
  outputs: HistogramOutputs,
  measurement: MeasurementFormatter,
): RichText {
  const { minimum, maximum, frequencies } = outputs;
  const { formatExact, appendUnit } = measurement;
  if (minimum === maximum)
    return [
      "Every value is ",
      emphasizeText(appendUnit(formatExact(minimum))),
      ".",
    ];
  const peakIndex = frequencies.indexOf(Math.max(...frequencies));
  const hasSinglePeak =
    peakIndex === frequencies.lastIndexOf(frequencies[peakIndex]);
  return [
    "The values run from ",
    emphasizeText(
      appendUnit(`${formatExact(minimum)} to ${formatExact(maximum)}`),
    ),
    hasSinglePeak
      ? `, with the tallest bar at ${formatBinRange(outputs, peakIndex, measurement)}.`
      : ".",
  ];
}

function buildConclusion(
  inputs: HistogramInputs,
  outputs: HistogramOutputs,
  sentence: RichText,
  formatter: NumberFormatter,
): Conclusion {
  const valueCount = inputs.values.length;
  const { below, above } = outputs.outOfSpecCount;
  const outsideCount = below + above;
  if (inputs.lowerSpecLimit === null && inputs.upperSpecLimit === null) {
    return {
      verdict: {
        appearance: "figure",
        badge: { label: `${valueCount} values`, tone: "neutral" },
        title: "No limits to compare with",
        sentence,
      },
      nextStep: {
        kind: "investigate",
        title: "Look at the shape",
        body: "Two peaks suggest mixed sources, and a sharp edge suggests sorted parts. Add a limit to see how much is outside.",
      },
    };
  }
  if (outsideCount === 0) {
    return {
      verdict: {
        appearance: "figure",
        badge: { label: "All in spec", tone: "success" },
        title: `All ${valueCount} values are in spec`,
        sentence,
      },
      nextStep: {
        kind: "proceed",
        title: "Check the margin with Cp/Cpk",
        body: "A clean sample doesn’t prove that the next parts will pass. Cp/Cpk estimates that.",
      },
    };
  }
  const sides = [
    below > 0 && `${below} below the lower limit`,
    above > 0 && `${above} above the upper limit`,
  ].filter((side) => side !== false);
  return {
    verdict: {
      appearance: "figure",
      badge: { label: `${outsideCount} out of spec`, tone: "danger" },
      title: `${outsideCount} of ${valueCount} values ${pluralize(outsideCount, "is", "are")} out of spec`,
      sentence: [
        `That is ${formatter.formatPercent((100 * outsideCount) / valueCount)}: ${joinWithAnd(sides)}. `,
        ...sentence,
      ],
    },
    nextStep: {
      kind: "stop",
      title: "Set those parts aside",
      body: "Then run Cp/Cpk on the same values to see whether to move the average or cut the spread.",
    },
  };
}

function buildChartSection(
  inputs: HistogramInputs,
  outputs: HistogramOutputs,
  measurement: MeasurementFormatter,
): ChartSection {
  const { frequencies, binWidth, minimum, mean } = outputs;
  // Constant data have no width, so their one bar spans the last displayed digit.
  const width = binWidth || 10 ** -measurement.dataDecimals;
  const subtitle = `${inputs.values.length} values in ${formatQuantity(frequencies.length, "bin")}`;
  return {
    kind: "chart",
    title: "Where the values fall",
    subtitle,
    summary: `${subtitle}. From low to high they hold ${frequencies.join(", ")}.`,
    chart: {
      kind: "histogram",
      bins: { start: minimum - (width - binWidth) / 2, width, frequencies },
      markers: [
        { kind: "mean", value: mean, valueText: measurement.formatValue(mean) },
        ...buildInputMarkers("lowerLimit", inputs.lowerSpecLimit, measurement),
        ...buildInputMarkers("upperLimit", inputs.upperSpecLimit, measurement),
      ],
      curves: [],
      hasCountAxis: true,
    },
  };
}

function buildMetrics(
  outputs: HistogramOutputs,
  { formatValue, formatSpread }: MeasurementFormatter,
): MetricsSection {
  return {
    kind: "metrics",
    title: "Figures",
    metrics: [
      {
        label: "Mean",
        value: formatValue(outputs.mean),
        caption: "The average",
      },
      {
        label: "Std deviation",
        value: formatSpread(outputs.standardDeviation),
        caption: "The typical spread",
      },
      {
        label: "Minimum",
        value: formatValue(outputs.minimum),
        caption: "The lowest value",
      },
      {
        label: "Maximum",
        value: formatValue(outputs.maximum),
        caption: "The highest value",
      },
    ],
  };
}

export function buildHistogramReport(
  inputs: HistogramInputs,
  outputs: HistogramOutputs,
  formatter: NumberFormatter,
): Report {
  const measurement = createMeasurementFormatter(
    formatter,
    inputs.values,
    inputs.unit,
  );
  return {
    headline: {
      label: inputs.unit === "" ? "Mean" : `Mean, in ${inputs.unit}`,
      prefix: "Mean ",
      figure: {
        kind: "statistic",
        value: outputs.mean,
        minDecimals: measurement.dataDecimals,
      },
    },
    ...buildConclusion(
      inputs,
      outputs,
      describeSpread(outputs, measurement),
      formatter,
    ),
    sections: [
      buildChartSection(inputs, outputs, measurement),
      buildMetrics(outputs, measurement),
    ],
    details: [
      {
        kind: "table",
        title: "Count in each bin",
        rows: outputs.frequencies.map((count, index) => [
          formatBinRange(outputs, index, measurement),
          String(count),
        ]),
      },
    ],
  };
}
