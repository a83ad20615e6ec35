import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

const RELATIVE_DAY_NAMES = ["Today", "Yesterday"];

export function formatDay(timestamp: string, now: Date): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(now, timestamp)] ??
    format(timestamp, "EEE d MMM yyyy")
  );
}
