import { buildGuest } from "../../../dev/samples/builders";
import { listGuestGroups } from "./guestGroups";
import { buildGuestIndex } from "./guestIndex";
import { filterGuests } from "./guestList";
import { getInitials } from "./initials";
import { findTicketHolders, resemblesTicketCode } from "./ticketCode";
import { suggestWalkInName } from "./walkInName";

const ARRIVED_AT = "2027-10-16T17:05:00.000Z";

function filterList(overridesList, filter) {
  const index = buildGuestIndex(overridesList.map((overrides) => buildGuest(overrides)));
  return filterGuests(index, { query: "", arrival: "all", ...filter });
}

function listNames(entries) {
  return entries.map(({ guest }) => guest.name);
}

describe("filterGuests", () => {
  test.each([
    ["helene", { name: "Hélène" }],
    ["doe john", { name: "John De La Doe" }],
    ["ابراهيم", { name: "إبراهيم" }],
    ["小明", { name: "王小明" }],
    ["z", { name: "Zoé" }],
    ["press", { name: "Helga", group: "Press" }],
    ["verlaine", { name: "Helga", company: "Maison Verlaine" }],
    ["hb@daily", { name: "Helga", email: "hb@daily.example" }],
    ["ab-12", { name: "Helga", ticketCode: "AB-1234" }],
    ["helga press", { name: "Helga", group: "Press" }],
  ])("the query %s finds %o", (query, guest) => {
    expect(listNames(filterList([guest, { name: "Tom" }], { query }).rows)).toEqual([guest.name]);
  });

  test("sorts by name, ignoring case and accents", () => {
    const { rows } = filterList([{ name: "Zoé" }, { name: "élise" }, { name: "Adam" }], {});
    expect(listNames(rows)).toEqual(["Adam", "élise", "Zoé"]);
  });

  test("lists matches by name before matches by another field", () => {
    const martins = [{ name: "Ana Roy", company: "Martin & Co" }, { name: "Zoé Martin" }];
    const { rows } = filterList(martins, { query: "martin" });
    expect(listNames(rows)).toEqual(["Zoé Martin", "Ana Roy"]);
  });

  test("keeps namesakes as separate rows", () => {
    const namesakes = [{ group: "VIP" }, { group: "Press" }];
    expect(filterList(namesakes, { query: "sample" }).rows).toHaveLength(2);
  });

  const guests = [
    { name: "Helga", group: "Press" },
    { name: "Hélène", group: "Press", checkedInAt: ARRIVED_AT },
    { name: "Michel", group: "VIP" },
    { name: "Tom", group: "Press" },
  ];

  test.each([
    ["expected", ["Helga", "Michel", "Tom"]],
    ["arrived", ["Hélène"]],
  ])("lists the %s guests", (arrival, expectedNames) => {
    expect(listNames(filterList(guests, { arrival }).rows)).toEqual(expectedNames);
  });

  test("counts the guests who match the query and the group", () => {
    const { counts } = filterList(guests, { query: "hel", group: "Press", arrival: "arrived" });
    expect(counts).toEqual({ all: 2, expected: 1, arrived: 1 });
  });
});

test("listGuestGroups counts the guests and arrivals of each group", () => {
  const guests = [
    { group: "VIP" },
    { group: "VIP", checkedInAt: ARRIVED_AT },
    { group: "Press" },
    {},
  ];
  expect(listGuestGroups(guests.map((overrides) => buildGuest(overrides)))).toEqual([
    { name: "Press", totalCount: 1, arrivedCount: 0 },
    { name: "VIP", totalCount: 2, arrivedCount: 1 },
  ]);
});

describe("findTicketHolders", () => {
  const index = buildGuestIndex([
    buildGuest({ name: "Ana", ticketCode: "AB-12" }),
    buildGuest({ name: "Bob", ticketCode: "AB-123" }),
    buildGuest({ name: "Cyd", ticketCode: "x7" }),
    buildGuest({ name: "Dee", ticketCode: "X7" }),
    buildGuest({ name: "Eve", ticketCode: "55" }),
    buildGuest({ name: "Fay", ticketCode: "55" }),
  ]);

  test.each([
    ["matches a whole code only", "AB-12", ["Ana"]],
    ["ignores case and surrounding whitespace", " ab-12\r", ["Ana"]],
    ["accepts Arabic digits", "AB-١٢٣", ["Bob"]],
    ["prefers the code with the exact case", "X7", ["Dee"]],
    ["returns every holder of a shared code", "55", ["Eve", "Fay"]],
    ["matches a stored code that lost its leading zeros", "0055", ["Eve", "Fay"]],
    ["does not match a name", "Ana", []],
  ])("%s", (_, text, expectedNames) => {
    expect(listNames(findTicketHolders(index, text))).toEqual(expectedNames);
  });
});

test.each([
  ["00412", true],
  ["AB-12", true],
  ["helene", false],
  ["table 4", false],
  ["guest4@example.com", false],
])("resemblesTicketCode(%s) is %s", (text, expectedResult) => {
  expect(resemblesTicketCode(text)).toBe(expectedResult);
});

test.each([
  ["hélène de la Tour", "HT"],
  ["Cher", "C"],
  ["نورة السالم", "ن"],
  ["王小明", "王"],
  ["𠮷田", "𠮷"],
])("the initials of %s are %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [" jean-luc élie ", "Jean-Luc Élie"],
  ["Anna van Dijk", "Anna van Dijk"],
  ["00412", ""],
])("the query %s suggests the walk-in name %s", (query, expectedName) => {
  expect(suggestWalkInName(query)).toBe(expectedName);
});
