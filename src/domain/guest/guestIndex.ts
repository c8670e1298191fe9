import partition from "lodash/partition";
import { compareNames } from "../text/compareNames";
import { normalizeSearchText } from "../text/search";
import type { RecordChange } from "../workspace/revertRecord";
import type { Guest } from "./guest";

const SEARCHED_FIELDS = ["name", "group", "company", "email", "ticketCode"] as const;
const FIELD_SEPARATOR = "\n";

// Each insertion or removal shifts the whole index, so a large batch is faster to sort again.
const MAX_SPLICE_COUNT = 50;

/** The normalized SEARCHED_FIELDS, of which the first nameLength characters are the name. */
type SearchKey = { text: string; nameLength: number };

/** searchKey is computed on first use, so that showing the list does not wait for it. */
export type GuestEntry = { readonly guest: Guest; searchKey: SearchKey | undefined };

export type GuestEntries = readonly GuestEntry[];

/** Entries sorted by name, and then by id. */
export type GuestIndex = GuestEntries;

export type GuestChange = RecordChange<Guest>;

function compareGuests(first: Guest, second: Guest): number {
  return compareNames(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

function createEntry(guest: Guest): GuestEntry {
  return { guest, searchKey: undefined };
}

export function getSearchKey(entry: GuestEntry): SearchKey {
  if (entry.searchKey === undefined) {
    const fields = SEARCHED_FIELDS.map((field) => entry.guest[field]);
    const text = normalizeSearchText(fields.join(FIELD_SEPARATOR));
    entry.searchKey = { text, nameLength: text.indexOf(FIELD_SEPARATOR) };
  }
  return entry.searchKey;
}

export function buildGuestIndex(guests: readonly Guest[]): GuestIndex {
  return guests.slice().sort(compareGuests).map(createEntry);
}

/** Binary search: returns the position of `guest`, or the position at which to insert it. */
function findSortedPosition(index: GuestIndex, guest: Guest): number {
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

/** Returns the entries that match every term. Those that match by name alone come first. */
export function searchGuestIndex(index: GuestIndex, terms: readonly string[]): GuestEntries {
  if (terms.length === 0) return index;
  const nameMatches: GuestEntry[] = [];
  const otherMatches: GuestEntry[] = [];
  // Index loops and no callbacks: this runs over every guest on each keystroke, in an interpreter.
  for (let position = 0; position < index.length; position++) {
    const entry = index[position] as GuestEntry;
    const { text, nameLength } = entry.searchKey ?? getSearchKey(entry);
    let matches: GuestEntry[] | undefined = nameMatches;
    for (let termIndex = 0; matches && termIndex < terms.length; termIndex++) {
      const offset = text.indexOf(terms[termIndex] as string);
      if (offset === -1) matches = undefined;
      else if (offset >= nameLength) matches = otherMatches;
    }
    matches?.push(entry);
  }
  return nameMatches.concat(otherMatches);
}
