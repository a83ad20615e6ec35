import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { formatDraftNumber } from "@/domain/formatting/draftText";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import { removePercentSign } from "@/domain/parsing/numberTokens";
import type { InputDescription } from "@/domain/report/formatShareText";

import type {
  KnownValueKind,
  SigmaLevelDraft,
  SigmaLevelInputs,
} from "./sigmaLevelSchemas";

export const KNOWN_VALUE_FIELDS = {
  dpmo: {
    label: "Defects per million opportunities",
    noun: "the DPMO",
    minimum: 0,
    maximum: 1e6,
  },
  yieldPercent: {
    label: "Yield (%)",
    noun: "the yield",
    minimum: 0,
    maximum: 100,
  },
  sigmaLevel: {
    label: "Sigma level",
    noun: "the sigma level",
    minimum: -3,
    maximum: 10,
  },
} satisfies Record<KnownValueKind, object>;

export const EMPTY_SIGMA_LEVEL_DRAFT: SigmaLevelDraft = {
  kind: "dpmo",
  dpmo: "",
  yieldPercent: "",
  sigmaLevel: "",
  defectCount: "",
  unitCount: "",
  opportunitiesPerUnit: "1",
  hasSigmaShift: true,
};

function readCounts(
  reader: DraftReader,
  draft: SigmaLevelDraft,
): SigmaLevelInputs | null {
  const defectCount = reader.readCount(
    "defectCount",
    draft.defectCount,
    "the number of defects",
  );
  const unitCount = reader.readCount(
    "unitCount",
    draft.unitCount,
    "the number of units",
    1,
  );
  const opportunitiesPerUnit = reader.readCount(
    "opportunitiesPerUnit",
    draft.opportunitiesPerUnit,
    "the opportunities per unit",
    1,
  );
  if (
    defectCount === null ||
    unitCount === null ||
    opportunitiesPerUnit === null
  )
    return null;
  const opportunityCount = unitCount * opportunitiesPerUnit;
  if (defectCount > opportunityCount) {
    return reader.addError(
      "defectCount",
      `There can’t be more defects than opportunities (${opportunityCount}).`,
    );
  }
  return {
    kind: "counts",
    defectCount,
    unitCount,
    opportunitiesPerUnit,
    hasSigmaShift: draft.hasSigmaShift,
  };
}

function readKnownValue(
  reader: DraftReader,
  draft: SigmaLevelDraft,
  kind: KnownValueKind,
): SigmaLevelInputs | null {
  const field = KNOWN_VALUE_FIELDS[kind];
  const text =
    kind === "yieldPercent" ? removePercentSign(draft[kind]) : draft[kind];
  if (kind === "dpmo") reader.rejectAmbiguousPoint(kind, text);
  const knownValue = reader.readNumberInRange(kind, text, field.noun, field);
  return knownValue === null
    ? null
    : { kind, knownValue, hasSigmaShift: draft.hasSigmaShift };
}

export function parseSigmaLevelDraft(
  draft: SigmaLevelDraft,
  decimalMark: DecimalMark,
): ParseResult<SigmaLevelInputs> {
  const reader = new DraftReader(decimalMark);
  const inputs =
    draft.kind === "counts"
      ? readCounts(reader, draft)
      : readKnownValue(reader, draft, draft.kind);
  return inputs === null || reader.hasErrors()
    ? reader.getFailure()
    : { status: "ok", inputs };
}

export function formatSigmaLevelDraft(
  inputs: SigmaLevelInputs,
  decimalMark: DecimalMark,
): SigmaLevelDraft {
  const draft = {
    ...EMPTY_SIGMA_LEVEL_DRAFT,
    kind: inputs.kind,
    hasSigmaShift: inputs.hasSigmaShift,
  };
  if (inputs.kind !== "counts")
    return {
      ...draft,
      [inputs.kind]: formatDraftNumber(inputs.knownValue, decimalMark),
    };
  return {
    ...draft,
    defectCount: String(inputs.defectCount),
    unitCount: String(inputs.unitCount),
    opportunitiesPerUnit: String(inputs.opportunitiesPerUnit),
  };
}

export function describeSigmaLevelDraft(
  draft: SigmaLevelDraft,
): InputDescription[] {
  const shift = {
    label: "1.5σ shift",
    value: draft.hasSigmaShift ? "On" : "Off",
  };
  if (draft.kind !== "counts")
    return [
      { label: KNOWN_VALUE_FIELDS[draft.kind].label, value: draft[draft.kind] },
      shift,
    ];
  return [
    { label: "Defects", value: draft.defectCount },
    { label: "Units", value: draft.unitCount },
    { label: "Opportunities per unit", value: draft.opportunitiesPerUnit },
    shift,
  ];
}
