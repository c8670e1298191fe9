import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findRunningCue } from "../../domain/cue/cueOrder";
import type { AgencyEvent } from "../../domain/event/event";
import {
  incidentDetailsSchema,
  type Incident,
  type IncidentSeverity,
  type IncidentStatus,
} from "../../domain/incident/incident";
import {
  toEditedInstant,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../../domain/time/zonedTime";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useAppStore } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";
import { useCachedPhotoCleanup, type IncidentPhoto } from "./useIncidentPhoto";
import { useSaveIncident } from "./useSaveIncident";

export type IncidentValues = {
  title: string;
  severity: IncidentSeverity;
  description: string;
  photo: IncidentPhoto | undefined;
  cueId: string | undefined;
  supplierId: string | undefined;
  occurredAt: LocalDateTime;
  status: IncidentStatus;
  resolution: string;
};

type Options = {
  event: AgencyEvent;
  incident?: Incident;
  isPreparingPhoto: boolean;
  onSaved: () => void;
};

export function useIncidentForm({
  event,
  incident,
  isPreparingPhoto,
  onSaved,
}: Options): Form<IncidentValues> {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const store = useAppStore();
  const [incidentId] = useState(() => incident?.id ?? createId());
  const saveIncident = useSaveIncident(event.id, incidentId);

  const [initialValues] = useState((): IncidentValues => {
    const runningCue = findRunningCue(getRecords(store.getState().workspace, "cues", event.id));
    return {
      title: incident?.title ?? "",
      severity: incident?.severity ?? "medium",
      description: incident?.description ?? "",
      photo: incident?.photoPath === undefined ? undefined : { fileName: incident.photoPath },
      cueId: incident ? incident.cueId : runningCue?.id,
      supplierId: incident?.supplierId,
      occurredAt: toLocalDateTime(incident?.occurredAt ?? clock.getNow(), event.timeZone),
      status: incident?.status ?? "open",
      resolution: incident?.resolution ?? "",
    };
  });

  /** Left unedited, the time of a new incident is that of its report. */
  function computeOccurredAt(localDateTime: LocalDateTime): Instant {
    if (localDateTime === initialValues.occurredAt) return incident?.occurredAt ?? clock.getNow();
    return toEditedInstant(localDateTime, event.timeZone, clock.getNow());
  }

  function isEditedToFuture(localDateTime: LocalDateTime): boolean {
    return (
      localDateTime !== initialValues.occurredAt &&
      computeOccurredAt(localDateTime) > clock.getNow()
    );
  }

  const form = useForm({
    initialValues,
    toInput: ({ photo, occurredAt, ...values }) => ({
      ...values,
      photoPath: photo?.fileName,
      occurredAt: computeOccurredAt(occurredAt),
    }),
    schema: incidentDetailsSchema,
    validate: ({ occurredAt }) => ({
      photo: isPreparingPhoto ? t("incidents.photo.notReady") : undefined,
      occurredAt: isEditedToFuture(occurredAt) ? t("incidents.editor.futureTime") : undefined,
    }),
    onSubmit: (details, { photo }) => saveIncident(details, photo),
    onSaved,
  });
  useCachedPhotoCleanup(form.values.photo);
  return form;
}
