import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";

interface StepperFieldProps {
  label: string;
  hint: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepperField({
  label,
  hint,
  value,
  minimum,
  maximum,
  onChange,
}: StepperFieldProps): ReactElement {
  const name = label.toLowerCase();
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </Column>
      <IconButton
        variant="filled"
        icon={Minus}
        label={`Decrease ${name}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="title"
        align="center"
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        variant="filled"
        icon={Plus}
        label={`Increase ${name}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 24 } });
