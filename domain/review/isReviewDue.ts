import { millisecondsInDay } from "date-fns/constants";

import type { Settings } from "@/domain/settings";

const MIN_CALCULATION_COUNT = 5;
const MIN_INTERVAL_MS = 120 * millisecondsInDay;

export function isReviewDue(
  { successfulCalcCount, reviewPromptShownAt }: Settings,
  now: Date,
): boolean {
  return (
    successfulCalcCount >= MIN_CALCULATION_COUNT &&
    (reviewPromptShownAt === null ||
      now.getTime() - Date.parse(reviewPromptShownAt) >= MIN_INTERVAL_MS)
  );
}
