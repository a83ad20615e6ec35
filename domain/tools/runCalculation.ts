import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { CalculationRun } from "@/domain/history/calculation";

import type { ToolDefinition } from "./toolDefinition";

/** A JSON replacer that makes the output independent of property order. */
function sortProperties(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value))
    return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );
}

export function runCalculation<Draft, Inputs, Outputs>(
  definition: ToolDefinition<Draft, Inputs, Outputs>,
  label: string,
  inputs: Inputs,
  formatter: NumberFormatter,
): CalculationRun {
  const serializeInputs = (value: Inputs): string =>
    JSON.stringify(
      [definition.id, label, definition.normalizeInputs?.(value) ?? value],
      sortProperties,
    );
  const hashSource = serializeInputs(inputs);
  const outputs = definition.calculateOutputs(inputs);
  const { headline, verdict } = definition.buildReport(
    inputs,
    outputs,
    formatter,
  );
  return {
    toolId: definition.id,
    payload: { label, inputs, outputs },
    hashSource,
    isSample:
      label === definition.sampleLabel &&
      hashSource === serializeInputs(definition.sampleInputs),
    headline,
    badge: verdict.badge,
  };
}
