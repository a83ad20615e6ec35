import type { ReactElement } from "react";

import { FieldRow } from "@/components/forms/Field";
import { NumberListField } from "@/components/forms/list/NumberListField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Card } from "@/components/ui/Card";
import type { DraftSample } from "@/domain/tools/hypothesisTest/hypothesisTestDraft";
import type { HypothesisTestDraft } from "@/domain/tools/hypothesisTest/hypothesisTestSchemas";
import { TEST_DESCRIPTIONS } from "@/domain/tools/hypothesisTest/testKinds";

type SampleCardProps = DraftSample &
  Pick<ToolFormProps<HypothesisTestDraft>, "draft" | "bindField">;

function SampleFields({
  position,
  title,
  draft,
  bindField,
}: SampleCardProps): ReactElement {
  if (TEST_DESCRIPTIONS[draft.kind].isProportion) {
    return (
      <FieldRow
        fields={[
          {
            kind: "count",
            label: "Defective items",
            ...bindField(`${position}EventCount`),
          },
          {
            kind: "count",
            label: "Items checked",
            ...bindField(`${position}TrialCount`),
          },
        ]}
      />
    );
  }
  if (draft.entryMode === "values")
    return (
      <NumberListField label={title} {...bindField(`${position}Values`)} />
    );
  return (
    <FieldRow
      fields={[
        {
          kind: "count",
          label: "Count",
          ...bindField(`${position}SampleSize`),
        },
        { kind: "number", label: "Mean", ...bindField(`${position}Mean`) },
        {
          kind: "positive",
          label: "Std deviation",
          ...bindField(`${position}StandardDeviation`),
        },
      ]}
    />
  );
}

export function SampleCard(props: SampleCardProps): ReactElement {
  return (
    <Card title={props.title}>
      <SampleFields {...props} />
    </Card>
  );
}
