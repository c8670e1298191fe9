import { buildCue } from "../dev/samples/builders";
import { toInstant, toLocalDateTime } from "../src/domain/time/zonedTime";

const TIME_ZONE = "Europe/Paris";

/** "20:00" on the day of buildEvent(), or a full wall-clock time, in Paris. */
export function toParisInstant(time) {
  return toInstant(time.includes("T") ? time : `2027-10-16T${time}`, TIME_ZONE);
}

export function toParisTime(instant) {
  return toLocalDateTime(instant, TIME_ZONE).slice(11);
}

/** Each row is [title, time, durationMin, overrides?], in run-of-show order. */
export function buildRunOfShow(...rows) {
  return rows.map(([title, time, durationMin, overrides], order) =>
    buildCue({ title, plannedAt: toParisInstant(time), durationMin, order, ...overrides }),
  );
}

export function buildRunningState(time) {
  return { status: "running", startedAt: toParisInstant(time) };
}

/** ["A 20:00", "B 20:10"], in `order`. */
export function listPlannedTimes(cues) {
  return [...cues]
    .sort((first, second) => first.order - second.order)
    .map(({ title, plannedAt }) => `${title} ${toParisTime(plannedAt)}`);
}
