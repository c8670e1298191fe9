import type { PayloadAction } from "@reduxjs/toolkit";
import differenceBy from "lodash/differenceBy";
import type { Checklist } from "../../domain/checklist/checklist";
import type { AgencyEvent } from "../../domain/event/event";
import type { Reminder } from "../../domain/reminder/reminder";
import { computeDueAt, computeTodayOffset } from "../../domain/task/dueDate";
import { changeTaskDone, type Task, type TaskFields } from "../../domain/task/task";
import { computeNextOrder } from "../../domain/task/taskOrder";
import { listPendingTaskReminders, planTaskReminders } from "../../domain/task/taskReminders";
import { scheduleTemplate } from "../../domain/template/scheduleTemplate";
import {
  createTemplateTaskKey,
  hasTemplateChecklist,
  hasTemplateTask,
  type TemplateId,
  type TemplateTaskName,
} from "../../domain/template/template";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { linkSupplier } from "../workspace/linkSupplier";
import {
  findRecord,
  getRecords,
  putRecords,
  removeRecords,
  type Workspace,
} from "../workspace/workspace";

type TaskAction<Fields = unknown> = PayloadAction<{ eventId: string; taskId: string } & Fields>;

type TaskEdit = {
  fields: TaskFields;
  /** Present when "Remind me" is on: the ids to use if the task has no pending reminder. */
  reminderIds?: Pick<Reminder, "id" | "notificationId">;
  now: Instant;
};

export type TemplateSelection = {
  eventId: string;
  templateId: TemplateId;
  /** The selected tasks, with their titles in the current language. */
  tasks: readonly { id: string; name: TemplateTaskName; title: string }[];
  checklist?: Pick<Checklist, "id" | "name" | "items">;
  now: Instant;
};

function createTask(
  event: AgencyEvent,
  fields: Pick<Task, "id" | "title" | "offsetDays" | "order" | "templateTaskKey">,
): Task {
  const dueAt = computeDueAt(event.startAt, event.timeZone, fields.offsetDays);
  return { ...fields, eventId: event.id, dueAt, done: false };
}

function updateTaskReminders(
  draft: Workspace,
  { previous, task, event }: { previous: Task; task: Task; event: AgencyEvent },
  { reminderIds, now }: TaskEdit,
): void {
  const pending = listPendingTaskReminders(getRecords(draft, "reminders", event.id), task.id, now);
  const leadMin = draft.settings.reminderLeadMin;
  const plan = { pending, previous, task, timeZone: event.timeZone, leadMin, now };
  const reminders = reminderIds ? planTaskReminders(plan, reminderIds) : [];
  removeRecords(draft, "reminders", differenceBy(pending, reminders, "id"));
  putRecords(draft, "reminders", reminders);
}

export const tasksSlice = createWorkspaceSlice("tasks", {
  saveTask(draft, { payload }: TaskAction<TaskEdit>) {
    const { eventId, taskId, fields, now } = payload;
    const event = findRecord(draft, "events", eventId);
    if (event === undefined) return;
    const order = computeNextOrder(getRecords(draft, "tasks", eventId));
    const previous =
      findRecord(draft, "tasks", taskId, eventId) ??
      createTask(event, { id: taskId, title: fields.title, offsetDays: fields.offsetDays, order });
    const task = {
      ...changeTaskDone(previous, fields.done, now),
      title: fields.title,
      offsetDays: fields.offsetDays,
      dueAt: computeDueAt(event.startAt, event.timeZone, fields.offsetDays),
      assignee: fields.assignee,
      supplierId: fields.supplierId,
    };
    putRecords(draft, "tasks", [task]);
    linkSupplier(draft, eventId, task.supplierId);
    updateTaskReminders(draft, { previous, task, event }, payload);
  },

  setTaskDone(draft, { payload }: TaskAction<{ done: boolean; now: Instant }>) {
    const task = findRecord(draft, "tasks", payload.taskId, payload.eventId);
    if (task === undefined || task.done === payload.done) return;
    putRecords(draft, "tasks", [changeTaskDone(task, payload.done, payload.now)]);
  },

  deleteTask(draft, { payload: { eventId, taskId } }: TaskAction) {
    const task = findRecord(draft, "tasks", taskId, eventId);
    if (task === undefined) return;
    const reminders = getRecords(draft, "reminders", eventId);
    removeRecords(draft, "tasks", [task]);
    removeRecords(
      draft,
      "reminders",
      reminders.filter((reminder) => reminder.taskId === taskId),
    );
  },

  /** Skips the tasks and the checklist that the event has already received. */
  applyTemplate(draft, { payload }: PayloadAction<TemplateSelection>) {
    const { eventId, templateId, checklist, now } = payload;
    const event = findRecord(draft, "events", eventId);
    if (event === undefined) return;

    const storedTasks = getRecords(draft, "tasks", eventId);
    const firstOrder = computeNextOrder(storedTasks);
    const schedule = scheduleTemplate(templateId, computeTodayOffset(event, now));
    const tasks = schedule.flatMap(({ name, offsetDays }, index) => {
      const selected = payload.tasks.find((task) => task.name === name);
      if (selected === undefined || hasTemplateTask(storedTasks, name)) return [];
      return createTask(event, {
        id: selected.id,
        title: selected.title,
        offsetDays,
        order: firstOrder + index,
        templateTaskKey: createTemplateTaskKey(templateId, name),
      });
    });
    putRecords(draft, "tasks", tasks);

    if (checklist && !hasTemplateChecklist(getRecords(draft, "checklists", eventId), templateId)) {
      putRecords(draft, "checklists", [{ ...checklist, eventId, templateId }]);
    }
  },
});

export const { saveTask, setTaskDone, deleteTask, applyTemplate } = tasksSlice.actions;
