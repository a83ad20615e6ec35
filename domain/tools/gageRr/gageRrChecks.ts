import { formatQuantity, joinWithAnd } from "@/domain/formatting/phrases";
import type { Check, ChecksSection } from "@/domain/report/report";

import { MIN_NDC } from "./gageConstants";
import { OPERATOR_LETTERS } from "./gageRrDraft";
import type { GageRrOutputs } from "./gageRrSchemas";

const USUAL_PART_COUNT = 10;

function buildCategoryCheck({ ndc }: GageRrOutputs): Check {
  if (ndc === null)
    return {
      tone: "neutral",
      title: "Size groups not counted",
      detail: "That takes some visible measurement error.",
    };
  const groups = `It sorts these parts into ${formatQuantity(ndc, "distinct size group")}`;
  return ndc >= MIN_NDC
    ? { tone: "success", title: "It tells parts apart", detail: `${groups}.` }
    : {
        tone: "warning",
        title: "It struggles to tell parts apart",
        detail: `${groups}; ${MIN_NDC} are needed. Make sure that the parts span the whole process.`,
      };
}

function buildRepeatCheck({ wideRanges, isProvisional }: GageRrOutputs): Check {
  if (wideRanges.length > 0) {
    const cells = wideRanges.map(
      ({ partIndex, operatorIndex }) =>
        `part ${partIndex + 1} by ${OPERATOR_LETTERS[operatorIndex]}`,
    );
    return {
      tone: "warning",
      title: "Some repeats differ unusually",
      detail: `Measure again: ${joinWithAnd(cells)}.`,
    };
  }
  return isProvisional
    ? {
        tone: "warning",
        title: "Most repeats are identical",
        detail: "The gauge’s steps hide its error.",
      }
    : {
        tone: "success",
        title: "Repeats are consistent",
        detail: "No operator had an unusual spread on any part.",
      };
}

function buildPartCountCheck(partCount: number): Check {
  return partCount >= USUAL_PART_COUNT
    ? {
        tone: "success",
        title: "Enough parts",
        detail: `${partCount} were measured.`,
      }
    : {
        tone: "warning",
        title: "A small study",
        detail: `${partCount} parts give only a rough guide; ${USUAL_PART_COUNT} are usual.`,
      };
}

export function buildGageChecks(
  partCount: number,
  outputs: GageRrOutputs,
): ChecksSection {
  return {
    kind: "checks",
    title: "Can you trust this study?",
    checks: [
      buildCategoryCheck(outputs),
      buildRepeatCheck(outputs),
      buildPartCountCheck(partCount),
    ],
  };
}
