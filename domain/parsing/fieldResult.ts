import { MAX_MAGNITUDE, MIN_MAGNITUDE } from "@/domain/limits";

const MAX_QUOTED_LENGTH = 20;

/** The value of one field, or the message to show beside it. */
export type FieldResult<Value> =
  { status: "ok"; value: Value } | { status: "invalid"; message: string };

export function quoteToken(token: string): string {
  const isLong = token.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${token.slice(0, MAX_QUOTED_LENGTH)}…` : token}”`;
}

export function isMagnitudeSupported(value: number): boolean {
  const magnitude = Math.abs(value);
  return (
    magnitude <= MAX_MAGNITUDE &&
    (magnitude >= MIN_MAGNITUDE || magnitude === 0)
  );
}

export function describeUnsupportedMagnitude(token: string): string {
  return Math.abs(Number(token)) > 1
    ? `${quoteToken(token)} is too large. The limit is 1e12, so use a larger unit.`
    : `${quoteToken(token)} is too close to zero. Enter 0, or use a smaller unit.`;
}
