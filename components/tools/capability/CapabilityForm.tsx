import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { NumberListField } from "@/components/forms/list/NumberListField";
import { StepperField } from "@/components/forms/StepperField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { formatQuantity } from "@/domain/formatting/phrases";
import { parseListField } from "@/domain/parsing/parseListField";
import { MAX_SUBGROUP_SIZE } from "@/domain/statistics/controlChartConstants";
import { INDEX_DECIMALS } from "@/domain/tools/capability/bands";
import {
  REQUIRED_INDICES,
  type CapabilityDraft,
  type PrimaryIndexName,
} from "@/domain/tools/capability/capabilitySchemas";
import { INDEX_LABELS } from "@/domain/tools/capability/labels";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

interface CapabilityFormProps extends ToolFormProps<CapabilityDraft> {
  primaryIndexName?: PrimaryIndexName;
}

function describeSubgroups(valueCount: number, subgroupSize: number): string {
  if (subgroupSize === 1) return "Single readings";
  if (valueCount < subgroupSize)
    return `${subgroupSize} parts measured at a time`;
  const remainder = valueCount % subgroupSize;
  const subgroups = formatQuantity(
    Math.floor(valueCount / subgroupSize),
    "subgroup",
  );
  return `${subgroups} of ${subgroupSize}${remainder > 0 ? `, ${remainder} left over` : ""}`;
}

export function CapabilityForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
  primaryIndexName = "cpk",
}: CapabilityFormProps): ReactElement {
  const formatter = useNumberFormatter();
  const list = parseListField(draft.values, formatter.decimalMark);
  const changeSubgroupSize = (subgroupSize: number): void =>
    onChange({ subgroupSize });
  return (
    <TwoColumns>
      <Card
        title="Measurements"
        subtitle="In the order the parts were made."
        action={sampleButton}
      >
        <NumberListField
          label="Measurements"
          subgrouping={{
            size: draft.subgroupSize,
            onChangeSize: changeSubgroupSize,
          }}
          {...bindField("values")}
        />
      </Card>
      <>
        <Card
          title="Specification"
          subtitle="One limit is enough. The target is optional."
        >
          <FieldRow
            fields={[
              {
                kind: "number",
                label: "Lower (LSL)",
                ...bindField("lowerSpecLimit"),
              },
              { kind: "number", label: "Target", ...bindField("target") },
              {
                kind: "number",
                label: "Upper (USL)",
                ...bindField("upperSpecLimit"),
              },
            ]}
          />
        </Card>
        <Card>
          <StepperField
            label="Subgroup size"
            hint={describeSubgroups(
              list.status === "ok" ? list.value.length : 0,
              draft.subgroupSize,
            )}
            value={draft.subgroupSize}
            minimum={1}
            maximum={MAX_SUBGROUP_SIZE}
            onChange={changeSubgroupSize}
          />
          <ChoiceField
            label={`${INDEX_LABELS[primaryIndexName]} you need`}
            options={REQUIRED_INDICES.map((value) => ({
              value,
              label: formatter.formatFixed(value, INDEX_DECIMALS),
            }))}
            value={draft.requiredIndex}
            onChange={(requiredIndex) => onChange({ requiredIndex })}
          />
          {labelField}
          <UnitField {...bindField("unit")} />
        </Card>
      </>
    </TwoColumns>
  );
}
