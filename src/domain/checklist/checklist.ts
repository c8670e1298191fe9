import { z } from "zod";
import { idSchema, nameSchema, optionalNameSchema } from "../fieldSchemas";
import { MAX_CHECKLIST_ITEMS } from "../limits";

export const checklistItemSchema = z.object({
  id: idSchema,
  label: nameSchema,
  checked: z.boolean(),
  order: z.int(),
});

export const checklistSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: nameSchema,
  items: z.array(checklistItemSchema).max(MAX_CHECKLIST_ITEMS),
  /** Set on a template's starter checklist, so that an event receives it once in any language. */
  templateId: optionalNameSchema,
});

export type ChecklistItem = z.output<typeof checklistItemSchema>;
export type Checklist = z.output<typeof checklistSchema>;
