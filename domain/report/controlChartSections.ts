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

const RULE_DESCRIPTIONS: Record<RuleId, string> = {
  R1: "beyond a limit",
  R2: "8 in a row on one side",
  R3: "6 in a row rising or falling",
};

export interface ChartTerms extends Record<
  keyof ControlChartPair,
  { name: string; title: string; subtitle: string }
> {
  pointNoun: ControlChart["pointNoun"];
}

const INDIVIDUALS_TERMS: ChartTerms = {
  pointNoun: "point",
  locationChart: {
    name: "I chart",
    title: "Individual values",
    subtitle: "in production order",
  },
  rangeChart: {
    name: "MR chart",
    title: "Moving ranges",
    subtitle: "the change from each value to the next",
  },
};

const SUBGROUP_TERMS: ChartTerms = {
  pointNoun: "subgroup",
  locationChart: {
    name: "X-bar chart",
    title: "Subgroup averages",
    subtitle: "in production order",
  },
  rangeChart: {
    name: "R chart",
    title: "Subgroup ranges",
    subtitle: "highest minus lowest in each subgroup",
  },
};

export function describeRule(rule: RuleId): string {
  return `${rule}, ${RULE_DESCRIPTIONS[rule]}`;
}

export function getChartTerms({ subgroupSize }: ControlSeries): ChartTerms {
  return subgroupSize === 1 ? INDIVIDUALS_TERMS : SUBGROUP_TERMS;
}

/** Returns one line for each violated rule: "R1, beyond a limit: point 11". */
function describeViolations({ violations, pointNoun }: ControlChart): string[] {
  return RULE_IDS.filter((rule) => violations[rule].length > 0).map(
    (rule) =>
      `${describeRule(rule)}: ${formatNumberedItems(pointNoun, violations[rule])}`,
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
    ...rules.map(describeRule),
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
  charts: ControlChartPair,
  { formatValue }: MeasurementFormatter,
): { locationSection: ChartSection; rangeSection: ChartSection } {
  const terms = getChartTerms(series);

  function buildSection(
    chartKey: keyof ControlChartPair,
    points: number[],
    firstPointNumber: number,
  ): ChartSection {
    const { name, title, subtitle } = terms[chartKey];
    const chart: ControlChart = {
      ...charts[chartKey],
      kind: "control",
      points,
      firstPointNumber,
      pointNoun: terms.pointNoun,
      formatValue,
    };
    return {
      kind: "chart",
      title,
      subtitle: `${name}, ${subtitle}`,
      summary: summarizeChart(chart),
      chart,
    };
  }

  return {
    locationSection: buildSection("locationChart", series.locations, 1),
    rangeSection: buildSection(
      "rangeChart",
      series.ranges,
      series.subgroupSize === 1 ? FIRST_MOVING_RANGE_NUMBER : 1,
    ),
  };
}
