import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { computeDefaultOffset, computeDueAt, computeTodayOffset } from "../../domain/task/dueDate";
import {
  isValidOffset,
  MAX_OFFSET_DAYS,
  MIN_OFFSET_DAYS,
  taskFieldsSchema,
  type Task,
  type TaskFields,
} from "../../domain/task/task";
import { listPendingTaskReminders, planTaskReminders } from "../../domain/task/taskReminders";
import type { Instant } from "../../domain/time/zonedTime";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useRecords, useSettings } from "../../redux/hooks";
import { saveTask } from "../../redux/slices/tasksSlice";
import { useSyncNotifications } from "../reminders/useSyncNotifications";
import { parseOffset, toOffsetValues, type OffsetValues } from "./offsetValues";

type TaskValues = {
  title: string;
  offsetDays: OffsetValues;
  assignee: string;
  supplierId: string | undefined;
  done: boolean;
  hasReminder: boolean;
};

type TaskForm = {
  form: Form<TaskValues>;
  todayOffset: number;
  /** When "Remind me" would fire. Empty when that time has passed, undefined for an invalid offset. */
  reminderTimes: Instant[] | undefined;
};

export function useTaskForm(event: AgencyEvent, task: Task | undefined): TaskForm {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const syncNotifications = useSyncNotifications();
  const now = useNow();
  const { reminderLeadMin: leadMin } = useSettings();
  const [taskId] = useState(() => task?.id ?? createId());
  const [reminderIds] = useState(() => ({ id: createId(), notificationId: createId() }));
  const pending = listPendingTaskReminders(useRecords("reminders", event.id), taskId, now);
  const todayOffset = computeTodayOffset(event, now);

  function listReminderTimes(offsetDays: number): Instant[] {
    const { id: eventId, startAt, timeZone } = event;
    const dueAt = computeDueAt(startAt, timeZone, offsetDays);
    const edited = { id: taskId, eventId, title: "", offsetDays, dueAt };
    const plan = { pending, previous: task ?? edited, task: edited, timeZone, leadMin, now };
    return planTaskReminders(plan, reminderIds)
      .map((reminder) => reminder.fireAt)
      .sort();
  }

  async function submitTask(fields: TaskFields, { hasReminder }: TaskValues): Promise<boolean> {
    const result = await commit(
      saveTask({
        eventId: event.id,
        taskId,
        fields,
        reminderIds: hasReminder ? reminderIds : undefined,
        now: clock.getNow(),
      }),
    );
    if (result === null) return false;
    if (hasReminder && listReminderTimes(fields.offsetDays).length > 0) {
      await syncNotifications({ requestPermission: true });
    }
    return true;
  }

  const [initialValues] = useState<TaskValues>({
    title: task?.title ?? "",
    offsetDays: toOffsetValues(task?.offsetDays ?? computeDefaultOffset(todayOffset)),
    assignee: task?.assignee ?? "",
    supplierId: task?.supplierId,
    done: task?.done ?? false,
    hasReminder: task === undefined || pending.length > 0,
  });

  const form = useForm({
    initialValues,
    toInput: (values) => ({ ...values, offsetDays: parseOffset(values.offsetDays) }),
    schema: taskFieldsSchema,
    validate: (values) =>
      isValidOffset(parseOffset(values.offsetDays))
        ? {}
        : {
            offsetDays: t("tasks.editor.outOfRange", {
              before: -MIN_OFFSET_DAYS,
              after: MAX_OFFSET_DAYS,
            }),
          },
    onSubmit: submitTask,
    onSaved: closeScreen,
  });

  const offsetDays = parseOffset(form.values.offsetDays);
  const reminderTimes = isValidOffset(offsetDays) ? listReminderTimes(offsetDays) : undefined;
  return { form, todayOffset, reminderTimes };
}
