import type { FormulaPage } from "@/domain/reference/formulaPage";

export const HISTOGRAM_FORMULA_PAGE: FormulaPage = {
  introduction:
    "A histogram sorts the values into bins of equal width and shows how many fall in each. It shows the centre, the spread and the shape at a glance.",
  sections: [
    {
      kind: "formulas",
      title: "The bins",
      formulas: [
        {
          name: "Automatic number of bins",
          terms: ["bins = √N, rounded up"],
          note: "N is the number of values. You can also choose 3 to 50.",
        },
        {
          name: "Width of a bin",
          terms: [
            "width =",
            { numerator: "maximum − minimum", denominator: "bins" },
          ],
          note: "A value on an edge goes into the higher bin. The maximum goes into the last.",
        },
        {
          name: "Standard deviation",
          terms: ["s² =", { numerator: "Σ(x − mean)²", denominator: "N − 1" }],
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction: "The nine values 1, 2, 3, 3, 4, 4, 4, 5 and 7.",
      steps: [
        "√9 gives 3 bins.",
        "Each is (7 − 1) / 3 = 2 wide: 1 to 3, 3 to 5 and 5 to 7.",
        "They hold 2, 5 and 2 values.",
      ],
    },
    {
      kind: "symbols",
      title: "Reading the shape",
      symbols: [
        { symbol: "One peak", meaning: "One steady source of parts" },
        {
          symbol: "Two peaks",
          meaning: "Two machines, cavities or lots mixed",
        },
        {
          symbol: "Long tail",
          meaning: "A natural bound on one side, as with flatness",
        },
        {
          symbol: "Sharp edge",
          meaning: "Parts were sorted before they were measured",
        },
      ],
    },
  ],
};
