import { buildEvent } from "../../../../dev/samples/builders";
import { createWorkbook } from "../../../../dev/samples/createWorkbook";
import { planTable, readValues } from "../../../../test/importTables";

test.each([
  'Category,Label,Planned (EUR),Actual (EUR),Vendor\nVenue,Hall,"1,200.50",0,Lumen',
  "Poste;Désignation;Budget HT;Réalisé HT;Prestataire\nVenue;Hall;1 200,50 €;0;Lumen",
  "الفئة,البند,المخطط,الفعلي,المورّد\nVenue,Hall,١٢٠٠٫٥٠,٠,Lumen",
  "类别,项目,预算金额,实际金额,供应商\nVenue,Hall,1200.5,0,Lumen",
  "Venue; Hall; 1200,50; 0; Lumen",
])("reads %j", async (text) => {
  expect(await readValues("budget", text)).toEqual([
    { category: "Venue", label: "Hall", plannedMinor: 120050, actualMinor: 0, supplier: "Lumen" },
  ]);
});

test("carries a category down through blank cells", async () => {
  const lines = await readValues(
    "budget",
    "Category,Label,Planned\n,Pens,1\nFood,Dinner,2\n,Bar,3",
  );
  expect(lines.map(({ category }) => category)).toEqual(["Other", "Food", "Food"]);
});

test("takes categories from headings when there is no category column", async () => {
  const lines = await readValues("budget", "Item,Cost\nFood,\nDinner,2");
  expect(lines).toMatchObject([{ category: "Food", label: "Dinner" }]);
});

test.each([",Total", "Total,", ",Sous-total traiteur", ",Catering total", ",小计", ",الإجمالي"])(
  "skips %p as a total",
  async (cells) => {
    const plan = await planTable("budget", `Category,Label,Planned\n${cells},10`);
    expect(plan.skippedRows).toMatchObject([{ rowNumber: 2, reason: "total" }]);
  },
);

test("skips the subtotal on a category's own row", async () => {
  const lines = await readValues(
    "budget",
    "Category,Label,Planned\nFood,,5\n,Dinner,5\nInsurance,,9",
  );
  expect(lines.map(({ label }) => label)).toEqual(["Dinner", "Insurance"]);
});

test("skips a row whose amount is in another currency", async () => {
  const plan = await planTable("budget", "Label,Planned\nHall,$12");
  expect(plan.skippedRows).toEqual([{ rowNumber: 2, reason: "invalidAmount", text: "$12" }]);
});

test.each([
  ["EUR", 1.005, 101],
  ["EUR", -0.125, -13],
  ["JPY", 1000.5, 1001],
  ["KWD", 1.25, 1250],
])("takes a numeric cell at the precision of %s: %d", async (currency, amount, plannedMinor) => {
  const bytes = createWorkbook({
    Budget: [
      ["Label", "Planned"],
      ["Hall", amount],
    ],
  });
  const lines = await readValues("budget", bytes, { event: buildEvent({ currency }) });
  expect(lines).toMatchObject([{ plannedMinor }]);
});

test("reads 1.250 by the decimal separator of the other amounts", async () => {
  const [line] = await readValues("budget", "Label;Planned\nHall;1.250\nBar;12,50");
  expect(line.plannedMinor).toBe(125000);
});

test("states how the language read 1,250 when no other amount decides", async () => {
  const { questions } = await planTable("budget", "Label;Planned\nHall;1,250");
  expect(questions).toMatchObject([{ id: "decimalSeparator", answer: "point" }]);
});
