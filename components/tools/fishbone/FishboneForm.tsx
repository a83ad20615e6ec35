import type { ReactElement } from "react";

import { Field } from "@/components/forms/Field";
import { FieldError } from "@/components/forms/FieldError";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { selectCauses } from "@/domain/tools/fishbone/calculateFishbone";
import {
  CATEGORIES,
  type FishboneDraft,
} from "@/domain/tools/fishbone/fishboneSchemas";

import { CategoryCard } from "./CategoryCard";

const FIRST_COLUMN_CATEGORY_COUNT = 2;

export function FishboneForm({
  draft,
  errors,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<FishboneDraft>): ReactElement {
  const cards = CATEGORIES.map((category) => (
    <CategoryCard
      key={category}
      category={category}
      causes={selectCauses(draft.causes, category)}
      errors={errors}
      onUpdate={(update) =>
        onChange(({ causes }) => ({
          causes: [
            ...causes.filter((cause) => cause.category !== category),
            ...update(selectCauses(causes, category)),
          ],
        }))
      }
    />
  ));
  return (
    <TwoColumns>
      <>
        <Card title="The problem" action={sampleButton}>
          <Field
            kind="sentence"
            label="Problem statement"
            placeholder="What is going wrong?"
            {...bindField("problem")}
          />
          {labelField}
          <FieldError message={errors.causes} />
        </Card>
        {cards.slice(0, FIRST_COLUMN_CATEGORY_COUNT)}
      </>
      {cards.slice(FIRST_COLUMN_CATEGORY_COUNT)}
    </TwoColumns>
  );
}
