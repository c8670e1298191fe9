import Clock from "iconsax-react-nativejs/dist/cjs/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import type { AgencyEvent } from "../../domain/event/event";
import type { FieldProps } from "../../hooks/useForm";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useSortedCues } from "../cues/useSortedCues";

type Props = FieldProps<string | undefined> & { event: AgencyEvent };

/** Chooses an optional cue. Renders nothing for an event with no run-of-show. */
export function CueField({ event, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const cues = useSortedCues(event.id);
  if (cues.length === 0) return null;

  const options = cues.map(({ id, title, plannedAt }) => ({
    value: id,
    label: title,
    hint: formatDateTime(plannedAt, event.timeZone, "weekday"),
  }));
  return (
    <SelectField
      {...fieldProps}
      label={t("incidents.editor.cue")}
      icon={Clock}
      options={[{ value: undefined, label: t("common.none") }, ...options]}
    />
  );
}
