import {
  buildIndividualsSeries,
  calculateControlCharts,
  type ControlChartPair,
} from "@/domain/statistics/controlCharts";

export function calculateImr({
  values,
}: {
  values: number[];
}): ControlChartPair {
  return calculateControlCharts(buildIndividualsSeries(values));
}
