import { applyDecimalMark } from "@/domain/formatting/decimalMark";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { formatQuantity } from "@/domain/formatting/phrases";
import type {
  Metric,
  NextStep,
  Report,
  TableSection,
  Verdict,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import { buildAcceptanceCurveSection } from "./acceptanceCurve";
import type { AqlInputs, AqlOutputs } from "./aqlSchemas";

/** A longer number does not fit under the sample size. */
const MAX_CAPTIONED_LOT_SIZE = 9999;

function buildVerdict(
  { lotSize, defectCount }: AqlInputs,
  plan: AqlOutputs,
  { formatCount }: NumberFormatter,
): Verdict {
  const { acceptanceNumber, sampleSize } = plan;
  const rule =
    acceptanceNumber === 0
      ? "This plan accepts the lot only with no defects."
      : `This plan accepts the lot with ${formatQuantity(acceptanceNumber, "defect")} at most.`;
  if (defectCount === null) {
    return {
      appearance: "figure",
      badge: { label: "Plan only", tone: "neutral" },
      title: plan.isFullInspection
        ? "Inspect the whole lot"
        : `Inspect ${formatCount(sampleSize)} of the ${formatCount(lotSize)} items`,
      sentence: [
        plan.isFullInspection
          ? `The table’s sample is at least as large as this lot. ${rule}`
          : rule,
      ],
    };
  }
  const isAccepted = plan.decision === "accept";
  return {
    appearance: "decision",
    badge: isAccepted
      ? { label: "Accept", tone: "success" }
      : { label: "Reject", tone: "danger" },
    title: isAccepted ? "The lot passes" : "The lot does not pass",
    sentence: [
      "You found ",
      emphasizeText(formatQuantity(defectCount, "defect")),
      ` in ${plan.isFullInspection ? "all " : ""}${formatCount(sampleSize)} items. ${rule}`,
    ],
  };
}

function buildNextStep(
  { severity, defectCount }: AqlInputs,
  { decision, isFullInspection }: AqlOutputs,
): NextStep {
  if (decision === null) {
    return {
      kind: "measure",
      title: isFullInspection
        ? "Check every item"
        : "Draw the sample at random",
      body: "Count the defects, then tap Edit inputs and enter them to judge the lot.",
    };
  }
  if (decision === "accept") {
    return {
      kind: "proceed",
      title: "Release the lot",
      body:
        defectCount === 0
          ? "Return the inspected items to it."
          : "First take out any defective items that you found.",
    };
  }
  const switchingRules = {
    normal:
      "If 2 of the last 5 lots have failed, switch to tightened inspection.",
    tightened:
      "Once 5 lots have failed on tightened inspection, stop sampling until quality is improved.",
    reduced: "Go back to normal inspection for the next lot.",
  };
  return {
    kind: "stop",
    title: "Put the lot on hold",
    body: `Sort, rework or return it. ${switchingRules[severity]}`,
  };
}

export function buildPlanMetrics(
  lotSize: number,
  plan: AqlOutputs,
  { formatCount }: NumberFormatter,
): Metric[] {
  return [
    {
      label: "Inspect",
      value: formatCount(plan.sampleSize),
      caption:
        lotSize <= MAX_CAPTIONED_LOT_SIZE
          ? `of ${formatCount(lotSize)}`
          : "items",
    },
    {
      label: "Accept (Ac)",
      value: String(plan.acceptanceNumber),
      caption: plan.acceptanceNumber === 0 ? "defects" : "or fewer",
    },
    {
      label: "Reject (Re)",
      value: String(plan.rejectionNumber),
      caption: "or more",
    },
  ];
}

function describeCodeLetter({ codeLetter, planLetter }: AqlOutputs): string {
  return codeLetter === planLetter
    ? codeLetter
    : `${codeLetter}, arrow to ${planLetter}`;
}

function buildLookupTable(
  inputs: AqlInputs,
  plan: AqlOutputs,
  formatter: NumberFormatter,
): TableSection {
  return {
    kind: "table",
    title: "Where the plan comes from",
    rows: [
      ["Lot size", formatter.formatCount(inputs.lotSize)],
      ["Code letter", describeCodeLetter(plan)],
      ["AQL", applyDecimalMark(inputs.aql, formatter.decimalMark)],
      ["Inspection", `Level ${inputs.inspectionLevel}, ${inputs.severity}`],
      ["Standard", "ISO 2859-1:1999"],
    ],
  };
}

export function buildAqlReport(
  inputs: AqlInputs,
  plan: AqlOutputs,
  formatter: NumberFormatter,
): Report {
  return {
    headline: {
      label: "Sample size",
      prefix: "n = ",
      figure: { kind: "count", value: plan.sampleSize },
    },
    verdict: buildVerdict(inputs, plan, formatter),
    nextStep: buildNextStep(inputs, plan),
    sections: [
      {
        kind: "metrics",
        title: "Sampling plan",
        metrics: buildPlanMetrics(inputs.lotSize, plan, formatter),
      },
      ...(plan.isFullInspection
        ? []
        : [buildAcceptanceCurveSection(inputs.aql, plan, formatter)]),
      buildLookupTable(inputs, plan, formatter),
    ],
    details: [],
  };
}
