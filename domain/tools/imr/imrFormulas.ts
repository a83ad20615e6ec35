import { CONTROL_RULES_SECTION } from "@/domain/reference/controlRulesSection";
import type { FormulaPage } from "@/domain/reference/formulaPage";

export const IMR_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Use an I-MR chart when you take one reading at a time. The I chart watches the readings. The MR chart watches the moving range, which is the gap between each reading and the one before.",
  sections: [
    {
      kind: "formulas",
      title: "Control limits",
      formulas: [
        {
          name: "I chart",
          terms: ["UCL, LCL =", "average ± 2.66 × MR-bar"],
          note: "MR-bar is the average moving range. The centre line is the average.",
        },
        {
          name: "MR chart",
          terms: ["UCL = 3.267 × MR-bar"],
          note: "Its centre line is MR-bar and its LCL is 0. Only R1 applies, because neighbouring ranges share a reading.",
        },
      ],
    },
    CONTROL_RULES_SECTION,
    {
      kind: "example",
      title: "Worked example",
      introduction: "Ten readings of 10, then one of 25.",
      steps: [
        "The average is 125 / 11 = 11.36.",
        "Nine moving ranges are 0 and the last is 15, so MR-bar is 1.5.",
        "The limits are 11.36 ± 2.66 × 1.5, which is 7.37 to 15.35.",
        "Point 11 is above the UCL (R1). Points 8 to 10 complete a run below the centre line (R2).",
      ],
    },
  ],
};
