import type { RecordsByType } from "../workspace/entities";

/** The records of one event that an edit or a copy of the event reads. */
export type EventRecords = Pick<
  RecordsByType,
  "tasks" | "checklists" | "budgetLines" | "cues" | "incidents" | "reminders"
>;
