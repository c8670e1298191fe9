import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createDraftEvent } from "../../domain/event/createDraftEvent";
import { exceedsAmountLimit } from "../../domain/event/currencyChange";
import {
  EVENT_STATUSES,
  eventSchema,
  type AgencyEvent,
  type EventStatus,
} from "../../domain/event/event";
import {
  getStatusAfterLive,
  listInitialStatuses,
  listStatusTransitions,
} from "../../domain/event/eventStatus";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form, type FormErrors } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords, useSettings, useWorkspace } from "../../redux/hooks";
import { selectHasRunningCue } from "../../redux/selectors/eventSelectors";
import { addEvent, updateEvent } from "../../redux/slices/eventsSlice";
import { useSyncNotifications } from "../reminders/useSyncNotifications";
import { applyFormValues, toFormValues, type EventFormValues } from "./eventFormValues";
import { useReviewEdit } from "./useReviewEdit";

type Options = {
  /** Undefined for a new event. */
  event: AgencyEvent | undefined;
  /** The client that a new event starts with. */
  clientId: string | undefined;
  onSaved: (event: AgencyEvent) => void;
};

type EventForm = { form: Form<EventFormValues>; statuses: EventStatus[] };

export function useEventForm({ event, clientId, onSaved }: Options): EventForm {
  const { t } = useTranslation();
  const { clock, createId, localization } = useServices();
  const formatters = useFormatters();
  const { currency } = useSettings();
  const now = useNow();
  const commit = useCommit();
  const reviewEdit = useReviewEdit();
  const syncNotifications = useSyncNotifications();
  const [original] = useState(() => {
    const { timeZone } = localization.getDeviceLocale();
    return event ?? createDraftEvent({ id: createId(), timeZone, currency, clientId }, now);
  });
  const budgetLines = useRecords("budgetLines", original.id);
  const hasRunningCue = useWorkspace((workspace) => selectHasRunningCue(workspace, original.id));

  function validateValues(values: EventFormValues): FormErrors<EventFormValues> {
    const errors: FormErrors<EventFormValues> = {};
    if (getStatusAfterLive(applyFormValues(original, values), hasRunningCue, now) !== undefined) {
      errors.status = t("events.editor.liveOutsideDay");
    }
    if (exceedsAmountLimit(budgetLines, { from: original.currency, to: values.currency })) {
      errors.currency = t("events.editor.amountTooLarge");
    }
    return errors;
  }

  async function saveEvent(next: AgencyEvent): Promise<boolean> {
    if (event === undefined) return (await commit(addEvent(next))) !== null;

    const choice = await reviewEdit({ previous: original, next, now: clock.getNow() });
    if (choice === undefined) return false;
    const fields = pickBy(
      next,
      (value, name) => !isEqual(value, original[name as keyof AgencyEvent]),
    );
    const action = updateEvent({ eventId: next.id, fields, ...choice, now: clock.getNow() });
    if ((await commit(action)) === null) return false;
    await syncNotifications();
    return true;
  }

  const form = useForm({
    initialValues: toFormValues(original, formatters),
    toInput: (values) => applyFormValues(original, values),
    schema: eventSchema,
    validate: validateValues,
    onSubmit: saveEvent,
    onSaved,
  });

  const edited = applyFormValues(original, form.values);
  const allowedStatuses = event
    ? [original.status, ...listStatusTransitions({ ...edited, status: original.status }, now)]
    : listInitialStatuses(edited, now);
  const statuses = EVENT_STATUSES.filter(
    (status) => status === edited.status || allowedStatuses.includes(status),
  );
  return { form, statuses };
}
