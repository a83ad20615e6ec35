import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { joinWithAnd } from "@/domain/formatting/phrases";
import { MAX_VALUE_COUNT } from "@/domain/limits";

import {
  describeUnsupportedMagnitude,
  isMagnitudeSupported,
  quoteToken,
  type FieldResult,
} from "./fieldResult";
import {
  parseNumberList,
  type InvalidToken,
  type NumberListResult,
} from "./parseNumberList";

const MAX_LISTED_TOKEN_COUNT = 5;

export const TEXT_TOO_LONG_MESSAGE =
  "That is too much text. Copy just the readings: 100,000 characters at most.";

export const NO_VARIATION_MESSAGE =
  "All values are the same, so there is no variation to judge. Measure with a finer gauge.";

export function describeTooManyValues(valueCount: number): string {
  return `There are ${valueCount} values, and the limit is ${MAX_VALUE_COUNT}. Remove ${valueCount - MAX_VALUE_COUNT}.`;
}

function describeInvalidTokens(invalidTokens: InvalidToken[]): string {
  const items = invalidTokens
    .slice(0, MAX_LISTED_TOKEN_COUNT)
    .map(
      ({ token, lineNumber }) => `${quoteToken(token)} on line ${lineNumber}`,
    );
  const omittedCount = invalidTokens.length - items.length;
  if (omittedCount > 0) items.push(`${omittedCount} more`);
  return `${joinWithAnd(items)} ${items.length === 1 ? "is not a number" : "are not numbers"}.`;
}

/** Applies the count and magnitude limits to a parsed list, and words each failure. */
export function validateNumberList(
  result: NumberListResult,
): FieldResult<number[]> {
  if (result.status === "tooLong")
    return { status: "invalid", message: TEXT_TOO_LONG_MESSAGE };
  if (result.status === "invalid") {
    return {
      status: "invalid",
      message: describeInvalidTokens(result.invalidTokens),
    };
  }
  if (result.status === "ambiguous") {
    return {
      status: "invalid",
      message:
        "The commas or spaces can be read in more than one way. Choose one.",
    };
  }
  const { values, tokens } = result;
  if (values.length > MAX_VALUE_COUNT) {
    return { status: "invalid", message: describeTooManyValues(values.length) };
  }
  const unsupportedIndex = values.findIndex(
    (value) => !isMagnitudeSupported(value),
  );
  if (unsupportedIndex >= 0) {
    return {
      status: "invalid",
      message: describeUnsupportedMagnitude(tokens[unsupportedIndex]),
    };
  }
  return { status: "ok", value: values };
}

export function parseListField(
  text: string,
  decimalMark: DecimalMark,
): FieldResult<number[]> {
  return validateNumberList(parseNumberList({ text, decimalMark }));
}
