import type { PayloadAction } from "@reduxjs/toolkit";
import type { Contact } from "../../domain/contact/contact";
import { isContactLinked, listBlockingEvents } from "../../domain/contact/contactLinks";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, getRecords, putRecords, removeRecords } from "../workspace/workspace";

export const contactsSlice = createWorkspaceSlice("contacts", {
  saveContact(draft, { payload: contact }: PayloadAction<Contact>) {
    putRecords(draft, "contacts", [contact]);
  },

  /** Does nothing while an event that is not archived links the contact. */
  deleteContact(draft, { payload }: PayloadAction<{ contactId: string; now: Instant }>) {
    const { contactId, now } = payload;
    const contact = findRecord(draft, "contacts", contactId);
    const events = getRecords(draft, "events").filter((event) => isContactLinked(event, contactId));
    if (contact === undefined || listBlockingEvents(events).length > 0) return;

    for (const type of ["tasks", "budgetLines", "incidents"] as const) {
      const records = events
        .flatMap((event) => getRecords(draft, type, event.id))
        .filter(({ supplierId }) => supplierId === contactId)
        .map((record) => ({ ...record, supplierId: undefined }));
      putRecords(draft, type, records);
    }
    const unlinkedEvents = events.map((event) => ({
      ...event,
      clientId: event.clientId === contactId ? undefined : event.clientId,
      supplierIds: event.supplierIds.filter((id) => id !== contactId),
      updatedAt: now,
    }));
    putRecords(draft, "events", unlinkedEvents);
    removeRecords(draft, "contacts", [contact]);
  },
});

export const { saveContact, deleteContact } = contactsSlice.actions;
