import type { FormulaPage } from "@/domain/reference/formulaPage";

export const SIGMA_LEVEL_FORMULA_PAGE: FormulaPage = {
  introduction:
    "DPMO, yield and sigma level are three ways to state one defect rate. The sigma level is how many standard deviations would fit between the average and a single limit.",
  sections: [
    {
      kind: "formulas",
      title: "Conversions",
      formulas: [
        {
          name: "Defects per million opportunities",
          terms: [
            "DPMO =",
            {
              numerator: "defects × 10⁶",
              denominator: "units × opportunities",
            },
          ],
          note: "An opportunity is one way in which a unit can be defective.",
        },
        {
          name: "Yield",
          terms: ["yield = 1 −", { numerator: "DPMO", denominator: "10⁶" }],
        },
        {
          name: "Sigma level",
          terms: ["sigma = Φ⁻¹(yield) + 1.5"],
          note: "Φ⁻¹ is a spreadsheet’s NORM.S.INV. With the shift off, the 1.5 is left out.",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction: "500 boards with 10 solder joints each have 31 bad joints.",
      steps: [
        "DPMO = 31 × 10⁶ / 5,000 = 6,200.",
        "The yield is 99.38%.",
        "Φ⁻¹(0.9938) = 2.50, so with the shift the level is 4.00σ.",
      ],
    },
    {
      kind: "note",
      title: "The 1.5σ shift",
      paragraphs: [
        "Six Sigma assumes that an average wanders by about 1.5σ in the long run. That is why 6σ stands for 3.4 defects per million.",
        "Leave the shift on to match most Six Sigma tables. Turn it off for the plain z value.",
      ],
    },
  ],
};
