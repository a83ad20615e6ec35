import { countDecimalsForDigits } from "@/domain/formatting/dataDecimals";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

const MIN_DISPLAYED_DPMO = 1e-6;

export function formatDpmo(dpmo: number, formatter: NumberFormatter): string {
  if (dpmo > 0 && dpmo < MIN_DISPLAYED_DPMO)
    return `< ${formatter.formatSignificant(MIN_DISPLAYED_DPMO, 1)}`;
  return dpmo >= 100
    ? formatter.formatCount(dpmo)
    : formatter.formatSignificant(dpmo, 3);
}

/** Formats the yield at `dpmo` with enough decimals to differ from 100%. */
export function formatYield(dpmo: number, formatter: NumberFormatter): string {
  if (dpmo > 0 && dpmo < MIN_DISPLAYED_DPMO)
    return `> ${formatYield(MIN_DISPLAYED_DPMO, formatter)}`;
  const defectPercent = dpmo / 1e4;
  const decimals = Math.max(
    formatter.decimals,
    countDecimalsForDigits(defectPercent, 2),
  );
  return `${formatter.formatFixed(100 - defectPercent, decimals)}%`;
}
