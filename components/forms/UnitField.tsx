import type { ReactElement } from "react";

import { MAX_UNIT_LENGTH } from "@/domain/limits";

import { Field } from "./Field";
import type { FieldBinding } from "./toolForm";

export function UnitField(binding: FieldBinding): ReactElement {
  return (
    <Field
      {...binding}
      kind="text"
      label="Unit (optional)"
      placeholder="mm, g, °C…"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_UNIT_LENGTH}
    />
  );
}
