import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { formatDraftList } from "@/domain/formatting/draftText";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import { NO_VARIATION_MESSAGE } from "@/domain/parsing/parseListField";
import type { InputDescription } from "@/domain/report/formatShareText";
import { calculateRange } from "@/domain/statistics/descriptive";

import type { ImrDraft, ImrInputs } from "./imrSchemas";

const MIN_VALUE_COUNT = 3;

export function parseImrDraft(
  draft: ImrDraft,
  decimalMark: DecimalMark,
): ParseResult<ImrInputs> {
  const reader = new DraftReader(decimalMark);
  const values = reader.readList("values", draft.values, MIN_VALUE_COUNT);
  if (values !== null && calculateRange(values) === 0)
    reader.addError("values", NO_VARIATION_MESSAGE);
  if (values === null || reader.hasErrors()) return reader.getFailure();
  return { status: "ok", inputs: { values, unit: draft.unit.trim() } };
}

export function formatImrDraft(
  { values, unit }: ImrInputs,
  decimalMark: DecimalMark,
): ImrDraft {
  return { values: formatDraftList(values, decimalMark), unit };
}

export function describeImrDraft({
  values,
  unit,
}: ImrDraft): InputDescription[] {
  return [
    { label: "Unit", value: unit },
    { label: "Values, in production order", value: values },
  ];
}
