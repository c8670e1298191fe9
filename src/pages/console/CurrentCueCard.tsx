import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Touchable } from "../../components/Touchable";
import type { Cue } from "../../domain/cue/cue";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";
import { useCueIncidentBadge, type CueBadge } from "../cues/useCueIncidentBadge";
import { CueCountdown, CuePlannedTime } from "./CueClock";
import { getOffsetBadge } from "./getOffsetBadge";

type Props = {
  event: AgencyEvent;
  cue: Cue;
  cueIndex: number;
  cueCount: number;
  /** Absent outside the event day. */
  offsetMin?: number;
  isRehearsal: boolean;
};

export function CurrentCueCard({
  event,
  cue,
  cueIndex,
  cueCount,
  offsetMin,
  isRehearsal,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { joinFacts } = useFormatters();
  const incidentBadge = useCueIncidentBadge(cue);
  const isRunning = cue.status === "running";
  const position = t(`liveConsole.position.${isRunning ? "running" : "pending"}`, {
    number: cueIndex + 1,
    total: cueCount,
  });
  const facts = joinFacts(cue.location, cue.owner);
  const offsetBadge = offsetMin === undefined ? undefined : getOffsetBadge(offsetMin, t);
  const timingBadge: CueBadge | undefined = isRehearsal
    ? { label: t("liveConsole.rehearsal"), tone: "accent" }
    : offsetBadge;
  const spokenParts = [position, cue.title, facts, timingBadge?.label, incidentBadge?.spokenLabel];
  const Clock = isRunning || offsetMin !== undefined ? CueCountdown : CuePlannedTime;

  return (
    <Card isSummary style={[styles.card, isRunning && styles.running]}>
      <Touchable
        label={[...spokenParts, cue.notes].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("CueEditor", { eventId: event.id, cueId: cue.id })}
        style={styles.summary}
      >
        <View style={styles.positionLine}>
          <AppText variant="secondary" style={styles.position}>
            {position}
          </AppText>
          {incidentBadge && <Badge {...incidentBadge} />}
          {timingBadge && <Badge {...timingBadge} />}
        </View>
        <AppText variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {cue.title}
        </AppText>
        {facts !== "" && <AppText variant="secondary">{facts}</AppText>}
        {cue.notes !== undefined && (
          <AppText numberOfLines={3} style={styles.notes}>
            {cue.notes}
          </AppText>
        )}
      </Touchable>
      <Clock cue={cue} timeZone={event.timeZone} />
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { gap: 2, borderWidth: 2, borderColor: palette.divider },
  running: { borderColor: palette.accent },
  summary: { gap: 2 },
  positionLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  position: { flexGrow: 1, flexShrink: 1 },
  notes: { paddingTop: 4 },
}));
