import type { BudgetLine } from "../budget/budgetLine";
import type { Checklist } from "../checklist/checklist";
import type { Contact } from "../contact/contact";
import type { Cue } from "../cue/cue";
import type { EventDocument } from "../document/document";
import type { AgencyEvent } from "../event/event";
import type { Guest } from "../guest/guest";
import type { Incident } from "../incident/incident";
import type { Reminder } from "../reminder/reminder";
import type { Settings } from "../settings/settings";
import type { Task } from "../task/task";

export const SCHEMA_VERSION = 1;

export type Entities = {
  events: AgencyEvent;
  contacts: Contact;
  reminders: Reminder;
  tasks: Task;
  checklists: Checklist;
  budgetLines: BudgetLine;
  documents: EventDocument;
  cues: Cue;
  guests: Guest;
  incidents: Incident;
};

export type EntityType = keyof Entities;
export type Entity = Entities[EntityType];

/** The types whose records belong to one event, and are deleted with it. */
export const EVENT_ENTITY_TYPES = [
  "reminders",
  "tasks",
  "checklists",
  "budgetLines",
  "documents",
  "cues",
  "guests",
  "incidents",
] as const;

export const ENTITY_TYPES: readonly EntityType[] = ["events", "contacts", ...EVENT_ENTITY_TYPES];

export type RecordsByType = { [Type in EntityType]: readonly Entities[Type][] };

/** A whole workspace as plain arrays. */
export type WorkspaceData = RecordsByType & { settings: Settings };

export function getEventId(record: Entity): string | undefined {
  return "eventId" in record ? record.eventId : undefined;
}
