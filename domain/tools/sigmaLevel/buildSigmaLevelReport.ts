import {
  NOT_AVAILABLE,
  type NumberFormatter,
} from "@/domain/formatting/numberFormatter";
import type { Figure } from "@/domain/report/headline";
import type {
  Conclusion,
  NextStep,
  Report,
  TableSection,
  Verdict,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";
import { roundHalfUp } from "@/domain/statistics/rounding";

import { convertDpmoToSigma, convertSigmaToDpmo } from "./calculateSigmaLevel";
import { formatDpmo, formatYield } from "./formatRates";
import type { SigmaLevelInputs, SigmaLevelOutputs } from "./sigmaLevelSchemas";

const SCALE_LEVELS = [1, 2, 3, 4, 5, 6];
const MAX_SCALE_LEVEL = 6;
/** Above this DPMO, "1 in N" reads worse than a percentage. */
const MAX_RATIO_DPMO = 100_000;

type SigmaConclusion = Conclusion & { figure: Figure };

function buildScale(
  sigmaLevel: number,
  hasSigmaShift: boolean,
  formatter: NumberFormatter,
): Verdict["scale"] {
  return {
    caption: `${hasSigmaShift ? "With" : "Without"} the ${formatter.formatFixed(1.5, 1)}σ shift.`,
    chart: {
      kind: "bandScale",
      bands: [
        { from: 1, to: 3, grade: "poor" },
        { from: 3, to: 4, grade: "fair" },
        { from: 4, to: 5, grade: "good" },
        { from: 5, to: MAX_SCALE_LEVEL, grade: "best" },
      ],
      ticks: SCALE_LEVELS.map((value) => ({
        value,
        label: `${value}σ`,
        isEmphasized: false,
      })),
      value: sigmaLevel,
      interval: null,
    },
  };
}

function buildImprovementStep(
  sigmaLevel: number,
  dpmo: number,
  hasSigmaShift: boolean,
  formatter: NumberFormatter,
): NextStep {
  const nextLevel = Math.max(1, Math.floor(roundHalfUp(sigmaLevel, 2)) + 1);
  if (nextLevel > MAX_SCALE_LEVEL) {
    return {
      kind: "monitor",
      title: "Hold this level",
      body: "Defects this rare are hard to count. Chart the measurements to see a change early.",
    };
  }
  const nextDpmo = convertSigmaToDpmo(nextLevel, hasSigmaShift);
  return {
    kind: "reduce",
    title: `Cut defects by ${formatter.formatWholePercent(100 * (1 - nextDpmo / dpmo))} to reach ${nextLevel}σ`,
    body: `That means going from ${formatDpmo(dpmo, formatter)} to ${formatDpmo(nextDpmo, formatter)} defects per million. Start with the most common one.`,
  };
}

function concludeFromLevel(
  sigmaLevel: number,
  dpmo: number,
  hasSigmaShift: boolean,
  formatter: NumberFormatter,
): SigmaConclusion {
  const ratioText =
    dpmo < 1
      ? "Fewer than 1 defect in a million"
      : `About 1 defect in ${formatter.formatSignificant(1e6 / dpmo, 2)}`;
  return {
    figure: { kind: "statistic", value: sigmaLevel, suffix: "σ" },
    verdict: {
      appearance: "figure",
      badge: { label: `${formatDpmo(dpmo, formatter)} DPMO`, tone: "neutral" },
      title:
        dpmo > MAX_RATIO_DPMO
          ? `Defects in ${formatter.formatWholePercent(dpmo / 1e4)} of opportunities`
          : `${ratioText} opportunities`,
      sentence: [
        "That is ",
        emphasizeText(`${formatDpmo(dpmo, formatter)} defects per million`),
        ` opportunities, or a yield of ${formatYield(dpmo, formatter)}.`,
      ],
      scale: buildScale(sigmaLevel, hasSigmaShift, formatter),
    },
    nextStep: buildImprovementStep(sigmaLevel, dpmo, hasSigmaShift, formatter),
  };
}

function concludeFromZeroDefects(
  dpmoUpperBound: number | null,
  hasSigmaShift: boolean,
  formatter: NumberFormatter,
): SigmaConclusion {
  return {
    figure: { kind: "text", value: "> 6σ" },
    verdict: {
      appearance: "provisional",
      badge: { label: "No defects observed", tone: "neutral" },
      title: "> 6σ, no defects observed",
      sentence:
        dpmoUpperBound === null
          ? [
              "Zero defects has no exact sigma level. What it proves depends on how many units you checked.",
            ]
          : [
              "With this many units, the true rate could still be up to ",
              emphasizeText(
                `${formatDpmo(dpmoUpperBound, formatter)} per million`,
              ),
              `, which is ${formatter.formatStatistic(convertDpmoToSigma(dpmoUpperBound, hasSigmaShift))}σ (95% confidence).`,
            ],
    },
    nextStep:
      dpmoUpperBound === null
        ? {
            kind: "collect",
            title: "Enter the counts",
            body: "With the number of units, Specline can say how high the true rate might be.",
          }
        : {
            kind: "collect",
            title: "Keep counting",
            body: "Twice as many units without a defect roughly halves that limit.",
          },
  };
}

const ALL_DEFECTIVE_CONCLUSION: SigmaConclusion = {
  figure: { kind: "text", value: NOT_AVAILABLE },
  verdict: {
    appearance: "provisional",
    badge: { label: "All defective", tone: "danger" },
    title: "Every opportunity was a defect",
    sentence: ["A yield of 0% has no sigma level."],
  },
  nextStep: {
    kind: "investigate",
    title: "Check the inputs",
    body: "Make sure that you entered the defects and not the good parts.",
  },
};

function buildConclusion(
  { hasSigmaShift }: SigmaLevelInputs,
  outputs: SigmaLevelOutputs,
  formatter: NumberFormatter,
): SigmaConclusion {
  const { sigmaLevel, dpmo, dpmoUpperBound } = outputs;
  if (sigmaLevel !== null)
    return concludeFromLevel(sigmaLevel, dpmo, hasSigmaShift, formatter);
  return dpmo === 0
    ? concludeFromZeroDefects(dpmoUpperBound, hasSigmaShift, formatter)
    : ALL_DEFECTIVE_CONCLUSION;
}

function buildComparisonTable(
  { hasSigmaShift }: SigmaLevelInputs,
  formatter: NumberFormatter,
): TableSection {
  return {
    kind: "table",
    title: "For comparison",
    headers: ["Level", "DPMO", "Yield"],
    rows: SCALE_LEVELS.map((level) => {
      const dpmo = convertSigmaToDpmo(level, hasSigmaShift);
      return [
        `${level}σ`,
        formatDpmo(dpmo, formatter),
        formatYield(dpmo, formatter),
      ];
    }),
  };
}

export function buildSigmaLevelReport(
  inputs: SigmaLevelInputs,
  outputs: SigmaLevelOutputs,
  formatter: NumberFormatter,
): Report {
  const { figure, verdict, nextStep } = buildConclusion(
    inputs,
    outputs,
    formatter,
  );
  return {
    headline: { label: "Sigma level", prefix: "", figure },
    verdict,
    nextStep,
    sections: [
      {
        kind: "metrics",
        title: "Rates",
        metrics: [
          {
            label: "DPMO",
            value: formatDpmo(outputs.dpmo, formatter),
            caption: "Defects per million",
          },
          {
            label: "Yield",
            value: formatYield(outputs.dpmo, formatter),
            caption: "Free of defects",
          },
        ],
      },
      buildComparisonTable(inputs, formatter),
    ],
    details: [],
  };
}
