import { useContext, useState, type ReactElement, type Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import useLatestCallback from "use-latest-callback";

import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/config/theme/metrics";
import { TEXT_VARIANTS } from "@/config/theme/typography";
import { createThemedStyles, useColors } from "@/hooks/useColors";

import { FormContext } from "./formContext";

const NUMBER_PROPS: TextInputProps = {
  autoCorrect: false,
  autoComplete: "off",
  // Android selects on the first layout after focus, which can come mid-entry and overwrite digits.
  selectTextOnFocus: Platform.OS === "ios",
  // On iOS a return key type adds a second toolbar above a number pad.
  returnKeyType: Platform.select({ android: "next" }),
};

const KEYBOARD_PROPS = {
  text: { autoCapitalize: "sentences", returnKeyType: "next" },
  // Wraps as it grows; the return key still moves on.
  sentence: {
    autoCapitalize: "sentences",
    returnKeyType: "next",
    multiline: true,
    scrollEnabled: false,
  },
  // "numeric" is signed on Android, where "decimal-pad" is not.
  number: { ...NUMBER_PROPS, keyboardType: "numeric" },
  positive: { ...NUMBER_PROPS, keyboardType: "decimal-pad" },
  count: { ...NUMBER_PROPS, keyboardType: "number-pad" },
  list: {
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
    multiline: true,
    submitBehavior: "newline",
    keyboardType: Platform.select({ ios: "numbers-and-punctuation" }),
  },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  kind: keyof typeof KEYBOARD_PROPS;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
  /** Runs for the return key and the keyboard bar's Next. Defaults to focusing the next input. */
  onNext?: () => void;
}

function focusNextInput(): void {
  KeyboardController.setFocusTo("next");
}

function negateText(text: string): string {
  const trimmedText = text.trim();
  return /^[-−]/.test(trimmedText)
    ? trimmedText.slice(1)
    : `-${trimmedText.replace(/^\+/, "")}`;
}

export function Input({
  label,
  kind,
  isInvalid = false,
  onNext = focusNextInput,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const form = useContext(FormContext);
  const [isFocused, setIsFocused] = useState(false);
  const focusNext = useLatestCallback(onNext);
  const toggleSign = useLatestCallback(() =>
    inputProps.onChangeText(negateText(inputProps.value)),
  );

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      disableFullscreenUI
      submitBehavior="submit"
      onSubmitEditing={kind === "list" ? undefined : () => onNext()}
      {...KEYBOARD_PROPS[kind]}
      {...inputProps}
      onFocus={() => {
        setIsFocused(true);
        form?.setFocusedInput({
          focusNext,
          toggleSign: kind === "number" ? toggleSign : undefined,
        });
      }}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        "keyboardType" in KEYBOARD_PROPS[kind] && styles.numeric,
        kind === "sentence" && styles.sentence,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TEXT_VARIANTS.input,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: colors.textStrong,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
  // iOS aligns multiline text to the top; this centres a single line.
  sentence: { paddingTop: 13, textAlignVertical: "top" },
  numeric: { fontVariant: ["tabular-nums"] },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
