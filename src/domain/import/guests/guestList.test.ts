import { planTable, readGuestNames, readValues } from "../../../../test/importTables";

describe("names", () => {
  test.each([
    ["Amira Haddad\n\n Tom  Okafor \n王伟", ["Amira Haddad", "Tom Okafor", "王伟"]],
    ["Doe, John\nRoe, Jane", ["Doe, John", "Roe, Jane"]],
    ["Name\nDoe,John\nRoe,Jane", ["Doe,John", "Roe,Jane"]],
    ["Amira\nGuest\nTom", ["Amira", "Guest", "Tom"]],
    ["1. Amira Haddad\n2. Tom Okafor", ["Amira Haddad", "Tom Okafor"]],
    ["Amira\tHaddad\nTom\tOkafor", ["Amira Haddad", "Tom Okafor"]],
    ["Nom;Prénom\nMartin;Martin\nBœuf;Zoé", ["Martin Martin", "Zoé Bœuf"]],
    ["Name,Surname\nTom,Okafor", ["Tom Okafor"]],
    ["Name,First name\nTom Okafor,Tom", ["Tom Okafor"]],
    ["Name (First),Name (Last)\nTom,Okafor", ["Tom Okafor"]],
    ["姓,名\n欧阳,静", ["欧阳静"]],
    ["الاسم,اسم العائلة\nنورة,السالم", ["نورة السالم"]],
    [
      "Nom payeur;Prénom payeur;Nom du participant;Prénom du participant\nA;B;Bœuf;Zoé",
      ["Zoé Bœuf"],
    ],
    ["Buyer name,First name,Last name\nPaul Rivière,Tom,Okafor", ["Tom Okafor"]],
    ["Buyer name,Email\nPaul Rivière,paul@example.com", ["Paul Rivière"]],
  ])("reads %j", async (text, expectedNames) => {
    expect(await readGuestNames(text)).toEqual(expectedNames);
  });

  test("finds the email and the group of a table with no header", async () => {
    const [guest] = await readValues("guests", "1,Tom Okafor,tom@example.com,VIP");
    expect(guest).toMatchObject({ name: "Tom Okafor", email: "tom@example.com", group: "VIP" });
  });
});

describe("exports of other services", () => {
  test.each([
    [
      "Eventbrite",
      "Order #,First Name,Last Name,Email,Ticket Type,Attendee #,Attendee Status\n9,Ada,Quill,ada@example.com,VIP,007,Attending\n9,Ivo,Quill,ada@example.com,VIP,008,Not Attending",
      { group: "VIP", ticketCode: "007" },
      "declined",
    ],
    [
      "Luma",
      "api_id,name,first_name,last_name,email,approval_status,checked_in_at,ticket_name\ng1,Ada Quill,Ada,Quill,ada@example.com,approved,2027-10-16T17:05:00.000Z,VIP\ng2,Ivo,Ivo,,ivo@example.com,waitlist,,VIP",
      { group: "VIP", checkedInAt: "2027-10-16T17:05:00.000Z" },
      "waitlisted",
    ],
    [
      "pretix",
      "Order code,Status,Email,Product,Attendee name,Attendee email,Ticket secret,Invoice address name\nAB1,paid,payer@example.com,VIP,Ada Quill,ada@example.com,x7k2,Paul\nAB2,canceled,payer@example.com,VIP,Ivo,,y8m3,Paul",
      { group: "VIP", ticketCode: "x7k2" },
      "cancelled",
    ],
    [
      "Google Forms",
      'Timestamp,Email Address,What is your name?,Can you attend?\n2027/09/01,ada@example.com,Ada Quill,"Yes, I\'ll be there"\n2027/09/01,ivo@example.com,Ivo,"Sorry, can\'t make it"',
      {},
      "declined",
    ],
    [
      "Outlook",
      "Name\tAttendance\tResponse\nAda Quill <ada@example.com>\tRequired Attendee\tNo response\nIvo\tRequired Attendee\tDeclined",
      {},
      "declined",
    ],
  ])("reads %s", async (_, text, details, reason) => {
    expect(await planTable("guests", text)).toMatchObject({
      entries: [{ values: { name: "Ada Quill", email: "ada@example.com", ...details } }],
      skippedRows: [{ rowNumber: 3, reason }],
    });
  });

  test("splits a line of Outlook recipients", async () => {
    const text = "Quill, Ada <ada@example.com>; Ivo Brandt <ivo@example.com>";
    expect(await readGuestNames(text)).toEqual(["Quill, Ada", "Ivo Brandt"]);
  });
});

test("imports a refunded row that the user includes", async () => {
  const options = { includedRowNumbers: new Set([2]) };
  expect(await readGuestNames("Nom;Statut\nAda;Remboursée", options)).toEqual(["Ada"]);
});

test.each([
  ["Email", "ada at example.com", "invalidEmail"],
  ["Ticket code", "1.23457E+11", "roundedTicketCode"],
  ["Checked in at", "soon", "invalidArrival"],
  ["Company", "x".repeat(121), "textTruncated"],
  ["Company", "Cr\ufffddit", "garbledText"],
])("keeps the guest and warns about a bad %s", async (header, cell, reason) => {
  expect(await planTable("guests", `Name,${header}\nAda,${cell}`)).toMatchObject({
    entries: [{ values: { name: "Ada" } }],
    warnings: [{ rowNumber: 2, reason }],
  });
});

test("does not read a travel arrival as a check-in", async () => {
  const [guest] = await readValues("guests", "Name,Company,Arrival\nAda,Lumen,2027-10-16 14:00");
  expect(guest.checkedInAt).toBeUndefined();
});
