import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import type { AgencyEvent } from "../event/event";
import { isEventActive } from "../event/eventDay";
import type { Instant } from "../time/zonedTime";

/** The events that a reminder can target: upcoming ones soonest first, then past ones latest first. */
export function listTargetEvents(
  events: readonly AgencyEvent[],
  selectedEventId: string | undefined,
  now: Instant,
): AgencyEvent[] {
  const candidates = events.filter((event) => isEventActive(event) || event.id === selectedEventId);
  const [upcomingEvents, pastEvents] = partition(
    sortBy(candidates, "startAt"),
    ({ endAt }) => endAt >= now,
  );
  return upcomingEvents.concat(pastEvents.reverse());
}
