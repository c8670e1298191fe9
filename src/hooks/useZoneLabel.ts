import { useTranslation } from "react-i18next";
import { toLocalDateTime, type Instant } from "../domain/time/zonedTime";
import { useFormatters } from "../i18n/LanguageProvider";
import { getTimeZoneName } from "../i18n/timeZoneNames";
import { useServices } from "./useServices";

/** The returned function gives "Paris time" when the device's clock reads otherwise at `instant`. */
export function useZoneLabel(): (instant: Instant, timeZone: string) => string | undefined {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { localization } = useServices();
  return (instant, timeZone) => {
    const deviceTimeZone = localization.getDeviceLocale().timeZone;
    const isSameClock =
      toLocalDateTime(instant, timeZone) === toLocalDateTime(instant, deviceTimeZone);
    return isSameClock
      ? undefined
      : t("common.zoneTime", { city: getTimeZoneName(timeZone, language) });
  };
}
