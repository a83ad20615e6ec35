import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { MAX_PASTE_LENGTH } from "@/domain/limits";

import {
  findListCandidates,
  isValidCandidate,
  removeDuplicateCandidates,
  type ListCandidate,
} from "./listCandidates";
import {
  joinNoBreakGroups,
  joinSpaceGroups,
  normalizeText,
} from "./numberTokens";

export interface InvalidToken {
  token: string;
  lineNumber: number;
}

export type NumberListResult =
  | { status: "ok"; values: number[]; tokens: string[] }
  | { status: "invalid"; invalidTokens: InvalidToken[]; tokens: string[] }
  | { status: "ambiguous"; candidates: ListCandidate[] }
  | { status: "tooLong" };

export interface NumberText {
  text: string;
  decimalMark: DecimalMark;
}

/** Returns the first offset from `startOffset` at which `token` stands between separators. */
function findTokenOffset(
  text: string,
  token: string,
  startOffset: number,
): number {
  const isBoundary = (offset: number): boolean =>
    /^[\s;,]?$/.test(text.charAt(offset));
  let offset = text.indexOf(token, startOffset);
  while (
    offset >= 0 &&
    !(isBoundary(offset - 1) && isBoundary(offset + token.length))
  ) {
    offset = text.indexOf(token, offset + 1);
  }
  return offset;
}

function locateInvalidTokens(
  text: string,
  candidate: ListCandidate,
): InvalidToken[] {
  let offset = 0;
  let lineNumber = 1;
  return candidate.invalidIndices.map((index) => {
    const token = candidate.tokens[index];
    const tokenOffset = findTokenOffset(text, token, offset);
    lineNumber += text.slice(offset, tokenOffset).split("\n").length - 1;
    offset = tokenOffset + token.length;
    return { token, lineNumber };
  });
}

/** Parses values separated by whitespace, semicolons or commas. docs/input.md gives the rules. */
export function parseNumberList({
  text,
  decimalMark,
}: NumberText): NumberListResult {
  if (text.length > MAX_PASTE_LENGTH) return { status: "tooLong" };

  const normalizedText = joinNoBreakGroups(normalizeText(text));
  const candidates = findListCandidates(normalizedText, decimalMark);
  const joinedText = joinSpaceGroups(normalizedText);
  if (joinedText !== normalizedText && /[\n\t;]/.test(normalizedText.trim())) {
    candidates.push(...findListCandidates(joinedText, decimalMark));
  }

  const validCandidates = removeDuplicateCandidates(
    candidates.filter(isValidCandidate),
  );
  if (validCandidates.length > 1)
    return { status: "ambiguous", candidates: validCandidates };
  if (validCandidates.length === 1) {
    const { values, tokens } = validCandidates[0];
    return { status: "ok", values, tokens };
  }
  return {
    status: "invalid",
    invalidTokens: locateInvalidTokens(normalizedText, candidates[0]),
    tokens: candidates[0].tokens,
  };
}
