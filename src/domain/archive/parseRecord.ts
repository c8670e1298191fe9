import pick from "lodash/pick";
import type { z } from "zod";
import { budgetLineSchema } from "../budget/budgetLine";
import { checklistSchema } from "../checklist/checklist";
import { contactSchema } from "../contact/contact";
import { cueSchema } from "../cue/cue";
import { documentSchema } from "../document/document";
import { eventSchema } from "../event/event";
import { guestSchema } from "../guest/guest";
import { incidentSchema } from "../incident/incident";
import { reminderSchema } from "../reminder/reminder";
import { taskSchema } from "../task/task";
import type { Entity, EntityType } from "../workspace/entities";
import { ArchiveError } from "./archiveError";

const RECORD_SCHEMAS = {
  events: eventSchema,
  contacts: contactSchema,
  reminders: reminderSchema,
  tasks: taskSchema,
  checklists: checklistSchema,
  budgetLines: budgetLineSchema,
  documents: documentSchema,
  cues: cueSchema,
  guests: guestSchema,
  incidents: incidentSchema,
} satisfies Record<EntityType, z.ZodType<Entity>>;

const INPUT_RULE_MESSAGES = ["invalidEmail", "invalidPhone", "endBeforeStart"];

/** An input rule guards a form. A record that breaks one still displays and saves correctly. */
function isInputRuleIssue(issue: z.core.$ZodIssue): boolean {
  if (issue.code === "too_big" || issue.code === "too_small") {
    const isAmount = issue.origin === "number" && String(issue.path.at(-1)).endsWith("Minor");
    return isAmount || issue.origin === "string" || issue.origin === "array";
  }
  return issue.code !== "invalid_type" && INPUT_RULE_MESSAGES.includes(issue.message);
}

/** A backup waives the input rules, so that one overlong name never costs a whole workspace. */
export function parseRecord(type: EntityType, value: unknown, waivesInputRules: boolean): Entity {
  const schema = RECORD_SCHEMAS[type];
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  if (waivesInputRules && result.error.issues.every(isInputRuleIssue)) {
    return pick(value, Object.keys(schema.shape)) as Entity;
  }
  throw new ArchiveError("invalidRecord", `a record of ${type}: ${result.error.message}`);
}
