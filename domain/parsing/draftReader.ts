import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { capitalize, formatQuantity } from "@/domain/formatting/phrases";
import type { Extent } from "@/domain/statistics/descriptive";
import { removeRoundingNoise } from "@/domain/statistics/rounding";

import type { FieldResult } from "./fieldResult";
import { isPointGroupedInteger, removePercentSign } from "./numberTokens";
import { parseListField } from "./parseListField";
import {
  describeAmbiguousNumber,
  parseCountField,
  parseNumberField,
} from "./parseNumberField";

/** Messages keyed by field name. */
export type FieldErrors = Partial<Record<string, string>>;

interface ParseFailure {
  status: "invalid";
  errors: FieldErrors;
}

export type ParseResult<Inputs> =
  { status: "ok"; inputs: Inputs } | ParseFailure;

/**
 * Reads the fields of one draft and collects the first error of each. A read
 * returns null when the field is invalid, or optional and blank. `noun` names
 * the field in messages, as in "the lot size".
 */
export class DraftReader {
  private readonly errors: FieldErrors = {};

  constructor(private readonly decimalMark: DecimalMark) {}

  addError(field: string, message: string): null {
    this.errors[field] ??= message;
    return null;
  }

  hasErrors(): boolean {
    return Object.keys(this.errors).length > 0;
  }

  getFailure(): ParseFailure {
    return { status: "invalid", errors: this.errors };
  }

  /** For a field whose values run into thousands: in a comma locale, "6.210" may be 6210. */
  rejectAmbiguousPoint(field: string, text: string): void {
    const token = text.trim();
    if (
      this.decimalMark === "," &&
      isPointGroupedInteger(token) &&
      token.split(".").length === 2
    ) {
      this.addError(
        field,
        describeAmbiguousNumber(
          token,
          token.replace(".", ","),
          token.replace(".", ""),
        ),
      );
    }
  }

  readOptionalNumber(field: string, text: string): number | null {
    if (text.trim() === "") return null;
    return this.unwrapResult(field, parseNumberField(text, this.decimalMark));
  }

  readNumber(field: string, text: string, noun: string): number | null {
    return (
      this.readOptionalNumber(field, text) ??
      this.addError(field, `Enter ${noun}.`)
    );
  }

  readPositiveNumber(field: string, text: string, noun: string): number | null {
    const value = this.readNumber(field, text, noun);
    if (value === null || value > 0) return value;
    return this.addError(field, `${capitalize(noun)} must be more than 0.`);
  }

  readNumberInRange(
    field: string,
    text: string,
    noun: string,
    { minimum, maximum }: Extent,
  ): number | null {
    const value = this.readNumber(field, text, noun);
    if (value === null || (value >= minimum && value <= maximum)) return value;
    return this.addError(
      field,
      `${capitalize(noun)} must be between ${minimum} and ${maximum}.`,
    );
  }

  /** Reads a percentage within `range` and returns it as a fraction. */
  readPercent(
    field: string,
    text: string,
    noun: string,
    range: Extent,
  ): number | null {
    const percent = this.readNumberInRange(
      field,
      removePercentSign(text),
      `${noun} in percent`,
      range,
    );
    return percent === null ? null : removeRoundingNoise(percent / 100);
  }

  readOptionalCount(field: string, text: string): number | null {
    if (text.trim() === "") return null;
    return this.unwrapResult(field, parseCountField(text, this.decimalMark));
  }

  readCount(
    field: string,
    text: string,
    noun: string,
    minimum = 0,
  ): number | null {
    const count = this.readOptionalCount(field, text);
    if (count === null) return this.addError(field, `Enter ${noun}.`);
    if (count >= minimum) return count;
    return this.addError(
      field,
      `${capitalize(noun)} must be at least ${minimum}.`,
    );
  }

  readList(field: string, text: string, minimumCount: number): number[] | null {
    const values = this.unwrapResult(
      field,
      parseListField(text, this.decimalMark),
    );
    if (values === null || values.length >= minimumCount) return values;
    return this.addError(
      field,
      `Enter at least ${formatQuantity(minimumCount, "value")}.`,
    );
  }

  private unwrapResult<Value>(
    field: string,
    result: FieldResult<Value>,
  ): Value | null {
    return result.status === "ok"
      ? result.value
      : this.addError(field, result.message);
  }
}
