import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { ButtonPair } from "./ButtonPair";
import { FadeIn } from "./FadeIn";
import { Overlay } from "./Overlay";

interface DialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay position="center" onClose={props.onCancel}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

/** For a dialog that follows a sheet in the same Overlay. */
export function DialogPanel({
  title,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <FadeIn style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText variant="verdict" role="heading">
          {title}
        </AppText>
        {children}
        <ButtonPair
          secondary={{ label: "Cancel", onPress: onCancel }}
          primary={{
            variant: isDestructive ? "danger" : "primary",
            label: confirmLabel,
            isDisabled: isConfirmDisabled,
            onPress: onConfirm,
          }}
        />
      </ScrollView>
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: "90%",
    maxWidth: 420,
    marginBottom: SPACING.sm,
    backgroundColor: colors.card,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
