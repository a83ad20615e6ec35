import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";

import { FieldError } from "./FieldError";
import { Input, type InputProps } from "./Input";

const MIN_FIELD_WIDTH = 90;

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Column style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption">{hint}</AppText>
      )}
    </Column>
  );
}

interface FieldProps extends InputProps {
  hint?: string;
  error?: string;
}

export function Field({
  hint,
  error,
  ...inputProps
}: FieldProps): ReactElement {
  return (
    <FieldFrame label={inputProps.label} hint={hint} error={error}>
      <Input isInvalid={error !== undefined} {...inputProps} />
    </FieldFrame>
  );
}

/** Puts `fields` side by side, wrapping when they do not fit, with their errors at full width below. */
export function FieldRow({
  fields,
}: {
  fields: Omit<FieldProps, "hint">[];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={styles.frame}>
      <Row style={styles.row}>
        {fields.map(({ error, ...inputProps }) => (
          <Column
            key={inputProps.label}
            isFlexible
            style={{ minWidth: MIN_FIELD_WIDTH * fontScale }}
          >
            <Field isInvalid={error !== undefined} {...inputProps} />
          </Column>
        ))}
      </Row>
      {fields.map(({ label, error }) => (
        <FieldError key={label} message={error} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  row: { flexWrap: "wrap", alignItems: "flex-end" },
});
