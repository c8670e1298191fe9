import { revertToPending } from "../cue/cueActions";
import { renumberCues } from "../cue/cueOrder";
import {
  addDays,
  countDaysBetween,
  shiftWallClock,
  toLocalDate,
  type Instant,
  type LocalDate,
} from "../time/zonedTime";
import type { AgencyEvent } from "./event";
import type { EventRecords } from "./eventRecords";
import { rescheduleTasks } from "./scheduleChange";

const DAYS_IN_52_WEEKS = 364;

export type EventCopy = { event: AgencyEvent } & Omit<EventRecords, "incidents" | "reminders">;

type CopyOptions = {
  id: string;
  name: string;
  startDate: LocalDate;
  now: Instant;
  createId: () => string;
};

/** The same weekday in the first later year whose date is still ahead. */
export function suggestCopyDate({ startAt, timeZone }: AgencyEvent, now: Instant): LocalDate {
  const startDate = toLocalDate(startAt, timeZone);
  const elapsedDays = Math.max(0, countDaysBetween(startDate, toLocalDate(now, timeZone)));
  return addDays(startDate, (Math.floor(elapsedDays / DAYS_IN_52_WEEKS) + 1) * DAYS_IN_52_WEEKS);
}

/** Copies the plan of `source` to a draft on `startDate`, with all progress reset. */
export function copyEvent(
  source: AgencyEvent,
  records: EventRecords,
  { id: eventId, name, startDate, now, createId }: CopyOptions,
): EventCopy {
  const { timeZone } = source;
  const dayCount = countDaysBetween(toLocalDate(source.startAt, timeZone), startDate);
  const startAt = shiftWallClock(source.startAt, dayCount, timeZone);
  const endAt = shiftWallClock(source.endAt, dayCount, timeZone);

  const cues = records.cues.map((cue) => {
    const plannedAt = shiftWallClock(cue.originalPlannedAt, dayCount, timeZone);
    return {
      ...revertToPending(cue, now),
      id: createId(),
      eventId,
      plannedAt,
      originalPlannedAt: plannedAt,
    };
  });

  return {
    event: {
      ...source,
      id: eventId,
      name,
      startAt,
      // A clock change can move the start past an end that follows it closely.
      endAt: endAt < startAt ? startAt : endAt,
      status: "draft",
      statusBeforeArchive: undefined,
      createdAt: now,
      updatedAt: now,
    },
    tasks: rescheduleTasks(records.tasks, { startAt, timeZone }).map((task) => ({
      ...task,
      id: createId(),
      eventId,
      done: false,
      doneAt: undefined,
    })),
    checklists: records.checklists.map((checklist) => ({
      ...checklist,
      id: createId(),
      eventId,
      items: checklist.items.map((item) => ({ ...item, id: createId(), checked: false })),
    })),
    budgetLines: records.budgetLines.map((line) => ({
      ...line,
      id: createId(),
      eventId,
      actualMinor: undefined,
      payments: [],
    })),
    cues: renumberCues(cues),
  };
}
