import { randomInt, randomLcg } from "d3-random";

import { listIndices, splitIntoChunks } from "@/domain/arrays";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import { roundHalfUp } from "@/domain/statistics/rounding";
import {
  CATEGORIES,
  MAX_CAUSES_PER_CATEGORY,
  type FishboneInputs,
} from "@/domain/tools/fishbone/fishboneSchemas";
import {
  MAX_FMEA_ROW_COUNT,
  type FmeaInputs,
} from "@/domain/tools/fmea/fmeaSchemas";
import type { GageRrInputs } from "@/domain/tools/gageRr/gageRrSchemas";
import {
  TEST_KINDS,
  type HypothesisTestInputs,
} from "@/domain/tools/hypothesisTest/hypothesisTestSchemas";
import {
  MAX_PARETO_ROW_COUNT,
  type ParetoInputs,
} from "@/domain/tools/pareto/paretoSchemas";

import { generateNormalValues, selectItem } from "./generateValues";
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

export function generateFmeaInputs(size: InputSize, seed: number): FmeaInputs {
  const drawRating = randomInt.source(randomLcg(seed))(1, 11);
  const rowCount = { smallest: 1, typical: 10, largest: MAX_FMEA_ROW_COUNT }[
    size
  ];
  return {
    rows: listIndices(rowCount).map((index) => ({
      mode: generateText("Failure", index),
      effect: generateText("Effect", index + 1),
      cause: generateText("Cause", index + 2),
      severity: drawRating(),
      occurrence: drawRating(),
      detection: drawRating(),
    })),
  };
}

export function generateFishboneInputs(
  size: InputSize,
  seed: number,
): FishboneInputs {
  const categories =
    size === "smallest" ? [selectItem(CATEGORIES, seed)] : CATEGORIES;
  const causeCount = {
    smallest: 1,
    typical: 4,
    largest: MAX_CAUSES_PER_CATEGORY,
  }[size];
  return {
    problem: size === "largest" ? LONG_TEXT : "Oversized bores",
    causes: categories.flatMap((category) =>
      listIndices(causeCount).map((order) => ({
        id: `${category}-${order}`,
        category,
        text: generateText("Cause", order),
        order,
      })),
    ),
  };
}

/** `seed` also selects the test, except that the largest input is always Welch's test of two lists. */
export function generateHypothesisTestInputs(
  valueCount: number,
  seed: number,
): HypothesisTestInputs {
  const firstValues = generateNormalValues(valueCount, seed);
  const secondValues = generateNormalValues(valueCount, seed + 1);
  const counts = {
    eventCount: Math.ceil(valueCount / 5),
    trialCount: valueCount,
  };
  const settings = {
    alternative: selectItem(["less", "twoSided", "greater"] as const, seed),
    alpha: 0.05,
    nullValue: 0,
    unit: "",
  };
  return selectItem<HypothesisTestInputs>(
    [
      {
        ...settings,
        kind: "oneSampleT",
        nullValue: 10,
        sample: {
          kind: "summary",
          sampleSize: valueCount,
          mean: firstValues[0],
          standardDeviation: 0.1,
        },
      },
      {
        ...settings,
        kind: "welchT",
        firstSample: { kind: "values", values: firstValues },
        secondSample: { kind: "values", values: secondValues },
      },
      {
        ...settings,
        kind: "pairedT",
        sample: { kind: "pairs", firstValues, secondValues },
      },
      { ...settings, kind: "oneProportionZ", nullValue: 0.07, sample: counts },
      {
        ...settings,
        kind: "twoProportionZ",
        firstSample: counts,
        secondSample: { eventCount: seed % 40, trialCount: 200 },
      },
    ],
    valueCount === MAX_VALUE_COUNT ? TEST_KINDS.indexOf("welchT") : seed,
  );
}
