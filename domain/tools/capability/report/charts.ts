import { buildInputMarkers } from "@/domain/report/charts/histogramChart";
import type { ChartSection, Verdict } from "@/domain/report/report";
import { countInBins, type Bins } from "@/domain/statistics/binning";
import { findExtent, type Extent } from "@/domain/statistics/descriptive";

import { BAND_EDGES, INDEX_DECIMALS } from "../bands";
import { formatPosition, type Study } from "./study";

const SCALE_MINIMUM = 0.6;
const SCALE_MAXIMUM = 2.2;

export function buildBandScale({
  inputs,
  outputs,
  formatter,
  indexLabel,
}: Study): Verdict["scale"] {
  const { assessedIndex, assessedInterval, isAdjusted } = outputs.verdict;
  const { marginal, capable, excellent } = BAND_EDGES;
  const ticks = [
    ...new Set([marginal, capable, excellent, inputs.requiredIndex]),
  ].map((value) => {
    const isEmphasized = value === inputs.requiredIndex;
    const text = formatter.formatFixed(value, INDEX_DECIMALS);
    return {
      value,
      label: isEmphasized ? `${text} needed` : text,
      isEmphasized,
    };
  });
  return {
    caption: `${isAdjusted ? "Adjusted " : ""}${indexLabel} is between ${formatter.formatStatistic(assessedInterval.lower)} and ${formatter.formatStatistic(assessedInterval.upper)} (95% confidence).`,
    chart: {
      kind: "bandScale",
      bands: [
        { from: SCALE_MINIMUM, to: marginal, grade: "poor" },
        { from: marginal, to: capable, grade: "fair" },
        { from: capable, to: excellent, grade: "good" },
        { from: excellent, to: SCALE_MAXIMUM, grade: "best" },
      ],
      ticks,
      value: assessedIndex,
      interval: assessedInterval,
    },
  };
}

/** Uses about √N bins of whole gauge steps, with edges between steps, so that rounding leaves no false gaps. */
function binByResolution(
  values: number[],
  { minimum, maximum }: Extent,
  resolution: number,
): Bins {
  const start = minimum - resolution / 2;
  const stepCount = (maximum - minimum) / resolution + 1;
  const width =
    resolution * Math.max(1, Math.round(stepCount / Math.sqrt(values.length)));
  return countInBins(
    values,
    start,
    width,
    Math.floor((maximum - start) / width) + 1,
  );
}

export function buildHistogramSection(study: Study): ChartSection {
  const { inputs, outputs, measurement } = study;
  const { mean, valueCount } = outputs;
  const extent = findExtent(inputs.values);
  return {
    kind: "chart",
    title: "Spread against the limits",
    subtitle: `${valueCount} values${inputs.unit === "" ? "" : `, in ${inputs.unit}`}`,
    summary: `${valueCount} values from ${measurement.formatValue(extent.minimum)} to ${formatPosition(study, extent.maximum)}, with an average of ${formatPosition(study, mean)}.`,
    chart: {
      kind: "histogram",
      bins: binByResolution(inputs.values, extent, outputs.resolution),
      markers: [
        ...buildInputMarkers("lowerLimit", inputs.lowerSpecLimit, measurement),
        ...buildInputMarkers("target", inputs.target, measurement),
        ...buildInputMarkers("upperLimit", inputs.upperSpecLimit, measurement),
      ],
      curves: [
        {
          label: "Short term",
          mean,
          sigma: outputs.sigmaWithin,
          isDashed: false,
        },
        { label: "Overall", mean, sigma: outputs.sigmaOverall, isDashed: true },
      ],
      hasCountAxis: false,
    },
  };
}

export function buildProbabilitySection({
  inputs,
  outputs,
}: Study): ChartSection {
  return {
    kind: "chart",
    title: "Normal probability plot",
    subtitle: "Bell-shaped readings follow the straight line",
    summary: `${outputs.valueCount} sorted values against a fitted bell curve.${outputs.normality.status === "nonNormal" ? " They bend away from the line." : ""}`,
    chart: {
      kind: "probability",
      values: inputs.values,
      mean: outputs.mean,
      sigma: outputs.sigmaOverall,
    },
  };
}
