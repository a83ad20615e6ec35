import type { ComponentType, ReactElement } from "react";

import {
  Calculator,
  type CalculatorProps,
} from "@/components/forms/Calculator";
import type { ToolFormProps } from "@/components/forms/toolForm";
import type { DecimalMark } from "@/domain/formatting/decimalMark";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type {
  CalculationPayload,
  CalculationRun,
} from "@/domain/history/calculation";
import type { FormulaPage } from "@/domain/reference/formulaPage";
import type { InputDescription } from "@/domain/report/formatShareText";
import type { Report } from "@/domain/report/report";
import { runCalculation } from "@/domain/tools/runCalculation";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";
import type { ToolId } from "@/domain/tools/toolId";
import type { LabeledDraft } from "@/stores/draftsStore";

/** A validated payload, bound to its tool. */
export interface ToolResult {
  label: string;
  buildReport: (formatter: NumberFormatter) => Report;
  describeInputs: (formatter: NumberFormatter) => InputDescription[];
  formatDraft: (decimalMark: DecimalMark) => LabeledDraft;
}

/** A tool with its type parameters closed over, so that one registry holds all tools. */
export interface Tool {
  id: ToolId;
  emptyDraft: unknown;
  formulaPage: FormulaPage;
  Calculator: ComponentType<CalculatorProps>;
  runSample: (formatter: NumberFormatter) => CalculationRun;
  /** Throws unless `payload` has this tool's shape. */
  openPayload: (payload: CalculationPayload) => ToolResult;
}

export function createTool<Draft, Inputs, Outputs>(
  definition: ToolDefinition<Draft, Inputs, Outputs>,
  Form: ComponentType<ToolFormProps<Draft>>,
): Tool {
  const { id, emptyDraft, formulaPage, sampleLabel, sampleInputs } = definition;
  return {
    id,
    emptyDraft,
    formulaPage,
    Calculator: function ToolCalculator(props: CalculatorProps): ReactElement {
      return <Calculator definition={definition} Form={Form} {...props} />;
    },
    runSample: (formatter) =>
      runCalculation(definition, sampleLabel, sampleInputs, formatter),
    openPayload: (payload) => {
      const { inputs, outputs } = definition.validatePayload(payload);
      return {
        label: payload.label,
        buildReport: (formatter) =>
          definition.buildReport(inputs, outputs, formatter),
        describeInputs: (formatter) =>
          definition.describeDraft(
            definition.formatDraft(inputs, formatter.decimalMark),
            formatter,
          ),
        formatDraft: (decimalMark) => ({
          label: payload.label,
          fields: definition.formatDraft(inputs, decimalMark),
        }),
      };
    },
  };
}
