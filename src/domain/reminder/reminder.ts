import { z } from "zod";
import { idSchema, instantSchema, nameSchema } from "../fieldSchemas";

export const reminderSchema = z.object({
  id: idSchema,
  title: nameSchema,
  fireAt: instantSchema,
  /** Set for a task's reminder too, to the task's event. */
  eventId: idSchema.optional(),
  taskId: idSchema.optional(),
  notificationId: idSchema,
  /** The fireAt for which the system holds, or held, a notification. syncNotifications sets it. */
  scheduledFireAt: instantSchema.optional(),
  delivered: z.boolean(),
});

export type Reminder = z.output<typeof reminderSchema>;
