import { buildContact, buildEvent, DEFAULT_NOW as now } from "../../../dev/samples/builders";
import {
  filterByStatus,
  groupDashboardEvents,
  groupEventsByMonth,
  searchEvents,
} from "./eventList";

function buildEventOn(date, overrides = {}) {
  return buildEvent({ name: date, startAt: `${date}T10:00:00.000Z`, ...overrides });
}

function listNames(events) {
  return events.map(({ name }) => name);
}

describe("groupDashboardEvents", () => {
  test("puts live events apart, then the soonest event, then the others by date", () => {
    const { live, next, later } = groupDashboardEvents(
      [
        buildEventOn("2027-12-01"),
        buildEventOn("2027-11-01"),
        buildEventOn("2027-10-20", { status: "draft" }),
        buildEventOn("2027-10-04", { status: "live" }),
      ],
      now,
    );
    expect([live, next, later].map(listNames)).toEqual([
      ["2027-10-04"],
      ["2027-10-20"],
      ["2027-11-01", "2027-12-01"],
    ]);
  });

  test("features every event of today", () => {
    const events = [
      buildEventOn("2027-10-04"),
      buildEventOn("2027-10-04"),
      buildEventOn("2027-10-05"),
    ];
    expect(groupDashboardEvents(events, now).next).toHaveLength(2);
  });

  test("omits past, completed, cancelled and archived events", () => {
    const events = [
      buildEventOn("2027-10-03"),
      ...["completed", "cancelled", "archived"].map((status) =>
        buildEventOn("2027-10-20", { status }),
      ),
    ];
    expect(groupDashboardEvents(events, now)).toEqual({ live: [], next: [], later: [] });
  });
});

describe("searchEvents", () => {
  const client = buildContact({ company: "Hélène Conseil" });
  const contactsById = new Map([[client.id, client]]);
  const events = [
    buildEvent({ name: "Gala", venue: "Pavillon", clientId: client.id }),
    buildEvent({ name: "Summit" }),
  ];

  test.each(["gala", "pavillon", "helene", "conseil gala"])("finds an event by %s", (query) => {
    expect(listNames(searchEvents(events, contactsById, query, undefined))).toEqual(["Gala"]);
  });

  test("filters by client", () => {
    expect(listNames(searchEvents(events, contactsById, "", client.id))).toEqual(["Gala"]);
  });
});

test.each([
  [undefined, false, ["draft"]],
  [undefined, true, ["draft", "archived"]],
  ["archived", false, ["archived"]],
])("filterByStatus with status %s and isSearching %s", (status, isSearching, expectedStatuses) => {
  const events = [buildEvent({ status: "draft" }), buildEvent({ status: "archived" })];
  expect(filterByStatus(events, status, isSearching).map((event) => event.status)).toEqual(
    expectedStatuses,
  );
});

test("groupEventsByMonth lists coming months first, then past months from the latest", () => {
  const events = ["2027-07-01", "2027-10-01", "2027-10-16", "2028-01-05"].map((date) =>
    buildEventOn(date),
  );
  expect(groupEventsByMonth(events, now)).toMatchObject([
    { firstDate: "2027-10-01", isPast: false },
    { firstDate: "2028-01-01", isPast: false },
    { firstDate: "2027-10-01", isPast: true },
    { firstDate: "2027-07-01", isPast: true },
  ]);
});

test("groupEventsByMonth reads the month in the event's zone", () => {
  const event = buildEvent({ startAt: "2027-10-31T17:00:00.000Z", timeZone: "Asia/Shanghai" });
  expect(groupEventsByMonth([event], now)).toMatchObject([{ firstDate: "2027-11-01" }]);
});
