import { TONES } from "@/domain/report/report";
import { isToolId } from "@/domain/tools/toolId";

import type { CalculationSummary } from "./calculation";

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isTimestamp(value: unknown): boolean {
  return typeof value === "string" && !Number.isNaN(Date.parse(value));
}

function isFigure(figure: unknown): boolean {
  if (!isObject(figure)) return false;
  const { kind, value } = figure;
  if (kind === "text") return typeof value === "string";
  return (
    (kind === "statistic" || kind === "count" || kind === "pValue") &&
    Number.isFinite(value)
  );
}

function isHeadline(headline: unknown): boolean {
  return (
    isObject(headline) &&
    typeof headline.label === "string" &&
    typeof headline.prefix === "string" &&
    isFigure(headline.figure)
  );
}

function isBadge(badge: unknown): boolean {
  return (
    isObject(badge) &&
    typeof badge.label === "string" &&
    TONES.some((tone) => tone === badge.tone)
  );
}

function isSummary(value: unknown): value is CalculationSummary {
  return (
    isObject(value) &&
    typeof value.id === "string" &&
    isToolId(value.toolId) &&
    typeof value.title === "string" &&
    typeof value.inputHash === "string" &&
    typeof value.isFavorite === "boolean" &&
    typeof value.isSample === "boolean" &&
    isTimestamp(value.createdAt) &&
    isTimestamp(value.updatedAt) &&
    isHeadline(value.headline) &&
    isBadge(value.badge)
  );
}

/** Uses type guards instead of yup, because every summary is validated at launch. */
export function validateSummary(value: unknown): CalculationSummary {
  if (!isSummary(value))
    throw new TypeError("value is not a CalculationSummary");
  return value;
}
