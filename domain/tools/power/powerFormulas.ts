import type { FormulaPage } from "@/domain/reference/formulaPage";

export const POWER_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Power is the chance that a test finds a difference that is really there. This plans a two-sided t test between two groups of equal size.",
  sections: [
    {
      kind: "formulas",
      title: "The calculation",
      formulas: [
        {
          name: "Size of the signal",
          terms: [
            "λ =",
            { numerator: "|difference|", denominator: "σ × √(2 / n)" },
          ],
        },
        {
          name: "Power",
          terms: ["power = 1 − F(c) + F(−c)"],
          note: "F is the noncentral t distribution with 2n − 2 degrees of freedom and shift λ. c is the critical t value for α.",
        },
        { name: "Risk of a miss", terms: ["β = 1 − power"] },
      ],
    },
    {
      kind: "symbols",
      title: "Symbols",
      symbols: [
        {
          symbol: "n",
          meaning:
            "Parts in each group. Specline finds the smallest n that reaches your power.",
        },
        { symbol: "σ", meaning: "The standard deviation within a group" },
        { symbol: "α", meaning: "The risk of a false alarm" },
        { symbol: "β", meaning: "The risk of missing a real difference" },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "You want an 80% chance of finding a 5 N difference in pull strength, where σ is 8 N and α is 5%.",
      steps: [
        "With 41 parts a group, λ is 2.83 and the power is 79.8%.",
        "With 42, λ is 2.86 and the power is 80.8%, so take 42 from each group.",
      ],
    },
  ],
};
