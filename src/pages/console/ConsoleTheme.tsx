import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { AppThemeProvider } from "../../theme/AppThemeProvider";

/** Keeps the console, and a screen that was opened over it, dark: its user stands in a dark room. */
export function ConsoleTheme({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isConsoleOpen] = useState(() =>
    navigation.getState()?.routes.some(({ name }) => name === "Console"),
  );
  if (!isConsoleOpen) return children;
  return (
    <AppThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </AppThemeProvider>
  );
}
