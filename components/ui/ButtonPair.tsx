import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";

import { Button, type ButtonProps } from "./Button";
import { flexStyles, Row } from "./Flex";

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

export function ButtonPair({
  secondary,
  primary,
}: ButtonPairProps): ReactElement {
  return (
    <Row gap="md">
      <Button variant="secondary" style={styles.secondary} {...secondary} />
      <Button style={flexStyles.fill} {...primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { paddingHorizontal: SPACING.xl },
});
