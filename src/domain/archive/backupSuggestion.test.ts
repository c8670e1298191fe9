import { buildEvent, buildSettings, DEFAULT_EVENT_ID } from "../../../dev/samples/builders";
import { findEventNeedingBackup } from "./backupSuggestion";

const TWO_DAYS_BEFORE = "2027-10-14T17:00:00.000Z";

function findEvent({ event = {}, settings = {}, now = TWO_DAYS_BEFORE }) {
  return findEventNeedingBackup([buildEvent(event)], buildSettings(settings), now);
}

test.each([
  ["no backup exists", {}],
  ["the last backup is a week old", { settings: { lastBackupAt: "2027-10-07T17:00:00.000Z" } }],
  ["it was dismissed for another event", { settings: { dismissedBackupEventId: "other" } }],
])("suggests a backup two days before an event when %s", (_condition, options) => {
  expect(findEvent(options)?.id).toBe(DEFAULT_EVENT_ID);
});

test.each([
  ["the event is four days away", { now: "2027-10-12T17:00:00.000Z" }],
  ["the event has started", { now: "2027-10-16T18:00:00.000Z" }],
  ["the event is cancelled", { event: { status: "cancelled" } }],
  ["a backup was made that morning", { settings: { lastBackupAt: "2027-10-14T08:00:00.000Z" } }],
  ["it was dismissed", { settings: { dismissedBackupEventId: DEFAULT_EVENT_ID } }],
])("suggests no backup when %s", (_condition, options) => {
  expect(findEvent(options)).toBeUndefined();
});
