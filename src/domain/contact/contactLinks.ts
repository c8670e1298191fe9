import type { AgencyEvent } from "../event/event";

export function isContactLinked(event: AgencyEvent, contactId: string): boolean {
  return event.clientId === contactId || event.supplierIds.includes(contactId);
}

/** A contact cannot be deleted while an event that is not archived links it. */
export function listBlockingEvents(linkedEvents: readonly AgencyEvent[]): AgencyEvent[] {
  return linkedEvents.filter(({ status }) => status !== "archived");
}
