import { createContext } from "react";
import type { View } from "react-native";

/** What the keyboard bar does for the focused input. */
export interface FocusedInput {
  /** Absent where a negative value is meaningless. */
  toggleSign?: () => void;
  focusNext: () => void;
}

interface FormContextValue {
  setFocusedInput: (input: FocusedInput) => void;
  /** Registers an error message on screen, and returns the function that unregisters it. */
  registerErrorView: (view: View) => () => void;
  suggestLabel: (label: string) => void;
}

/** Null outside a calculator, as in a dialog. */
export const FormContext = createContext<FormContextValue | null>(null);
