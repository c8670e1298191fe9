import Global from "iconsax-react-nativejs/dist/cjs/Global";
import once from "lodash/once";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import moment from "moment-timezone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import { getTimeZoneCity } from "../../domain/time/zonedTime";
import type { FieldProps } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useRecords } from "../../redux/hooks";

/** The zones that belong to a country, which leaves out legacy aliases such as "EST5EDT". */
const listTimeZones = once(() =>
  sortBy(
    [...moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)), "UTC"],
    getTimeZoneCity,
  ),
);

/** Lists the device's zone first, then the zones of other events, then the rest by city. */
export function TimeZoneField(fieldProps: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const deviceTimeZone = useServices().localization.getDeviceLocale().timeZone;
  const usedTimeZones = useRecords("events").map(({ timeZone }) => timeZone);
  const options = uniq([deviceTimeZone, ...usedTimeZones, ...listTimeZones()]).map((timeZone) => ({
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    hint: timeZone === deviceTimeZone ? t("events.editor.deviceTimeZone") : timeZone,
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
