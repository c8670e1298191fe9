import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GroupedList, type ListSection } from "../../components/list/GroupedList";
import { SectionHeader } from "../../components/list/SectionHeader";
import type { Cue } from "../../domain/cue/cue";
import { canRunCues, findCurrentCue, findNextCue, isRehearsing } from "../../domain/cue/cueActions";
import { groupByDay } from "../../domain/cue/cueDays";
import {
  computeSchedule,
  countMinutesUntilStart,
  isScheduleTracked,
  type ScheduledCue,
} from "../../domain/cue/cueSchedule";
import type { AgencyEvent } from "../../domain/event/event";
import type { Incident } from "../../domain/incident/incident";
import { toLocalDate } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CueMenuSheet } from "../cues/CueMenuSheet";
import { CueRow } from "../cues/CueRow";
import { IncidentRow } from "../incidents/IncidentRow";
import { ConsoleOverview } from "./ConsoleOverview";
import { useIncidentSection } from "./useIncidentSection";

type Item = ScheduledCue | Incident;

type Props = {
  event: AgencyEvent;
  cues: readonly Cue[];
  /** False when the side pane lists them. */
  showsIncidents: boolean;
  toastOffset?: number;
};

/** The scrolling part of the console: the overview, the cues by day, then the incidents. */
export function ConsoleList({ event, cues, showsIncidents, toastOffset }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatTime } = useFormatters();
  const now = useNow();
  const incidentSection = useIncidentSection(event.id);
  const [showsEarlierCues, setShowsEarlierCues] = useState(false);
  const [menuCue, setMenuCue] = useState<Cue>();

  const { timeZone } = event;
  const isTracked = isScheduleTracked(event, now);
  const { entries, offsetMin, endsAt } = computeSchedule(cues, isTracked ? now : undefined);
  const isRunnable = canRunCues(event);
  const nextCue = isRunnable ? findNextCue(cues) : undefined;
  const earlierCount = nextCue === undefined ? 0 : cues.indexOf(nextCue);
  const isCollapsed = earlierCount > 0 && !showsEarlierCues;

  const days = groupByDay(isCollapsed ? entries.slice(earlierCount) : entries, timeZone);
  const daySections = days.map(({ date, entries: items }, index): ListSection<Item> => {
    const header = index > 0 ? { title: formatLocalDate(date, "long") } : undefined;
    return { key: `${date}:${index}`, header, items };
  });

  /** The list's title is also the heading of its first day, unless that day is today. */
  function getListTitle(): string {
    const firstDate = days[0]?.date;
    if (firstDate !== undefined && firstDate !== toLocalDate(now, timeZone)) {
      return formatLocalDate(firstDate, "long");
    }
    return isCollapsed ? t("liveConsole.upNext") : t("liveConsole.allCues");
  }

  const toggleAction = {
    label: isCollapsed
      ? t("liveConsole.showEarlier", { number: earlierCount })
      : t("liveConsole.hideEarlier"),
    onPress: () => setShowsEarlierCues(isCollapsed),
  };

  function renderRow(item: Item): ReactNode {
    if (!("cue" in item)) return <IncidentRow incident={item} event={event} />;
    const startsInMin = isTracked && item.cue === nextCue ? countMinutesUntilStart(item, now) : 0;
    return (
      <CueRow
        entry={item}
        timeZone={timeZone}
        startsInMin={startsInMin > 0 ? startsInMin : undefined}
        onLongPress={() => setMenuCue(item.cue)}
        accessibilityActions={[{ name: "openMenu", label: t("common.more") }]}
        onAccessibilityAction={() => setMenuCue(item.cue)}
      />
    );
  }

  return (
    <>
      <GroupedList<Item>
        sections={showsIncidents ? [...daySections, incidentSection] : daySections}
        getKey={(item) => ("cue" in item ? item.cue.id : item.id)}
        renderRow={renderRow}
        selectedKey={isRunnable ? findCurrentCue(cues)?.id : undefined}
        header={
          <>
            <ConsoleOverview
              event={event}
              cues={cues}
              offsetMin={offsetMin}
              isRehearsal={isRehearsing(event, now)}
              toastOffset={toastOffset}
            />
            {cues.length > 0 && (
              <SectionHeader
                title={getListTitle()}
                detail={endsAt && t("liveConsole.endsAt", { time: formatTime(endsAt, timeZone) })}
                action={earlierCount > 0 ? toggleAction : undefined}
              />
            )}
          </>
        }
      />
      {menuCue && (
        <CueMenuSheet
          event={event}
          cue={menuCue}
          toastOffset={toastOffset}
          onClose={() => setMenuCue(undefined)}
        />
      )}
    </>
  );
}
