import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { hide } from "expo-splash-screen";
import uniqueId from "lodash/uniqueId";
import { AppState, Platform } from "react-native";
import type { System } from "../domain/ports/system";

const ANDROID_12_API_LEVEL = 31;

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createSystem(): System {
  const hasExactAlarmSetting =
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    openUrl: async (url) => void (await openURL(url)),
    openAppSettings: () => openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
    keepScreenAwake() {
      const tag = uniqueId("cuebook");
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => hide(),
  };
}
