import { buildEvent } from "../../../../dev/samples/builders";
import { createWorkbook } from "../../../../dev/samples/createWorkbook";
import { planTable, readValues } from "../../../../test/importTables";
import { toLocalDateTime } from "../../time/zonedTime";

/** Returns "16T19:00 +60" for a one-hour cue at 19:00 on the 16th, in Paris. */
async function readSlots(source, overrides?) {
  return (await readValues("cues", source, overrides)).map(
    ({ plannedAt, durationMin }) =>
      `${toLocalDateTime(plannedAt, "Europe/Paris").slice(8)} +${durationMin}`,
  );
}

test.each([
  ["a missing start", "Title;Start;Duration\nA;19h;1h\nB;;15", ["16T19:00 +60", "16T20:00 +15"]],
  ["durations only", "Title;Duration\nA;30\nB;10", ["16T19:00 +30", "16T19:30 +10"]],
  ["starts only", "Title;Time\nA;19:00\nB;19:45", ["16T19:00 +45", "16T19:45 +0"]],
  ["an end and a duration", "Title;End;Duration\nA;21:00;30", ["16T20:30 +30"]],
  ["a range past midnight", "Title;Time\nA;23:15 - 00:45", ["16T23:15 +90"]],
  ["starts past midnight", "Title;Time\nA;23:45\nB;00:30", ["16T23:45 +45", "17T00:30 +0"]],
  ["a first cue after midnight", "Title;Time\nA;00:30", ["17T00:30 +0"]],
  ["parallel cues", "Title;Time;Mins\nA;20:00;5\nB;19:45;5", ["16T20:00 +5", "16T19:45 +5"]],
  [
    "one date repeated past midnight",
    "Date;Title;Time\n16/10/2027;A;23:45\n16/10/2027;B;00:30",
    ["16T23:45 +45", "17T00:30 +0"],
  ],
  [
    "a date carried down",
    "Date;Title;Time\n10/17/2027;A;09:00\n;B;10:00",
    ["17T09:00 +60", "17T10:00 +0"],
  ],
  ["a date as a heading", "Title;Time\nSunday 17 October;\nA;19:00", ["17T19:00 +0"]],
  ["an instant with an offset", "Title;Start\nA;2027-10-16T17:00:00Z", ["16T19:00 +0"]],
  ["no header", "19:00; Doors; 60\n20:00; Speech; 15", ["16T19:00 +60", "16T20:00 +15"]],
  ["Arabic headers", "الفقرة,الوقت,المدة\nالاستقبال,٧:٠٠ م,٦٠", ["16T19:00 +60"]],
  ["Chinese headers", "时间,环节,时长（分钟）\n19:00,入场,60", ["16T19:00 +60"]],
])("schedules a table with %s", async (_, text, expectedSlots) => {
  expect(await readSlots(text)).toEqual(expectedSlots);
});

test("reads the dates, times and durations of a workbook", async () => {
  const bytes = createWorkbook({
    Show: [
      ["Title", "Date", "Start", "Duration"],
      ["A", { serial: 46677 }, { serial: 19 / 24 }, { serial: 10 / 1440 }],
    ],
  });
  expect(await readSlots(bytes)).toEqual(["17T19:00 +10"]);
});

test("follows the previous cue in elapsed minutes when the clocks change", async () => {
  const event = buildEvent({ startAt: "2027-03-28T00:30:00.000Z" });
  const slots = await readSlots("Title;Start;Duration\nA;01:30;60\nB;;5", { event });
  expect(slots[1]).toBe("28T03:30 +5");
});

test("takes the title from the description when the cue column is numbered", async () => {
  const [cue] = await readValues("cues", "Cue,Time,Description\n1,19:00,Doors");
  expect(cue.title).toBe("Doors");
});

test.each([
  ["Reception;;;", "missingTime"],
  [";19:00;;", "missingTitle"],
  ["A;TBC;;", "invalidTime"],
  ["A;19:00;;1500", "invalidDuration"],
  ["A;20:30;20:00;", "endBeforeStart"],
  ["Total;;;180", "total"],
])("skips %p as %s", async (row, reason) => {
  const plan = await planTable("cues", `Title;Start;End;Duration\n${row}`);
  expect(plan.skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
});

test.each([
  ["A;19:00;;\nB;;;10", "uncertainStart"],
  ["A;19:00;20:00;45", "durationMismatch"],
])("warns about %j", async (rows, reason) => {
  const plan = await planTable("cues", `Title;Start;End;Duration\n${rows}`);
  expect(plan.warnings).toMatchObject([{ reason }]);
});

describe.each([
  ["dateOrder", "Date;Title;Time\n03/04/2027;A;19:00", "monthFirst", "04T19:00 +0"],
  ["clockFormat", "Title;Time\nA;7:30", "hours12", "16T19:30 +0"],
  ["durationFormat", "Title;Duration\nA;10:00", "minutesSeconds", "16T19:00 +10"],
])("the question %s", (id, text, answer, expectedSlot) => {
  test("starts unanswered", async () => {
    const { questions } = await planTable("cues", text);
    expect(questions).toMatchObject([{ id, rowNumber: 2, answer: undefined }]);
  });

  test("applies its answer", async () => {
    expect(await readSlots(text, { answers: { [id]: answer } })).toEqual([expectedSlot]);
  });
});

test("asks nothing when another date shows the order", async () => {
  const plan = await planTable("cues", "Date;Title;Time\n12/10/2027;A;19:00\n13/10/2027;B;19:00");
  expect(plan.questions).toEqual([]);
});
