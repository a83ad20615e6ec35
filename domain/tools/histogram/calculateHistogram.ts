import { countInBins } from "@/domain/statistics/binning";
import {
  calculateMean,
  calculateStandardDeviation,
  findExtent,
} from "@/domain/statistics/descriptive";
import { findOutOfSpecValues } from "@/domain/statistics/specLimits";

import type { HistogramInputs, HistogramOutputs } from "./histogramSchemas";

export function calculateHistogram(inputs: HistogramInputs): HistogramOutputs {
  const { values } = inputs;
  const { minimum, maximum } = findExtent(values);
  const binCount = inputs.binCount ?? Math.ceil(Math.sqrt(values.length));
  const binWidth = (maximum - minimum) / binCount;
  return {
    frequencies:
      minimum === maximum
        ? [values.length]
        : countInBins(values, minimum, binWidth, binCount).frequencies,
    binWidth,
    mean: calculateMean(values),
    standardDeviation: calculateStandardDeviation(values),
    minimum,
    maximum,
    outOfSpecCount: findOutOfSpecValues(values, inputs).count,
  };
}
