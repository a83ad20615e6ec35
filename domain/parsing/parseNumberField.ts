import type { DecimalMark } from "@/domain/formatting/decimalMark";

import {
  describeUnsupportedMagnitude,
  isMagnitudeSupported,
  quoteToken,
  type FieldResult,
} from "./fieldResult";
import {
  joinNoBreakGroups,
  joinSpaceGroups,
  normalizeText,
  readDecimalCommaToken,
  readPlainToken,
  readThousandsCommaToken,
} from "./numberTokens";

const GROUPED_COUNT = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;

function normalizeField(text: string): string {
  return (
    readPlainToken(text) ??
    joinSpaceGroups(joinNoBreakGroups(normalizeText(text).trim()))
  );
}

export function describeAmbiguousNumber(
  token: string,
  decimalText: string,
  thousandsText: string,
): string {
  return `${quoteToken(token)} can be read two ways. Type ${decimalText} or ${thousandsText}.`;
}

/** Parses one number written with either decimal mark. */
export function parseNumberField(
  text: string,
  decimalMark: DecimalMark,
): FieldResult<number> {
  const token = normalizeField(text);
  const decimalText = readPlainToken(token) ?? readDecimalCommaToken(token);
  const thousandsText = readThousandsCommaToken(token);
  const canonicalText = decimalText ?? thousandsText;
  if (canonicalText === null) {
    return {
      status: "invalid",
      message: `${quoteToken(token)} is not a number.`,
    };
  }
  if (
    decimalMark === "." &&
    thousandsText !== null &&
    thousandsText !== canonicalText
  ) {
    return {
      status: "invalid",
      message: describeAmbiguousNumber(token, canonicalText, thousandsText),
    };
  }
  // Adding 0 converts -0 to 0.
  const value = Number(canonicalText) + 0;
  return isMagnitudeSupported(value)
    ? { status: "ok", value }
    : {
        status: "invalid",
        message: describeUnsupportedMagnitude(canonicalText),
      };
}

/** Parses a non-negative integer written with either thousands mark. */
export function parseCountField(
  text: string,
  decimalMark: DecimalMark,
): FieldResult<number> {
  const token = normalizeField(text);
  const result = parseNumberField(
    GROUPED_COUNT.test(token) ? token.replace(/[.,]/g, "") : token,
    decimalMark,
  );
  if (
    result.status === "ok" &&
    !(Number.isInteger(result.value) && result.value >= 0)
  ) {
    return {
      status: "invalid",
      message: `${quoteToken(token)} is not a count. Enter a whole number without a minus sign.`,
    };
  }
  return result;
}
