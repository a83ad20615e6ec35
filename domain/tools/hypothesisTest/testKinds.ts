import type { TestKind } from "./hypothesisTestSchemas";

interface TestDescription {
  name: string;
  /** Helps the user choose the test. */
  purpose: string;
  /** What the test estimates, as the subject of a sentence. */
  subject: string;
  isProportion: boolean;
  /** The draft field and label of the null value; the pooled two-proportion test has none. */
  nullField: {
    name: "nullMean" | "nullDifference" | "nullPercent";
    label: string;
  } | null;
}

const DIFFERENCE_FIELD = {
  name: "nullDifference",
  label: "Difference to test against",
} as const;

export const TEST_DESCRIPTIONS: Record<TestKind, TestDescription> = {
  oneSampleT: {
    name: "One-sample t",
    purpose: "Is one average off its target?",
    subject: "the average",
    isProportion: false,
    nullField: { name: "nullMean", label: "Target average" },
  },
  welchT: {
    name: "Two-sample t (Welch)",
    purpose: "Do two separate groups differ on average?",
    subject: "the first average minus the second",
    isProportion: false,
    nullField: DIFFERENCE_FIELD,
  },
  pairedT: {
    name: "Paired t",
    purpose: "Did the same parts change between two readings?",
    subject: "the average of first minus second",
    isProportion: false,
    nullField: DIFFERENCE_FIELD,
  },
  oneProportionZ: {
    name: "One-proportion z",
    purpose: "Is one defect rate off its target?",
    subject: "the rate",
    isProportion: true,
    nullField: { name: "nullPercent", label: "Target rate (%)" },
  },
  twoProportionZ: {
    name: "Two-proportion z",
    purpose: "Do two defect rates differ?",
    subject: "the first rate minus the second",
    isProportion: true,
    nullField: null,
  },
};
