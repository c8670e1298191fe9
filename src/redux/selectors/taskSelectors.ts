import { lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { AgencyEvent } from "../../domain/event/event";
import { isEventActive } from "../../domain/event/eventDay";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { computeTodayOffset, DUE_SOON_DAYS } from "../../domain/task/dueDate";
import type { Task } from "../../domain/task/task";
import { compareTasks } from "../../domain/task/taskOrder";
import type { Instant } from "../../domain/time/zonedTime";
import type { Partition } from "../workspace/chunks";
import { getRecords, type Table, type Workspace } from "../workspace/workspace";

const listOpenTasks = memoizeByReference((partition: Partition<Task>) =>
  partition.flat().filter((task) => !task.done),
);

function listEventDueTasks(event: AgencyEvent, tasks: Table<Task>, now: Instant): Task[] {
  const partition = tasks[event.id];
  const openTasks = partition && isEventActive(event) ? listOpenTasks(partition) : [];
  if (openTasks.length === 0) return [];
  const lastOffset = computeTodayOffset(event, now) + DUE_SOON_DAYS;
  return openTasks.filter((task) => task.offsetDays <= lastOffset);
}

const listDueTasks = lruMemoize(
  (events: readonly AgencyEvent[], tasks: Table<Task>, now: Instant) =>
    events.flatMap((event) => listEventDueTasks(event, tasks, now)).sort(compareTasks),
  { resultEqualityCheck: shallowEqual },
);

/** The open tasks of active events that are overdue or due within 7 days, the earliest first. */
export function selectDueTasks(workspace: Workspace, now: Instant): readonly Task[] {
  return listDueTasks(getRecords(workspace, "events"), workspace.tables.tasks, now);
}
