import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import {
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Footer } from "@/components/ui/Screen";
import { MAX_READING_WIDTH, SPACING } from "@/config/theme/metrics";

import type { FocusedInput } from "./formContext";

interface FormFooterProps {
  focusedInput: FocusedInput | null;
  onReset: () => void;
  onCalculate: () => void;
}

/** Reset and Calculate. Above an open keyboard it becomes a bar with the keys that number pads lack. */
export function FormFooter({
  focusedInput,
  onReset,
  onCalculate,
}: FormFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView offset={{ opened: Math.max(0, bottom - SPACING.md) }}>
      <Footer maxWidth={MAX_READING_WIDTH}>
        {isKeyboardVisible && focusedInput ? (
          <Row>
            {focusedInput.toggleSign && (
              <Button
                variant="secondary"
                label="±"
                accessibilityLabel="Change sign"
                onPress={focusedInput.toggleSign}
              />
            )}
            <Button
              variant="secondary"
              label="Next"
              onPress={focusedInput.focusNext}
            />
            <Button
              variant="secondary"
              label="Done"
              onPress={Keyboard.dismiss}
            />
            <Button
              label="Calculate"
              onPress={onCalculate}
              style={flexStyles.fill}
            />
          </Row>
        ) : (
          <ButtonPair
            secondary={{ label: "Reset", onPress: onReset }}
            primary={{ label: "Calculate", onPress: onCalculate }}
          />
        )}
      </Footer>
    </KeyboardStickyView>
  );
}
