import type { ReactElement } from "react";

import { Field, FieldRow } from "@/components/forms/Field";
import { NumberListField } from "@/components/forms/list/NumberListField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import {
  MAX_BIN_COUNT,
  MIN_BIN_COUNT,
} from "@/domain/tools/histogram/histogramDraft";
import type { HistogramDraft } from "@/domain/tools/histogram/histogramSchemas";

export function HistogramForm({
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<HistogramDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="Measurements" action={sampleButton}>
        <NumberListField label="Measurements" {...bindField("values")} />
      </Card>
      <Card title="Options" subtitle="All of these can stay empty.">
        <FieldRow
          fields={[
            {
              kind: "number",
              label: "Lower (LSL)",
              ...bindField("lowerSpecLimit"),
            },
            {
              kind: "number",
              label: "Upper (USL)",
              ...bindField("upperSpecLimit"),
            },
          ]}
        />
        <Field
          kind="count"
          label={`Bins (${MIN_BIN_COUNT} to ${MAX_BIN_COUNT})`}
          placeholder="Automatic"
          {...bindField("binCount")}
        />
        {labelField}
        <UnitField {...bindField("unit")} />
      </Card>
    </TwoColumns>
  );
}
