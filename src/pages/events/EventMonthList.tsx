import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { List } from "../../components/list/List";
import { SectionHeader } from "../../components/list/SectionHeader";
import type { AgencyEvent } from "../../domain/event/event";
import { groupEventsByMonth, type MonthGroup } from "../../domain/event/eventList";
import type { Instant } from "../../domain/time/zonedTime";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { CARD_GAP } from "../../theme/layout";
import { EventCard } from "./EventCard";
import type { EventFilter } from "./EventFilterBar";
import { EventMenu } from "./EventMenu";
import { SwipeActions } from "./SwipeActions";
import { useDeleteAction } from "./useDeleteAction";
import { useStatusActions } from "./useStatusActions";

type Entry =
  | { kind: "month"; key: string; group: MonthGroup }
  | { kind: "event"; key: string; event: AgencyEvent; isFirst: boolean };

function listEntries(group: MonthGroup): Entry[] {
  return [
    { kind: "month", key: `${group.firstDate}:${group.isPast}`, group },
    ...group.events.map((event, index): Entry => ({
      kind: "event",
      key: event.id,
      event,
      isFirst: index === 0,
    })),
  ];
}

type Props = {
  /** Sorted by start. */
  events: readonly AgencyEvent[];
  /** A change scrolls the list back to its top. */
  filter: EventFilter;
  now: Instant;
  selectedEventId: string | undefined;
  emptyState: ReactElement;
  onOpenEvent: (eventId: string) => void;
};

export function EventMonthList({
  events,
  filter,
  now,
  selectedEventId,
  emptyState,
  onOpenEvent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, joinFacts } = useFormatters();
  const [menuEventId, setMenuEventId] = useState<string>();
  const menuEvent = useRecord("events", menuEventId);
  const list = useRef<FlashListRef<Entry>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function formatMonth({ firstDate, isPast }: MonthGroup): string {
    const isThisYear = firstDate.slice(0, 4) === now.slice(0, 4);
    const month = formatLocalDate(firstDate, isThisYear && !isPast ? "month" : "monthYear");
    // French writes month names in lower case.
    return joinFacts(
      isPast && t("events.list.past"),
      month.charAt(0).toUpperCase() + month.slice(1),
    );
  }

  return (
    <>
      <List
        ref={list}
        data={groupEventsByMonth(events, now).flatMap(listEntries)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        ListEmptyComponent={emptyState}
        renderItem={({ item: entry }) =>
          entry.kind === "month" ? (
            <SectionHeader title={formatMonth(entry.group)} />
          ) : (
            <View style={!entry.isFirst && styles.following}>
              <SwipeableEventCard
                event={entry.event}
                isSelected={entry.key === selectedEventId}
                onOpenEvent={onOpenEvent}
                onOpenMenu={setMenuEventId}
              />
            </View>
          )
        }
      />
      <EventMenu event={menuEvent} onClose={() => setMenuEventId(undefined)} />
    </>
  );
}

type CardProps = {
  event: AgencyEvent;
  isSelected: boolean;
  onOpenEvent: (eventId: string) => void;
  onOpenMenu: (eventId: string) => void;
};

function SwipeableEventCard({ event, isSelected, onOpenEvent, onOpenMenu }: CardProps): ReactNode {
  const { getArchiveAction } = useStatusActions();
  const getDeleteAction = useDeleteAction();
  const actions = [getArchiveAction(event), getDeleteAction(event)];
  return (
    <SwipeActions itemKey={event.id} actions={actions}>
      {(isRevealed) => (
        <EventCard
          event={event}
          isSelected={isSelected}
          actions={actions}
          onPress={isRevealed ? undefined : () => onOpenEvent(event.id)}
          onOpenMenu={() => onOpenMenu(event.id)}
        />
      )}
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  following: { paddingTop: CARD_GAP },
});
