import { screen } from "@testing-library/react-native";
import {
  buildBudgetLine,
  buildEvent,
  buildPayment,
  DEFAULT_EVENT_ID,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import {
  fillField,
  getControl,
  getInput,
  pressControl,
  setDateTime,
} from "../../../test/userActions";

async function renderBudget(budgetLines, eventOverrides = {}) {
  const { services, readStoredData } = await renderApp({
    workspace: { events: [buildEvent(eventOverrides)], budgetLines },
    route: ["EventDetail", { eventId: DEFAULT_EVENT_ID, tab: "Budget" }],
  });
  return { services, readLines: async () => (await readStoredData()).budgetLines };
}

describe("the line editor", () => {
  test("adds a line with a suggested category", async () => {
    const { readLines } = await renderBudget([]);
    await pressControl("Add a budget line");
    await fillField("Description", "Hall hire");
    await fillField("Planned amount", "1 234,50");
    await pressControl("Venue", "radio");
    await pressControl("Save line");
    expect(await readLines()).toMatchObject([{ category: "Venue", plannedMinor: 123_450 }]);
  });

  test("focuses a blank actual amount, so that recording it needs no further tap", async () => {
    await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    expect(getInput("Actual amount")).toHaveProp("autoFocus", true);
  });

  test("shows a recorded actual amount in the list", async () => {
    await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    await fillField("Actual amount", "1200");
    await pressControl("Save line");
    expect(getControl("Seated dinner, €1,200.00, +€200.00")).toBeOnTheScreen();
  });

  test("removes the actual amount when its field is cleared", async () => {
    const { readLines } = await renderBudget([buildBudgetLine({ actualMinor: 500 })]);
    await pressControl("Seated dinner");
    await fillField("Actual amount", "");
    await pressControl("Save line");
    expect((await readLines())[0]).not.toHaveProperty("actualMinor");
  });

  test("makes an amount negative without a minus key", async () => {
    const { readLines } = await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    await pressControl("Planned amount", "switch");
    await pressControl("Save line");
    expect(await readLines()).toMatchObject([{ plannedMinor: -100_000 }]);
  });

  test("explains an amount that exceeds the currency's precision", async () => {
    await renderBudget([buildBudgetLine()], { currency: "JPY" });
    await pressControl("Seated dinner");
    await fillField("Actual amount", "1000.5");
    await pressControl("Save line");
    expect(screen.getByText("Too many decimals for JPY. Write it like 1250.")).toBeOnTheScreen();
  });

  test("shows how it reads an ambiguous amount", async () => {
    await renderBudget([buildBudgetLine()], { currency: "KWD" });
    await pressControl("Seated dinner");
    await fillField("Planned amount", "12,500");
    expect(screen.getByText("Read as KWD 12,500.000")).toBeOnTheScreen();
  });

  test("keeps its input when the write fails", async () => {
    const { services } = await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    await fillField("Actual amount", "1200");
    services.storage.isFull = true;
    await pressControl("Save line");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    expect(getInput("Actual amount")).toHaveDisplayValue("1200");
  });

  test("deletes a line, which Undo restores", async () => {
    const line = buildBudgetLine();
    const { readLines } = await renderBudget([line]);
    await pressControl("Seated dinner");
    await pressControl("Delete line");
    expect(await readLines()).toEqual([]);
    await pressControl(/^Undo/);
    expect(await readLines()).toEqual([line]);
  });
});

describe("payments", () => {
  test("a deposit and a balance add up to the line", async () => {
    const { readLines } = await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    await pressControl("Add a payment");
    await pressControl("50%", "radio");
    await pressControl("Done");
    await pressControl("Add a payment");
    await setDateTime("Due date", "2027-11-15");
    await pressControl("Done");
    await pressControl("Save line");
    expect((await readLines())[0].payments).toMatchObject([
      { label: "Deposit", amountMinor: 50_000, dueAt: "2027-10-04T07:00:00.000Z" },
      { label: "Balance", amountMinor: 50_000, dueAt: "2027-11-15T08:00:00.000Z" },
    ]);
  });

  test("a full payment takes the line's whole cost", async () => {
    await renderBudget([buildBudgetLine()]);
    await pressControl("Seated dinner");
    await pressControl("Add a payment");
    await pressControl("Full payment", "radio");
    expect(getInput("Amount")).toHaveDisplayValue("1000.00");
  });

  test("Mark paid replaces the due row with the paid share", async () => {
    await renderBudget([buildBudgetLine({ payments: [buildPayment()] })]);
    expect(screen.getByText("Deposit due Friday")).toBeOnTheScreen();
    await pressControl("Mark paid");
    expect(screen.queryByText("Deposit due Friday")).toBeNull();
    expect(screen.getByText("30% paid")).toBeOnTheScreen();
  });

  test("unticking a payment makes it due again", async () => {
    const payment = buildPayment({ dueAt: "2027-10-02T07:00:00.000Z", paidAt: DEFAULT_NOW });
    await renderBudget([buildBudgetLine({ payments: [payment] })]);
    await pressControl("Seated dinner");
    await pressControl("Paid: Deposit", "checkbox");
    await pressControl("Save line");
    expect(screen.getByText("Deposit 2 days late")).toBeOnTheScreen();
  });

  test("a removed payment is not saved", async () => {
    const { readLines } = await renderBudget([buildBudgetLine({ payments: [buildPayment()] })]);
    await pressControl("Seated dinner");
    await pressControl("Deposit");
    await pressControl("Remove payment");
    await pressControl("Save line");
    expect((await readLines())[0].payments).toEqual([]);
  });
});
