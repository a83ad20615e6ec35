import type { ReactElement } from "react";

import { NumberListField } from "@/components/forms/list/NumberListField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import type { ImrDraft } from "@/domain/tools/imr/imrSchemas";

export function ImrForm({
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<ImrDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card
        title="Measurements"
        subtitle="At least 3, in the order they were taken."
        action={sampleButton}
      >
        <NumberListField label="Measurements" {...bindField("values")} />
      </Card>
      <Card>
        {labelField}
        <UnitField {...bindField("unit")} />
      </Card>
    </TwoColumns>
  );
}
