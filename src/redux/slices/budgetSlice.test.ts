import {
  buildBudgetLine,
  buildContact,
  buildEvent,
  buildPayment,
  DEFAULT_EVENT_ID,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { createTestStore } from "../../../test/createTestStore";
import { selectDuePayments } from "../selectors/budgetSelectors";
import { markPaymentPaid, saveBudgetLine } from "./budgetSlice";

test("saveBudgetLine links the line's supplier to the event", async () => {
  const supplier = buildContact({ kind: "supplier" });
  const { commit, getData } = await createTestStore({
    events: [buildEvent()],
    contacts: [supplier],
  });
  await commit(saveBudgetLine(buildBudgetLine({ supplierId: supplier.id })));
  expect(getData().events[0].supplierIds).toEqual([supplier.id]);
});

test("saveBudgetLine does nothing when the event is deleted", async () => {
  const { commit, getData } = await createTestStore();
  await commit(saveBudgetLine(buildBudgetLine()));
  expect(getData().budgetLines).toEqual([]);
});

test("markPaymentPaid keeps the first paidAt when it runs twice", async () => {
  const payment = buildPayment();
  const line = buildBudgetLine({ payments: [payment] });
  const { commit, getData } = await createTestStore({
    events: [buildEvent()],
    budgetLines: [line],
  });
  const paymentKey = { eventId: DEFAULT_EVENT_ID, lineId: line.id, paymentId: payment.id };
  await commit(markPaymentPaid({ ...paymentKey, now: DEFAULT_NOW }));
  await commit(markPaymentPaid({ ...paymentKey, now: "2027-10-05T08:00:00.000Z" }));
  expect(getData().budgetLines[0].payments[0].paidAt).toBe(DEFAULT_NOW);
});

test("selectDuePayments orders the payments of all events by due date", async () => {
  const summit = buildEvent({ id: createSequentialId(), name: "Summit" });
  const latePayment = buildPayment({ dueAt: "2027-10-01T07:00:00.000Z" });
  const { getWorkspace } = await createTestStore({
    events: [buildEvent(), summit],
    budgetLines: [
      buildBudgetLine({ payments: [buildPayment()] }),
      buildBudgetLine({ eventId: summit.id, payments: [latePayment] }),
    ],
  });
  const eventNames = selectDuePayments(getWorkspace(), DEFAULT_NOW).map(({ event }) => event.name);
  expect(eventNames).toEqual(["Summit", "Autumn Gala"]);
});
