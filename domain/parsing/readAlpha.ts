import type { DraftReader } from "./draftReader";

const ALPHA_PERCENT_RANGE = { minimum: 1, maximum: 10 };

export function readAlpha(
  reader: DraftReader,
  draft: { alphaPercent: string },
): number | null {
  return reader.readPercent(
    "alphaPercent",
    draft.alphaPercent,
    "the significance level",
    ALPHA_PERCENT_RANGE,
  );
}
