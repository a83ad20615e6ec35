import type { MeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import {
  capitalize,
  formatNumberedItems,
  formatQuantity,
} from "@/domain/formatting/phrases";
import {
  FIRST_MOVING_RANGE_NUMBER,
  type ControlChartPair,
  type ControlSeries,
} from "@/domain/statistics/controlCharts";
import { RULE_IDS, type RuleId } from "@/domain/statistics/runRules";

import type { ControlChart } from "./charts/controlChart";
import type { ChartSection } from "./report";

export const RULE_DESCRIPTIONS: Record<RuleId, string> = {
  R1: "beyond a limit",
  R2: "8 in a row on one side",
  R3: "6 in a row rising or falling",
};

const INDIVIDUALS_HEADINGS = {
  location: {
    title: "Individual values",
    subtitle: "I chart, in production order",
  },
  range: {
    title: "Moving range chart",
    subtitle: "The change from each value to the next",
  },
};

const SUBGROUP_HEADINGS = {
  location: {
    title: "Subgroup averages",
    subtitle: "X-bar chart, in production order",
  },
  range: {
    title: "Range chart",
    subtitle: "Highest minus lowest in each subgroup",
  },
};

/** Returns one line for each violated rule: "R1, beyond a limit: point 11". */
export function describeViolations({
  violations,
  pointNoun,
}: ControlChart): string[] {
  return RULE_IDS.filter((rule) => violations[rule].length > 0).map(
    (rule) =>
      `${rule}, ${RULE_DESCRIPTIONS[rule]}: ${formatNumberedItems(pointNoun, violations[rule])}`,
  );
}

/** Returns the number, value and violated rules of `chart.points[index]`. */
export function describePoint(chart: ControlChart, index: number): string {
  const pointNumber = chart.firstPointNumber + index;
  const rules = RULE_IDS.filter((rule) =>
    chart.violations[rule].includes(pointNumber),
  );
  return [
    `${capitalize(chart.pointNoun)} ${pointNumber}: ${chart.formatValue(chart.points[index])}`,
    ...rules.map((rule) => `${rule}, ${RULE_DESCRIPTIONS[rule]}`),
  ].join(" · ");
}

function summarizeChart(chart: ControlChart): string {
  const { formatValue } = chart;
  const limits = `UCL ${formatValue(chart.upperControlLimit)}; centre line ${formatValue(chart.centerLine)}; LCL ${formatValue(chart.lowerControlLimit)}`;
  const signals = describeViolations(chart).join(". ") || "No point is flagged";
  return `${formatQuantity(chart.points.length, chart.pointNoun)}. ${limits}. ${signals}.`;
}

export function buildControlChartSections(
  series: ControlSeries,
  { locationChart, rangeChart }: ControlChartPair,
  measurement: MeasurementFormatter,
): { locationSection: ChartSection; rangeSection: ChartSection } {
  const isIndividuals = series.subgroupSize === 1;
  const headings = isIndividuals ? INDIVIDUALS_HEADINGS : SUBGROUP_HEADINGS;
  const pointNoun = isIndividuals ? "point" : "subgroup";
  const location: ControlChart = {
    ...locationChart,
    kind: "control",
    points: series.locations,
    firstPointNumber: 1,
    pointNoun,
    formatValue: measurement.formatValue,
  };
  const range: ControlChart = {
    ...location,
    ...rangeChart,
    points: series.ranges,
    firstPointNumber: isIndividuals ? FIRST_MOVING_RANGE_NUMBER : 1,
  };
  return {
    locationSection: {
      kind: "chart",
      ...headings.location,
      summary: summarizeChart(location),
      chart: location,
    },
    rangeSection: {
      kind: "chart",
      ...headings.range,
      summary: summarizeChart(range),
      chart: range,
    },
  };
}
