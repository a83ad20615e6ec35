import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { createNumberFormatter } from "@/domain/formatting/numberFormatter";
import type { CalculationRun } from "@/domain/history/calculation";
import type { Report } from "@/domain/report/report";
import { runCalculation } from "@/domain/tools/runCalculation";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";
import type { ToolId } from "@/domain/tools/toolId";

export type InputSize = "smallest" | "typical" | "largest";

/** One tool with one set of inputs, for benchmarks, screenshots and tests. */
export interface ToolScenario {
  toolId: ToolId;
  draft: unknown;
  /** Runs the whole pipeline, from `draft` to a report. */
  buildReport: () => Report;
  createRun: (label: string) => CalculationRun;
}

export function createScenario<Draft, Inputs, Outputs>(
  definition: ToolDefinition<Draft, Inputs, Outputs>,
  inputs: NoInfer<Inputs>,
  decimalMark: DecimalMark = ".",
): ToolScenario {
  const formatter = createNumberFormatter(decimalMark, 2);
  const draft = definition.formatDraft(inputs, decimalMark);
  return {
    toolId: definition.id,
    draft,
    buildReport: () => {
      const result = definition.parseDraft(draft, decimalMark);
      if (result.status !== "ok")
        throw new Error(
          `Invalid ${definition.id} draft: ${JSON.stringify(result.errors)}`,
        );
      return definition.buildReport(
        result.inputs,
        definition.calculateOutputs(result.inputs),
        formatter,
      );
    },
    createRun: (label) => runCalculation(definition, label, inputs, formatter),
  };
}

interface InputGenerator<Draft, Inputs, Outputs> {
  definition: ToolDefinition<Draft, Inputs, Outputs>;
  generateInputs: (size: InputSize, seed: number) => Inputs;
  generateScenario: (size: InputSize, seed: number) => ToolScenario;
  runSample: () => CalculationRun;
}

export function createInputGenerator<Draft, Inputs, Outputs>(
  definition: ToolDefinition<Draft, Inputs, Outputs>,
  generateInputs: (size: InputSize, seed: number) => NoInfer<Inputs>,
): InputGenerator<Draft, Inputs, Outputs> {
  return {
    definition,
    generateInputs,
    generateScenario: (size, seed) =>
      createScenario(definition, generateInputs(size, seed)),
    runSample: () =>
      createScenario(definition, definition.sampleInputs).createRun(
        definition.sampleLabel,
      ),
  };
}
