import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteButton } from "../../components/DeleteButton";
import { useDialogs } from "../../components/dialog/useDialogs";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import type { AgencyEvent } from "../../domain/event/event";
import type { Incident } from "../../domain/incident/incident";
import { useCloseScreen, useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { deleteIncident } from "../../redux/slices/incidentsSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { SupplierField } from "../contacts/SupplierField";
import { CueField } from "./CueField";
import { PhotoField } from "./PhotoField";
import { SeverityField } from "./SeverityField";
import { StatusSection } from "./StatusSection";
import { useIncidentForm } from "./useIncidentForm";
import { usePhotoPreparation } from "./useIncidentPhoto";

export function IncidentEditorScreen({ route }: StackScreenProps<"IncidentEditor">): ReactNode {
  const { eventId, incidentId } = route.params;
  const event = useRecord("events", eventId);
  const incident = useRecord("incidents", incidentId, eventId);
  const isMissing = event === undefined || (incidentId !== undefined && incident === undefined);
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <IncidentEditor event={event} incident={incident} />;
}

function IncidentEditor({
  event,
  incident,
}: {
  event: AgencyEvent;
  incident?: Incident;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const closeScreen = useCloseScreen();
  const photoPreparation = usePhotoPreparation();
  const form = useIncidentForm({
    event,
    incident,
    isPreparingPhoto: photoPreparation.isPreparing,
    onSaved: closeScreen,
  });
  const { timeZone } = event;
  // A saved incident is opened to change its status; a new one starts with what happened.
  const statusSection = <StatusSection form={form} incident={incident} timeZone={timeZone} />;

  return (
    <FormScreen
      form={form}
      title={t(incident ? "incidents.editor.edit" : "incidents.editor.new")}
      subtitle={
        incident
          ? t("incidents.editor.reportedAt", {
              time: formatDateTime(incident.reportedAt, timeZone),
            })
          : event.name
      }
      submitLabel={t("incidents.editor.save")}
      headerActions={incident && <DeleteIncidentButton incident={incident} />}
    >
      {incident && statusSection}
      <FormSection>
        <TextField
          {...form.getFieldProps("title")}
          label={t("incidents.editor.title")}
          placeholder={t("incidents.editor.titlePlaceholder")}
          autoFocus={!incident}
        />
        <SeverityField {...form.getFieldProps("severity")} />
        <PhotoField
          {...form.getFieldProps("photo")}
          {...photoPreparation}
          caption={form.values.title.trim() || t("incidents.photo.label")}
        />
        <TextField
          {...form.getFieldProps("description")}
          kind="notes"
          label={t("incidents.editor.description")}
        />
      </FormSection>
      <FormSection title={t("incidents.editor.context")}>
        <CueField {...form.getFieldProps("cueId")} event={event} />
        <SupplierField {...form.getFieldProps("supplierId")} eventId={event.id} />
        <DateTimeField
          {...form.getFieldProps("occurredAt")}
          label={t("incidents.editor.occurredAt")}
          hint={getZoneLabel(incident?.occurredAt ?? event.startAt, timeZone)}
        />
      </FormSection>
      {!incident && statusSection}
    </FormScreen>
  );
}

/** Requires a confirmation and offers no Undo, because the photo is deleted with the record. */
function DeleteIncidentButton({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("incidents.delete.title"),
      message: t("incidents.delete.message", { title: incident.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commit(deleteIncident({ eventId: incident.eventId, incidentId: incident.id }));
  }

  return <DeleteButton label={t("incidents.delete.action")} onPress={confirmDeletion} />;
}
