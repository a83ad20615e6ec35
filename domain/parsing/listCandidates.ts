import type { DecimalMark } from "@/domain/formatting/decimalMark";

import {
  isPointGroupedInteger,
  readDecimalCommaToken,
  readPlainToken,
  readThousandsCommaToken,
  type TokenReader,
} from "./numberTokens";

/** One interpretation of the commas in a list. It is valid when `invalidIndices` is empty. */
export interface ListCandidate {
  /** Every token in order: canonical text where it is a number, else as typed. */
  tokens: string[];
  values: number[];
  invalidIndices: number[];
  readToken: TokenReader;
}

function splitTokens(text: string): string[] {
  return text.match(/[^\s;]+/g) ?? [];
}

function buildCandidate(
  rawTokens: string[],
  readToken: TokenReader,
): ListCandidate {
  const candidate: ListCandidate = {
    tokens: [],
    values: [],
    invalidIndices: [],
    readToken,
  };
  for (let index = 0; index < rawTokens.length; index++) {
    const token = readToken(rawTokens[index]);
    // Adding 0 converts -0 to 0.
    const value = Number(token) + 0;
    if (token !== null && Number.isFinite(value)) {
      candidate.tokens.push(token);
      candidate.values.push(value);
    } else {
      candidate.tokens.push(rawTokens[index]);
      candidate.invalidIndices.push(index);
    }
  }
  return candidate;
}

export function isValidCandidate(candidate: ListCandidate): boolean {
  return candidate.invalidIndices.length === 0;
}

function hasEqualValues(first: ListCandidate, second: ListCandidate): boolean {
  return (
    first.values.length === second.values.length &&
    first.values.every((value, index) => value === second.values[index])
  );
}

export function removeDuplicateCandidates(
  candidates: ListCandidate[],
): ListCandidate[] {
  return candidates.filter(
    (candidate, index) =>
      !candidates
        .slice(0, index)
        .some((earlier) => hasEqualValues(earlier, candidate)),
  );
}

/** Filters `candidates` by `predicate`, unless that would leave none. */
function preferCandidates(
  candidates: ListCandidate[],
  predicate: (candidate: ListCandidate) => boolean,
): ListCandidate[] {
  const matches = candidates.filter(predicate);
  return matches.length > 0 ? matches : candidates;
}

function findClosestCandidate(candidates: ListCandidate[]): ListCandidate {
  return preferCandidates(candidates, ({ values }) => values.length > 0).reduce(
    (closest, candidate) =>
      candidate.invalidIndices.length < closest.invalidIndices.length
        ? candidate
        : closest,
  );
}

/** "1.234" may be a thousand; ",2" may be what "1,,2" leaves of an empty cell. */
function isAmbiguousInCommaLocale(token: string): boolean {
  return token.startsWith(",") || isPointGroupedInteger(token);
}

/**
 * Reads the commas of `text` as separators, decimal marks and thousands marks.
 * Returns the plausible valid candidates or, when none is valid, the one with
 * the fewest invalid tokens.
 */
export function findListCandidates(
  text: string,
  decimalMark: DecimalMark,
): ListCandidate[] {
  const spacedText = text.replace(/,(?!\d)/g, " ");
  const tokens = splitTokens(spacedText);
  if (!spacedText.includes(","))
    return [buildCandidate(tokens, readPlainToken)];

  const decimal = buildCandidate(tokens, readDecimalCommaToken);
  if (
    decimalMark === "," &&
    isValidCandidate(decimal) &&
    !tokens.some(isAmbiguousInCommaLocale)
  ) {
    return [decimal];
  }

  const separator = buildCandidate(
    splitTokens(spacedText.replaceAll(",", " ")),
    readPlainToken,
  );
  const thousands = buildCandidate(tokens, readThousandsCommaToken);
  const candidates =
    decimalMark === ","
      ? [decimal, separator, thousands]
      : [separator, decimal, thousands];
  let remaining = candidates.filter(isValidCandidate);
  if (remaining.length === 0) return [findClosestCandidate(candidates)];

  if (/[\t;]/.test(text)) {
    remaining = preferCandidates(
      remaining,
      (candidate) => candidate !== separator,
    );
  }
  if (/^[\d,]+$/.test(text.trim())) {
    remaining = preferCandidates(remaining, ({ values }) => values.length > 1);
  }
  return remaining;
}
