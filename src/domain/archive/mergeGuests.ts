import sortBy from "lodash/sortBy";
import type { Guest } from "../guest/guest";
import type { Instant } from "../time/zonedTime";
import { mergeById, pickLaterRecord } from "./mergeRecords";

/** A guest whom two devices each checked in. */
export type DoubleAdmission = { guest: Guest; firstAt: Instant; secondAt: Instant };

function sortArrivals(first: Guest, second: Guest): Instant[] {
  return [first.checkedInAt, second.checkedInAt].filter((instant) => instant !== undefined).sort();
}

function mergeGuest(local: Guest, incoming: Guest): Guest {
  if (local.checkedInAt === incoming.checkedInAt) return pickLaterRecord(local, incoming);
  const [checkedInAt] = sortArrivals(local, incoming);
  return pickLaterRecord({ ...local, checkedInAt }, { ...incoming, checkedInAt });
}

/** The earliest arrival wins, whichever side has the later updatedAt. */
export function mergeGuests(
  localGuests: readonly Guest[],
  incomingGuests: readonly Guest[],
): Guest[] {
  return mergeById(localGuests, incomingGuests, mergeGuest);
}

/** Equal times are one check-in that both sides already know. */
export function listDoubleAdmissions(
  localGuests: readonly Guest[],
  incomingGuests: readonly Guest[],
): DoubleAdmission[] {
  const localById = new Map(localGuests.map((guest) => [guest.id, guest]));
  const admissions = incomingGuests.flatMap((incoming) => {
    const guest = localById.get(incoming.id);
    if (guest === undefined || guest.checkedInAt === incoming.checkedInAt) return [];
    const [firstAt, secondAt] = sortArrivals(guest, incoming);
    return firstAt === undefined || secondAt === undefined ? [] : { guest, firstAt, secondAt };
  });
  return sortBy(admissions, "secondAt");
}
