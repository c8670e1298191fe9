import { useTranslation } from "react-i18next";
import { getTimeZoneCity, toLocalDateTime, type Instant } from "../domain/time/zonedTime";
import { useServices } from "./useServices";

/** The returned function gives "Paris time" when the device's clock reads otherwise at `instant`. */
export function useZoneLabel(): (instant: Instant, timeZone: string) => string | undefined {
  const { t } = useTranslation();
  const { localization } = useServices();
  return (instant, timeZone) => {
    const deviceTimeZone = localization.getDeviceLocale().timeZone;
    const isSameClock =
      toLocalDateTime(instant, timeZone) === toLocalDateTime(instant, deviceTimeZone);
    return isSameClock ? undefined : t("common.zoneTime", { city: getTimeZoneCity(timeZone) });
  };
}
