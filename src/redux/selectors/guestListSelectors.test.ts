import fc from "fast-check";
import range from "lodash/range";
import {
  buildEvent,
  buildGuest,
  buildSettings,
  DEFAULT_EVENT_ID as eventId,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { buildGuestIndex } from "../../domain/guest/guestIndex";
import { ARRIVAL_FILTERS, filterGuests } from "../../domain/guest/guestList";
import {
  addGuest,
  cancelCheckIn,
  checkInGuest,
  deleteGuest,
  guestsSlice,
  updateGuest,
} from "../slices/guestsSlice";
import { createWorkspace, getRecords } from "../workspace/workspace";
import { createGuestListSelector, selectGuestIndex } from "./guestListSelectors";

const NAMES = ["Ana", "ana", "Hélène", "Helga", "إبراهيم", "王小明"];
const guests = range(300).map((index) => buildGuest({ name: NAMES[index % NAMES.length] }));
const workspace = createWorkspace({ settings: buildSettings(), events: [buildEvent()], guests });
const command = { eventId, guestId: guests[0].id, now };
const workspaceAfterCheckIn = guestsSlice.reducer(workspace, checkInGuest(command));

function listIds(entries) {
  return entries.map(({ guest }) => guest.id);
}

test.each(["all", "expected"])("a check-in keeps the rows of the %s filter", (arrival) => {
  const selectList = createGuestListSelector(eventId, { query: "an", arrival });
  const { rows } = selectList(workspace);
  expect(selectList(workspaceAfterCheckIn).rows).toBe(rows);
});

test("an undone check-in returns the guest to the expected rows", () => {
  const selectList = createGuestListSelector(eventId, { query: "", arrival: "expected" });
  selectList(workspaceAfterCheckIn);
  expect(listIds(selectList(workspace).rows)).toContain(command.guestId);
});

test("a check-in replaces one entry of the index", () => {
  const index = selectGuestIndex(workspace, eventId);
  const nextIndex = selectGuestIndex(workspaceAfterCheckIn, eventId);
  expect(nextIndex.filter((entry, position) => entry !== index[position])).toHaveLength(1);
});

test("the index follows a batch of additions that is too large to splice", () => {
  selectGuestIndex(createWorkspace({ settings: buildSettings() }), eventId);
  expect(listIds(selectGuestIndex(workspace, eventId))).toEqual(listIds(buildGuestIndex(guests)));
});

describe("after any sequence of changes", () => {
  const actionArbitrary = fc
    .record({
      createAction: fc.constantFrom(
        addGuest,
        updateGuest,
        deleteGuest,
        checkInGuest,
        cancelCheckIn,
      ),
      guestId: fc.constantFrom(...[0, 1, 2, 3, 298, 299].map((index) => guests[index].id)),
      name: fc.constantFrom(...NAMES),
      group: fc.constantFrom(undefined, "VIP"),
      walkIn: fc.boolean(),
    })
    .map(({ createAction, guestId, walkIn, ...details }) =>
      createAction({ eventId, guestId, details, walkIn, now }),
    );
  const filterArbitrary = fc.record({
    query: fc.constantFrom("", "an", "hel"),
    arrival: fc.constantFrom(...ARRIVAL_FILTERS),
    group: fc.constantFrom(undefined, "VIP"),
  });

  /** Calls `checkList` with the incremental list and with one computed from scratch. */
  function assertProperty(checkList) {
    const property = fc.property(filterArbitrary, fc.array(actionArbitrary), (filter, actions) => {
      const selectList = createGuestListSelector(eventId, filter);
      let state = workspace;
      selectList(state);
      for (const action of actions) {
        state = guestsSlice.reducer(state, action);
        const index = buildGuestIndex(getRecords(state, "guests", eventId));
        checkList(selectList(state), filterGuests(index, filter));
      }
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  }

  test("the counts equal those of a full search", () => {
    assertProperty((list, expectedList) => expect(list.counts).toEqual(expectedList.counts));
  });

  test("the rows include those of a full search, in order", () => {
    assertProperty((list, expectedList) => {
      const expectedIds = new Set(listIds(expectedList.rows));
      expect(listIds(list.rows).filter((id) => expectedIds.has(id))).toEqual([...expectedIds]);
    });
  });
});
