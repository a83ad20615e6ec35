import type { TableSection } from "@/domain/report/report";
import { CONTROL_CHART_CONSTANTS } from "@/domain/statistics/controlChartConstants";

export const CONTROL_CHART_CONSTANTS_TABLE: TableSection = {
  kind: "table",
  title: "Constants by subgroup size",
  headers: ["n", "d2", "A2", "D3", "D4"],
  rows: Object.entries(CONTROL_CHART_CONSTANTS).map(
    ([subgroupSize, { d2, A2, D3, D4 }]) => [
      subgroupSize,
      ...[d2, A2, D3, D4].map((constant) => constant.toFixed(3)),
    ],
  ),
};
