import type { AgencyEvent } from "../../domain/event/event";
import { parseInteger } from "../../domain/text/digits";
import { toEditedInstant, toLocalDateTime, type LocalDateTime } from "../../domain/time/zonedTime";
import type { Formatters } from "../../i18n/formatters";

export type EventFormValues = Pick<
  AgencyEvent,
  "name" | "timeZone" | "supplierIds" | "currency" | "status"
> & {
  startAt: LocalDateTime;
  endAt: LocalDateTime;
  clientId: string | undefined;
  venue: string;
  expectedGuests: string;
  notes: string;
};

export function toFormValues(event: AgencyEvent, { localizeDigits }: Formatters): EventFormValues {
  return {
    name: event.name,
    startAt: toLocalDateTime(event.startAt, event.timeZone),
    endAt: toLocalDateTime(event.endAt, event.timeZone),
    timeZone: event.timeZone,
    venue: event.venue ?? "",
    clientId: event.clientId,
    supplierIds: event.supplierIds,
    expectedGuests: localizeDigits(String(event.expectedGuests ?? "")),
    currency: event.currency,
    status: event.status,
    notes: event.notes ?? "",
  };
}

/** Returns `event` with the form's values, not yet validated. */
export function applyFormValues(event: AgencyEvent, values: EventFormValues): AgencyEvent {
  return {
    ...event,
    ...values,
    startAt: toEditedInstant(values.startAt, values.timeZone, event.startAt),
    endAt: toEditedInstant(values.endAt, values.timeZone, event.endAt),
    expectedGuests: parseInteger(values.expectedGuests),
  };
}
