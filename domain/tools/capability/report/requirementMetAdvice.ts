import {
  formatNumberedItems,
  formatQuantity,
  pluralize,
} from "@/domain/formatting/phrases";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import type { NextStep } from "@/domain/report/report";

import { meetsRequirement } from "../bands";
import { MIN_CONFIRMING_VALUE_COUNT } from "../verdict";
import {
  describeForecast,
  describeRequirement,
  joinSentences,
} from "./sentences";
import type { Advice, Study } from "./study";

/** Leads `advice` with the measured failures, which outrank a passing index. */
function prioritizeOutOfSpecValues(study: Study, advice: Advice): Advice {
  const numbers = study.outputs.outOfSpecValueNumbers;
  if (numbers.length === 0) return advice;
  const values = formatNumberedItems("value", numbers);
  return {
    title: `${study.indexLabel} passes, but ${formatQuantity(numbers.length, "part is", "parts are")} out of spec`,
    sentence: joinSentences(
      describeRequirement(study),
      `Even so, ${values} ${pluralize(numbers.length, "is", "are")} beyond a limit.`,
    ),
    nextStep: {
      ...advice.nextStep,
      body: `First find out what went wrong with ${values}. ${advice.nextStep.body}`,
    },
  };
}

export function adviseMaintain(study: Study): Advice {
  const lowerBound = study.formatter.formatStatistic(
    study.outputs.verdict.assessedInterval.lower,
  );
  return prioritizeOutOfSpecValues(study, {
    title: "Good enough, and the data confirm it",
    sentence: joinSentences(
      describeRequirement(study),
      `Even a cautious estimate, ${lowerBound}, reaches it.`,
      describeForecast(study),
    ),
    nextStep: {
      kind: "monitor",
      title: "Keep it on a control chart",
      body: "Leave the settings as they are. A chart will show early if the process starts to move.",
    },
  });
}

function describeUncertainty({ inputs, outputs, formatter }: Study): string {
  const { lower } = outputs.verdict.assessedInterval;
  if (meetsRequirement(lower, inputs.requiredIndex)) {
    return `It takes at least ${MIN_CONFIRMING_VALUE_COUNT} values to be sure of that.`;
  }
  const amount =
    outputs.valueCount < MIN_CONFIRMING_VALUE_COUNT
      ? "so few"
      : outputs.valueCount;
  return `With ${amount} values, the true figure could be as low as ${formatter.formatStatistic(lower)}.`;
}

function buildCollectStep({ outputs, formatter }: Study): NextStep {
  const { confirmingValueCount } = outputs.verdict;
  if (confirmingValueCount === null) {
    return {
      kind: "reduce",
      title: "Gain more margin",
      body: `This is too close to confirm, even with ${formatter.formatCount(MAX_VALUE_COUNT)} values. Cut the spread or move away from the nearer limit, then measure again.`,
    };
  }
  return {
    kind: "collect",
    title: `Measure about ${formatQuantity(confirmingValueCount - outputs.valueCount, "more part")}`,
    body: `If the new parts look like these, ${confirmingValueCount} values will confirm it.`,
  };
}

export function adviseCollectData(study: Study): Advice {
  const { valueCount, verdict } = study.outputs;
  return prioritizeOutOfSpecValues(study, {
    title:
      verdict.confirmingValueCount === null
        ? "It passes, but too narrowly to be sure"
        : `Promising, but ${valueCount} values can’t prove it`,
    sentence: joinSentences(
      describeRequirement(study),
      describeUncertainty(study),
    ),
    nextStep: buildCollectStep(study),
  });
}
