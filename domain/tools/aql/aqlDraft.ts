import {
  applyDecimalMark,
  type DecimalMark,
} from "@/domain/formatting/decimalMark";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import type { InputDescription } from "@/domain/report/formatShareText";

import type { AqlDraft, AqlInputs } from "./aqlSchemas";

const MIN_LOT_SIZE = 2;

export function parseAqlDraft(
  draft: AqlDraft,
  decimalMark: DecimalMark,
): ParseResult<AqlInputs> {
  const reader = new DraftReader(decimalMark);
  const lotSize = reader.readCount(
    "lotSize",
    draft.lotSize,
    "the lot size",
    MIN_LOT_SIZE,
  );
  const defectCount = reader.readOptionalCount(
    "defectCount",
    draft.defectCount,
  );
  if (lotSize === null || reader.hasErrors()) return reader.getFailure();
  return { status: "ok", inputs: { ...draft, lotSize, defectCount } };
}

export function formatAqlDraft(inputs: AqlInputs): AqlDraft {
  return {
    ...inputs,
    lotSize: String(inputs.lotSize),
    defectCount: String(inputs.defectCount ?? ""),
  };
}

export function describeAqlDraft(
  draft: AqlDraft,
  { decimalMark }: NumberFormatter,
): InputDescription[] {
  return [
    { label: "Lot size", value: draft.lotSize },
    { label: "AQL", value: applyDecimalMark(draft.aql, decimalMark) },
    {
      label: "Inspection",
      value: `Level ${draft.inspectionLevel}, ${draft.severity}`,
    },
    { label: "Defects found", value: draft.defectCount },
  ];
}
