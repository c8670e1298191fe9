import { buildBudgetLine, buildContact, buildEvent } from "../../../dev/samples/builders";
import { computeContactTotals } from "./contactTotals";

const client = buildContact();
const supplier = buildContact({ kind: "supplier" });
const getLines = () => [
  buildBudgetLine({ plannedMinor: 1_000, actualMinor: 1_200, supplierId: supplier.id }),
  buildBudgetLine({ plannedMinor: 500 }),
];

test("has one entry per currency", () => {
  const events = [buildEvent({ currency: "KWD" }), buildEvent(), buildEvent()];
  expect(computeContactTotals(client, events, getLines)).toMatchObject([
    { currency: "EUR", eventCount: 2, plannedMinor: 3_000, actualMinor: 2_400, varianceMinor: 400 },
    { currency: "KWD", eventCount: 1, plannedMinor: 1_500 },
  ]);
});

test("sums only a supplier's own lines", () => {
  expect(computeContactTotals(supplier, [buildEvent()], getLines)).toMatchObject([
    { plannedMinor: 1_000 },
  ]);
});

test.each([{ status: "cancelled" }, { status: "archived", statusBeforeArchive: "cancelled" }])(
  "does not sum the event %j",
  (overrides) => {
    expect(computeContactTotals(client, [buildEvent(overrides)], getLines)).toEqual([]);
  },
);

test("sums an archived event that took place", () => {
  const event = buildEvent({ status: "archived", statusBeforeArchive: "completed" });
  expect(computeContactTotals(client, [event], getLines)).toHaveLength(1);
});
