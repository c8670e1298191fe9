import { parseSearchTerms } from "../text/search";
import type { Guest } from "./guest";
import {
  buildGuestIndex,
  keepsSearchedFields,
  searchGuestIndex,
  type GuestChange,
  type GuestEntries,
  type GuestIndex,
} from "./guestIndex";

export const ARRIVAL_FILTERS = ["all", "expected", "arrived"] as const;

export type ArrivalFilter = (typeof ARRIVAL_FILTERS)[number];

export type GuestFilter = { query: string; arrival: ArrivalFilter; group?: string };

export type GuestList = {
  /** Read only each guest's id: the rest of the record is as old as the search. */
  rows: GuestEntries;
  /** The guests who match the query and the group, for each arrival filter. */
  counts: Record<ArrivalFilter, number>;
  /** The guests who match the query, whatever their group and arrival. */
  queryMatchCount: number;
};

function getArrival(guest: Guest): ArrivalFilter {
  return guest.checkedInAt === undefined ? "expected" : "arrived";
}

export function filterGuests(index: GuestIndex, { query, arrival, group }: GuestFilter): GuestList {
  const queryMatches = searchGuestIndex(index, parseSearchTerms(query));
  const all =
    group === undefined ? queryMatches : queryMatches.filter(({ guest }) => guest.group === group);
  const arrived = all.filter(({ guest }) => guest.checkedInAt !== undefined);
  const counts = {
    all: all.length,
    expected: all.length - arrived.length,
    arrived: arrived.length,
  };
  const rows =
    arrival === "expected"
      ? all.filter(({ guest }) => guest.checkedInAt === undefined)
      : { all, arrived }[arrival];
  return { rows, counts, queryMatchCount: queryMatches.length };
}

function matchesQueryAndGroup(guest: Guest, { query, group }: GuestFilter): boolean {
  if (group !== undefined && guest.group !== group) return false;
  return searchGuestIndex(buildGuestIndex([guest]), parseSearchTerms(query)).length > 0;
}

/**
 * Updates the counts after check-ins and keeps `rows`, even under the "expected" filter: removing
 * a row would slide the next guest under a second tap. Returns undefined when `rows` must change.
 */
export function updateGuestList(
  list: GuestList,
  changes: readonly GuestChange[],
  filter: GuestFilter,
): GuestList | undefined {
  const counts = { ...list.counts };
  for (const change of changes) {
    if (!keepsSearchedFields(change)) return undefined;
    const { before, after } = change;
    if (!matchesQueryAndGroup(after, filter)) continue;
    const needsRow =
      getArrival(after) === filter.arrival && !list.rows.some(({ guest }) => guest.id === after.id);
    if (needsRow) return undefined;
    counts[getArrival(before)] -= 1;
    counts[getArrival(after)] += 1;
  }
  return { ...list, counts };
}
