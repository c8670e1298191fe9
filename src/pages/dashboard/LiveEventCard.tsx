import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { findCurrentCue } from "../../domain/cue/cueActions";
import { sortCues } from "../../domain/cue/cueOrder";
import type { AgencyEvent } from "../../domain/event/event";
import { getStatusAfterLive } from "../../domain/event/eventStatus";
import { isIncidentPinned } from "../../domain/incident/incidentStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords, useWorkspace } from "../../redux/hooks";
import { selectHasRunningCue } from "../../redux/selectors/eventSelectors";
import { useAttendanceText } from "../checkIn/useAttendanceText";
import { EventStatusBadge } from "../events/EventStatusBadge";
import { useStatusActions } from "../events/useStatusActions";
import { FeaturedEventCard } from "./FeaturedEventCard";

/** A live event with its console button or, once its day has passed, the offer to complete it. */
export function LiveEventCard({ event, now }: { event: AgencyEvent; now: Instant }): ReactNode {
  const hasRunningCue = useWorkspace((workspace) => selectHasRunningCue(workspace, event.id));
  return getStatusAfterLive(event, hasRunningCue, now) === "completed" ? (
    <CompletionOffer event={event} />
  ) : (
    <RunningEventCard event={event} />
  );
}

function CompletionOffer({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, label, onPress } = useStatusActions().getStatusAction(event, "completed");
  return (
    <Banner
      icon={icon}
      tone="success"
      title={t("dashboard.stillLive", { name: event.name })}
      message={t("dashboard.stillLiveHint")}
      actions={[
        { label, onPress },
        {
          label: t("dashboard.openEvent"),
          onPress: () => navigation.navigate("EventDetail", { eventId: event.id }),
        },
      ]}
    />
  );
}

function RunningEventCard({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, joinFacts } = useFormatters();
  const { counter } = useAttendanceText(event);
  const cue = findCurrentCue(sortCues(useRecords("cues", event.id)));
  const incidents = useRecords("incidents", event.id);
  const openIncidents = incidents.filter(({ status }) => status !== "resolved");
  const cueLabel = cue?.status === "running" ? t("dashboard.currentCue") : t("dashboard.nextCue");
  const detail = cue ? joinFacts(cueLabel, cue.title) : event.venue;

  return (
    <FeaturedEventCard
      event={event}
      hasConsoleButton
      spokenSummary={joinFacts(t("events.status.live"), detail)}
      summary={
        <View style={styles.summary}>
          <View style={styles.titleLine}>
            <AppText variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
              {event.name}
            </AppText>
            <EventStatusBadge status="live" />
          </View>
          {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        </View>
      }
      stats={[
        { label: t("dashboard.checkedIn"), value: counter },
        {
          label: t("dashboard.openIncidents"),
          value: formatNumber(openIncidents.length),
          tone: openIncidents.some(isIncidentPinned) ? "danger" : undefined,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  title: { flex: 1 },
});
