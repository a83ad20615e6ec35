import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";

import { AppText } from "./AppText";
import { Column, flexStyles } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface DisclosureProps {
  title: string;
  /** Mounted only while expanded. */
  children: ReactNode;
}

export function Disclosure({ title, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[flexStyles.row, styles.heading]}
      >
        <AppText
          variant={isExpanded ? "bodyStrong" : "body"}
          style={flexStyles.fill}
        >
          {title}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.md },
  content: { paddingBottom: SPACING.lg },
});
