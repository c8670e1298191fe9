import { z } from "zod";
import { amountMinorSchema, idSchema, instantSchema, nameSchema } from "../fieldSchemas";
import { MAX_PAYMENTS_PER_LINE } from "../limits";

export const paymentSchema = z.object({
  id: idSchema,
  label: nameSchema,
  amountMinor: amountMinorSchema,
  dueAt: instantSchema,
  paidAt: instantSchema.optional(),
});

export const budgetLineSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  category: nameSchema,
  label: nameSchema,
  plannedMinor: amountMinorSchema,
  actualMinor: amountMinorSchema.optional(),
  supplierId: idSchema.optional(),
  payments: z.array(paymentSchema).max(MAX_PAYMENTS_PER_LINE),
});

export type Payment = z.output<typeof paymentSchema>;
export type BudgetLine = z.output<typeof budgetLineSchema>;
