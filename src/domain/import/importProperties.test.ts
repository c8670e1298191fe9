import fc from "fast-check";
import { buildBudgetLine, buildCue, buildGuest } from "../../../dev/samples/builders";
import { createWorkbook } from "../../../dev/samples/createWorkbook";
import { planTable } from "../../../test/importTables";
import { budgetLineSchema } from "../budget/budgetLine";
import { cueSchema } from "../cue/cue";
import { writeCsv } from "../export/writeCsv";
import { guestSchema } from "../guest/guest";
import { writeGuestCsv } from "./guests/writeGuestCsv";
import { ImportError } from "./importError";

const PARAMETERS = { seed: 20271016, numRuns: 200 };

const FRAGMENTS =
  "0|1|7|12|24|59|2027|46676|99999|:|.|,|;|/|-|h|pm|min|T|Z|+02:00|€| |\n|\t|\"|'|=|@|oct|点|م|٣".split(
    "|",
  );
const fragmentText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 5 })
  .map((parts) => parts.join(""));
const cellText = fc.oneof(
  { weight: 3, arbitrary: fc.constant("") },
  { weight: 4, arbitrary: fragmentText },
  { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 150, size: "max" }) },
);

const LISTS = [
  [
    "guests",
    ["Name", "Email", "Group", "Ticket code", "Notes", "Checked in at"],
    guestSchema,
    buildGuest,
  ],
  ["cues", ["Title", "Date", "Start", "End", "Duration", "Owner"], cueSchema, buildCue],
  [
    "budget",
    ["Label", "Category", "Planned", "Actual"],
    budgetLineSchema,
    (values) => buildBudgetLine({ ...values, plannedMinor: values.plannedMinor ?? 0 }),
  ],
];

describe.each(LISTS)("the %s reader", (kind, headers, schema, buildRecord) => {
  async function expectValidRecordsOrRefusal(source) {
    const result = await planTable(kind, source).catch((error) => error);
    if (result instanceof ImportError) return;
    expect(result).toHaveProperty("entries");
    for (const { values } of result.entries) {
      expect(schema.safeParse(buildRecord(values)).error).toBeUndefined();
    }
  }

  function createRows(cell) {
    return fc.array(fc.array(cell, { minLength: headers.length, maxLength: headers.length }));
  }

  test.each([
    ["text", fc.array(cellText, { maxLength: 30 }).map((parts) => parts.join(""))],
    ["bytes", fc.uint8Array({ maxLength: 200, size: "max" })],
    ["cells", createRows(cellText).map((rows) => writeCsv([headers, ...rows], ","))],
    [
      "numeric cells",
      createRows(
        fc.oneof(
          fc.constant(null),
          fc.double({ noNaN: true }),
          fc.record({ serial: fc.double({ noNaN: true }) }),
        ),
      ).map((rows) => createWorkbook({ List: [headers, ...rows] })),
    ],
    [
      "damage to a workbook",
      fc.tuple(fc.nat(), fc.nat(255)).map(([offset, value]) => {
        const bytes = createWorkbook({ List: [headers, ["Ada", 1, 2, 3]] });
        bytes[offset % bytes.length] = value;
        return bytes;
      }),
    ],
  ])("gives valid records or an ImportError for arbitrary %s", (_, arbitrary) =>
    fc.assert(fc.asyncProperty(arbitrary, expectValidRecordsOrRefusal), PARAMETERS),
  );
});

test("an exported guest list matches its own guests, unchanged", () => {
  const optionalText = fc.option(fc.constantFrom("VIP", "=1+1", "007", "-", "a,  b", '"x"'), {
    nil: undefined,
  });
  const guest = fc.record({
    name: fc.constantFrom("Marie Martin", "Doe, John", "@home", "王伟", "+1", "'=x"),
    group: optionalText,
    company: optionalText,
    ticketCode: optionalText,
    notes: fc.option(fc.constantFrom("one\ntwo", "-none"), { nil: undefined }),
    walkIn: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(guest.map(buildGuest), { minLength: 1 }),
    async (guests) => {
      const plan = await planTable("guests", writeGuestCsv(guests, "UTC", ","), {
        records: { guests },
      });
      expect(plan.counts).toEqual({ new: 0, updated: 0, unchanged: guests.length });
    },
  );
  return fc.assert(property, PARAMETERS);
});
