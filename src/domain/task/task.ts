import { z } from "zod";
import { idSchema, instantSchema, nameSchema, optionalNameSchema } from "../fieldSchemas";

export const MIN_OFFSET_DAYS = -365;
export const MAX_OFFSET_DAYS = 30;

export const taskSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: nameSchema,
  offsetDays: z.int().min(MIN_OFFSET_DAYS).max(MAX_OFFSET_DAYS),
  dueAt: instantSchema,
  assignee: optionalNameSchema,
  supplierId: idSchema.optional(),
  done: z.boolean(),
  doneAt: instantSchema.optional(),
  order: z.int(),
  templateTaskKey: optionalNameSchema,
});

export type Task = z.output<typeof taskSchema>;
