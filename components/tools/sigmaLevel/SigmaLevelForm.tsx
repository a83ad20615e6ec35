import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Field, FieldRow } from "@/components/forms/Field";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { KNOWN_VALUE_FIELDS } from "@/domain/tools/sigmaLevel/sigmaLevelDraft";
import type { SigmaLevelDraft } from "@/domain/tools/sigmaLevel/sigmaLevelSchemas";

const KIND_OPTIONS = [
  { value: "dpmo", label: "DPMO" },
  { value: "yieldPercent", label: "Yield" },
  { value: "sigmaLevel", label: "Sigma" },
  { value: "counts", label: "Counts" },
] as const;

const SHIFT_OPTIONS = [
  { value: true, label: "On" },
  { value: false, label: "Off" },
];

export function SigmaLevelForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<SigmaLevelDraft>): ReactElement {
  return (
    <TwoColumns>
      <Card title="What you know" action={sampleButton}>
        <SegmentedControl
          label="Known value"
          options={KIND_OPTIONS}
          value={draft.kind}
          onChange={(kind) => onChange({ kind })}
        />
        {draft.kind === "counts" ? (
          <>
            <FieldRow
              fields={[
                {
                  kind: "count",
                  label: "Defects",
                  ...bindField("defectCount"),
                },
                { kind: "count", label: "Units", ...bindField("unitCount") },
              ]}
            />
            <Field
              kind="count"
              label="Opportunities per unit"
              hint="The ways in which one unit can be defective."
              {...bindField("opportunitiesPerUnit")}
            />
          </>
        ) : (
          <Field
            key={draft.kind}
            kind={draft.kind === "sigmaLevel" ? "number" : "positive"}
            label={KNOWN_VALUE_FIELDS[draft.kind].label}
            {...bindField(draft.kind)}
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          label="1.5σ shift"
          hint="On matches most Six Sigma tables, where 6σ is 3.4 DPMO."
          options={SHIFT_OPTIONS}
          value={draft.hasSigmaShift}
          onChange={(hasSigmaShift) => onChange({ hasSigmaShift })}
        />
        {labelField}
      </Card>
    </TwoColumns>
  );
}
