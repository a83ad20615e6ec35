import type { ReactElement } from "react";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { Field } from "@/components/forms/Field";
import { AlphaField } from "@/components/forms/PercentField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { OptionCard } from "@/components/ui/OptionCard";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { capitalize } from "@/domain/formatting/phrases";
import {
  ALTERNATIVE_LABELS,
  listDraftSamples,
} from "@/domain/tools/hypothesisTest/hypothesisTestDraft";
import {
  ALTERNATIVES,
  TEST_KINDS,
  type HypothesisTestDraft,
} from "@/domain/tools/hypothesisTest/hypothesisTestSchemas";
import { TEST_DESCRIPTIONS } from "@/domain/tools/hypothesisTest/testKinds";

import { SampleCard } from "./SampleCard";

const ENTRY_OPTIONS = [
  { value: "values", label: "The values" },
  { value: "summary", label: "Summary figures" },
] as const;

const ALTERNATIVE_OPTIONS = ALTERNATIVES.map((value) => ({
  value,
  label: capitalize(ALTERNATIVE_LABELS[value]),
}));

export function HypothesisTestForm({
  draft,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<HypothesisTestDraft>): ReactElement {
  const { subject, isProportion, nullField } = TEST_DESCRIPTIONS[draft.kind];
  return (
    <TwoColumns>
      <Card title="Your question" action={sampleButton}>
        <Column gap="sm" role="radiogroup" aria-label="Test type">
          {TEST_KINDS.map((kind) => (
            <OptionCard
              key={kind}
              title={TEST_DESCRIPTIONS[kind].name}
              detail={TEST_DESCRIPTIONS[kind].purpose}
              isSelected={kind === draft.kind}
              onPress={() => onChange({ kind })}
            />
          ))}
        </Column>
        {!isProportion && (
          <ChoiceField
            label="You have"
            options={ENTRY_OPTIONS}
            value={draft.entryMode}
            onChange={(entryMode) => onChange({ entryMode })}
          />
        )}
      </Card>
      <>
        {listDraftSamples(draft).map((sample) => (
          <SampleCard
            key={sample.position}
            {...sample}
            draft={draft}
            bindField={bindField}
          />
        ))}
        <Card>
          {nullField && (
            <Field
              kind={isProportion ? "positive" : "number"}
              label={nullField.label}
              {...bindField(nullField.name)}
            />
          )}
          <ChoiceField
            label={`Test whether ${subject} is`}
            options={ALTERNATIVE_OPTIONS}
            value={draft.alternative}
            onChange={(alternative) => onChange({ alternative })}
          />
          <AlphaField {...bindField("alphaPercent")} />
          {labelField}
          {!isProportion && <UnitField {...bindField("unit")} />}
        </Card>
      </>
    </TwoColumns>
  );
}
