import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Field } from "@/components/forms/Field";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { MetricTiles } from "@/components/report/MetricTiles";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { capitalize } from "@/domain/formatting/phrases";
import { parseAqlDraft } from "@/domain/tools/aql/aqlDraft";
import {
  INSPECTION_LEVELS,
  SEVERITIES,
  type AqlDraft,
} from "@/domain/tools/aql/aqlSchemas";
import { buildPlanMetrics } from "@/domain/tools/aql/buildAqlReport";
import { calculateAql } from "@/domain/tools/aql/calculateAql";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { AqlPicker } from "./AqlPicker";

const LEVEL_OPTIONS = INSPECTION_LEVELS.map((value) => ({
  value,
  label: value,
}));
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: capitalize(value),
}));

function PlanPreview({ draft }: { draft: AqlDraft }): ReactElement | null {
  const formatter = useNumberFormatter();
  const result = parseAqlDraft(
    { ...draft, defectCount: "" },
    formatter.decimalMark,
  );
  if (result.status !== "ok") return null;
  return (
    <MetricTiles
      metrics={buildPlanMetrics(
        result.inputs.lotSize,
        calculateAql(result.inputs),
        formatter,
      )}
    />
  );
}

export function AqlForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<AqlDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="The lot" action={sampleButton}>
        <Field kind="count" label="Lot size" {...bindField("lotSize")} />
        <AqlPicker value={draft.aql} onChange={(aql) => onChange({ aql })} />
        <ChoiceField
          label="Inspection level"
          options={LEVEL_OPTIONS}
          value={draft.inspectionLevel}
          onChange={(inspectionLevel) => onChange({ inspectionLevel })}
        />
        <ChoiceField
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={draft.severity}
          onChange={(severity) => onChange({ severity })}
        />
      </Card>
      <>
        <PlanPreview draft={draft} />
        <Card>
          <Field
            kind="count"
            label="Defects found"
            placeholder="Optional"
            {...bindField("defectCount")}
          />
          {labelField}
        </Card>
      </>
    </TwoColumns>
  );
}
