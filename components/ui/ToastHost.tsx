import { useEffect, type ReactElement } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/config/theme/metrics";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppStore } from "@/hooks/useAppContext";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { FadeIn } from "./FadeIn";
import { Touchable } from "./Touchable";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 10_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useAppStore("toast", (state) => state.toast);
  const dismissToast = useAppStore("toast", (state) => state.dismissToast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(
      () => dismissToast(toast),
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  const { message, onUndo } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <FadeIn style={styles.toast}>
        <AppText
          variant="label"
          color="onBrand"
          numberOfLines={3}
          style={styles.message}
        >
          {message}
        </AppText>
        {onUndo && (
          <Touchable
            label="Undo"
            onPress={() => {
              dismissToast(toast);
              onUndo();
            }}
            style={styles.undo}
          >
            <AppText variant="control" color="toastAction">
              Undo
            </AppText>
          </Touchable>
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    backgroundColor: colors.toast,
    borderRadius: RADIUS.control,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  undo: { justifyContent: "center", paddingHorizontal: SPACING.lg },
}));
