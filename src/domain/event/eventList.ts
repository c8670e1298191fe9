import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import type { Contact } from "../contact/contact";
import { memoizeByReference } from "../memoizeByReference";
import { buildSearchKey, matchesSearchTerms, parseSearchTerms } from "../text/search";
import {
  MAX_DAY_LENGTH_MIN,
  addMinutes,
  toLocalDate,
  type Instant,
  type LocalDate,
} from "../time/zonedTime";
import type { AgencyEvent, EventStatus } from "./event";
import { getEventDayPhase } from "./eventDay";

const sortByStart = memoizeByReference((events: readonly AgencyEvent[]) =>
  sortBy(events, "startAt"),
);
const getEventKey = memoizeByReference(({ name, venue }: AgencyEvent) =>
  buildSearchKey([name, venue]),
);
const getClientKey = memoizeByReference(({ company }: Contact) => buildSearchKey([company]));
const getStartMonth = memoizeByReference(
  ({ startAt, timeZone }: AgencyEvent) => `${toLocalDate(startAt, timeZone).slice(0, 7)}-01`,
);

/** The returned test converts time zones only for events that ended within a day of `now`. */
function createIsPast(now: Instant): (event: AgencyEvent) => boolean {
  const oneDayAgo = addMinutes(now, -MAX_DAY_LENGTH_MIN);
  return (event) =>
    event.endAt < oneDayAgo || (event.endAt < now && getEventDayPhase(event, now) === "after");
}

/** Draft and confirmed events whose day has not ended, soonest first. */
export function listUpcomingEvents(events: readonly AgencyEvent[], now: Instant): AgencyEvent[] {
  const isPast = createIsPast(now);
  return sortByStart(events).filter(
    (event) => (event.status === "draft" || event.status === "confirmed") && !isPast(event),
  );
}

/** Soonest first. */
export const listLiveEvents: (events: readonly AgencyEvent[]) => readonly AgencyEvent[] =
  memoizeByReference((events) => sortByStart(events).filter(({ status }) => status === "live"));

/** Searches name, venue and client. Returns the matches soonest first. */
export function searchEvents(
  events: readonly AgencyEvent[],
  contactsById: ReadonlyMap<string, Contact>,
  query: string,
  clientId: string | undefined,
): AgencyEvent[] {
  const terms = parseSearchTerms(query);
  return sortByStart(events).filter((event) => {
    if (clientId !== undefined && event.clientId !== clientId) return false;
    if (terms.length === 0) return true;
    const client = event.clientId === undefined ? undefined : contactsById.get(event.clientId);
    return matchesSearchTerms(`${getEventKey(event)} ${client ? getClientKey(client) : ""}`, terms);
  });
}

/** With no `status`, archived events appear only as the results of a search. */
export function filterByStatus(
  events: readonly AgencyEvent[],
  status: EventStatus | undefined,
  isSearching: boolean,
): AgencyEvent[] {
  return events.filter((event) =>
    status === undefined ? isSearching || event.status !== "archived" : event.status === status,
  );
}

export type MonthGroup = { firstDate: LocalDate; isPast: boolean; events: AgencyEvent[] };

/** Current and future events soonest first, then past ones latest first. Takes events sorted by start. */
export function groupEventsByMonth(events: readonly AgencyEvent[], now: Instant): MonthGroup[] {
  const isEventPast = createIsPast(now);
  function createGroups(orderedEvents: AgencyEvent[], isPast: boolean): MonthGroup[] {
    return Object.entries(groupBy(orderedEvents, getStartMonth)).map(([firstDate, group]) => ({
      firstDate,
      isPast,
      events: group,
    }));
  }
  return [
    ...createGroups(
      events.filter((event) => !isEventPast(event)),
      false,
    ),
    ...createGroups(events.filter(isEventPast).reverse(), true),
  ];
}

type DashboardEvents = Record<"live" | "next" | "later", readonly AgencyEvent[]>;

/** `next` holds every upcoming event whose day is today, or else the soonest one. */
export function groupDashboardEvents(
  events: readonly AgencyEvent[],
  now: Instant,
): DashboardEvents {
  const upcoming = listUpcomingEvents(events, now);
  const oneDayAhead = addMinutes(now, MAX_DAY_LENGTH_MIN);
  const today = upcoming.filter(
    (event) => event.startAt < oneDayAhead && getEventDayPhase(event, now) === "during",
  );
  const next = today.length > 0 ? today : upcoming.slice(0, 1);
  return { live: listLiveEvents(events), next, later: difference(upcoming, next) };
}
