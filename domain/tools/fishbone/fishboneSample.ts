import {
  CATEGORIES,
  type Category,
  type FishboneInputs,
} from "./fishboneSchemas";

const CAUSE_TEXTS: Record<Category, string[]> = {
  Man: ["New operator on nights", "Tool changes not logged"],
  Machine: [
    "Worn drill",
    "Spindle runout",
    "Weak clamping",
    "Blocked coolant nozzle",
  ],
  Method: ["Feed too high at exit", "No deburring step"],
  Material: ["Softer bar from a new supplier"],
  Measurement: ["No agreed limit for burr height"],
  Environment: [],
};

export const FISHBONE_SAMPLE_INPUTS: FishboneInputs = {
  problem: "Burrs on the cross hole",
  causes: CATEGORIES.flatMap((category) =>
    CAUSE_TEXTS[category].map((text, order) => ({
      id: `${category}-${order}`,
      category,
      text,
      order,
    })),
  ),
};
