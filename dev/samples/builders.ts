/** Valid records with overridable defaults, for the samples, the tests and the benchmarks. */
import type { BudgetLine, Payment } from "../../src/domain/budget/budgetLine";
import type { Checklist, ChecklistItem } from "../../src/domain/checklist/checklist";
import type { Contact } from "../../src/domain/contact/contact";
import type { Cue } from "../../src/domain/cue/cue";
import type { EventDocument } from "../../src/domain/document/document";
import type { AgencyEvent } from "../../src/domain/event/event";
import type { Guest } from "../../src/domain/guest/guest";
import type { Incident } from "../../src/domain/incident/incident";
import type { Reminder } from "../../src/domain/reminder/reminder";
import type { Settings } from "../../src/domain/settings/settings";
import { computeDueAt } from "../../src/domain/task/dueDate";
import type { Task } from "../../src/domain/task/task";
import { addMinutes } from "../../src/domain/time/zonedTime";
import { SCHEMA_VERSION } from "../../src/domain/workspace/entities";
import { createSequentialId, formatSampleId } from "./createSequentialId";

/** Monday 4 October 2027, 10:00 in Paris. */
export const DEFAULT_NOW = "2027-10-04T08:00:00.000Z";

/** The id of buildEvent(), and the eventId of every other builder. */
export const DEFAULT_EVENT_ID = formatSampleId("e", 1);

/** Saturday 16 October 2027, 19:00 in Paris. */
export const DEFAULT_START_AT = "2027-10-16T17:00:00.000Z";

const CREATED_AT = "2026-06-01T08:00:00.000Z";

function createOwnedIdentity(): { id: string; eventId: string } {
  return { id: createSequentialId(), eventId: DEFAULT_EVENT_ID };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    language: "en",
    numberingSystem: "arab",
    appearance: "system",
    currency: "EUR",
    reminderLeadMin: 60,
    schemaVersion: SCHEMA_VERSION,
    ...overrides,
  };
}

/** Lasts seven hours by default: 19:00 to 02:00. */
export function buildEvent(overrides: Partial<AgencyEvent> = {}): AgencyEvent {
  const startAt = overrides.startAt ?? DEFAULT_START_AT;
  return {
    id: DEFAULT_EVENT_ID,
    name: "Autumn Gala",
    startAt,
    endAt: addMinutes(startAt, 420),
    timeZone: "Europe/Paris",
    supplierIds: [],
    currency: "EUR",
    status: "confirmed",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: createSequentialId(),
    kind: "client",
    company: "Maison Verlaine",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Derives dueAt from `event`. */
export function buildTask(overrides: Partial<Task> = {}, event: AgencyEvent = buildEvent()): Task {
  const offsetDays = overrides.offsetDays ?? -7;
  const dueAt = overrides.dueAt ?? computeDueAt(event.startAt, event.timeZone, offsetDays);
  return {
    id: createSequentialId(),
    eventId: event.id,
    title: "Send final numbers",
    offsetDays,
    dueAt,
    done: false,
    order: 0,
    ...overrides,
  };
}

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: createSequentialId(),
    label: "Fire exits clear",
    checked: false,
    order: 0,
    ...overrides,
  };
}

export function buildChecklist(overrides: Partial<Checklist> = {}): Checklist {
  return { ...createOwnedIdentity(), name: "Venue walk-through", items: [], ...overrides };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: createSequentialId(),
    label: "Deposit",
    amountMinor: 30_000,
    dueAt: "2027-10-08T07:00:00.000Z",
    ...overrides,
  };
}

export function buildBudgetLine(overrides: Partial<BudgetLine> = {}): BudgetLine {
  return {
    ...createOwnedIdentity(),
    category: "Catering",
    label: "Seated dinner",
    plannedMinor: 100_000,
    payments: [],
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<EventDocument> = {}): EventDocument {
  return {
    ...createOwnedIdentity(),
    title: "Venue contract",
    category: "contract",
    mime: "application/pdf",
    localPath: `${createSequentialId()}.pdf`,
    sizeBytes: 4,
    addedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCue(overrides: Partial<Cue> = {}): Cue {
  const plannedAt = overrides.plannedAt ?? DEFAULT_START_AT;
  return {
    ...createOwnedIdentity(),
    title: "Doors open",
    plannedAt,
    originalPlannedAt: plannedAt,
    durationMin: 30,
    isFixed: false,
    status: "pending",
    order: 0,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGuest(overrides: Partial<Guest> = {}): Guest {
  return {
    ...createOwnedIdentity(),
    name: "Sample Guest",
    walkIn: false,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  const occurredAt = overrides.occurredAt ?? DEFAULT_START_AT;
  return {
    ...createOwnedIdentity(),
    title: "Power cut on stage left",
    severity: "medium",
    status: "open",
    occurredAt,
    reportedAt: occurredAt,
    updatedAt: occurredAt,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    ...createOwnedIdentity(),
    title: "Call the florist",
    fireAt: "2027-10-09T06:00:00.000Z",
    notificationId: createSequentialId(),
    delivered: false,
    ...overrides,
  };
}
