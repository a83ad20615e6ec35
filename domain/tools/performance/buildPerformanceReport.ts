import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { NoteSection, Report } from "@/domain/report/report";
import type {
  CapabilityInputs,
  CapabilityOutputs,
} from "@/domain/tools/capability/capabilitySchemas";
import { buildCapabilityReport } from "@/domain/tools/capability/report/buildCapabilityReport";

/** A smaller difference between the two sigmas is called close. */
const MIN_NOTABLE_GAP_PERCENT = 10;

const GAP_CAUSES = {
  unstable:
    "That is the cost of drift or stray values. Remove them, and Ppk moves towards Cpk.",
  stable: "The checks found no cause, so a gap like this may be chance.",
  notAssessed: "There are too few values to tell drift from chance.",
};

function explainGap(
  { sigmaOverall, sigmaWithin, stability }: CapabilityOutputs,
  formatter: NumberFormatter,
): string {
  const gapPercent = 100 * (sigmaOverall / sigmaWithin - 1);
  const gapText = formatter.formatWholePercent(Math.abs(gapPercent));
  if (Math.abs(gapPercent) < MIN_NOTABLE_GAP_PERCENT) {
    return "The two are close, so nearly all of the variation is from one part to the next. Holding the average steadier would gain little.";
  }
  if (gapPercent < 0) {
    return `The overall spread is ${gapText} narrower than the short-term one. That is chance, or parts from different cavities or spindles alternate in the list.`;
  }
  return `The overall spread is ${gapText} wider than the short-term one. ${GAP_CAUSES[stability.status]}`;
}

function buildGapNote(
  outputs: CapabilityOutputs,
  formatter: NumberFormatter,
): NoteSection {
  return {
    kind: "note",
    title: "The gap to Cpk",
    paragraphs: [
      `Ppk ${formatter.formatStatistic(outputs.ppk)} is what the whole run delivered. Cpk ${formatter.formatStatistic(outputs.cpk)} counts only the short-term variation.`,
      explainGap(outputs, formatter),
    ],
  };
}

export function buildPerformanceReport(
  inputs: CapabilityInputs,
  outputs: CapabilityOutputs,
  formatter: NumberFormatter,
): Report {
  const report = buildCapabilityReport(inputs, outputs, formatter);
  return {
    ...report,
    sections: [buildGapNote(outputs, formatter), ...report.sections],
  };
}
