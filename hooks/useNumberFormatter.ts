import {
  createNumberFormatter,
  type NumberFormatter,
} from "@/domain/formatting/numberFormatter";

import { useAppStore, useServices } from "./useAppContext";

export function useNumberFormatter(): NumberFormatter {
  const { decimalMark } = useServices();
  const decimals = useAppStore("settings", (state) => state.settings.decimals);
  return createNumberFormatter(decimalMark, decimals);
}
