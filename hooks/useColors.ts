import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/config/theme/colors";

/** One subscription to the system scheme, at the root, serves every component. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds a style sheet once for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
