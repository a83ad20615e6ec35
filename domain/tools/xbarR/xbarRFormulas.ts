import { CONTROL_CHART_CONSTANTS_TABLE } from "@/domain/reference/controlChartConstantsTable";
import { CONTROL_RULES_SECTION } from "@/domain/reference/controlRulesSection";
import type { FormulaPage } from "@/domain/reference/formulaPage";

export const XBAR_R_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Use X-bar R when you measure a few parts at a time. The X-bar chart watches each subgroup’s average. The R chart watches its range, the highest value minus the lowest.",
  sections: [
    {
      kind: "formulas",
      title: "Control limits",
      formulas: [
        {
          name: "X-bar chart",
          terms: ["UCL, LCL =", "grand average ± A2 × R-bar"],
          note: "R-bar is the average range. The centre line is the grand average of all values.",
        },
        { name: "R chart, upper limit", terms: ["UCL = D4 × R-bar"] },
        {
          name: "R chart, lower limit",
          terms: ["LCL = D3 × R-bar"],
          note: "Read the R chart first: the X-bar limits depend on it.",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction: "Two subgroups of 2: (1, 2) and (2, 4).",
      steps: [
        "The averages are 1.5 and 3, so the grand average is 2.25.",
        "The ranges are 1 and 2, so R-bar is 1.5.",
        "The X-bar limits are 2.25 ± 1.880 × 1.5, which is −0.57 to 5.07.",
        "The R limits are 0 and 3.267 × 1.5 = 4.90.",
      ],
    },
    CONTROL_RULES_SECTION,
    CONTROL_CHART_CONSTANTS_TABLE,
  ],
};
