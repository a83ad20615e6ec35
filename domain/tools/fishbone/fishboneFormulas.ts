import type { FormulaPage } from "@/domain/reference/formulaPage";

import { CATEGORIES, type Category } from "./fishboneSchemas";

export const CATEGORY_HINTS: Record<Category, string> = {
  Man: "People: training, workload, handovers",
  Machine: "Equipment, tools, fixtures, wear",
  Method: "Instructions, settings, order of steps",
  Material: "Stock, suppliers, batches, storage",
  Measurement: "Gauges, calibration, how it is judged",
  Environment: "Temperature, light, dirt, vibration",
};

export const FISHBONE_FORMULA_PAGE: FormulaPage = {
  introduction:
    "An Ishikawa diagram sorts a team’s ideas about one problem into six categories, so that no kind of cause is forgotten. It lists suspects; data finds the real cause.",
  sections: [
    {
      kind: "checks",
      title: "The six Ms",
      checks: CATEGORIES.map((category) => ({
        tone: "neutral",
        title: category,
        detail: CATEGORY_HINTS[category],
      })),
    },
    {
      kind: "example",
      title: "Worked example",
      introduction: "Parts come back with burrs on a cross hole.",
      steps: [
        "State the problem without guessing at its cause.",
        "Ask how each M could cause it. Machine gives a worn drill; Method gives too high a feed.",
        "Drag the likeliest causes to the top of each category.",
        "Test them: drill 20 parts with a new drill and compare.",
      ],
    },
  ],
};
