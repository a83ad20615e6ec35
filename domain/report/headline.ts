import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

/** An unformatted figure, so that a stored headline follows the decimals setting. */
export type Figure =
  | { kind: "statistic"; value: number; suffix?: string; minDecimals?: number }
  | { kind: "count"; value: number; suffix?: string }
  | { kind: "pValue"; value: number }
  | { kind: "text"; value: string };

export interface Headline {
  /** Shown above the figure on the Result screen. */
  label: string;
  /** Precedes the figure on one line, as in "Cpk " or "n = ". */
  prefix: string;
  figure: Figure;
}

export function formatFigure(
  figure: Figure,
  formatter: NumberFormatter,
): string {
  switch (figure.kind) {
    case "statistic": {
      const decimals = Math.max(formatter.decimals, figure.minDecimals ?? 0);
      return (
        formatter.formatFixed(figure.value, decimals) + (figure.suffix ?? "")
      );
    }
    case "count":
      return formatter.formatCount(figure.value) + (figure.suffix ?? "");
    case "pValue":
      return formatter.formatPValue(figure.value);
    case "text":
      return figure.value;
  }
}

export function formatHeadline(
  headline: Headline,
  formatter: NumberFormatter,
): string {
  return headline.prefix + formatFigure(headline.figure, formatter);
}
