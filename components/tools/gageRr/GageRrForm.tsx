import type { ReactElement } from "react";

import { Field } from "@/components/forms/Field";
import { StepperField } from "@/components/forms/StepperField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import {
  MAX_STUDY_SIZE,
  MIN_STUDY_SIZE,
  type GageRrDraft,
} from "@/domain/tools/gageRr/gageRrSchemas";

import { ReadingsCard } from "./ReadingsCard";

const SIZE_FIELDS = [
  { name: "partCount", label: "Parts", hint: "From the whole range" },
  { name: "operatorCount", label: "Operators", hint: "Who use this gauge" },
  { name: "trialCount", label: "Trials", hint: "Repeats of each part" },
] as const;

export function GageRrForm(props: ToolFormProps<GageRrDraft>): ReactElement {
  const { draft, onChange, bindField, sampleButton, labelField } = props;
  return (
    <TwoColumns>
      <Card title="The study" action={sampleButton}>
        {SIZE_FIELDS.map(({ name, label, hint }) => (
          <StepperField
            key={name}
            label={label}
            hint={hint}
            value={draft[name]}
            minimum={MIN_STUDY_SIZE}
            maximum={MAX_STUDY_SIZE[name]}
            onChange={(count) => onChange({ [name]: count })}
          />
        ))}
        <Field
          kind="positive"
          label="Tolerance (optional)"
          placeholder="USL − LSL"
          {...bindField("tolerance")}
        />
      </Card>
      <>
        <ReadingsCard {...props} />
        <Card>
          {labelField}
          <UnitField {...bindField("unit")} />
        </Card>
      </>
    </TwoColumns>
  );
}
