import { parseClockRange, parseClockTime } from "./parseClockTime";
import { parseDate } from "./parseDate";
import { parseDuration } from "./parseDuration";

describe("parseClockTime", () => {
  test.each([
    "19:30",
    "19h30",
    "19 H 30",
    "7:30 PM",
    "7.30p.m.",
    "19.30",
    19.3,
    "1930",
    "19:30:00",
    0.8125,
    "0,8125",
    "٧:٣٠ م",
    "晚上7点半",
    "19时30分",
    "１９：３０",
  ])("reads %p as 19:30", (cell) => expect(parseClockTime(cell)?.minutes).toBe(1170));

  test.each([
    ["12:15 AM", 15],
    ["12 pm", 720],
    ["midi", 720],
    ["midnight", 0],
    ["24:30", 1470],
  ])("reads %p as minute %d", (cell, minutes) =>
    expect(parseClockTime(cell)?.minutes).toBe(minutes),
  );

  test.each(["TBC", "19:75", "45:00", ""])("rejects %p", (cell) => {
    expect(parseClockTime(cell)).toBeNull();
  });
});

test.each(["19:00-20:30", "de 19h à 20h30", "7 – 8:30pm"])("parseClockRange reads %p", (cell) => {
  expect(parseClockRange(cell)).toMatchObject({ start: { minutes: 1140 }, end: { minutes: 1230 } });
});

describe("parseDuration", () => {
  const options = { format: "hoursMinutes" };

  test.each([
    90,
    "90",
    "90 min",
    "90'",
    "1h30",
    "1 h 30 min",
    "1,5 h",
    "1 hour 30 minutes",
    "1:30",
    "01:30:00",
    0.0625,
    "1小时30分",
    "٩٠ دقيقة",
    "ساعة ونصف",
  ])("reads %p as 90 minutes", (cell) => expect(parseDuration(cell, options)).toBe(90));

  test("reads a bare number in the unit of the header", () => {
    expect(parseDuration("1.5", { ...options, unit: "hours" })).toBe(90);
  });

  test.each(["1.5", "0.5", "-10", "a while"])("rejects %p", (cell) => {
    expect(parseDuration(cell, options)).toBeNull();
  });
});

describe("parseDate", () => {
  const options = { order: "dayFirst", referenceDate: "2027-10-15" };

  test.each([
    "2027-10-16",
    "2027/10/16",
    "20271016",
    "16/10/2027",
    "16.10.27",
    "16/10",
    "16-Oct-27",
    "Saturday, October 16th, 2027",
    "samedi 16 octobre",
    "2027年10月16日",
    "10月16日",
    "١٦ أكتوبر ٢٠٢٧",
    "Day 2",
    46676,
  ])("reads %p", (cell) => expect(parseDate(cell, options)?.date).toBe("2027-10-16"));

  test("gives a date with no year the year nearest the event", () => {
    expect(parseDate("1 Jan", { ...options, referenceDate: "2027-12-31" })?.date).toBe(
      "2028-01-01",
    );
  });

  test("rejects a date that does not exist", () => {
    expect(parseDate("31/02/2027", options)).toBeNull();
  });
});
