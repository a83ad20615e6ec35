import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { formatDraftNumber } from "@/domain/formatting/draftText";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import type { InputDescription } from "@/domain/report/formatShareText";

import type { OeeDraft, OeeInputs } from "./oeeSchemas";

function readTimes(
  reader: DraftReader,
  draft: OeeDraft,
): Pick<OeeInputs, "plannedMinutes" | "downtimeMinutes"> | null {
  const plannedMinutes = reader.readPositiveNumber(
    "plannedMinutes",
    draft.plannedMinutes,
    "the planned time",
  );
  const downtimeMinutes = reader.readNumber(
    "downtimeMinutes",
    draft.downtimeMinutes,
    "the downtime, or 0 if there was none",
  );
  if (plannedMinutes === null || downtimeMinutes === null) return null;
  if (downtimeMinutes < 0 || downtimeMinutes >= plannedMinutes) {
    return reader.addError(
      "downtimeMinutes",
      "The downtime must be 0 or more, and less than the planned time.",
    );
  }
  return { plannedMinutes, downtimeMinutes };
}

function readCounts(
  reader: DraftReader,
  draft: OeeDraft,
): Pick<OeeInputs, "totalCount" | "goodCount"> | null {
  const totalCount = reader.readCount(
    "totalCount",
    draft.totalCount,
    "the total count",
    1,
  );
  const goodCount = reader.readCount(
    "goodCount",
    draft.goodCount,
    "the good count",
  );
  if (totalCount === null || goodCount === null) return null;
  if (goodCount > totalCount)
    return reader.addError(
      "goodCount",
      "The good count can’t be more than the total count.",
    );
  return { totalCount, goodCount };
}

export function parseOeeDraft(
  draft: OeeDraft,
  decimalMark: DecimalMark,
): ParseResult<OeeInputs> {
  const reader = new DraftReader(decimalMark);
  reader.rejectAmbiguousPoint("plannedMinutes", draft.plannedMinutes);
  reader.rejectAmbiguousPoint("downtimeMinutes", draft.downtimeMinutes);
  const times = readTimes(reader, draft);
  const counts = readCounts(reader, draft);
  const idealCycleTime = reader.readPositiveNumber(
    "idealCycleTime",
    draft.idealCycleTime,
    "the ideal cycle time",
  );
  if (
    times === null ||
    counts === null ||
    idealCycleTime === null ||
    reader.hasErrors()
  )
    return reader.getFailure();
  return {
    status: "ok",
    inputs: {
      ...times,
      ...counts,
      idealCycleTime,
      cycleTimeUnit: draft.cycleTimeUnit,
    },
  };
}

export function formatOeeDraft(
  inputs: OeeInputs,
  decimalMark: DecimalMark,
): OeeDraft {
  return {
    plannedMinutes: formatDraftNumber(inputs.plannedMinutes, decimalMark),
    downtimeMinutes: formatDraftNumber(inputs.downtimeMinutes, decimalMark),
    idealCycleTime: formatDraftNumber(inputs.idealCycleTime, decimalMark),
    cycleTimeUnit: inputs.cycleTimeUnit,
    totalCount: String(inputs.totalCount),
    goodCount: String(inputs.goodCount),
  };
}

export function describeOeeDraft(draft: OeeDraft): InputDescription[] {
  return [
    { label: "Planned time (minutes)", value: draft.plannedMinutes },
    { label: "Downtime (minutes)", value: draft.downtimeMinutes },
    {
      label: `Ideal cycle time (${draft.cycleTimeUnit})`,
      value: draft.idealCycleTime,
    },
    { label: "Total count", value: draft.totalCount },
    { label: "Good count", value: draft.goodCount },
  ];
}
