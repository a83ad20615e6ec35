import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import type { InputDescription } from "@/domain/report/formatShareText";

import { selectCauses } from "./calculateFishbone";
import {
  CATEGORIES,
  MAX_CAUSE_LENGTH,
  type FishboneDraft,
  type FishboneInputs,
} from "./fishboneSchemas";

/** The error of a single cause is keyed by its id. */
export function parseFishboneDraft(
  draft: FishboneDraft,
  decimalMark: DecimalMark,
): ParseResult<FishboneInputs> {
  const reader = new DraftReader(decimalMark);
  const problem = draft.problem.trim();
  if (problem === "") reader.addError("problem", "Describe the problem.");
  if (problem.length > MAX_TEXT_LENGTH)
    reader.addError(
      "problem",
      `Shorten the problem to ${MAX_TEXT_LENGTH} characters.`,
    );

  const filledCauses = draft.causes
    .map((cause) => ({ ...cause, text: cause.text.trim() }))
    .filter(({ text }) => text !== "");
  if (filledCauses.length === 0)
    reader.addError("causes", "Add at least one possible cause below.");
  for (const { id, text } of filledCauses) {
    if (text.length > MAX_CAUSE_LENGTH)
      reader.addError(
        id,
        `Shorten this cause to ${MAX_CAUSE_LENGTH} characters.`,
      );
  }

  if (reader.hasErrors()) return reader.getFailure();
  const causes = CATEGORIES.flatMap((category) =>
    selectCauses(filledCauses, category).map((cause, order) => ({
      ...cause,
      order,
    })),
  );
  return { status: "ok", inputs: { problem, causes } };
}

export function formatFishboneDraft({
  problem,
  causes,
}: FishboneInputs): FishboneDraft {
  return {
    problem,
    causes: causes.map(({ id, category, text }) => ({ id, category, text })),
  };
}

/** The diagram's summary already lists the problem and each cause. */
export function describeFishboneDraft({
  causes,
}: FishboneDraft): InputDescription[] {
  return [{ label: "Causes", value: `${causes.length}, listed above` }];
}
