import type { HistogramInputs } from "./histogramSchemas";

/** Generated torque readings from a process that runs close to its upper limit. */
export const HISTOGRAM_SAMPLE_INPUTS: HistogramInputs = {
  values: [
    25.4, 24.4, 24.0, 26.1, 26.7, 26.2, 26.6, 25.7, 24.9, 25.6, 25.2, 24.6,
    24.1, 24.2, 25.5, 25.6, 25.1, 26.7, 25.7, 26.0, 26.5, 24.8, 23.8, 26.1,
    24.9, 26.6, 25.8, 26.4, 26.1, 23.7, 26.1, 24.9, 24.9, 25.1, 26.2, 26.3,
    26.4, 24.1, 25.0, 23.5, 25.4, 26.0, 24.9, 25.7, 25.7, 26.4, 24.8, 24.8,
    24.9, 27.0, 26.4, 25.4, 25.7, 25.6, 25.7, 25.3, 25.2, 24.4, 25.0, 26.9,
    26.0, 25.6, 25.3, 25.6, 25.8, 25.0, 25.7, 25.7, 24.9, 24.8, 24.7, 24.6,
    26.3, 23.5, 25.3, 25.0, 25.0, 25.6, 26.5, 25.6,
  ],
  binCount: null,
  lowerSpecLimit: 23,
  upperSpecLimit: 26.8,
  unit: "N·m",
};
