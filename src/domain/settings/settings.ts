import { z } from "zod";
import { currencySchema, idSchema, instantSchema } from "../fieldSchemas";
import { LANGUAGES } from "./language";

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  /** Applies to Arabic only. */
  numberingSystem: z.enum(["arab", "latn"]),
  appearance: z.enum(["system", "light", "dark"]),
  currency: currencySchema,
  reminderLeadMin: z.int().min(0),
  lastBackupAt: instantSchema.optional(),
  /** The event for which the user dismissed the dashboard's backup suggestion. */
  dismissedBackupEventId: idSchema.optional(),
  schemaVersion: z.int(),
});

export type Settings = z.output<typeof settingsSchema>;
export type NumberingSystem = Settings["numberingSystem"];
export type Appearance = Settings["appearance"];
