import type { FormulaPage } from "@/domain/reference/formulaPage";

export const PARETO_FORMULA_PAGE: FormulaPage = {
  introduction:
    "A few causes usually make most of the trouble. A Pareto chart sorts the categories by count and marks the ones that together reach 80%.",
  sections: [
    {
      kind: "formulas",
      title: "The running share",
      formulas: [
        {
          name: "For each bar",
          terms: [
            {
              numerator: "this count + all before it",
              denominator: "total count",
            },
            "× 100%",
          ],
          note: "Bars are highlighted up to the first one that reaches 80%.",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "100 rejects: 55 scratches, 30 dents, 10 burrs and 5 cracks.",
      steps: [
        "The running shares are 55%, 85%, 95% and 100%.",
        "Dents take it past 80%, so scratches and dents are highlighted.",
      ],
    },
    {
      kind: "note",
      title: "Good to know",
      paragraphs: [
        "Names that differ only in capitals or outer spaces are one category. Equal counts keep your order.",
        "Counts ignore how serious a defect is. To rank by cost, enter each category’s cost in whole units.",
      ],
    },
  ],
};
