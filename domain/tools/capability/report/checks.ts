import {
  capitalize,
  formatNumberedItems,
  formatQuantity,
  pluralize,
} from "@/domain/formatting/phrases";
import type { Check, ChecksSection } from "@/domain/report/report";
import {
  listFlaggedPointNumbers,
  type ControlChartPair,
} from "@/domain/statistics/controlCharts";

import type { BoxCox } from "../capabilitySchemas";
import { MIN_NORMALITY_VALUE_COUNT } from "../normality";
import { MIN_STABILITY_VALUE_COUNT } from "../stability";
import { MIN_CONFIRMING_VALUE_COUNT } from "../verdict";
import { getOutliers } from "./invalidModelAdvice";
import { formatGaugeStep, type Study } from "./study";

function describeStableStudy(
  { inputs, outputs }: Study,
  charts: ControlChartPair,
): string {
  const { subgroupSize } = inputs;
  const pointCountText = formatQuantity(
    Math.floor(outputs.valueCount / subgroupSize),
    subgroupSize === 1 ? "reading" : "subgroup",
  );
  const flaggedCount =
    listFlaggedPointNumbers(charts.locationChart).length +
    listFlaggedPointNumbers(charts.rangeChart).length;
  const flagRemark =
    flaggedCount === 0
      ? ""
      : ` The charts show ${formatQuantity(flaggedCount, "red point")}; so few are expected by chance.`;
  return `No drift or stray values in ${pointCountText}.${flagRemark}`;
}

function describeUnstableStudy(study: Study): string {
  if (study.outputs.stability.hasDrift)
    return "The average moves during the run by more than chance explains.";
  const { noun, numbers } = getOutliers(study);
  return `${capitalize(formatNumberedItems(noun, numbers))} ${pluralize(numbers.length, "strays", "stray")} further than chance explains.`;
}

function buildStabilityCheck(study: Study, charts: ControlChartPair): Check {
  switch (study.outputs.stability.status) {
    case "stable":
      return {
        tone: "success",
        title: "Stable",
        detail: describeStableStudy(study, charts),
      };
    case "unstable":
      return {
        tone: "warning",
        title: "Not stable",
        detail: describeUnstableStudy(study),
      };
    case "notAssessed":
      return {
        tone: "neutral",
        title: "Stability not checked",
        detail: `That takes at least ${MIN_STABILITY_VALUE_COUNT} values${study.inputs.subgroupSize > 1 ? " and 2 full subgroups" : ""}.`,
      };
  }
}

function describeBoxCox(
  { inputs, outputs, formatter, indexLabel }: Study,
  boxCox: BoxCox,
): string {
  const fit = `The readings are skewed to one side. ${boxCox.lambda === 0 ? "A log scale" : "A rescaled curve"} fits`;
  return outputs.verdict.isAdjusted
    ? `${fit}, so the verdict uses it.`
    : `${fit} and gives ${indexLabel} ${formatter.formatStatistic(boxCox[inputs.primaryIndexName])}; the verdict keeps the lower figure.`;
}

function buildNormalityCheck(study: Study): Check {
  const { normality, boxCox, resolution } = study.outputs;
  if (normality.pValue === null) {
    return {
      tone: "neutral",
      title: "Shape not checked",
      detail: `That takes at least ${MIN_NORMALITY_VALUE_COUNT} values.`,
    };
  }
  const pValue = study.formatter.formatPValue(normality.pValue);
  const step = formatGaugeStep(study, resolution);
  switch (normality.status) {
    case "normal":
      return {
        tone: "success",
        title: "Bell-shaped",
        detail: `The normal curve fits (${pValue}).`,
      };
    case "coarseResolution":
      return {
        tone: "success",
        title: "Bell-shaped, on a coarse gauge",
        detail: `The normal curve fits, allowing for steps of ${step}. A finer gauge would sharpen the result.`,
      };
    case "insufficientResolution":
      return {
        tone: "warning",
        title: "Gauge too coarse",
        detail: `Steps of ${step} are too large to show the shape.`,
      };
    default:
      return {
        tone: "warning",
        title: "Not bell-shaped",
        detail: boxCox
          ? describeBoxCox(study, boxCox)
          : `The normal curve does not fit (${pValue}).`,
      };
  }
}

function buildValueCountCheck({ outputs, requiredIndexText }: Study): Check {
  const { valueCount, verdict, outOfSpecValueNumbers } = outputs;
  if (valueCount < MIN_CONFIRMING_VALUE_COUNT) {
    return {
      tone: "warning",
      title: "Not enough data",
      detail: `${valueCount} values. A firm answer takes at least ${MIN_CONFIRMING_VALUE_COUNT}.`,
    };
  }
  if (verdict.requirementStatus === "unconfirmed") {
    return {
      tone: "neutral",
      title: "Enough data for an estimate",
      detail: `${valueCount} values are too few to prove a result this close to ${requiredIndexText}.`,
    };
  }
  const conformance =
    outOfSpecValueNumbers.length === 0
      ? "all in spec"
      : `${outOfSpecValueNumbers.length} out of spec`;
  return {
    tone: "success",
    title: "Enough data",
    detail: `${valueCount} values, ${conformance}.`,
  };
}

export function buildChecksSection(
  study: Study,
  charts: ControlChartPair,
): ChecksSection {
  return {
    kind: "checks",
    title: "Can you trust this result?",
    checks: [
      buildStabilityCheck(study, charts),
      buildNormalityCheck(study),
      buildValueCountCheck(study),
    ],
  };
}
