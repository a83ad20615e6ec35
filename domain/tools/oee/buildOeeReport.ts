import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { ChartSection, Conclusion, Report } from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import type { LossKind, OeeInputs, OeeOutputs } from "./oeeSchemas";

interface Loss {
  kind: LossKind;
  name: string;
  badgeLabel: string;
  title: string;
  step: { title: string; body: string };
}

const LOSSES: Loss[] = [
  {
    kind: "downtime",
    name: "Stops",
    badgeLabel: "Downtime loss",
    title: "Stops cost the most time",
    step: {
      title: "Start with the longest stops",
      body: "Log each breakdown and changeover with its reason, and work on the largest first.",
    },
  },
  {
    kind: "speed",
    name: "Slow running",
    badgeLabel: "Speed loss",
    title: "Slow running costs the most time",
    step: {
      title: "Find what slows the cycle",
      body: "Watch for short unlogged stops, waiting for material, and a machine set below its ideal speed.",
    },
  },
  {
    kind: "quality",
    name: "Bad parts",
    badgeLabel: "Quality loss",
    title: "Bad parts cost the most time",
    step: {
      title: "Sort the rejects by cause",
      body: "Count start-up scrap apart from defects in steady running, and fix the most common first.",
    },
  },
];

function formatMinutes(minutes: number, formatter: NumberFormatter): string {
  const text =
    minutes < 1
      ? formatter.formatSignificant(minutes, 2)
      : formatter.formatCount(minutes, 1).replace(/[.,]0$/, "");
  return `${text}\u00A0min`;
}

function concludeFromCap(
  { cycleTimeUnit }: OeeInputs,
  outputs: OeeOutputs,
  formatter: NumberFormatter,
): Conclusion {
  return {
    verdict: {
      appearance: "provisional",
      badge: { label: "Check cycle time", tone: "warning" },
      title: "More parts than the ideal cycle time allows",
      sentence: [
        "Performance works out at ",
        emphasizeText(
          formatter.formatPercent(100 * outputs.uncappedPerformance),
        ),
        ". It is capped at 100%, so this OEE may be too high.",
      ],
    },
    nextStep: {
      kind: "investigate",
      title: `Is the cycle time really in ${cycleTimeUnit}?`,
      body: "Check its unit, and that it is the fastest time for one part. Then check the downtime and the total count.",
    },
  };
}

function concludeFromLosses(
  { plannedMinutes }: OeeInputs,
  { lossMinutes, productiveMinutes }: OeeOutputs,
  formatter: NumberFormatter,
): Conclusion {
  const largestLoss = LOSSES.reduce((largest, loss) =>
    lossMinutes[loss.kind] > lossMinutes[largest.kind] ? loss : largest,
  );
  const plannedText = formatMinutes(plannedMinutes, formatter);
  if (lossMinutes[largestLoss.kind] === 0) {
    return {
      verdict: {
        appearance: "figure",
        badge: { label: "No losses", tone: "success" },
        title: "No time was lost",
        sentence: [`All ${plannedText} made good parts at full speed.`],
      },
      nextStep: {
        kind: "investigate",
        title: "Check the ideal cycle time",
        body: "A perfect shift is rare. A cycle time that is set too slow hides losses.",
      },
    };
  }
  return {
    verdict: {
      appearance: "figure",
      badge: { label: largestLoss.badgeLabel, tone: "neutral" },
      title: largestLoss.title,
      sentence: [
        `Of ${plannedText} planned, ${formatMinutes(productiveMinutes, formatter)} made good parts at full speed. ${largestLoss.name} took `,
        emphasizeText(formatMinutes(lossMinutes[largestLoss.kind], formatter)),
        ".",
      ],
    },
    nextStep: { kind: "reduce", ...largestLoss.step },
  };
}

function summarizeParts(parts: { label: string; valueText: string }[]): string {
  return `${parts.map(({ label, valueText }) => `${label} ${valueText}`).join("; ")}.`;
}

function buildFactorSection(
  { availability, performance, quality, oee }: OeeOutputs,
  formatter: NumberFormatter,
): ChartSection {
  const bars = Object.entries({
    Availability: availability,
    Performance: performance,
    Quality: quality,
  }).map(([label, factor]) => ({
    label,
    percent: 100 * factor,
    valueText: formatter.formatPercent(100 * factor),
    isEmphasized: true,
  }));
  return {
    kind: "chart",
    title: "The three factors",
    subtitle: "Multiplied together, they give OEE",
    summary: summarizeParts(bars),
    chart: {
      kind: "barList",
      bars,
      thresholdPercents: [],
      ring: {
        label: "OEE",
        percent: 100 * oee,
        valueText: formatter.formatWholePercent(100 * oee),
      },
    },
  };
}

function buildTimeSection(
  { plannedMinutes }: OeeInputs,
  outputs: OeeOutputs,
  formatter: NumberFormatter,
): ChartSection {
  const segments = [
    { label: "Productive time", value: outputs.productiveMinutes },
    ...LOSSES.map(({ kind, name }) => ({
      label: name,
      value: outputs.lossMinutes[kind],
    })),
  ].map((segment) => ({
    ...segment,
    valueText: formatMinutes(segment.value, formatter),
  }));
  return {
    kind: "chart",
    title: "Where the time went",
    subtitle: `${formatMinutes(plannedMinutes, formatter)} planned`,
    summary: summarizeParts(segments),
    chart: { kind: "stackedBar", segments },
  };
}

export function buildOeeReport(
  inputs: OeeInputs,
  outputs: OeeOutputs,
  formatter: NumberFormatter,
): Report {
  const buildConclusion = outputs.isPerformanceCapped
    ? concludeFromCap
    : concludeFromLosses;
  return {
    headline: {
      label: "OEE",
      prefix: "OEE ",
      figure: { kind: "statistic", value: 100 * outputs.oee, suffix: "%" },
    },
    ...buildConclusion(inputs, outputs, formatter),
    sections: [
      buildFactorSection(outputs, formatter),
      buildTimeSection(inputs, outputs, formatter),
    ],
    details: [],
  };
}
