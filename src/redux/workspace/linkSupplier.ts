import { findRecord, putRecords, type Workspace } from "./workspace";

/** Choosing a supplier on a task, budget line or incident links it to the event. */
export function linkSupplier(
  draft: Workspace,
  eventId: string,
  supplierId: string | undefined,
): void {
  const event = findRecord(draft, "events", eventId);
  if (event === undefined || supplierId === undefined || event.supplierIds.includes(supplierId))
    return;
  putRecords(draft, "events", [{ ...event, supplierIds: [...event.supplierIds, supplierId] }]);
}
