import type { Task } from "../../domain/task/task";
import type { Instant } from "../../domain/time/zonedTime";
import { useServices } from "../../hooks/useServices";
import { useRecordsById, useWorkspace } from "../../redux/hooks";
import { selectDuePayments } from "../../redux/selectors/budgetSelectors";
import { selectTodayReminders } from "../../redux/selectors/reminderSelectors";
import { DuePaymentRow } from "../budget/DuePaymentRow";
import { ReminderRow } from "../reminders/ReminderRow";
import { TaskRow } from "../tasks/TaskRow";
import type { DashboardEntry } from "./DashboardColumn";
import { useRowSections } from "./useRowSections";

/** What needs doing: due tasks, today's reminders and due payments. */
export function useAgendaEntries(dueTasks: readonly Task[], now: Instant): DashboardEntry[] {
  const { timeZone } = useServices().localization.getDeviceLocale();
  const listSectionEntries = useRowSections();
  const eventsById = useRecordsById("events");
  const reminders = useWorkspace((workspace) => selectTodayReminders(workspace, now, timeZone));
  const duePayments = useWorkspace((workspace) => selectDuePayments(workspace, now));

  return [
    ...listSectionEntries({
      name: "dueTasks",
      items: dueTasks,
      getKey: (task) => task.id,
      renderRow(task) {
        const event = eventsById.get(task.eventId);
        return event && <TaskRow task={task} event={event} now={now} showsEventName />;
      },
    }),
    ...listSectionEntries({
      name: "todayReminders",
      items: reminders,
      getKey: (reminder) => reminder.id,
      renderRow: (reminder) => <ReminderRow reminder={reminder} />,
    }),
    ...listSectionEntries({
      name: "duePayments",
      items: duePayments,
      getKey: ({ payment }) => payment.id,
      renderRow: (duePayment) => <DuePaymentRow duePayment={duePayment} showsEventName />,
    }),
  ];
}
