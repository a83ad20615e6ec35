import { CONTROL_CHART_CONSTANTS_TABLE } from "@/domain/reference/controlChartConstantsTable";
import type { FormulaPage } from "@/domain/reference/formulaPage";
import type { ChecksSection } from "@/domain/report/report";

export const BANDS_SECTION: ChecksSection = {
  kind: "checks",
  title: "Bands, after rounding to 2 decimals",
  checks: [
    {
      tone: "danger",
      title: "Below 1.00: not capable",
      detail: "The process spills over a limit.",
    },
    {
      tone: "warning",
      title: "1.00 to 1.32: marginal",
      detail: "It just fits. A small shift makes scrap.",
    },
    {
      tone: "success",
      title: "1.33 to 1.66: capable",
      detail: "It fits with room to spare.",
    },
    {
      tone: "success",
      title: "1.67 and above: excellent",
      detail: "Often asked for on critical features.",
    },
  ],
};

export const CAPABILITY_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Capability compares the room that the limits allow with the room that the process needs. Cp looks only at the spread. Cpk also counts how far the average is off centre.",
  sections: [
    {
      kind: "formulas",
      title: "The indices",
      formulas: [
        {
          name: "If the process were centred",
          terms: ["Cp =", { numerator: "USL − LSL", denominator: "6σ" }],
          note: "Needs both limits. With one limit it reads n/a.",
        },
        {
          name: "Where it runs now",
          terms: [
            "Cpk =",
            { numerator: "min(USL − μ, μ − LSL)", denominator: "3σ" },
          ],
          note: "With one limit, only that side counts. Pp and Ppk are the same two formulas with s in place of σ.",
        },
        {
          name: "Against a target",
          terms: [
            "Cpm =",
            {
              numerator: "min(T − LSL, USL − T)",
              denominator: "3 √(Σ(x − T)² / N)",
            },
          ],
        },
      ],
    },
    {
      kind: "formulas",
      title: "The two sigmas",
      formulas: [
        {
          name: "Short term, from subgroups",
          terms: ["σ =", { numerator: "average range", denominator: "d2" }],
        },
        {
          name: "Short term, from single readings",
          terms: [
            "σ =",
            { numerator: "average moving range", denominator: "1.128" },
          ],
          note: "A moving range is the gap between one value and the next, so the order matters.",
        },
        {
          name: "Overall",
          terms: ["s² =", { numerator: "Σ(x − μ)²", denominator: "N − 1" }],
          note: "s is what a spreadsheet’s STDEV gives.",
        },
      ],
    },
    BANDS_SECTION,
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "The sample data: 125 bores in subgroups of 5, with limits of 24.950 and 25.050 mm.",
      steps: [
        "The average μ is 25.0134 mm and the average range is 0.02368 mm.",
        "σ = 0.02368 / 2.326 = 0.01018 mm.",
        "Cp = 0.100 / (6 × 0.01018) = 1.64.",
        "The upper limit is nearer, so Cpk = (25.050 − 25.0134) / (3 × 0.01018) = 1.20, which is marginal.",
      ],
    },
    {
      kind: "formulas",
      title: "How sure, and how many",
      formulas: [
        {
          name: "95% confidence interval",
          terms: [
            "Cpk ± 1.96 √(",
            { numerator: "1", denominator: "9N" },
            "+",
            { numerator: "Cpk²", denominator: "2ν" },
            ")",
          ],
          note: "ν is 0.9 k (n − 1) for subgroups, 0.62 (N − 1) for single readings, and N − 1 for Ppk.",
        },
        {
          name: "Expected parts per million above the upper limit",
          terms: [
            "ppm = 10⁶ Φ(",
            { numerator: "μ − USL", denominator: "s" },
            ")",
          ],
          note: "Below the lower limit, use LSL − μ.",
        },
      ],
    },
    {
      kind: "symbols",
      title: "Symbols",
      symbols: [
        { symbol: "LSL, USL", meaning: "Lower and upper specification limits" },
        { symbol: "T", meaning: "Target" },
        { symbol: "x, μ", meaning: "One value, and the average of all values" },
        { symbol: "σ", meaning: "Short-term sigma, from within subgroups" },
        { symbol: "s", meaning: "Overall sigma, from all values" },
        {
          symbol: "N, k, n",
          meaning: "Number of values, number of subgroups, subgroup size",
        },
        { symbol: "ν", meaning: "Degrees of freedom" },
        { symbol: "Φ", meaning: "The share of a bell curve below a point" },
      ],
    },
    CONTROL_CHART_CONSTANTS_TABLE,
    {
      kind: "note",
      title: "The three checks",
      paragraphs: [
        "Stable: the average does not drift (von Neumann’s test for single readings, ANOVA for subgroups, p ≥ 0.02), and no value strays further than chance explains in a study of this size.",
        "Bell-shaped: the Anderson-Darling test gives p ≥ 0.05. Skewed readings are rescaled (Box-Cox), and the verdict uses the lower of the two indices.",
        "Enough data: at least 30 values. A result is proven when the low end of its interval also reaches the index you need.",
      ],
    },
  ],
};
