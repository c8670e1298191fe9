import type { PayloadAction } from "@reduxjs/toolkit";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { linkSupplier } from "../workspace/linkSupplier";
import { findRecord, putRecords, removeRecords } from "../workspace/workspace";

type LineKey = { eventId: string; lineId: string };

export const budgetSlice = createWorkspaceSlice("budget", {
  saveBudgetLine(draft, { payload: line }: PayloadAction<BudgetLine>) {
    if (findRecord(draft, "events", line.eventId) === undefined) return;
    putRecords(draft, "budgetLines", [line]);
    linkSupplier(draft, line.eventId, line.supplierId);
  },

  deleteBudgetLine(draft, { payload }: PayloadAction<LineKey>) {
    const line = findRecord(draft, "budgetLines", payload.lineId, payload.eventId);
    if (line !== undefined) removeRecords(draft, "budgetLines", [line]);
  },

  markPaymentPaid(
    draft,
    { payload }: PayloadAction<LineKey & { paymentId: string; now: Instant }>,
  ) {
    const line = findRecord(draft, "budgetLines", payload.lineId, payload.eventId);
    const target = line?.payments.find(({ id }) => id === payload.paymentId);
    if (line === undefined || target === undefined || target.paidAt !== undefined) return;
    const payments = line.payments.map((payment) =>
      payment === target ? { ...payment, paidAt: payload.now } : payment,
    );
    putRecords(draft, "budgetLines", [{ ...line, payments }]);
  },
});

export const { saveBudgetLine, deleteBudgetLine, markPaymentPaid } = budgetSlice.actions;
