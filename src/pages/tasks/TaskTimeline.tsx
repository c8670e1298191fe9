import xor from "lodash/xor";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "../../components/list/List";
import { GroupedRow } from "../../components/list/RowGroup";
import { SectionHeader } from "../../components/list/SectionHeader";
import type { AgencyEvent } from "../../domain/event/event";
import { computeTodayOffset, isTaskOverdue } from "../../domain/task/dueDate";
import type { Task } from "../../domain/task/task";
import { groupTasks } from "../../domain/task/taskGroups";
import { computeTaskProgress } from "../../domain/task/taskProgress";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { TaskRow } from "./TaskRow";
import { isGroupCollapsible, listTimelineEntries, type TimelineEntry } from "./timelineEntries";
import { TimelineGroupHeader } from "./TimelineGroupHeader";
import { TimelineRail } from "./TimelineRail";
import { TimelineToggleRow } from "./TimelineToggleRow";

type Props = { event: AgencyEvent; tasks: readonly Task[]; onApplyTemplate: () => void };

export function TaskTimeline({ event, tasks, onApplyTemplate }: Props): ReactNode {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const now = useNow();
  const todayOffset = computeTodayOffset(event, now);
  const groups = groupTasks(tasks, todayOffset);
  // Only the groups that are finished on opening start collapsed, so a tick never hides its row.
  const [collapsedOffsets, setCollapsedOffsets] = useState(() =>
    groups.filter(isGroupCollapsible).map((group) => group.labelOffset),
  );

  const { doneCount, totalCount } = computeTaskProgress(tasks);
  const lateCount = tasks.filter((task) => isTaskOverdue(task, todayOffset)).length;
  const summary = joinFacts(
    t("tasks.timeline.progress", { done: doneCount, total: totalCount }),
    lateCount > 0 && t("tasks.timeline.late", { late: lateCount }),
  );

  function renderEntry(entry: TimelineEntry): ReactNode {
    switch (entry.kind) {
      case "header":
        return <TimelineGroupHeader group={entry.group} event={event} />;
      case "task":
        return (
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            <TaskRow task={entry.task} event={event} now={now} />
          </GroupedRow>
        );
      case "toggle":
        return (
          <TimelineToggleRow
            taskCount={entry.group.tasks.length}
            isCollapsed={entry.isCollapsed}
            onPress={() => setCollapsedOffsets(xor(collapsedOffsets, [entry.group.labelOffset]))}
          />
        );
    }
  }

  return (
    <List
      data={listTimelineEntries(groups, collapsedOffsets)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={
        <SectionHeader
          title={summary}
          action={{ label: t("templates.picker.title"), onPress: onApplyTemplate }}
        />
      }
      renderItem={({ item: entry }) => (
        <TimelineRail
          status={entry.group.status}
          hasNode={entry.kind === "header"}
          previousStatus={entry.kind === "header" ? entry.previousGroup?.status : undefined}
        >
          {renderEntry(entry)}
        </TimelineRail>
      )}
    />
  );
}
