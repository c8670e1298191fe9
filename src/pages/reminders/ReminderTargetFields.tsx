import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import TaskSquare from "iconsax-react-nativejs/dist/cjs/TaskSquare";
import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/form/SelectField";
import type { Option } from "../../components/sheet/OptionSheet";
import type { AgencyEvent } from "../../domain/event/event";
import { listTargetEvents } from "../../domain/reminder/listTargetEvents";
import type { ReminderTarget } from "../../domain/reminder/reminderStatus";
import type { Task } from "../../domain/task/task";
import type { Instant } from "../../domain/time/zonedTime";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords } from "../../redux/hooks";
import type { TargetIds } from "./useReminderForm";

type Props = ReminderTarget & { now: Instant; onChange: (targetIds: TargetIds) => void };

export function ReminderTargetFields({ event, task, now, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const options = listTargetEvents(useRecords("events"), event?.id, now).map(
    ({ id, name, startAt, timeZone }) =>
      createDatedOption(id, name, () => formatDate(startAt, timeZone, "full")),
  );
  return (
    <>
      <SelectField
        label={t("reminders.editor.event")}
        icon={Calendar}
        hint={
          event &&
          t("reminders.editor.eventStarts", { time: formatDateTime(event.startAt, event.timeZone) })
        }
        options={[{ value: undefined, label: t("common.none") }, ...options]}
        value={event?.id}
        onChange={(eventId) => onChange({ eventId })}
      />
      {event && (
        <TaskField
          event={event}
          task={task}
          onChange={(taskId) => onChange({ eventId: event.id, taskId })}
        />
      )}
    </>
  );
}

/** Formatting a date is slow on Hermes, so only the options that are drawn pay for it. */
function createDatedOption(value: string, label: string, formatHint: () => string): Option<string> {
  return {
    value,
    label,
    get hint() {
      return formatHint();
    },
  };
}

type TaskFieldProps = {
  event: AgencyEvent;
  task?: Task;
  onChange: (taskId: string | undefined) => void;
};

function TaskField({ event, task, onChange }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const tasks = useRecords("tasks", event.id).filter(({ id, done }) => !done || id === task?.id);
  if (tasks.length === 0) return null;

  const options = sortBy(tasks, "dueAt").map(({ id, title, dueAt }) =>
    createDatedOption(id, title, () => formatDate(dueAt, event.timeZone, "full")),
  );
  return (
    <SelectField
      label={t("reminders.editor.task")}
      icon={TaskSquare}
      hint={
        task && t("reminders.editor.taskDue", { time: formatDateTime(task.dueAt, event.timeZone) })
      }
      options={[{ value: undefined, label: t("reminders.editor.wholeEvent") }, ...options]}
      value={task?.id}
      onChange={onChange}
    />
  );
}
