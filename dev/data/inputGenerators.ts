import { MAX_VALUE_COUNT } from "@/domain/limits";
import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import type { CapabilityInputs } from "@/domain/tools/capability/capabilitySchemas";
import type { ToolId } from "@/domain/tools/toolId";

import { generateNormalValues } from "./generateValues";
import { createInputGenerator, type InputSize } from "./toolScenario";

const VALUE_COUNTS: Record<InputSize, number> = {
  smallest: 3,
  typical: 25,
  largest: MAX_VALUE_COUNT,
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
} satisfies Record<ToolId, unknown>;
