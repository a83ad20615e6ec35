import type { DecimalMark } from "@/domain/formatting/decimalMark";

import { formatToken, readPlainToken } from "./numberTokens";
import { parseNumberList } from "./parseNumberList";

const POSSIBLE_NUMBER_MARK = /,\d|\d \d{3}/;

/** Writes one token a line. Numbers take `decimalMark`; invalid tokens stay as typed. */
export function formatTokenLines(
  tokens: string[],
  decimalMark: DecimalMark,
): string {
  return tokens
    .map((token) =>
      readPlainToken(token) === null ? token : formatToken(token, decimalMark),
    )
    .join("\n");
}

/** Rewrites `text` with one value a line, unless it is not yet certain where its values end. */
export function rewriteAsRows(text: string, decimalMark: DecimalMark): string {
  const result = parseNumberList({ text, decimalMark });
  const isSplitCertain =
    result.status === "ok" ||
    (result.status === "invalid" && !POSSIBLE_NUMBER_MARK.test(text));
  return isSplitCertain ? formatTokenLines(result.tokens, decimalMark) : text;
}
