import type { ReactElement } from "react";

import { Field } from "@/components/forms/Field";
import { PercentField } from "@/components/forms/PercentField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import type { SampleSizeDraft } from "@/domain/tools/sampleSize/sampleSizeSchemas";

const CONFIDENCE_PRESETS = ["90", "95", "99"];

export function SampleSizeForm({
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<SampleSizeDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="The estimate" action={sampleButton}>
        <Field
          kind="positive"
          label="Standard deviation σ"
          hint="From earlier data or a small trial."
          {...bindField("standardDeviation")}
        />
        <Field
          kind="positive"
          label="Margin E"
          hint="How far off the average may be, either way."
          {...bindField("marginOfError")}
        />
        <PercentField
          label="Confidence (%)"
          hint="How sure you want to be of that margin."
          presets={CONFIDENCE_PRESETS}
          {...bindField("confidencePercent")}
        />
      </Card>
      <Card>
        {labelField}
        <UnitField {...bindField("unit")} />
      </Card>
    </TwoColumns>
  );
}
