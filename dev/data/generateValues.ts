import { randomLcg, randomLogNormal, randomNormal } from "d3-random";

import { roundHalfUp } from "@/domain/statistics/rounding";

function drawValues(count: number, drawValue: () => number): number[] {
  return Array.from({ length: count }, () => roundHalfUp(drawValue(), 3));
}

/** Seeded readings with mean 10 and sigma 0.1, at three decimals. */
export function generateNormalValues(count: number, seed: number): number[] {
  return drawValues(count, randomNormal.source(randomLcg(seed))(10, 0.1));
}

/** Seeded log-normal readings with median 2.7, at three decimals. */
export function generateSkewedValues(count: number, seed: number): number[] {
  return drawValues(count, randomLogNormal.source(randomLcg(seed))(1, 0.45));
}

export function selectItem<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length];
}
