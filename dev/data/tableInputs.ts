import { randomInt, randomLcg } from "d3-random";

import { listIndices, splitIntoChunks } from "@/domain/arrays";
import { roundHalfUp } from "@/domain/statistics/rounding";
import type { GageRrInputs } from "@/domain/tools/gageRr/gageRrSchemas";
import {
  MAX_PARETO_ROW_COUNT,
  type ParetoInputs,
} from "@/domain/tools/pareto/paretoSchemas";

import { generateNormalValues } from "./generateValues";
import type { InputSize } from "./toolScenario";

const LONG_TEXT =
  "Coolant concentration drifts over the weekend because the dosing pump is switched off together with the main spindle";

/** Every seventh text, from the second, has up to 120 characters. */
function generateText(noun: string, index: number): string {
  return `${index % 7 === 1 ? LONG_TEXT : noun} ${index + 1}`;
}

export function generateGageRrInputs(
  size: InputSize,
  seed: number,
): GageRrInputs {
  const [partCount, operatorCount, trialCount] = {
    smallest: [2, 2, 2],
    typical: [6, 2, 2],
    largest: [15, 5, 3],
  }[size];
  const readings = generateNormalValues(
    partCount * operatorCount * trialCount,
    seed,
  );
  const measurements = splitIntoChunks(
    readings,
    operatorCount * trialCount,
  ).map((partReadings, partIndex) =>
    splitIntoChunks(
      partReadings.map((reading) =>
        roundHalfUp(reading + ((3 * partIndex) % 5), 3),
      ),
      trialCount,
    ),
  );
  return {
    measurements,
    tolerance: size === "smallest" ? null : 8,
    unit: "mm",
  };
}

export function generateParetoInputs(
  size: InputSize,
  seed: number,
): ParetoInputs {
  const drawCount = randomInt.source(randomLcg(seed))(800, 1000);
  const rowCount = { smallest: 1, typical: 10, largest: MAX_PARETO_ROW_COUNT }[
    size
  ];
  return {
    rows: listIndices(rowCount).map((index) => ({
      category: generateText("Defect", index),
      count: Math.round(drawCount() / (index + 1)),
    })),
  };
}
