import { buildGuest } from "../../../dev/samples/builders";
import { revertRecord } from "./revertRecord";

const NOW = "2027-10-16T18:00:00.000Z";
const guest = buildGuest();
const arrivedGuest = { ...guest, checkedInAt: "2027-10-16T17:05:00.000Z" };
const checkIn = { before: guest, after: arrivedGuest };

test("restores the changed field and keeps a later edit of another field", () => {
  const current = { ...arrivedGuest, group: "VIP" };
  expect(revertRecord(checkIn, current, NOW)).toEqual({ ...guest, group: "VIP", updatedAt: NOW });
});

test("leaves a record whose changed field was modified since", () => {
  const current = { ...arrivedGuest, checkedInAt: "2027-10-16T17:30:00.000Z" };
  expect(revertRecord(checkIn, current, NOW)).toBe(current);
});

test("does not bring back a record that was deleted since", () => {
  expect(revertRecord(checkIn, undefined, NOW)).toBeUndefined();
});

test("removes an inserted record", () => {
  expect(revertRecord({ after: guest }, guest, NOW)).toBeUndefined();
});

test("keeps an inserted guest who has arrived since", () => {
  expect(revertRecord({ after: guest }, arrivedGuest, NOW)).toBe(arrivedGuest);
});

test("restores a removed record", () => {
  expect(revertRecord({ before: guest }, undefined, NOW)).toBe(guest);
});
