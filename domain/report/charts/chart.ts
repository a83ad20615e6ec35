import type { BandScaleChart } from "./bandScaleChart";
import type { BarListChart } from "./barListChart";
import type { ControlChart } from "./controlChart";
import type { CurveChart } from "./curveChart";
import type { DistributionChart } from "./distributionChart";
import type { FishboneChart } from "./fishboneChart";
import type { HistogramChart } from "./histogramChart";
import type { ParetoChart } from "./paretoChart";
import type { ProbabilityChart } from "./probabilityChart";
import type { SeriesChart } from "./seriesChart";
import type { StackedBarChart } from "./stackedBarChart";

/** The data of every picture. components/charts/ChartView draws each kind. */
export type Chart =
  | BandScaleChart
  | BarListChart
  | ControlChart
  | CurveChart
  | DistributionChart
  | FishboneChart
  | HistogramChart
  | ParetoChart
  | ProbabilityChart
  | SeriesChart
  | StackedBarChart;
