import { z } from "zod";
import { idSchema, instantSchema, nameSchema, optionalNameSchema } from "../fieldSchemas";
import type { Instant } from "../time/zonedTime";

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

/** The fields that the task editor changes. */
export const taskFieldsSchema = taskSchema.pick({
  title: true,
  offsetDays: true,
  assignee: true,
  supplierId: true,
  done: true,
});

export type TaskFields = z.output<typeof taskFieldsSchema>;

/** A task that is already done keeps its doneAt. */
export function changeTaskDone(task: Task, done: boolean, now: Instant): Task {
  return task.done === done ? task : { ...task, done, doneAt: done ? now : undefined };
}

export function isValidOffset(offsetDays: number | undefined): offsetDays is number {
  return taskSchema.shape.offsetDays.safeParse(offsetDays).success;
}
