import type { FormulaPage } from "@/domain/reference/formulaPage";

import { K1_BY_TRIAL_COUNT, K2_K3_BY_COUNT } from "./gageConstants";

export const GAGE_RR_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Several operators measure the same parts more than once. The average and range method then splits the variation between the equipment, the operators and the parts.",
  sections: [
    {
      kind: "formulas",
      title: "The sources",
      formulas: [
        {
          name: "Equipment (repeatability)",
          terms: ["EV = K1 × average range of repeats"],
        },
        {
          name: "Operators (reproducibility)",
          terms: [
            "AV² = (K2 × D)² −",
            { numerator: "EV²", denominator: "parts × trials" },
          ],
          note: "D is the range of the operators’ averages. A negative result counts as 0.",
        },
        { name: "Parts", terms: ["PV = K3 × range of part averages"] },
        {
          name: "Gauge and total",
          terms: ["GRR² = EV² + AV²,", "TV² = GRR² + PV²"],
        },
      ],
    },
    {
      kind: "formulas",
      title: "The results",
      formulas: [
        {
          name: "Share of the total, which decides the verdict",
          terms: ["%GRR =", { numerator: "100 × GRR", denominator: "TV" }],
        },
        {
          name: "Share of the tolerance",
          terms: [{ numerator: "100 × 6 × GRR", denominator: "USL − LSL" }],
        },
        {
          name: "Number of distinct categories",
          terms: ["ndc =", { numerator: "1.41 × PV", denominator: "GRR" }],
          note: "Rounded down, and at least 1. It should be 5 or more.",
        },
      ],
    },
    {
      kind: "checks",
      title: "Bands, after rounding to 2 decimals",
      checks: [
        {
          tone: "success",
          title: "Below 10%: acceptable",
          detail: "The gauge adds little of its own.",
        },
        {
          tone: "warning",
          title: "10% to 30%: marginal",
          detail: "It may do, depending on the risk and the customer.",
        },
        {
          tone: "danger",
          title: "Above 30%: unacceptable",
          detail: "Improve it before you judge parts with it.",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "Two operators measure three parts twice. Repeats differ by 0.2, the operators agree, and the part averages span 2.0.",
      steps: [
        "EV = 0.8862 × 0.2 = 0.177. AV is 0, so GRR is 0.177 too.",
        "PV = 0.5231 × 2.0 = 1.046, and TV is 1.061.",
        "%GRR = 100 × 0.177 / 1.061 = 16.7%, which is marginal. ndc is 8.",
      ],
    },
    {
      kind: "table",
      title: "Constants",
      headers: ["Count", "K1 (trials)", "K2 (operators), K3 (parts)"],
      rows: Object.entries(K2_K3_BY_COUNT).map(([count, constant]) => [
        count,
        K1_BY_TRIAL_COUNT[Number(count)]?.toFixed(4) ?? "",
        constant.toFixed(4),
      ]),
    },
  ],
};
