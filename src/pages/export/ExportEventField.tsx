import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import orderBy from "lodash/orderBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import type { AgencyEvent } from "../../domain/event/event";
import type { FieldProps } from "../../hooks/useForm";
import { useFormatters } from "../../i18n/LanguageProvider";

type Props = FieldProps<string | undefined> & { events: readonly AgencyEvent[] };

/** Chooses one event, latest first. */
export function ExportEventField({ events, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const eventOptions = orderBy(events, "startAt", "desc").map((event) => ({
    value: event.id,
    label: event.name,
    hint: formatDate(event.startAt, event.timeZone, "dayMonthYear"),
  }));
  return (
    <SelectField
      {...fieldProps}
      label={t("csvExport.event")}
      icon={Calendar}
      options={eventOptions}
    />
  );
}
