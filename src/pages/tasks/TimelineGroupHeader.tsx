import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { computeDueDate, type EventStart } from "../../domain/task/dueDate";
import type { TaskGroup } from "../../domain/task/taskGroups";
import { useFormatters } from "../../i18n/LanguageProvider";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import { formatGroupName } from "./formatOffset";

type Props = { group: TaskGroup; event: EventStart };

export function TimelineGroupHeader({ group, event }: Props): ReactNode {
  const { t } = useTranslation();
  const { language, formatLocalDate } = useFormatters();

  function formatDateRange({ firstOffset, lastOffset }: TaskGroup): string {
    const lastDate = computeDueDate(event, lastOffset);
    const last = formatLocalDate(lastDate, "dayMonth");
    if (firstOffset === lastOffset) return last;
    if (firstOffset === -Infinity) return t("tasks.timeline.upTo", { date: last });

    const firstDate = computeDueDate(event, firstOffset);
    const first = formatLocalDate(firstDate, "dayMonth");
    if (firstOffset > 0) return t("tasks.timeline.from", { date: first });
    // Chinese writes the month first, so its first date cannot omit it.
    const omitsMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7) && language !== "zh-Hans";
    return t("tasks.timeline.range", {
      first: omitsMonth ? formatLocalDate(firstDate, "day") : first,
      last,
    });
  }

  return (
    <View style={styles.header}>
      <View style={styles.name}>
        <AppText variant="figure" role="heading">
          {formatGroupName(group, t)}
        </AppText>
        {group.status === "current" && <Badge label={t("tasks.timeline.now")} tone="accent" />}
      </View>
      <AppText variant="secondary">{formatDateRange(group)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  name: { flexDirection: "row", alignItems: "center", gap: 8 },
});
