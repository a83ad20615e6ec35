export const RATING_NAMES = ["severity", "occurrence", "detection"] as const;
export type RatingName = (typeof RATING_NAMES)[number];

interface RatingScale {
  question: string;
  /** The ratings 1 to 10, in order. */
  levels: [name: string, description: string][];
}

export const RATING_SCALES: Record<RatingName, RatingScale> = {
  severity: {
    question: "How bad is the effect?",
    levels: [
      ["None", "Nobody would notice."],
      ["Trivial", "Only a trained eye would notice."],
      ["Slight", "Some customers notice, but don’t mind."],
      ["Annoying", "Most customers notice a flaw in look or feel."],
      ["Moderate", "A convenience works less well, or parts need rework."],
      ["Significant", "A convenience stops working."],
      ["Major", "The product does its main job poorly, or parts are scrapped."],
      ["Severe", "The product can’t do its main job, or the line stops."],
      [
        "Critical",
        "A law is broken, or someone could be hurt after a warning.",
      ],
      ["Dangerous", "Someone could be hurt with no warning."],
    ],
  },
  occurrence: {
    question: "How often does the cause happen?",
    levels: [
      ["Prevented", "The design makes it impossible."],
      ["Remote", "Not seen on this or a similar process."],
      ["Rare", "Seen once in several years."],
      ["Seldom", "About once a year."],
      ["Occasional", "A few times a year."],
      ["Regular", "About once a month."],
      ["Frequent", "About once a week."],
      ["Daily", "On most days."],
      ["Every shift", "Hardly a shift goes by without it."],
      ["Constant", "Many times in a shift."],
    ],
  },
  detection: {
    question: "How likely is it to slip through?",
    levels: [
      ["Certain", "A bad part can’t be made or can’t move on."],
      ["Near certain", "The machine senses the cause and stops."],
      ["Very good", "Every part is checked automatically at this step."],
      ["Good", "Every part is checked automatically at a later step."],
      ["Fair", "Every part is gauged by hand."],
      ["Modest", "Samples are gauged and charted."],
      ["Weak", "Every part is checked, but only by eye."],
      ["Poor", "Samples are checked by eye."],
      ["Very poor", "Only an audit or luck would find it."],
      ["None", "Nothing checks for it."],
    ],
  },
};
