import { z } from "zod";
import {
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalEmailSchema,
  optionalNameSchema,
} from "../fieldSchemas";

export const contactSchema = z.object({
  id: idSchema,
  kind: z.enum(["client", "supplier"]),
  company: nameSchema,
  person: optionalNameSchema,
  phone: z
    .string("invalidPhone")
    .regex(/^\+[1-9]\d{4,14}$/, "invalidPhone")
    .optional(),
  email: optionalEmailSchema,
  category: optionalNameSchema,
  notes: notesSchema,
  createdAt: instantSchema,
});

export type Contact = z.output<typeof contactSchema>;
export type ContactKind = Contact["kind"];
