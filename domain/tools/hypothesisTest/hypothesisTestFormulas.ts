import type { FormulaPage } from "@/domain/reference/formulaPage";

export const HYPOTHESIS_TEST_FORMULA_PAGE: FormulaPage = {
  introduction:
    "A test asks how often chance alone would give a result like yours. That chance is p. When p is at or below α, you reject the null hypothesis. Otherwise you fail to reject it, which does not prove it true.",
  sections: [
    {
      kind: "formulas",
      title: "Tests of averages",
      formulas: [
        {
          name: "One-sample t",
          terms: ["t =", { numerator: "m − target", denominator: "s / √n" }],
          note: "With n − 1 degrees of freedom.",
        },
        {
          name: "Two-sample t (Welch)",
          terms: [
            "t =",
            { numerator: "m₁ − m₂ − δ", denominator: "√(s₁²/n₁ + s₂²/n₂)" },
          ],
          note: "The groups may differ in spread. The degrees of freedom are Welch’s, not rounded.",
        },
        {
          name: "Paired t",
          terms: ["t =", { numerator: "m − δ", denominator: "s / √n" }],
          note: "Here m and s describe the differences, first minus second.",
        },
      ],
    },
    {
      kind: "formulas",
      title: "Tests of rates",
      formulas: [
        {
          name: "One-proportion z",
          terms: [
            "z =",
            { numerator: "r − r₀", denominator: "√(r₀(1 − r₀) / n)" },
          ],
          note: "The interval is Wilson’s.",
        },
        {
          name: "Two-proportion z",
          terms: [
            "z =",
            { numerator: "r₁ − r₂", denominator: "√(r(1 − r)(1/n₁ + 1/n₂))" },
          ],
          note: "Here r is the rate of both groups together. The interval is Newcombe’s. Neither test uses a continuity correction.",
        },
      ],
    },
    {
      kind: "symbols",
      title: "Symbols",
      symbols: [
        {
          symbol: "m, s, n",
          meaning: "A sample’s mean, standard deviation and count",
        },
        { symbol: "δ", meaning: "The difference to test against, usually 0" },
        { symbol: "r, r₀", meaning: "The observed rate and the target rate" },
        { symbol: "α", meaning: "The risk you take of a false alarm" },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "16 bags average 502 g with s = 4 g. The target is 500 g, and α is 0.05.",
      steps: [
        "t = (502 − 500) / (4 / √16) = 2.00, with 15 degrees of freedom.",
        "The two-sided p is 0.064.",
        "That is above 0.05, so you fail to reject: there is no proof that the average is off target.",
      ],
    },
  ],
};
