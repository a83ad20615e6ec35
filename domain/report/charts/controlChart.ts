import type { ControlChartResult } from "@/domain/statistics/controlCharts";

export interface ControlChart extends ControlChartResult {
  kind: "control";
  points: number[];
  /** The one-based number of `points[0]`. */
  firstPointNumber: number;
  pointNoun: "point" | "subgroup";
  formatValue: (value: number) => string;
}
