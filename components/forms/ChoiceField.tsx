import type { ReactElement } from "react";

import {
  SegmentedControl,
  type ChoiceProps,
} from "@/components/ui/SegmentedControl";

import { FieldFrame } from "./Field";

export function ChoiceField<Value>({
  hint,
  ...choiceProps
}: ChoiceProps<Value> & { hint?: string }): ReactElement {
  return (
    <FieldFrame label={choiceProps.label} hint={hint}>
      <SegmentedControl {...choiceProps} />
    </FieldFrame>
  );
}
