import { startTransition, useOptimistic, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";
import { AppText } from "../../components/AppText";
import { GroupedRow } from "../../components/list/RowGroup";
import { RowMenuButton } from "../../components/list/RowMenuButton";
import { SectionHeader } from "../../components/list/SectionHeader";
import { useBottomClearance } from "../../components/screen/useBottomClearance";
import { showToast } from "../../components/toast/showToast";
import type { Cue } from "../../domain/cue/cue";
import { groupByDay } from "../../domain/cue/cueDays";
import { applyMove, findMoveObstacle, isCueMovable } from "../../domain/cue/cueMove";
import { computeSchedule, type ScheduledCue } from "../../domain/cue/cueSchedule";
import type { AgencyEvent } from "../../domain/event/event";
import type { LocalDate } from "../../domain/time/zonedTime";
import { useReorderableListProps } from "../../hooks/useReorderableListProps";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { GUTTER } from "../../theme/layout";
import { CueRow } from "./CueRow";
import { useCueCommands } from "./useCueCommands";

type Item = { entry: ScheduledCue; date: LocalDate; isFirst: boolean; isLast: boolean };

function listItems(cues: readonly Cue[], timeZone: string): Item[] {
  return groupByDay(computeSchedule(cues).entries, timeZone).flatMap(({ date, entries }) =>
    entries.map((entry, index) => ({
      entry,
      date,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  );
}

type Props = { event: AgencyEvent; cues: readonly Cue[]; onOpenMenu: (cue: Cue) => void };

export function ReorderableCueList({ event, cues, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commands = useCueCommands(event);
  const paddingBottom = useBottomClearance();
  const listProps = useReorderableListProps();
  // ReorderableList needs the new order as soon as a cue is dropped, before the write completes.
  const [shownCues, showCues] = useOptimistic(cues);

  function requestMove(fromIndex: number, toIndex: number): void {
    const cue = shownCues[fromIndex];
    const obstacle = findMoveObstacle(shownCues, fromIndex, toIndex);
    if (cue === undefined || obstacle === "outOfRange") return;
    if (obstacle !== undefined) {
      showToast({ tone: "info", message: t(`cues.moveObstacle.${obstacle}`) });
      return;
    }
    startTransition(async () => {
      showCues(applyMove(shownCues, fromIndex, toIndex, clock.getNow()));
      await commands.moveCue(cue, toIndex);
    });
  }

  return (
    <ReorderableList
      {...listProps}
      data={listItems(shownCues, event.timeZone)}
      keyExtractor={({ entry }) => entry.cue.id}
      onReorder={({ from, to }) => requestMove(from, to)}
      renderItem={({ item, index }) => (
        <DraggableCue
          {...item}
          timeZone={event.timeZone}
          onMoveBy={(step) => requestMove(index, index + step)}
          onOpenMenu={() => onOpenMenu(item.entry.cue)}
        />
      )}
      ListHeaderComponent={
        <AppText variant="secondary" style={styles.hint}>
          {t("cues.reorderHint")}
        </AppText>
      }
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

type DraggableCueProps = Item & {
  timeZone: string;
  onMoveBy: (step: number) => void;
  onOpenMenu: () => void;
};

function DraggableCue({
  entry,
  date,
  isFirst,
  isLast,
  timeZone,
  onMoveBy,
  onOpenMenu,
}: DraggableCueProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatLocalDate } = useFormatters();
  const drag = useReorderableDrag();
  const isMovable = isCueMovable(entry.cue);
  const moveActions = [
    { name: "moveUp", label: t("common.moveUp") },
    { name: "moveDown", label: t("common.moveDown") },
  ];

  function startDrag(): void {
    haptics.play("selection");
    drag();
  }

  return (
    <View>
      {isFirst && <SectionHeader title={formatLocalDate(date, "long")} />}
      <GroupedRow isFirst={isFirst} isLast={isLast} isSelected={entry.cue.status === "running"}>
        <CueRow
          entry={entry}
          timeZone={timeZone}
          onLongPress={isMovable ? startDrag : onOpenMenu}
          accessibilityActions={isMovable ? moveActions : undefined}
          onAccessibilityAction={({ nativeEvent }) =>
            onMoveBy(nativeEvent.actionName === "moveUp" ? -1 : 1)
          }
          trailingControl={<RowMenuButton name={entry.cue.title} onPress={onOpenMenu} />}
        />
      </GroupedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  hint: { paddingHorizontal: 4, paddingTop: 4 },
});
