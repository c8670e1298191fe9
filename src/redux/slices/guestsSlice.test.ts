import range from "lodash/range";
import {
  buildEvent,
  buildGuest,
  DEFAULT_EVENT_ID as eventId,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { createTestStore, launchStore } from "../../../test/createTestStore";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import { selectAttendance } from "../selectors/guestSelectors";
import { addGuest, cancelCheckIn, checkInGuest, deleteGuest, updateGuest } from "./guestsSlice";

const LATER = "2027-10-04T08:05:00.000Z";
const guest = buildGuest();
const command = { eventId, guestId: guest.id, now };
const addition = { ...command, details: { name: "Nora Quill" }, walkIn: false };

function createStore(guests) {
  return createTestStore({ events: [buildEvent()], guests });
}

test("a second check-in keeps the first time", async () => {
  const { commit, getData } = await createStore([guest]);
  await Promise.all([
    commit(checkInGuest(command)),
    commit(checkInGuest({ ...command, now: LATER })),
  ]);
  expect(getData().guests[0].checkedInAt).toBe(now);
});

test("fifty check-ins fired without waiting all persist", async () => {
  const guests = range(600).map(() => buildGuest());
  const { commit, services } = await createStore(guests);
  await Promise.all(
    range(50).map((index) => commit(checkInGuest({ ...command, guestId: guests[index * 12].id }))),
  );
  const { getWorkspace } = await launchStore(services);
  expect(selectAttendance(getWorkspace(), eventId).arrivedCount).toBe(50);
});

test("cancelling a check-in clears its time", async () => {
  const { commit, getData } = await createStore([{ ...guest, checkedInAt: now }]);
  await commit(cancelCheckIn({ ...command, now: LATER }));
  expect(getData().guests).toEqual([{ ...guest, updatedAt: LATER }]);
});

test("an edit keeps a check-in made while the editor was open", async () => {
  const { commit, getData } = await createStore([guest]);
  await commit(checkInGuest(command));
  await commit(updateGuest({ ...command, details: { name: "Nora Quill" }, now: LATER }));
  expect(getData().guests).toMatchObject([{ name: "Nora Quill", checkedInAt: now }]);
});

test("checking in a deleted guest does not bring the guest back", async () => {
  const { commit, getData } = await createStore([guest]);
  await commit(deleteGuest(command));
  await commit(checkInGuest(command));
  expect(getData().guests).toEqual([]);
});

test.each([
  [true, now],
  [false, undefined],
])("a guest added with walkIn %s has checkedInAt %s", async (walkIn, checkedInAt) => {
  const { commit, getData } = await createStore([]);
  await commit(addGuest({ ...addition, walkIn }));
  expect(getData().guests).toMatchObject([{ walkIn, checkedInAt }]);
});

test("no guest is added to a deleted event", async () => {
  const { commit, getData } = await createTestStore();
  await commit(addGuest(addition));
  expect(getData().guests).toEqual([]);
});

test("the list stops growing at 50,000 guests", async () => {
  const { commit, getData } = await createStore(
    range(MAX_GUESTS_PER_EVENT - 1).map(() => buildGuest()),
  );
  await commit(addGuest(addition));
  await commit(addGuest({ ...addition, guestId: buildGuest().id }));
  expect(getData().guests).toHaveLength(50_000);
});
