import type { FormulaPage } from "@/domain/reference/formulaPage";

import { INSPECTION_LEVELS } from "./aqlSchemas";
import { CODE_LETTER_ROWS } from "./samplingPlans";

export const AQL_FORMULA_PAGE: FormulaPage = {
  introduction:
    "A sampling plan judges a whole lot from a random sample. Specline uses the single sampling tables of ISO 2859-1:1999. Their reduced plans differ from ANSI Z1.4 and MIL-STD-105E.",
  sections: [
    {
      kind: "example",
      title: "Worked example",
      introduction: "A lot of 500 at level II, AQL 1.0, normal inspection.",
      steps: [
        "Lot size 500 and level II give code letter H.",
        "Letter H and AQL 1.0 give n = 50, Ac = 1 and Re = 2.",
        "You inspect 50 items and find 2 defects. That reaches Re, so the lot is rejected.",
      ],
    },
    {
      kind: "symbols",
      title: "Terms",
      symbols: [
        {
          symbol: "AQL",
          meaning:
            "Acceptance quality limit: the worst average quality that is still tolerable. Up to 10 it is percent defective; above 10, defects per 100 items.",
        },
        { symbol: "n", meaning: "The number of items to inspect" },
        { symbol: "Ac", meaning: "Accept with this many defects or fewer" },
        { symbol: "Re", meaning: "Reject with this many or more" },
      ],
    },
    {
      kind: "note",
      title: "Arrows and small lots",
      paragraphs: [
        "Where the standard prints an arrow, the first plan in that direction applies, with its own sample size. The result shows both letters.",
        "If n is at least the lot size, inspect every item and keep the plan’s Ac and Re.",
      ],
    },
    {
      kind: "table",
      title: "Code letters by level",
      headers: ["Lot from", ...INSPECTION_LEVELS],
      rows: CODE_LETTER_ROWS.map((row) => [
        row.from,
        ...INSPECTION_LEVELS.map((level) => row[level]),
      ]),
    },
    {
      kind: "formulas",
      title: "The acceptance curve",
      formulas: [
        {
          name: "Chance that a lot passes",
          terms: ["Pa = P(defects ≤ Ac)"],
          note: "The count is binomial up to AQL 10, and Poisson above it.",
        },
      ],
    },
  ],
};
