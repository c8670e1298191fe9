import { z } from "zod";
import {
  currencySchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalNameSchema,
  timeZoneSchema,
} from "../fieldSchemas";
import { MAX_GUESTS_PER_EVENT } from "../limits";

export const EVENT_STATUSES = [
  "draft",
  "confirmed",
  "live",
  "completed",
  "cancelled",
  "archived",
] as const;

export const eventSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    timeZone: timeZoneSchema,
    venue: optionalNameSchema,
    clientId: idSchema.optional(),
    supplierIds: z.array(idSchema),
    expectedGuests: z.int().min(0).max(MAX_GUESTS_PER_EVENT).optional(),
    currency: currencySchema,
    status: z.enum(EVENT_STATUSES),
    statusBeforeArchive: z.enum(EVENT_STATUSES).optional(),
    notes: notesSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((event) => event.endAt >= event.startAt, { path: ["endAt"], message: "endBeforeStart" });

/** Named apart from the global Event type. */
export type AgencyEvent = z.output<typeof eventSchema>;
export type EventStatus = AgencyEvent["status"];
