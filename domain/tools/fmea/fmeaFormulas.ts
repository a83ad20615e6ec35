import { listIndices } from "@/domain/arrays";
import { capitalize } from "@/domain/formatting/phrases";
import type { FormulaPage } from "@/domain/reference/formulaPage";

import { RATING_NAMES, RATING_SCALES } from "./ratingScales";

export const FMEA_FORMULA_PAGE: FormulaPage = {
  introduction:
    "A failure mode and effects analysis lists what can go wrong and rates each from 1 to 10 in three ways. Higher is always worse. If your customer sets its own scales, use those.",
  sections: [
    {
      kind: "formulas",
      title: "Risk priority number",
      formulas: [
        {
          name: "From 1 to 1,000",
          terms: ["RPN =", "severity × occurrence × detection"],
          note: "Ties go to the higher severity, then the higher occurrence.",
        },
      ],
    },
    {
      kind: "checks",
      title: "When a row is a priority",
      checks: [
        {
          tone: "warning",
          title: "RPN of 100 or more",
          detail: "The three ratings together are high.",
        },
        {
          tone: "warning",
          title: "Severity 9 or 10",
          detail: "A safety or legal risk counts, however rare it is.",
        },
      ],
    },
    {
      kind: "example",
      title: "Worked example",
      introduction:
        "A twisted seal is rated 8, 5 and 4. A loose earth wire is rated 9, 2 and 2.",
      steps: [
        "The seal has RPN 8 × 5 × 4 = 160, a priority.",
        "The wire has RPN 36, but severity 9 makes it a priority too.",
      ],
    },
    {
      kind: "table",
      title: "Rating scales",
      headers: ["", ...RATING_NAMES.map(capitalize)],
      rows: listIndices(10).map((index) => [
        String(index + 1),
        ...RATING_NAMES.map((name) => RATING_SCALES[name].levels[index][0]),
      ]),
    },
  ],
};
