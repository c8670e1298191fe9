import { z } from "zod";
import {
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalNameSchema,
} from "../fieldSchemas";

export const MAX_CUE_DURATION_MIN = 1440;

export const cueSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: nameSchema,
  plannedAt: instantSchema,
  originalPlannedAt: instantSchema,
  durationMin: z.int().min(0).max(MAX_CUE_DURATION_MIN),
  isFixed: z.boolean(),
  owner: optionalNameSchema,
  location: optionalNameSchema,
  notes: notesSchema,
  status: z.enum(["pending", "running", "done", "skipped"]),
  startedAt: instantSchema.optional(),
  endedAt: instantSchema.optional(),
  order: z.int(),
  updatedAt: instantSchema,
});

export type Cue = z.output<typeof cueSchema>;
