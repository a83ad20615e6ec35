import { MAX_MAGNITUDE, MAX_VALUE_COUNT } from "@/domain/limits";
import { splitIntoSubgroups } from "@/domain/statistics/subgroups";
import { aqlDefinition } from "@/domain/tools/aql/aqlDefinition";
import {
  AQL_VALUES,
  INSPECTION_LEVELS,
  SEVERITIES,
} from "@/domain/tools/aql/aqlSchemas";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import type { CapabilityInputs } from "@/domain/tools/capability/capabilitySchemas";
import { fishboneDefinition } from "@/domain/tools/fishbone/fishboneDefinition";
import { fmeaDefinition } from "@/domain/tools/fmea/fmeaDefinition";
import { gageRrDefinition } from "@/domain/tools/gageRr/gageRrDefinition";
import { histogramDefinition } from "@/domain/tools/histogram/histogramDefinition";
import { hypothesisTestDefinition } from "@/domain/tools/hypothesisTest/hypothesisTestDefinition";
import { imrDefinition } from "@/domain/tools/imr/imrDefinition";
import { oeeDefinition } from "@/domain/tools/oee/oeeDefinition";
import { paretoDefinition } from "@/domain/tools/pareto/paretoDefinition";
import { performanceDefinition } from "@/domain/tools/performance/performanceDefinition";
import { powerDefinition } from "@/domain/tools/power/powerDefinition";
import { sampleSizeDefinition } from "@/domain/tools/sampleSize/sampleSizeDefinition";
import { sigmaLevelDefinition } from "@/domain/tools/sigmaLevel/sigmaLevelDefinition";
import type { ToolId } from "@/domain/tools/toolId";
import { xbarRDefinition } from "@/domain/tools/xbarR/xbarRDefinition";

import { generateNormalValues, selectItem } from "./generateValues";
import {
  generateFishboneInputs,
  generateFmeaInputs,
  generateHypothesisTestInputs,
  generateGageRrInputs,
  generateParetoInputs,
} from "./structuredInputs";
import { createInputGenerator, type InputSize } from "./toolScenario";

const VALUE_COUNTS: Record<InputSize, number> = {
  smallest: 3,
  typical: 25,
  largest: MAX_VALUE_COUNT,
};

const COUNT_SCALES: Record<InputSize, number> = {
  smallest: 1,
  typical: 100,
  largest: 1e6,
};

export function buildCapabilityInputs(
  overrides: Partial<CapabilityInputs>,
): CapabilityInputs {
  return {
    values: [9.8, 10.1, 10, 9.9, 10.2],
    lowerSpecLimit: 9.5,
    upperSpecLimit: 10.5,
    target: null,
    subgroupSize: 1,
    requiredIndex: 1.33,
    primaryIndexName: "cpk",
    unit: "mm",
    ...overrides,
  };
}

/** Seeded valid inputs of each size, for every tool. */
export const INPUT_GENERATORS = {
  capability: createInputGenerator(capabilityDefinition, (size, seed) =>
    buildCapabilityInputs({
      values: generateNormalValues(VALUE_COUNTS[size], seed),
    }),
  ),
  imr: createInputGenerator(imrDefinition, (size, seed) => ({
    values: generateNormalValues(VALUE_COUNTS[size], seed),
    unit: "mm",
  })),
  aql: createInputGenerator(aqlDefinition, (size, seed) => ({
    lotSize: { smallest: 2, typical: 500, largest: MAX_MAGNITUDE }[size],
    inspectionLevel: selectItem(INSPECTION_LEVELS, seed + 5),
    aql: selectItem(AQL_VALUES, seed + 8),
    severity: selectItem(SEVERITIES, seed),
    defectCount: size === "smallest" ? null : seed % 5,
  })),
  oee: createInputGenerator(oeeDefinition, (size, seed) => {
    const scale = COUNT_SCALES[size];
    return {
      plannedMinutes: 5 * scale,
      downtimeMinutes: (seed % 4) * scale,
      idealCycleTime: 20 + (seed % 40),
      cycleTimeUnit: "seconds" as const,
      totalCount: 7 * scale,
      goodCount: 6 * scale,
    };
  }),
  sigmaLevel: createInputGenerator(sigmaLevelDefinition, (size, seed) => ({
    kind: "counts" as const,
    defectCount: size === "smallest" ? 0 : seed % 90,
    unitCount: COUNT_SCALES[size],
    opportunitiesPerUnit: 12,
    hasSigmaShift: seed % 2 === 1,
  })),
  performance: createInputGenerator(performanceDefinition, (size, seed) =>
    buildCapabilityInputs({
      values: generateNormalValues(VALUE_COUNTS[size], seed),
      primaryIndexName: "ppk",
    }),
  ),
  xbarR: createInputGenerator(xbarRDefinition, (size, seed) => ({
    subgroups: splitIntoSubgroups(
      generateNormalValues(Math.max(4, VALUE_COUNTS[size]), seed),
      size === "smallest" ? 2 : 5,
    ),
    unit: "mm",
  })),
  gageRr: createInputGenerator(gageRrDefinition, generateGageRrInputs),
  sampleSize: createInputGenerator(sampleSizeDefinition, (size, seed) => ({
    standardDeviation: Math.sqrt(COUNT_SCALES[size]),
    marginOfError: 3,
    confidenceLevel: selectItem([0.9, 0.95, 0.9973], seed),
    unit: "mm",
  })),
  pareto: createInputGenerator(paretoDefinition, generateParetoInputs),
  histogram: createInputGenerator(histogramDefinition, (size, seed) => ({
    values: generateNormalValues(VALUE_COUNTS[size], seed),
    binCount: size === "largest" ? 50 : null,
    lowerSpecLimit: null,
    upperSpecLimit: size === "smallest" ? null : 10.25,
    unit: "mm",
  })),
  power: createInputGenerator(powerDefinition, (size, seed) => ({
    kind: "solveSampleSize" as const,
    meanDifference: { smallest: 8, typical: 0.5, largest: 0.0047 }[size],
    standardDeviation: 1,
    alpha: 0.05,
    power: selectItem([0.7, 0.9], seed),
    unit: "mm",
  })),
  fmea: createInputGenerator(fmeaDefinition, generateFmeaInputs),
  fishbone: createInputGenerator(fishboneDefinition, generateFishboneInputs),
  hypothesisTest: createInputGenerator(hypothesisTestDefinition, (size, seed) =>
    generateHypothesisTestInputs(VALUE_COUNTS[size], seed),
  ),
} satisfies Record<ToolId, unknown>;
