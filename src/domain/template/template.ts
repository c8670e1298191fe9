import type { Checklist } from "../checklist/checklist";
import type { Task } from "../task/task";
import { TEMPLATE_OFFSETS } from "./templateOffsets";

type TemplateOffsets = typeof TEMPLATE_OFFSETS;

export type TemplateId = keyof TemplateOffsets;
export type TemplateTaskName = { [Id in TemplateId]: keyof TemplateOffsets[Id] }[TemplateId];
export type TemplateTask = { name: TemplateTaskName; offsetDays: number };

export const TEMPLATE_IDS = Object.keys(TEMPLATE_OFFSETS) as TemplateId[];

export function listTemplateTasks(templateId: TemplateId): TemplateTask[] {
  return Object.entries(TEMPLATE_OFFSETS[templateId]).map(([name, offsetDays]) => ({
    name: name as TemplateTaskName,
    offsetDays,
  }));
}

/** "gala.seatingPlan": independent of the task's title, and so of its language. */
export function createTemplateTaskKey(templateId: TemplateId, name: TemplateTaskName): string {
  return `${templateId}.${name}`;
}

/** Whether any template has already added the task called `name`. */
export function hasTemplateTask(tasks: readonly Task[], name: TemplateTaskName): boolean {
  return tasks.some(({ templateTaskKey }) => templateTaskKey?.endsWith(`.${name}`));
}

export function listAppliedTemplates(tasks: readonly Task[]): TemplateId[] {
  return TEMPLATE_IDS.filter((templateId) =>
    tasks.some(({ templateTaskKey }) => templateTaskKey?.startsWith(`${templateId}.`)),
  );
}

export function hasTemplateChecklist(
  checklists: readonly Checklist[],
  templateId: TemplateId,
): boolean {
  return checklists.some((checklist) => checklist.templateId === templateId);
}
