import type { FormulaPage } from "@/domain/reference/formulaPage";

export const SAMPLE_SIZE_FORMULA_PAGE: FormulaPage = {
  introduction:
    "This finds how many parts it takes to estimate an average to a chosen margin. To judge a lot, use AQL. To compare two groups, use Power.",
  sections: [
    {
      kind: "formulas",
      title: "The formula",
      formulas: [
        {
          name: "Parts to measure",
          terms: ["n =", { numerator: "z² × σ²", denominator: "E²" }],
          note: "Rounded up to a whole part.",
        },
      ],
    },
    {
      kind: "symbols",
      title: "Symbols",
      symbols: [
        {
          symbol: "σ",
          meaning: "The standard deviation, from earlier data or a small trial",
        },
        {
          symbol: "E",
          meaning:
            "The margin: how far the estimate may be from the true average",
        },
        {
          symbol: "z",
          meaning: "1.645 for 90% confidence, 1.960 for 95% and 2.576 for 99%",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "Coating thickness has σ = 2 µm. You want its average to ±0.5 µm with 95% confidence.",
      steps: [
        "z × σ / E = 1.960 × 2 / 0.5 = 7.84.",
        "7.84² is 61.5, so measure 62 parts.",
      ],
    },
  ],
};
