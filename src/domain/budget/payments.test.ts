import {
  buildBudgetLine,
  buildEvent,
  buildPayment,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { proposePayment } from "./paymentProposal";
import {
  computePaymentTotals,
  listDuePayments,
  listUnpaidPayments,
  sumPaymentTotals,
} from "./payments";

const paidDeposit = buildPayment({ amountMinor: 300, paidAt: DEFAULT_NOW });

function listDueDays(payments, event = buildEvent()) {
  const unpaidPayments = listUnpaidPayments([buildBudgetLine({ payments })]);
  return listDuePayments(event, unpaidPayments, DEFAULT_NOW).map(
    ({ daysUntilDue }) => daysUntilDue,
  );
}

describe("payment totals", () => {
  test("count the unscheduled part of the cost as outstanding", () => {
    expect(computePaymentTotals(1_000, [paidDeposit])).toEqual({
      paidMinor: 300,
      outstandingMinor: 700,
    });
  });

  test("follow the payments when they exceed the cost", () => {
    const payments = [paidDeposit, buildPayment({ amountMinor: 900 })];
    expect(computePaymentTotals(1_000, payments).outstandingMinor).toBe(900);
  });

  test("of an event exclude the lines with no payments", () => {
    const lines = [
      buildBudgetLine({ actualMinor: 1_000, payments: [paidDeposit] }),
      buildBudgetLine(),
    ];
    expect(sumPaymentTotals(lines)).toEqual({ paidMinor: 300, outstandingMinor: 700 });
  });
});

describe("listDuePayments", () => {
  test("lists payments that are overdue or due within 7 days, earliest first", () => {
    const payments = ["10-12", "10-11", "09-04", "10-04"].map((monthDay) =>
      buildPayment({ dueAt: `2027-${monthDay}T07:00:00.000Z` }),
    );
    expect(listDueDays(payments)).toEqual([-30, 0, 7]);
  });

  test("counts days in the event's time zone", () => {
    const payment = buildPayment({ dueAt: "2027-10-04T19:00:00.000Z" });
    expect(listDueDays([payment], buildEvent({ timeZone: "Pacific/Honolulu" }))).toEqual([1]);
  });

  test("excludes paid payments", () => {
    expect(listDueDays([paidDeposit])).toEqual([]);
  });

  test.each(["cancelled", "archived"])("excludes an event that is %s", (status) => {
    expect(listDueDays([buildPayment()], buildEvent({ status }))).toEqual([]);
  });
});

describe("proposePayment", () => {
  test("proposes a 30% deposit due today first", () => {
    expect(proposePayment(buildEvent(), 1_001, [], DEFAULT_NOW)).toEqual({
      kind: "deposit",
      amountMinor: 300,
      dueDate: "2027-10-04",
    });
  });

  test("proposes the balance, due on the event day, next", () => {
    expect(proposePayment(buildEvent(), 1_001, [paidDeposit], DEFAULT_NOW)).toEqual({
      kind: "balance",
      amountMinor: 701,
      dueDate: "2027-10-16",
    });
  });

  test("proposes no negative balance when the payments exceed the cost", () => {
    expect(proposePayment(buildEvent(), 200, [paidDeposit], DEFAULT_NOW).amountMinor).toBe(0);
  });
});
