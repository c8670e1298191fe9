import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ToastHost } from "./components/toast/ToastHost";
import { TouchShieldProvider } from "./components/TouchShield";
import type { Services } from "./domain/ports/services";
import { ServicesContext } from "./hooks/useServices";
import { LanguageProvider } from "./i18n/LanguageProvider";
import { createAppStore } from "./redux/store";
import { AppNavigation } from "./routes/AppNavigation";
import { useAppTheme } from "./theme/appTheme";
import { AppThemeProvider } from "./theme/AppThemeProvider";

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <LanguageProvider>
                <AppThemeProvider>
                  <ThemedStatusBar />
                  <TouchShieldProvider>
                    <AppNavigation />
                    <ToastHost />
                  </TouchShieldProvider>
                </AppThemeProvider>
              </LanguageProvider>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useAppTheme().dark ? "light" : "dark"} />;
}
