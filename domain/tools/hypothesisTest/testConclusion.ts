import { formatDraftPercent } from "@/domain/formatting/draftText";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { capitalize } from "@/domain/formatting/phrases";
import type { Badge, Conclusion, NextStep } from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";

import type { EstimateFormatter } from "./estimateFormatter";
import type {
  HypothesisTestInputs,
  HypothesisTestOutputs,
  TestKind,
} from "./hypothesisTestSchemas";
import { TEST_DESCRIPTIONS } from "./testKinds";

const COMPARISON_SUBJECTS: Partial<Record<TestKind, string>> = {
  welchT: "the first average is",
  pairedT: "the first readings are",
  twoProportionZ: "the first rate is",
};

function buildTitle(
  inputs: HypothesisTestInputs,
  { isNullRejected, statistic }: HypothesisTestOutputs,
  nullValueText: string,
): string {
  const comparisonSubject = inputs.nullValue
    ? undefined
    : COMPARISON_SUBJECTS[inputs.kind];
  const buildClaim = (relation: string): string =>
    comparisonSubject
      ? `${comparisonSubject} ${relation} the second`
      : `${TEST_DESCRIPTIONS[inputs.kind].subject} is ${relation} ${nullValueText}`;
  if (isNullRejected)
    return capitalize(buildClaim(statistic > 0 ? "higher than" : "lower than"));
  return `No proof that ${buildClaim({ twoSided: "different from", less: "lower than", greater: "higher than" }[inputs.alternative])}`;
}

function describeInterval(
  { interval: { lower, upper } }: HypothesisTestOutputs,
  { formatEstimate }: EstimateFormatter,
): string {
  const ends = [lower, upper].filter((end) => end !== null).map(formatEstimate);
  if (ends.length === 2) return `between ${ends[0]} and ${ends[1]}`;
  return `${lower === null ? "at most" : "at least"} ${ends[0]}`;
}

/** The pooled two-proportion test and its interval can disagree near the threshold. */
function describeEvidence(
  { nullValue = 0 }: HypothesisTestInputs,
  { interval, isNullRejected }: HypothesisTestOutputs,
): string {
  const isNullExcluded =
    nullValue <= (interval.lower ?? -Infinity) ||
    nullValue >= (interval.upper ?? Infinity);
  if (isNullExcluded !== isNullRejected)
    return "This is borderline: the test and its interval fall on opposite sides.";
  return isNullRejected
    ? "Chance alone is an unlikely explanation."
    : "That is not enough evidence.";
}

function buildBadge({
  isNullRejected,
  hasLowExpectedCount,
}: HypothesisTestOutputs): Badge {
  const label = isNullRejected ? "Significant" : "Not significant";
  if (hasLowExpectedCount)
    return { label: `${label} · few counts`, tone: "warning" };
  // Never green: a real difference may be bad news.
  return { label, tone: isNullRejected ? "warning" : "neutral" };
}

function buildNextStep({
  isNullRejected,
  hasLowExpectedCount,
}: HypothesisTestOutputs): NextStep {
  if (hasLowExpectedCount) {
    return {
      kind: "collect",
      title: "Check more items first",
      body: "Fewer than 5 defective or 5 good items are expected in a sample this size, so this p value is unreliable.",
    };
  }
  return isNullRejected
    ? {
        kind: "proceed",
        title: "Decide whether the size matters",
        body: "A real difference can still be too small to act on. Judge it by the whole interval, not by p.",
      }
    : {
        kind: "collect",
        title: "Don’t read this as “the same”",
        body: "If the interval includes a difference that would matter, collect more data and test again.",
      };
}

export function buildTestConclusion(
  inputs: HypothesisTestInputs,
  outputs: HypothesisTestOutputs,
  estimates: EstimateFormatter,
  formatter: NumberFormatter,
): Conclusion {
  return {
    verdict: {
      appearance: outputs.hasLowExpectedCount ? "provisional" : "figure",
      badge: buildBadge(outputs),
      title: buildTitle(inputs, outputs, estimates.nullValueText),
      sentence: [
        `${capitalize(TEST_DESCRIPTIONS[inputs.kind].subject)} is `,
        emphasizeText(estimates.formatEstimate(outputs.estimate)),
        `. ${describeEvidence(inputs, outputs)} The true figure is ${describeInterval(outputs, estimates)} (${formatDraftPercent(1 - inputs.alpha, formatter.decimalMark)}% confidence).`,
      ],
    },
    nextStep: buildNextStep(outputs),
  };
}
