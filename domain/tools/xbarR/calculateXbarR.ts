import {
  buildSubgroupSeries,
  calculateControlCharts,
  type ControlChartPair,
} from "@/domain/statistics/controlCharts";

export function calculateXbarR({
  subgroups,
}: {
  subgroups: number[][];
}): ControlChartPair {
  return calculateControlCharts(buildSubgroupSeries(subgroups));
}
