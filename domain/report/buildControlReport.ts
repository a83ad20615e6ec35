import type { MeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import {
  capitalize,
  formatNumberedItems,
  formatQuantity,
  pluralize,
} from "@/domain/formatting/phrases";
import {
  listFlaggedPointNumbers,
  type ControlChartPair,
  type ControlSeries,
} from "@/domain/statistics/controlCharts";
import { RULE_IDS, type RuleId } from "@/domain/statistics/runRules";

import {
  buildControlChartSections,
  getChartTerms,
  describeRule,
  type ChartTerms,
} from "./controlChartSections";
import type {
  Check,
  ChecksSection,
  Conclusion,
  Report,
  TableSection,
} from "./report";
import { emphasizeText } from "./richText";

const MIN_ESTABLISHED_POINT_COUNT = 20;
const MAX_SENTENCE_GROUP_COUNT = 4;

const RULE_MEANINGS: Record<keyof ControlChartPair, Record<RuleId, string>> = {
  locationChart: {
    R1: "Usually a one-off: a wrong setting, a damaged tool or a misread gauge.",
    R2: "The average has usually shifted: new material, a new operator or an adjustment.",
    R3: "Usually a steady drift, such as tool wear or warm-up.",
  },
  rangeChart: {
    R1: "Usually a sudden change between parts, or one bad reading.",
    R2: "The spread has usually changed: a loose fixture, other material or another gauge.",
    R3: "The spread is usually changing steadily, as when something wears or works loose.",
  },
};

function listSignals(charts: ControlChartPair, terms: ChartTerms): Check[] {
  return (["locationChart", "rangeChart"] as const).flatMap((chartKey) => {
    const { violations } = charts[chartKey];
    return RULE_IDS.filter((rule) => violations[rule].length > 0).map(
      (rule) => ({
        tone: "danger",
        title: `${terms[chartKey].name}: ${describeRule(rule)}`,
        detail: `${capitalize(formatNumberedItems(terms.pointNoun, violations[rule], Infinity))}. ${RULE_MEANINGS[chartKey][rule]}`,
      }),
    );
  });
}

function buildSignalsSection(
  charts: ControlChartPair,
  terms: ChartTerms,
): ChecksSection {
  const signals = listSignals(charts, terms);
  if (signals.length > 0)
    return { kind: "checks", title: "Signals", checks: signals };
  return {
    kind: "checks",
    title: "Rules checked",
    checks: RULE_IDS.map((rule) => ({
      tone: "success",
      title: describeRule(rule),
      detail: "None found.",
    })),
  };
}

function buildLimitsTable(
  { locationChart, rangeChart }: ControlChartPair,
  terms: ChartTerms,
  measurement: MeasurementFormatter,
): TableSection {
  const lines = [
    ["Upper (UCL)", "upperControlLimit"],
    ["Centre line", "centerLine"],
    ["Lower (LCL)", "lowerControlLimit"],
  ] as const;
  return {
    kind: "table",
    title: "Control limits",
    headers: ["Line", terms.locationChart.name, terms.rangeChart.name],
    rows: lines.map(([label, key]) => [
      label,
      ...[locationChart, rangeChart].map((chart) =>
        measurement.appendUnit(measurement.formatValue(chart[key])),
      ),
    ]),
  };
}

function concludeOutOfControl(
  flaggedNumbers: number[],
  pointCount: number,
  noun: string,
): Conclusion {
  const caveat =
    pointCount < MIN_ESTABLISHED_POINT_COUNT
      ? ` With only ${pointCount} ${noun}s, the limits are preliminary.`
      : "";
  return {
    verdict: {
      appearance: "figure",
      badge: { label: "Out of control", tone: "danger" },
      title: `${formatQuantity(flaggedNumbers.length, `${noun} needs`, `${noun}s need`)} a look`,
      sentence: [
        emphasizeText(
          capitalize(
            formatNumberedItems(noun, flaggedNumbers, MAX_SENTENCE_GROUP_COUNT),
          ),
        ),
        ` ${pluralize(flaggedNumbers.length, "breaks", "break")} a control rule, so something may have changed there.${caveat}`,
      ],
    },
    nextStep: {
      kind: "investigate",
      title: `Start at ${noun} ${flaggedNumbers[0]}`,
      body: "Check the reading, then what changed at or just before it. A long run raises a few false alarms, so adjust only when you find a cause.",
    },
  };
}

function concludeInControl(
  pointCount: number,
  noun: string,
  limitsText: string,
): Conclusion {
  const sentence = [
    `All ${pointCount} ${noun}s stay inside the control limits, `,
    emphasizeText(limitsText),
    ", with no runs or trends.",
  ];
  if (pointCount < MIN_ESTABLISHED_POINT_COUNT) {
    return {
      verdict: {
        appearance: "provisional",
        badge: { label: "In control · preliminary", tone: "neutral" },
        title: "Steady so far",
        sentence,
      },
      nextStep: {
        kind: "collect",
        title: `Add ${formatQuantity(MIN_ESTABLISHED_POINT_COUNT - pointCount, `more ${noun}`)}`,
        body: `Limits from fewer than ${MIN_ESTABLISHED_POINT_COUNT} ${noun}s are preliminary and can still move a lot.`,
      },
    };
  }
  return {
    verdict: {
      appearance: "figure",
      badge: { label: "In control", tone: "success" },
      title: "The process is steady",
      sentence,
    },
    nextStep: {
      kind: "monitor",
      title: "Leave the settings as they are",
      body: "Adjusting a steady process adds variation. Steady is not the same as in spec: Cp/Cpk answers that.",
    },
  };
}

/** The report of the I-MR and X-bar R tools. */
export function buildControlReport(
  series: ControlSeries,
  charts: ControlChartPair,
  measurement: MeasurementFormatter,
): Report {
  const terms = getChartTerms(series);
  const pointCount = series.locations.length;
  const flaggedNumbers = listFlaggedPointNumbers(
    charts.locationChart,
    charts.rangeChart,
  );
  const hasSignals = flaggedNumbers.length > 0;
  const { lowerControlLimit, upperControlLimit } = charts.locationChart;
  const limitsText = measurement.appendUnit(
    `${measurement.formatValue(lowerControlLimit)} to ${measurement.formatValue(upperControlLimit)}`,
  );
  const { locationSection, rangeSection } = buildControlChartSections(
    series,
    charts,
    measurement,
  );
  return {
    headline: {
      label: formatQuantity(pointCount, terms.pointNoun),
      prefix: "",
      figure: {
        kind: "text",
        value: hasSignals
          ? formatQuantity(flaggedNumbers.length, "signal")
          : "No signals",
      },
    },
    ...(hasSignals
      ? concludeOutOfControl(flaggedNumbers, pointCount, terms.pointNoun)
      : concludeInControl(pointCount, terms.pointNoun, limitsText)),
    sections: [
      locationSection,
      rangeSection,
      buildSignalsSection(charts, terms),
      buildLimitsTable(charts, terms, measurement),
    ],
    details: [],
  };
}
