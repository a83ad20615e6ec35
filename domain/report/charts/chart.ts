import type { BandScaleChart } from "./bandScaleChart";
import type { ControlChart } from "./controlChart";
import type { HistogramChart } from "./histogramChart";
import type { ProbabilityChart } from "./probabilityChart";

/** The data of every picture. components/charts/ChartView draws each kind. */
export type Chart =
  BandScaleChart | ControlChart | HistogramChart | ProbabilityChart;
