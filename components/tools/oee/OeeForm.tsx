import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Field, FieldRow } from "@/components/forms/Field";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { capitalize } from "@/domain/formatting/phrases";
import { CYCLE_TIME_UNITS, type OeeDraft } from "@/domain/tools/oee/oeeSchemas";

const UNIT_OPTIONS = CYCLE_TIME_UNITS.map((value) => ({
  value,
  label: capitalize(value),
}));

export function OeeForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<OeeDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="Time" action={sampleButton}>
        <FieldRow
          fields={[
            {
              kind: "positive",
              label: "Planned time (min)",
              ...bindField("plannedMinutes"),
            },
            {
              kind: "positive",
              label: "Downtime (min)",
              ...bindField("downtimeMinutes"),
            },
          ]}
        />
        <Field
          kind="positive"
          label="Ideal cycle time"
          hint="The fastest time for one part."
          {...bindField("idealCycleTime")}
        />
        <ChoiceField
          label="The cycle time is in"
          options={UNIT_OPTIONS}
          value={draft.cycleTimeUnit}
          onChange={(cycleTimeUnit) => onChange({ cycleTimeUnit })}
        />
      </Card>
      <Card title="Parts made">
        <FieldRow
          fields={[
            { kind: "count", label: "Total count", ...bindField("totalCount") },
            { kind: "count", label: "Good count", ...bindField("goodCount") },
          ]}
        />
        {labelField}
      </Card>
    </TwoColumns>
  );
}
