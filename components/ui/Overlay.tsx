import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/config/theme/metrics";
import { useColors } from "@/hooks/useColors";

import { flexStyles } from "./Flex";

interface OverlayProps {
  position: "center" | "flex-end";
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The modal behind sheets and dialogs. The backdrop and Android's back button close it. */
export function Overlay({
  position,
  onShow,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          flexStyles.fill,
          styles.container,
          { justifyContent: position, paddingTop: top + SPACING.sm },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", pointerEvents: "box-none" },
});
