import { DEFAULT_SETTINGS } from "@/domain/settings";

import { isReviewDue } from "./isReviewDue";

const NOW = new Date("2027-05-01T00:00:00.000Z");

test.each([
  ["4 calculations", 4, null, false],
  ["5 calculations", 5, null, true],
  [
    "1 ms less than 120 days since the last prompt",
    50,
    "2027-01-01T00:00:00.001Z",
    false,
  ],
  ["120 days since the last prompt", 50, "2027-01-01T00:00:00.000Z", true],
])(
  "decides on %s",
  (_name, successfulCalcCount, reviewPromptShownAt, expected) => {
    expect(
      isReviewDue(
        { ...DEFAULT_SETTINGS, successfulCalcCount, reviewPromptShownAt },
        NOW,
      ),
    ).toBe(expected);
  },
);
