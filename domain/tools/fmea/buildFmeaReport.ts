import {
  capitalize,
  formatQuantity,
  joinWithAnd,
} from "@/domain/formatting/phrases";
import type {
  NextStep,
  RankedItem,
  Report,
  Verdict,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import { MAX_RPN, PRIORITY_RPN, PRIORITY_SEVERITY } from "./calculateFmea";
import type {
  FmeaInputs,
  FmeaOutputs,
  FmeaRow,
  RankedRow,
} from "./fmeaSchemas";
import { RATING_NAMES } from "./ratingScales";

type Risk = FmeaRow & RankedRow;

function explainPriority({ rpn, severity }: Risk): string {
  const reasons = [
    rpn >= PRIORITY_RPN && `RPN of ${PRIORITY_RPN} or more`,
    severity >= PRIORITY_SEVERITY && `severity ${severity}`,
  ];
  return joinWithAnd(reasons.filter((reason) => reason !== false));
}

function buildRankedItem(risk: Risk): RankedItem {
  return {
    title: risk.mode,
    scoreText: `RPN ${risk.rpn}`,
    percent: (100 * risk.rpn) / MAX_RPN,
    factors: RATING_NAMES.map(
      (name) => `${capitalize(name)}\u00A0${risk[name]}`,
    ),
    details: [
      risk.effect && `Effect: ${risk.effect}`,
      risk.cause && `Cause: ${risk.cause}`,
    ].filter((detail) => detail !== ""),
    alert: risk.isPriority ? `Priority: ${explainPriority(risk)}` : null,
  };
}

function buildVerdict(risks: Risk[]): Verdict {
  const [highestRisk] = risks;
  const priorityCount = risks.filter(({ isPriority }) => isPriority).length;
  const severeOnlyCount = risks.filter(
    ({ isPriority, rpn }) => isPriority && rpn < PRIORITY_RPN,
  ).length;
  const severityRemark =
    severeOnlyCount === 0
      ? ""
      : ` ${formatQuantity(severeOnlyCount, "failure mode is", "failure modes are")} a priority despite a low RPN, because the effect is so serious.`;
  return {
    appearance: "figure",
    badge:
      priorityCount > 0
        ? {
            label: formatQuantity(priorityCount, "priority", "priorities"),
            tone: "warning",
          }
        : { label: "No priorities", tone: "success" },
    title:
      priorityCount > 0
        ? `${formatQuantity(priorityCount, "failure mode needs", "failure modes need")} action`
        : "Nothing reaches the priority level",
    sentence: [
      emphasizeText(highestRisk.mode),
      ` ranks first, with a risk priority number (RPN) of ${highestRisk.rpn}.${severityRemark}`,
    ],
  };
}

function suggestAction({ severity, occurrence, detection, rpn }: Risk): string {
  if (rpn < PRIORITY_RPN)
    return `With severity ${severity}, look for a design change or error-proofing that removes it.`;
  return detection > occurrence
    ? `It slips through too easily (detection ${detection}). Add a check where it arises, then rate it again.`
    : `Work on preventing the cause (occurrence ${occurrence}), then rate it again.`;
}

function buildNextStep(risks: Risk[]): NextStep {
  const index = risks.findIndex(({ isPriority }) => isPriority);
  if (index === -1)
    return {
      kind: "monitor",
      title: "Keep the controls in place",
      body: "Review the ratings after any complaint or process change.",
    };
  return {
    kind: "reduce",
    title: `Start with number ${index + 1}`,
    body: suggestAction(risks[index]),
  };
}

export function buildFmeaReport(
  inputs: FmeaInputs,
  outputs: FmeaOutputs,
): Report {
  const risks = outputs.rows.map((rankedRow) => ({
    ...inputs.rows[rankedRow.rowIndex],
    ...rankedRow,
  }));
  return {
    headline: {
      label: "Highest RPN",
      prefix: "RPN ",
      figure: { kind: "count", value: risks[0].rpn },
    },
    verdict: buildVerdict(risks),
    nextStep: buildNextStep(risks),
    sections: [
      {
        kind: "ranking",
        title: "Ranked by risk",
        thresholdPercent: (100 * PRIORITY_RPN) / MAX_RPN,
        items: risks.map(buildRankedItem),
      },
    ],
    details: [],
  };
}
