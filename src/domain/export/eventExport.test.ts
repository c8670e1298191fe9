import fc from "fast-check";
import Papa from "papaparse";
import { buildBudgetLine, buildEvent, buildTask } from "../../../dev/samples/builders";
import { computeBudgetTotals } from "../budget/budgetTotals";
import { getExportFileName, writeExportTable } from "./eventExport";
import { formatTimestamp } from "./timestamps";
import { writeCsv } from "./writeCsv";

function exportRecords(table, { event = buildEvent(), lines = [], tasks = [], separator = "," }) {
  const totals = computeBudgetTotals(lines);
  const csv = writeExportTable(
    table,
    [{ event, clientName: "Verlaine", totals, tasks }],
    separator,
  );
  return Papa.parse(csv, { header: true, delimiter: separator }).data;
}

function roundTripText(text, separator) {
  return Papa.parse(writeCsv([["first", text, "last"]], separator), {
    delimiter: separator,
    newline: "\r\n",
  }).data;
}

describe.each([",", ";"])("writeCsv with separator %s", (separator) => {
  test("starts with a byte-order mark", () => {
    expect(writeCsv([["id"]], separator)).toBe("\ufeffid");
  });

  test.each(["a,b;c", 'say "hi"', "line\nbreak\r\nend", "حفل العشاء", "年会，晚宴", " padded "])(
    "round-trips %j",
    (text) => expect(roundTripText(text, separator)).toEqual([["first", text, "last"]]),
  );

  test.each(["=1+1", "+33 6", "-200.00", "@name", "\tcell", "\rcell", "=A1\n+B1"])(
    "prefixes the text %j with an apostrophe",
    (text) => expect(roundTripText(text, separator)).toEqual([["first", `'${text}`, "last"]]),
  );

  test("round-trips any text that starts with a letter", () => {
    const unit = fc.constantFrom(...'a,;"\n\r\t =ع中🎉');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(roundTripText(`x${text}`, separator)).toEqual([["first", `x${text}`, "last"]]);
      }),
      { seed: 2027 },
    );
  });
});

describe("the events table", () => {
  test("has untranslated statuses, zoned times and major units", () => {
    const event = buildEvent();
    const lines = [buildBudgetLine({ plannedMinor: 150_000, actualMinor: 120_005 })];
    expect(exportRecords("events", { event, lines })).toEqual([
      {
        id: event.id,
        name: "Autumn Gala",
        start: "2027-10-16T19:00:00+02:00",
        end: "2027-10-17T02:00:00+02:00",
        status: "confirmed",
        client: "Verlaine",
        planned_total: "1500.00",
        actual_total: "1200.05",
      },
    ]);
  });

  test.each([
    ["EUR", ",", "-200.00"],
    ["EUR", ";", "-200,00"],
    ["JPY", ",", "-20000"],
    ["KWD", ",", "-20.000"],
  ])("writes -20000 minor units of %s beside %s as %s", (currency, separator, expectedText) => {
    const lines = [buildBudgetLine({ plannedMinor: -20_000 })];
    const [record] = exportRecords("events", { event: buildEvent({ currency }), lines, separator });
    expect(record.planned_total).toBe(expectedText);
  });
});

test("the tasks table lists tasks by due date", () => {
  const tasks = [
    buildTask({ title: "Debrief", offsetDays: 20 }),
    buildTask({ title: "Book", offsetDays: -7, done: true, assignee: "Inès" }),
  ];
  expect(exportRecords("tasks", { tasks })).toEqual([
    {
      event: "Autumn Gala",
      title: "Book",
      due: "2027-10-09T09:00:00+02:00",
      done: "true",
      assignee: "Inès",
    },
    {
      event: "Autumn Gala",
      title: "Debrief",
      due: "2027-11-05T09:00:00+01:00",
      done: "false",
      assignee: "",
    },
  ]);
});

test.each([
  ["UTC", "2027-01-16T17:00:30+00:00"],
  ["Asia/Kathmandu", "2027-01-16T22:45:30+05:45"],
  ["America/St_Johns", "2027-01-16T13:30:30-03:30"],
])("formatTimestamp in %s gives %s", (timeZone, expectedText) => {
  expect(formatTimestamp("2027-01-16T17:00:30.000Z", timeZone)).toBe(expectedText);
});

test("the two files of an event with a long name have different names", () => {
  const [eventsName, tasksName] = ["events", "tasks"].map((table) =>
    getExportFileName(table, "2027-10-04", "x".repeat(120)),
  );
  expect(eventsName).not.toBe(tasksName);
});
