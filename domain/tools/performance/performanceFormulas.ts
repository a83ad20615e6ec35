import type { FormulaPage } from "@/domain/reference/formulaPage";
import { BANDS_SECTION } from "@/domain/tools/capability/capabilityFormulas";

export const PERFORMANCE_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Pp and Ppk use the spread of all values together, drift included, so they describe what the customer received. The checks and intervals are those of Cp/Cpk.",
  sections: [
    {
      kind: "formulas",
      title: "The indices",
      formulas: [
        {
          name: "If the run had been centred",
          terms: ["Pp =", { numerator: "USL − LSL", denominator: "6s" }],
          note: "LSL and USL are the specification limits. With one limit, Pp reads n/a.",
        },
        {
          name: "As it ran",
          terms: [
            "Ppk =",
            { numerator: "min(USL − μ, μ − LSL)", denominator: "3s" },
          ],
          note: "μ is the average of all N values.",
        },
        {
          name: "Overall sigma",
          terms: ["s² =", { numerator: "Σ(x − μ)²", denominator: "N − 1" }],
        },
      ],
    },
    BANDS_SECTION,
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "The values 9.8, 10.1, 10.0, 9.9 and 10.2, with limits of 9 and 11.",
      steps: [
        "μ is 10.0 and s is 0.158.",
        "Pp = 2 / (6 × 0.158) = 2.11.",
        "The run is centred, so Ppk = 1 / (3 × 0.158) = 2.11 as well.",
      ],
    },
  ],
};
