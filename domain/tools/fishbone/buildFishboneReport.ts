import {
  formatQuantity,
  joinWithAnd,
  pluralize,
} from "@/domain/formatting/phrases";
import type {
  ChartSection,
  NextStep,
  Report,
  Verdict,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import { selectCauses } from "./calculateFishbone";
import {
  CATEGORIES,
  type FishboneInputs,
  type FishboneOutputs,
} from "./fishboneSchemas";

const MAX_LEADING_CATEGORY_COUNT = 2;

function buildVerdict({
  largestCategories,
  largestCauseCount,
  emptyCategories,
}: FishboneOutputs): Verdict {
  const leadingCount = largestCategories.length;
  const causeCount = formatQuantity(largestCauseCount, "cause");
  const coverage =
    emptyCategories.length === 0
      ? "Every category has at least one."
      : `${joinWithAnd(emptyCategories)} ${pluralize(emptyCategories.length, "is", "are")} still empty.`;
  return {
    appearance: "figure",
    badge: {
      label: `${CATEGORIES.length - emptyCategories.length} of ${CATEGORIES.length} categories`,
      tone: emptyCategories.length === 0 ? "success" : "neutral",
    },
    title:
      leadingCount > MAX_LEADING_CATEGORY_COUNT
        ? "No one category stands out"
        : `The causes gather under ${joinWithAnd(largestCategories)}`,
    sentence: [
      emphasizeText(joinWithAnd(largestCategories)),
      ` ${pluralize(leadingCount, `has ${causeCount}`, `have ${causeCount} each`)}. ${coverage}`,
    ],
  };
}

function buildNextStep({ emptyCategories }: FishboneOutputs): NextStep {
  return emptyCategories.length > 0
    ? {
        kind: "collect",
        title: `Ask about ${emptyCategories[0]} too`,
        body: "An empty category may be a blind spot. Then pick the likeliest causes and check each with data.",
      }
    : {
        kind: "investigate",
        title: "Test the likeliest causes",
        body: "A long list is not proof. Pick two or three, ask why each happens, and check it with data.",
      };
}

function buildDiagramSection({
  problem,
  causes,
}: FishboneInputs): ChartSection {
  const branches = CATEGORIES.map((category) => ({
    label: category,
    causes: selectCauses(causes, category).map(({ text }) => text),
  }));
  return {
    kind: "chart",
    title: "Cause and effect",
    subtitle: "Every branch leads to the problem",
    summary: [
      `Problem: ${problem}`,
      ...branches.map(
        (branch) => `${branch.label}: ${branch.causes.join("; ") || "none"}`,
      ),
    ].join("\n"),
    isFullWidth: true,
    chart: { kind: "fishbone", problem, branches },
  };
}

export function buildFishboneReport(
  inputs: FishboneInputs,
  outputs: FishboneOutputs,
): Report {
  return {
    headline: {
      label: "On the diagram",
      prefix: "",
      figure: {
        kind: "text",
        value: formatQuantity(inputs.causes.length, "cause"),
      },
    },
    verdict: buildVerdict(outputs),
    nextStep: buildNextStep(outputs),
    sections: [buildDiagramSection(inputs)],
    details: [],
  };
}
