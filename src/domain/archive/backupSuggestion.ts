import minBy from "lodash/minBy";
import type { AgencyEvent } from "../event/event";
import { isEventActive } from "../event/eventDay";
import type { Settings } from "../settings/settings";
import { addMinutes, type Instant } from "../time/zonedTime";

const SUGGESTION_LEAD_MIN = 3 * 24 * 60;

/** Returns the next event when it starts within three days, and no backup was made in those days. */
export function findEventNeedingBackup(
  events: readonly AgencyEvent[],
  { lastBackupAt, dismissedBackupEventId }: Settings,
  now: Instant,
): AgencyEvent | undefined {
  const nextEvent = minBy(
    events.filter((event) => event.startAt > now && isEventActive(event)),
    "startAt",
  );
  if (nextEvent === undefined || nextEvent.id === dismissedBackupEventId) return undefined;
  const suggestedFrom = addMinutes(nextEvent.startAt, -SUGGESTION_LEAD_MIN);
  const isBackedUp = lastBackupAt !== undefined && lastBackupAt >= suggestedFrom;
  return now >= suggestedFrom && !isBackedUp ? nextEvent : undefined;
}
