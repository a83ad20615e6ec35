import type { DecimalMark } from "@/domain/formatting/decimalMark";

import { formatToken, readPlainToken } from "./numberTokens";
import { parseNumberList } from "./parseNumberList";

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

/** Rewrites `text` with one value a line. Ambiguous or oversized text is returned unchanged. */
export function rewriteAsRows(text: string, decimalMark: DecimalMark): string {
  const result = parseNumberList({ text, decimalMark });
  return "tokens" in result
    ? formatTokenLines(result.tokens, decimalMark)
    : text;
}
