import { buildGuest } from "../../../../dev/samples/builders";
import { ignoreProgress } from "../../progress";
import { matchGuests } from "./matchGuests";

/** Returns, for each row, the index of its guest, or -1 for a new guest. */
async function findGuestIndexes(guestOverrides, rows) {
  const guests = guestOverrides.map(buildGuest);
  const guestsByRow = await matchGuests(rows, guests, ignoreProgress);
  return rows.map((row) => guests.indexOf(guestsByRow.get(row)));
}

const name = "Marie Martin";

test.each([
  [
    "a ticket code under a new name",
    [{ name, ticketCode: "A1" }],
    [{ name: "Tom", ticketCode: "A1" }],
    [0],
  ],
  [
    "a ticket code without its leading zeros",
    [{ name, ticketCode: "007" }],
    [{ name, ticketCode: "7" }],
    [0],
  ],
  ["a unique name in another spelling", [{ name: "Hélène Roy" }], [{ name: "ROY, helene" }], [0]],
  [
    "namesakes by their email",
    [
      { name, email: "a@example.com" },
      { name, email: "b@example.com" },
    ],
    [
      { name, email: "B@example.com", group: "VIP" },
      { name, email: "a@example.com", group: "VIP" },
    ],
    [1, 0],
  ],
  [
    "namesakes by their company",
    [
      { name, group: "VIP", company: "A" },
      { name, group: "VIP", company: "B" },
    ],
    [
      { name, group: "Press", company: "B" },
      { name, group: "Press", company: "A" },
    ],
    [1, 0],
  ],
  [
    "identical namesakes one to one",
    [{ name }, { name }],
    [{ name }, { name }, { name }],
    [0, 1, -1],
  ],
])("matches %s", async (_, guests, rows, expectedIndexes) => {
  expect(await findGuestIndexes(guests, rows)).toEqual(expectedIndexes);
});

test.each([
  [
    "people who share an email",
    [{ name, email: "a@example.com" }],
    [{ name: "Tom", email: "a@example.com" }],
  ],
  [
    "namesakes of one group with different emails",
    [{ name, group: "VIP", email: "a@example.com" }],
    [{ name, group: "VIP", email: "b@example.com" }],
  ],
  [
    "namesakes with different ticket codes",
    [{ name, ticketCode: "1" }],
    [{ name, ticketCode: "2" }],
  ],
  [
    "a name that two guests have",
    [
      { name, group: "VIP" },
      { name, group: "Press" },
    ],
    [{ name }],
  ],
  [
    "people who share a ticket code",
    [{ name, ticketCode: "FREE" }],
    [
      { name: "Tom", ticketCode: "FREE" },
      { name: "Sam", ticketCode: "FREE" },
    ],
  ],
])("does not match %s", async (_, guests, rows) => {
  expect(await findGuestIndexes(guests, rows)).toEqual(rows.map(() => -1));
});
