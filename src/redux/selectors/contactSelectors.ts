import { createSelector } from "@reduxjs/toolkit";
import orderBy from "lodash/orderBy";
import type { Contact, ContactKind } from "../../domain/contact/contact";
import { isContactLinked } from "../../domain/contact/contactLinks";
import { computeContactTotals, type CurrencyTotals } from "../../domain/contact/contactTotals";
import type { AgencyEvent } from "../../domain/event/event";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { compareNames } from "../../domain/text/compareNames";
import { getRecords, type Workspace } from "../workspace/workspace";

const sortByKind = memoizeByReference((contacts: readonly Contact[]) => {
  const sortedContacts = [...contacts].sort((first, second) =>
    compareNames(first.company, second.company),
  );
  return {
    client: sortedContacts.filter(({ kind }) => kind === "client"),
    supplier: sortedContacts.filter(({ kind }) => kind === "supplier"),
  };
});

/** Sorted by company. */
export function selectContactsOfKind(workspace: Workspace, kind: ContactKind): readonly Contact[] {
  return sortByKind(getRecords(workspace, "contacts"))[kind];
}

/** Latest first. */
export const selectContactEvents: (
  workspace: Workspace,
  contact: Contact,
) => readonly AgencyEvent[] = createSelector(
  [
    (workspace: Workspace) => getRecords(workspace, "events"),
    (_: Workspace, contact: Contact) => contact.id,
  ],
  (events, contactId) =>
    orderBy(
      events.filter((event) => isContactLinked(event, contactId)),
      "startAt",
      "desc",
    ),
);

export const selectContactTotals: (
  workspace: Workspace,
  contact: Contact,
) => readonly CurrencyTotals[] = createSelector(
  [
    selectContactEvents,
    (workspace: Workspace) => workspace.tables.budgetLines,
    (_: Workspace, contact: Contact) => contact,
  ],
  (events, partitionsByEventId, contact) =>
    computeContactTotals(contact, events, (eventId) => partitionsByEventId[eventId]?.flat() ?? []),
);
