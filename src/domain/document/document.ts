import { z } from "zod";
import { attachmentNameSchema, idSchema, instantSchema, nameSchema } from "../fieldSchemas";
import { MAX_ATTACHMENT_BYTES } from "../limits";

export const DOCUMENT_CATEGORIES = [
  "contract",
  "quote",
  "invoice",
  "plan",
  "photo",
  "other",
] as const;

export const documentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: nameSchema,
  category: z.enum(DOCUMENT_CATEGORIES),
  mime: z.string().max(255),
  localPath: attachmentNameSchema,
  sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  addedAt: instantSchema,
});

/** Named apart from the global Document type. */
export type EventDocument = z.output<typeof documentSchema>;
export type DocumentCategory = EventDocument["category"];
