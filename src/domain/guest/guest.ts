import { z } from "zod";
import {
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalEmailSchema,
  optionalNameSchema,
} from "../fieldSchemas";

export const guestSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: nameSchema,
  group: optionalNameSchema,
  company: optionalNameSchema,
  email: optionalEmailSchema,
  ticketCode: optionalNameSchema,
  notes: notesSchema,
  checkedInAt: instantSchema.optional(),
  walkIn: z.boolean(),
  updatedAt: instantSchema,
});

export type Guest = z.output<typeof guestSchema>;

/** The fields that the guest editor changes. */
export const guestDetailsSchema = guestSchema.pick({
  name: true,
  group: true,
  company: true,
  email: true,
  ticketCode: true,
  notes: true,
});

export type GuestDetails = z.output<typeof guestDetailsSchema>;
