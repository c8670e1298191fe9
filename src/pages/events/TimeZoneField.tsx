import Global from "iconsax-react-nativejs/dist/cjs/Global";
import memoize from "lodash/memoize";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import moment from "moment-timezone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import type { Language } from "../../domain/settings/language";
import { compareNames } from "../../domain/text/compareNames";
import { getTimeZoneCity } from "../../domain/time/zonedTime";
import type { FieldProps } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { getTimeZoneName, listTranslatedTimeZones } from "../../i18n/timeZoneNames";
import { useRecords } from "../../redux/hooks";

const listTimeZones = memoize((language: Language) => {
  const widelyUsedZones = listTranslatedTimeZones().sort((first, second) =>
    compareNames(getTimeZoneName(first, language), getTimeZoneName(second, language)),
  );
  // Listing by country leaves out legacy aliases such as "EST5EDT".
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...widelyUsedZones, ...sortBy(countryZones, getTimeZoneCity), "UTC"];
});

/** Lists the device's zone, the zones of other events, the widely used ones, then the rest. */
export function TimeZoneField(fieldProps: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const { language, joinFacts } = useFormatters();
  const deviceTimeZone = useServices().localization.getDeviceLocale().timeZone;
  const usedTimeZones = useRecords("events").map(({ timeZone }) => timeZone);
  const timeZones = uniq([deviceTimeZone, ...usedTimeZones, ...listTimeZones(language)]);
  const options = timeZones.map((timeZone) => ({
    value: timeZone,
    label: getTimeZoneName(timeZone, language),
    hint: joinFacts(timeZone, timeZone === deviceTimeZone && t("events.editor.deviceTimeZone")),
  }));
  return (
    <SelectField
      {...fieldProps}
      label={t("events.editor.timeZone")}
      icon={Global}
      options={options}
    />
  );
}
