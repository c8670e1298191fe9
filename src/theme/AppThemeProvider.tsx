import { useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import type { Appearance } from "../domain/settings/settings";
import { useWorkspace } from "../redux/hooks";
import { createAppTheme } from "./appTheme";

type Props = {
  /** Overrides the user's setting for this subtree. */
  appearance?: Appearance;
  children: ReactNode;
};

export function AppThemeProvider({ appearance: override, children }: Props): ReactNode {
  const language = useWorkspace(({ settings }) => settings.language);
  const appearance = useWorkspace(({ settings }) => override ?? settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = useMemo(() => createAppTheme(isDark, language), [isDark, language]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
