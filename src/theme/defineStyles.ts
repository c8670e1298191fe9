import { StyleSheet } from "react-native";
import { memoizeByReference } from "../domain/memoizeByReference";
import { useAppTheme } from "./appTheme";
import type { Palette } from "./palette";

/** Returns a hook for a style sheet that is built once for each palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((palette: Palette) =>
    StyleSheet.create(buildStyles(palette)),
  );
  return function useStyles() {
    return getStyles(useAppTheme().palette);
  };
}
