import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { FieldFrame } from "./Field";
import { Input } from "./Input";
import type { FieldBinding } from "./toolForm";

const ALPHA_PRESETS = ["1", "5", "10"];

interface PercentFieldProps extends FieldBinding {
  label: string;
  hint: string;
  presets: string[];
}

/** A percentage: the usual values take one tap, and any other can be typed. */
export function PercentField({
  label,
  hint,
  presets,
  value,
  error,
  onChangeText,
}: PercentFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        <Input
          kind="positive"
          label={label}
          value={value}
          isInvalid={error !== undefined}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Column style={styles.presets}>
          <SegmentedControl
            label={`Usual values of ${label}`}
            options={presets.map((preset) => ({
              value: preset,
              label: `${preset}%`,
            }))}
            value={value}
            onChange={onChangeText}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}

export function AlphaField(binding: FieldBinding): ReactElement {
  return (
    <PercentField
      {...binding}
      label="Significance level α (%)"
      hint="The risk you take of a false alarm."
      presets={ALPHA_PRESETS}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1 }, presets: { flex: 4 } });
