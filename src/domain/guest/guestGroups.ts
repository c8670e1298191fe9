import { compareNames } from "../text/compareNames";
import type { Guest } from "./guest";

export type GuestGroup = { name: string; totalCount: number; arrivedCount: number };

/** Sorted by name. Guests with no group are left out. */
export function listGuestGroups(guests: readonly Guest[]): GuestGroup[] {
  const groupByName = new Map<string, GuestGroup>();
  for (const { group: name, checkedInAt } of guests) {
    if (name === undefined) continue;
    const group = groupByName.get(name) ?? { name, totalCount: 0, arrivedCount: 0 };
    group.totalCount += 1;
    if (checkedInAt !== undefined) group.arrivedCount += 1;
    groupByName.set(name, group);
  }
  return Array.from(groupByName.values()).sort((first, second) =>
    compareNames(first.name, second.name),
  );
}
