import {
  CATEGORIES,
  type Category,
  type Cause,
  type FishboneInputs,
  type FishboneOutputs,
} from "./fishboneSchemas";

export function selectCauses(causes: Cause[], category: Category): Cause[] {
  return causes.filter((cause) => cause.category === category);
}

export function calculateFishbone({ causes }: FishboneInputs): FishboneOutputs {
  const counts = CATEGORIES.map(
    (category) => selectCauses(causes, category).length,
  );
  const largestCauseCount = Math.max(...counts);
  return {
    largestCategories: CATEGORIES.filter(
      (_, index) => counts[index] === largestCauseCount,
    ),
    largestCauseCount,
    emptyCategories: CATEGORIES.filter((_, index) => counts[index] === 0),
  };
}
