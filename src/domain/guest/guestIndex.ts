import partition from "lodash/partition";
import { compareNames } from "../text/compareNames";
import { buildSearchKey } from "../text/search";
import type { RecordChange } from "../workspace/revertRecord";
import type { Guest } from "./guest";

const SEARCHED_FIELDS = ["name", "group", "company", "email", "ticketCode"] as const;

// Each insertion or removal shifts the whole index, so a large batch is faster to sort again.
const MAX_SPLICE_COUNT = 50;

/** searchKey is computed on first use, so that showing the list does not wait for it. */
export type GuestEntry = { readonly guest: Guest; searchKey: string | undefined };

/** Entries sorted by name, and then by id. */
export type GuestIndex = readonly GuestEntry[];

export type GuestChange = RecordChange<Guest>;

function compareGuests(first: Guest, second: Guest): number {
  return compareNames(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

function createEntry(guest: Guest): GuestEntry {
  return { guest, searchKey: undefined };
}

export function getSearchKey(entry: GuestEntry): string {
  entry.searchKey ??= buildSearchKey(SEARCHED_FIELDS.map((field) => entry.guest[field]));
  return entry.searchKey;
}

export function buildGuestIndex(guests: readonly Guest[]): GuestIndex {
  return guests.slice().sort(compareGuests).map(createEntry);
}

/** Binary search: returns the position of `guest`, or the position at which to insert it. */
export function findSortedPosition(index: GuestIndex, guest: Guest): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = (index[middle] as GuestEntry).guest;
    if (other.id === guest.id) return middle;
    if (compareGuests(other, guest) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** True for a change, such as a check-in, that leaves the guest's position and search key alone. */
export function keepsSearchedFields(change: GuestChange): change is Required<GuestChange> {
  const { before, after } = change;
  return !!before && !!after && SEARCHED_FIELDS.every((field) => before[field] === after[field]);
}

/** Returns the index after `changes`, or undefined when buildGuestIndex would be faster. */
export function updateGuestIndex(
  index: GuestIndex,
  changes: readonly GuestChange[],
): GuestIndex | undefined {
  const [replacements, splices] = partition(changes, keepsSearchedFields);
  if (splices.length > MAX_SPLICE_COUNT) return undefined;

  const entries = index.slice();
  for (const { after } of replacements) {
    const position = findSortedPosition(entries, after);
    entries[position] = { guest: after, searchKey: entries[position]?.searchKey };
  }
  for (const { before, after } of splices) {
    if (before) entries.splice(findSortedPosition(entries, before), 1);
    if (after) entries.splice(findSortedPosition(entries, after), 0, createEntry(after));
  }
  return entries;
}

export function searchGuestIndex(index: GuestIndex, terms: readonly string[]): GuestIndex {
  // Reading searchKey directly saves a function call for each guest, which matters on Hermes.
  return terms.reduce(
    (entries, term) =>
      entries.filter((entry) => (entry.searchKey ?? getSearchKey(entry)).includes(term)),
    index,
  );
}
