import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";

interface PasteBarProps {
  status: ReactNode;
  targetName: string;
  onPaste: () => void;
}

/** What a list or grid holds, beside its Paste button. */
export function PasteBar({
  status,
  targetName,
  onPaste,
}: PasteBarProps): ReactElement {
  return (
    <Row gap="md" style={styles.bar}>
      <Column isFlexible gap="xs">
        {typeof status === "string" ? (
          <AppText variant="caption">{status}</AppText>
        ) : (
          status
        )}
      </Column>
      <Button
        variant="link"
        icon={ClipboardPaste}
        label="Paste"
        accessibilityLabel={`Paste ${targetName}`}
        onPress={onPaste}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginVertical: -4 } });
