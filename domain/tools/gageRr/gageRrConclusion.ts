import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { capitalize } from "@/domain/formatting/phrases";
import type { NextStep, Tone, Verdict } from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";
import { roundHalfUp } from "@/domain/statistics/rounding";

import { MARGINAL_PERCENT_RANGE } from "./gageConstants";
import type { GageRrOutputs, GageVerdict } from "./gageRrSchemas";

const VERDICT_TONES: Record<GageVerdict, Tone> = {
  acceptable: "success",
  marginal: "warning",
  unacceptable: "danger",
};

const VERDICT_TITLES: Record<GageVerdict, string> = {
  acceptable: "You can trust this gauge",
  marginal: "Usable, but it blurs small differences",
  unacceptable: "Don’t rely on this gauge yet",
};

function doVerdictsAgree(
  verdict: GageVerdict,
  toleranceVerdict: GageVerdict | null,
): boolean {
  return toleranceVerdict === null || toleranceVerdict === verdict;
}

function selectTitle(
  verdict: GageVerdict,
  { isProvisional, toleranceVerdict }: GageRrOutputs,
): string {
  if (verdict !== "acceptable") return VERDICT_TITLES[verdict];
  if (isProvisional) return "It looks good, but the gauge may be too coarse";
  return doVerdictsAgree(verdict, toleranceVerdict)
    ? VERDICT_TITLES[verdict]
    : "Good for telling parts apart, less so for judging them";
}

function describeRounding(percent: number, formatter: NumberFormatter): string {
  const roundedPercent = roundHalfUp(percent, 2);
  const isAtEdge = Object.values(MARGINAL_PERCENT_RANGE).includes(
    roundedPercent,
  );
  return isAtEdge && roundHalfUp(percent, formatter.decimals) !== roundedPercent
    ? ` That rounds to ${roundedPercent}%.`
    : "";
}

export function buildGageVerdict(
  outputs: GageRrOutputs,
  formatter: NumberFormatter,
): Verdict {
  const { verdict, toleranceVerdict, isProvisional, percentGrr } = outputs;
  if (verdict === null) {
    return {
      appearance: "provisional",
      badge: { label: "Gauge too coarse", tone: "warning" },
      title: "The gauge is too coarse to judge",
      sentence: [
        "Every repeat gave the same reading. The gauge’s steps hide its error; they don’t show that it has none.",
      ],
    };
  }
  const tone = VERDICT_TONES[verdict];
  const toleranceRemark = doVerdictsAgree(verdict, toleranceVerdict)
    ? ""
    : ` Against the tolerance it is ${toleranceVerdict}.`;
  return {
    appearance: isProvisional ? "provisional" : "figure",
    badge: isProvisional
      ? {
          label: `${capitalize(verdict)} · provisional`,
          tone: tone === "success" ? "neutral" : tone,
        }
      : { label: capitalize(verdict), tone },
    title: selectTitle(verdict, outputs),
    sentence: [
      `Measurement error is ${formatter.formatPercent(percentGrr)} of the total variation.${describeRounding(percentGrr, formatter)} The larger cause is `,
      emphasizeText(
        outputs.av > outputs.ev
          ? "the difference between operators"
          : "the equipment",
      ),
      `.${toleranceRemark}`,
    ],
  };
}

export function buildGageNextStep({
  verdict,
  toleranceVerdict,
  isProvisional,
  ev,
  av,
}: GageRrOutputs): NextStep {
  if (isProvisional) {
    return {
      kind: "measure",
      title: "Repeat with a finer gauge",
      body: "Most repeats were identical. Use a gauge with one more digit, and write it down.",
    };
  }
  if (verdict === "acceptable" && doVerdictsAgree(verdict, toleranceVerdict)) {
    return {
      kind: "proceed",
      title: "Put the gauge to work",
      body: "Repeat the study after a repair, a new fixture or a new operator.",
    };
  }
  return av > ev
    ? {
        kind: "center",
        title: "Agree on one way to measure",
        body: "Watch how each operator holds and reads the part, write the method down, then repeat the study.",
      }
    : {
        kind: "reduce",
        title: "Make the gauge repeat better",
        body: "Check it for wear, clamp the part the same way each time and mark where to measure. Then repeat the study.",
      };
}
