import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Checkbox } from "../../components/Checkbox";
import { Row } from "../../components/list/Row";
import type { AgencyEvent } from "../../domain/event/event";
import { computeTodayOffset, isTaskOverdue } from "../../domain/task/dueDate";
import type { Task } from "../../domain/task/task";
import { toLocalDate, type Instant } from "../../domain/time/zonedTime";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { setTaskDone } from "../../redux/slices/tasksSlice";
import type { Tone } from "../../theme/palette";
import { formatOffset } from "./formatOffset";

type Props = {
  task: Task;
  event: AgencyEvent;
  now: Instant;
  /** For a list of open tasks across events: names the event, and offers Undo after a tick. */
  showsEventName?: boolean;
};

export function TaskRow({ task, event, now, showsEventName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, joinFacts } = useFormatters();
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const commit = useCommit();
  const supplier = useRecord("contacts", task.supplierId);

  const taskIds = { eventId: task.eventId, taskId: task.id };
  const dueDate = toLocalDate(task.dueAt, event.timeZone);
  const todayOffset = computeTodayOffset(event, now);

  function getBadge(): { label: string; tone: Tone } | undefined {
    if (isTaskOverdue(task, todayOffset)) {
      const count = todayOffset - task.offsetDays;
      return { label: t("tasks.daysLate", { count }), tone: "danger" };
    }
    if (task.done) return undefined;
    if (task.offsetDays === todayOffset) return { label: t("common.today"), tone: "warning" };
    if (!showsEventName) return undefined;
    // Seven days ahead, the weekday would be today's.
    const dateStyle = task.offsetDays - todayOffset < 7 ? "weekday" : "dayMonth";
    return { label: formatLocalDate(dueDate, dateStyle), tone: "neutral" };
  }

  function changeDone(done: boolean): void {
    haptics.play("selection");
    void commit(setTaskDone({ ...taskIds, done, now: clock.getNow() }), {
      undoMessage: showsEventName && done ? t("tasks.completed", { title: task.title }) : undefined,
    });
  }

  const badge = getBadge();
  const context = showsEventName
    ? event.name
    : joinFacts(formatOffset(task.offsetDays, t), formatLocalDate(dueDate, "dayMonth"));

  return (
    <Row
      title={task.title}
      titleTone={task.done ? "neutral" : undefined}
      subtitle={joinFacts(context, task.assignee, supplier?.company)}
      spokenDetail={badge?.label}
      leadingControl={<Checkbox label={task.title} isChecked={task.done} onChange={changeDone} />}
      badges={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate("TaskEditor", taskIds)}
    />
  );
}
