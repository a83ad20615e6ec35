import type { FormulaPage } from "@/domain/reference/formulaPage";

export const OEE_FORMULA_PAGE: FormulaPage = {
  introduction:
    "Overall equipment effectiveness is the share of planned time that made good parts at full speed. Its three factors show whether the rest went to stops, slow running or bad parts.",
  sections: [
    {
      kind: "formulas",
      title: "The three factors",
      formulas: [
        {
          name: "Availability",
          terms: [
            "A =",
            { numerator: "planned − downtime", denominator: "planned" },
          ],
        },
        {
          name: "Performance",
          terms: [
            "P =",
            {
              numerator: "ideal cycle × total count",
              denominator: "planned − downtime",
            },
          ],
          note: "Capped at 100%, with a warning. More than that means an input is wrong.",
        },
        {
          name: "Quality",
          terms: [
            "Q =",
            { numerator: "good count", denominator: "total count" },
          ],
        },
        { name: "Together", terms: ["OEE = A × P × Q"] },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "A 480-minute shift stops for 60 minutes and makes 700 parts, 665 of them good. The ideal cycle is 0.5 minutes.",
      steps: [
        "A = 420 / 480 = 87.5%.",
        "P = 0.5 × 700 / 420 = 83.3%.",
        "Q = 665 / 700 = 95.0%.",
        "OEE = A × P × Q = 69.3%.",
      ],
    },
    {
      kind: "symbols",
      title: "What to count",
      symbols: [
        {
          symbol: "Planned",
          meaning:
            "Shift time without breaks and time when no production was scheduled",
        },
        {
          symbol: "Down",
          meaning: "Breakdowns, changeovers and other logged stops",
        },
        { symbol: "Ideal cycle", meaning: "The fastest time for one part" },
        {
          symbol: "Good",
          meaning: "Parts that were right the first time, without rework",
        },
      ],
    },
  ],
};
