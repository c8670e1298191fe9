import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../../components/form/Field";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { SegmentedControl } from "../../components/SegmentedControl";
import { INCIDENT_STATUSES, type Incident } from "../../domain/incident/incident";
import type { Form } from "../../hooks/useForm";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { IncidentValues } from "./useIncidentForm";

type Props = { form: Form<IncidentValues>; incident?: Incident; timeZone: string };

/** Any status can follow any other. Reopening keeps the resolution note. */
export function StatusSection({ form, incident, timeZone }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, resolution } = form.values;
  const isResolved = status === "resolved";
  const resolvedAt = isResolved ? incident?.resolvedAt : undefined;
  const label = t("incidents.editor.status");

  return (
    <FormSection>
      <Field
        label={label}
        hint={
          resolvedAt &&
          t("incidents.editor.resolvedAt", { time: formatDateTime(resolvedAt, timeZone) })
        }
      >
        <SegmentedControl
          {...form.getFieldProps("status")}
          label={label}
          options={INCIDENT_STATUSES.map((value) => ({
            value,
            label: t(`incidents.status.${value}`),
          }))}
        />
      </Field>
      {(isResolved || resolution !== "" || incident?.resolution !== undefined) && (
        <TextField
          {...form.getFieldProps("resolution")}
          kind="notes"
          label={t("incidents.editor.resolution")}
          placeholder={t("incidents.editor.resolutionPlaceholder")}
        />
      )}
    </FormSection>
  );
}
