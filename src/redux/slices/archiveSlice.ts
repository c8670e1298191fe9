import type { PayloadAction } from "@reduxjs/toolkit";
import type { Sections } from "../../domain/archive/archiveContent";
import type { EventFile } from "../../domain/archive/eventFile";
import { listChangedRecords, planMerge } from "../../domain/archive/planMerge";
import { planReplacement } from "../../domain/archive/planReplacement";
import { collectContactIds } from "../../domain/archive/references";
import type { Contact } from "../../domain/contact/contact";
import type { AgencyEvent } from "../../domain/event/event";
import type { Instant } from "../../domain/time/zonedTime";
import { EVENT_ENTITY_TYPES, type WorkspaceData } from "../../domain/workspace/entities";
import { selectEventWithContacts } from "../selectors/archiveSelectors";
import { checkEventFile } from "../workspace/checkEventFile";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { linkSupplier } from "../workspace/linkSupplier";
import {
  createWorkspace,
  findRecord,
  getRecords,
  putRecords,
  removeRecords,
  type Workspace,
} from "../workspace/workspace";

/** A file adds contacts, and updates only those that its own event alone links. */
function putContacts(draft: Workspace, eventId: string, contacts: readonly Contact[]): void {
  const events = getRecords(draft, "events");
  const ownIds = collectContactIds({ events: events.filter(({ id }) => id === eventId) });
  const foreignIds = collectContactIds({ events: events.filter(({ id }) => id !== eventId) });
  const writableContacts = contacts.filter(
    ({ id }) =>
      findRecord(draft, "contacts", id) === undefined || (ownIds.has(id) && !foreignIds.has(id)),
  );
  putRecords(draft, "contacts", writableContacts);
}

function putEvent(draft: Workspace, event: AgencyEvent, sections: Sections): void {
  putContacts(draft, event.id, sections.contacts ?? []);
  putRecords(draft, "events", [event]);
  for (const type of EVENT_ENTITY_TYPES) {
    const records = sections[type];
    if (records === undefined) continue;
    removeRecords(draft, type, getRecords(draft, type, event.id));
    putRecords(draft, type, records);
  }
}

function mergeIntoEvent(draft: Workspace, event: AgencyEvent, file: EventFile): void {
  const plan = planMerge(event, selectEventWithContacts(draft, event.id), file);
  putRecords(draft, "guests", listChangedRecords(plan.guests));
  putRecords(draft, "cues", listChangedRecords(plan.cues));
  putRecords(draft, "incidents", listChangedRecords(plan.incidents));
  for (const supplierId of plan.newSupplierIds) linkSupplier(draft, event.id, supplierId);
}

export type ImportMode = "merge" | "replace";

export const archiveSlice = createWorkspaceSlice("archive", {
  restoreWorkspace(_draft, { payload: data }: PayloadAction<WorkspaceData>) {
    return createWorkspace(data);
  },

  /** Adds the event when it is absent, whatever the mode. A door list only ever merges. */
  applyEventFile(
    draft,
    { payload }: PayloadAction<{ file: EventFile; mode: ImportMode; now: Instant }>,
  ) {
    const { file, mode, now } = payload;
    checkEventFile(draft, file);
    const event = findRecord(draft, "events", file.event.id);
    if (event === undefined) {
      putEvent(draft, file.event, file.sections);
    } else if (mode === "replace" && file.kind === "event") {
      const replacement = planReplacement(
        event,
        selectEventWithContacts(draft, event.id),
        file,
        now,
      );
      putEvent(draft, replacement.event, replacement.sections);
    } else {
      mergeIntoEvent(draft, event, file);
    }
  },
});

export const { restoreWorkspace, applyEventFile } = archiveSlice.actions;
