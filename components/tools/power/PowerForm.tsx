import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Field } from "@/components/forms/Field";
import { AlphaField, PercentField } from "@/components/forms/PercentField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import type { PowerDraft } from "@/domain/tools/power/powerSchemas";

const KIND_OPTIONS = [
  { value: "solveSampleSize", label: "Sample size" },
  { value: "solvePower", label: "Power" },
] as const;

const POWER_PRESETS = ["80", "90", "95"];

export function PowerForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<PowerDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="Two groups" action={sampleButton}>
        <Field
          kind="number"
          label="Difference to detect"
          hint="The effect size: the smallest gap between the averages that matters."
          {...bindField("meanDifference")}
        />
        <Field
          kind="positive"
          label="Standard deviation σ"
          hint="Within one group, in the same unit."
          {...bindField("standardDeviation")}
        />
        <AlphaField {...bindField("alphaPercent")} />
      </Card>
      <Card>
        <ChoiceField
          label="Solve for"
          options={KIND_OPTIONS}
          value={draft.kind}
          onChange={(kind) => onChange({ kind })}
        />
        {draft.kind === "solveSampleSize" ? (
          <PercentField
            label="Power you need (%)"
            hint="The chance of finding the difference."
            presets={POWER_PRESETS}
            {...bindField("powerPercent")}
          />
        ) : (
          <Field
            kind="count"
            label="Parts in each group"
            {...bindField("sampleSize")}
          />
        )}
        {labelField}
        <UnitField {...bindField("unit")} />
      </Card>
    </TwoColumns>
  );
}
