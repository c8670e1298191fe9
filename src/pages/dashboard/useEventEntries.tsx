import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { SectionHeader } from "../../components/list/SectionHeader";
import { groupDashboardEvents } from "../../domain/event/eventList";
import type { Instant } from "../../domain/time/zonedTime";
import { useRecords } from "../../redux/hooks";
import { CARD_GAP } from "../../theme/layout";
import { EventCard } from "../events/EventCard";
import type { DashboardEntry } from "./DashboardColumn";
import { LiveEventCard } from "./LiveEventCard";
import { NextEventCard } from "./NextEventCard";

const MAX_UPCOMING_EVENTS = 10;

function separateEntries(entries: DashboardEntry[]): DashboardEntry[] {
  return entries.map((entry, index) => ({
    ...entry,
    render: () => <View style={index > 0 && styles.following}>{entry.render()}</View>,
  }));
}

/** `featured` holds the live events and the next one; `upcoming` holds the ones after that. */
export function useEventEntries(now: Instant): Record<"featured" | "upcoming", DashboardEntry[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { live, next, later } = groupDashboardEvents(useRecords("events"), now);

  const featured = separateEntries([
    ...live.map((event) => ({
      key: event.id,
      kind: "liveEvent",
      render: () => <LiveEventCard event={event} now={now} />,
    })),
    ...next.map((event) => ({
      key: event.id,
      kind: "nextEvent",
      render: () => <NextEventCard event={event} now={now} />,
    })),
  ]);
  if (featured.length === 0) {
    return {
      featured: [{ key: "noEvent", kind: "noEvent", render: () => <NoUpcomingEvent /> }],
      upcoming: [],
    };
  }

  const header = (
    <SectionHeader
      title={t("dashboard.upcomingEvents")}
      action={{
        label: t("common.seeAll"),
        onPress: () => navigation.navigate("Main", { screen: "Events" }),
      }}
    />
  );
  const cards = separateEntries(
    later.slice(0, MAX_UPCOMING_EVENTS).map((event) => ({
      key: event.id,
      kind: "event",
      render: () => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
        />
      ),
    })),
  );
  return {
    featured,
    upcoming:
      cards.length === 0
        ? []
        : [{ key: "upcoming", kind: "header", render: () => header }, ...cards],
  };
}

function NoUpcomingEvent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isSummary style={styles.emptyCard}>
      <EmptyState
        icon={Calendar}
        title={t("dashboard.noUpcomingTitle")}
        hint={t("dashboard.noUpcomingHint")}
      >
        <Button
          icon={Add}
          label={t("events.create")}
          onPress={() => navigation.navigate("EventEditor", {})}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  following: { paddingTop: CARD_GAP },
  emptyCard: { padding: 0 },
});
