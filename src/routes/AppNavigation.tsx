import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { I18nManager } from "react-native";
import { DialogProvider } from "../components/dialog/DialogProvider";
import { ErrorBoundary } from "../pages/launch/ErrorBoundary";
import { LaunchGate } from "../pages/launch/LaunchGate";
import { NotificationBridge } from "../pages/reminders/NotificationBridge";
import { useAppTheme } from "../theme/appTheme";
import { navigationRef } from "./navigationRef";
import { RootNavigator } from "./RootNavigator";

export function AppNavigation(): ReactNode {
  const { dark: isDark, palette } = useAppTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary: palette.accent, background: palette.background };
  // Sheets render in DialogProvider's portal host, which is inside the container so that they can navigate.
  return (
    <ErrorBoundary>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...baseTheme, colors }}
        direction={I18nManager.isRTL ? "rtl" : "ltr"}
        documentTitle={{ enabled: false }}
      >
        <DialogProvider>
          <LaunchGate>
            <RootNavigator />
            <NotificationBridge />
          </LaunchGate>
        </DialogProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
