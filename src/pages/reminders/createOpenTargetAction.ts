import { StackActions, type StackActionType } from "@react-navigation/native";
import type { ReminderTarget } from "../../domain/reminder/reminderStatus";

/** A push leaves an open editor of the same kind, and its unsaved input, underneath. */
export function createOpenTargetAction({
  event,
  task,
}: ReminderTarget): StackActionType | undefined {
  if (task) return StackActions.push("TaskEditor", { eventId: task.eventId, taskId: task.id });
  return event && StackActions.push("EventDetail", { eventId: event.id });
}
