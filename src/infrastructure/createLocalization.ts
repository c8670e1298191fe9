import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, I18nManager } from "react-native";
import type { DeviceLocale, Localization } from "../domain/ports/localization";
import { isRightToLeft } from "../domain/settings/language";
import { isTimeZone } from "../domain/time/zonedTime";

/** Present from a restart for a new direction until that direction is in effect. */
const RESTART_MARKER_KEY = "cuebook:directionRestart";

// Hermes caches the time zone, so it comes from expo-localization.
function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    languageTag,
    regionCode: regionCode ?? undefined,
    currencyCode: currencyCode ?? undefined,
    timeZone: timeZone !== null && isTimeZone(timeZone) ? timeZone : "UTC",
  };
}

export function createLocalization(): Localization {
  // Rows read the locale as they render, so the native call is made only when it can have changed.
  let deviceLocale = readDeviceLocale();
  AppState.addEventListener("change", () => {
    deviceLocale = readDeviceLocale();
  });

  return {
    getDeviceLocale: () => deviceLocale,

    async applyDirection(language) {
      const isRtl = isRightToLeft(language);
      // Without allowRTL(false), English stays mirrored on an Arabic phone.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(RESTART_MARKER_KEY);

      // Expo Go resets both flags at launch, so a second restart would start a loop.
      if ((await AsyncStorage.getItem(RESTART_MARKER_KEY)) !== null) return;
      await AsyncStorage.setItem(RESTART_MARKER_KEY, language);
      await reloadAppAsync("layout direction changed");
    },
  };
}
