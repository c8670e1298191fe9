import Lock from "iconsax-react-nativejs/dist/cjs/Lock";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/list/Row";
import { isCueUnfinished } from "../../domain/cue/cueActions";
import type { ScheduledCue } from "../../domain/cue/cueSchedule";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CARD_PADDING } from "../../theme/layout";
import { useCueIncidentBadge, type CueBadge } from "./useCueIncidentBadge";

const STATUS_TONES = { running: "accent", done: "success", skipped: "neutral" } as const;
const TIME_COLUMN_WIDTH = 46;
const MAX_TIME_FONT_SCALE = 1.4;

type Props = Pick<
  ComponentProps<typeof Row>,
  "trailingControl" | "onLongPress" | "accessibilityActions" | "onAccessibilityAction"
> & {
  entry: ScheduledCue;
  timeZone: string;
  /** Shown as "in 8 min" on the next cue. */
  startsInMin?: number;
};

/** A cue with its times, badges and conflict. Tapping it opens the cue editor. */
export function CueRow({ entry, timeZone, startsInMin, ...rowProps }: Props): ReactNode {
  const { cue, expectedAt, conflict } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, joinFacts } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const incidentBadge = useCueIncidentBadge(cue);

  function getTimingBadge(): CueBadge | undefined {
    if (cue.status !== "pending") {
      return { label: t(`cues.status.${cue.status}`), tone: STATUS_TONES[cue.status] };
    }
    if (expectedAt !== undefined) {
      const time = formatTime(expectedAt, timeZone);
      return { label: t("cues.expected", { time }), tone: "warning" };
    }
    if (startsInMin === undefined) return undefined;
    const duration = formatDuration(startsInMin, t);
    return { label: t("cues.startsIn", { duration }), tone: "accent" };
  }

  function describeLength(): string {
    if (cue.startedAt === undefined || cue.endedAt === undefined) {
      return formatDuration(cue.durationMin, t);
    }
    const start = formatTime(cue.startedAt, timeZone);
    const range = t("cues.timeRange", { start, end: formatTime(cue.endedAt, timeZone) });
    return t("cues.ran", { range });
  }

  const isUnfinished = isCueUnfinished(cue);
  const fixedBadge: CueBadge | undefined =
    cue.isFixed && isUnfinished ? { label: t("cues.fixed"), icon: Lock } : undefined;
  const badges = [getTimingBadge(), fixedBadge, incidentBadge].filter((badge) => !!badge);

  const plannedTime = formatTime(cue.plannedAt, timeZone);
  const originalTime =
    cue.originalPlannedAt === cue.plannedAt
      ? undefined
      : formatTime(cue.originalPlannedAt, timeZone);
  const conflictText =
    conflict &&
    t(`cues.conflict.${conflict.kind}`, {
      title: conflict.otherCue.title,
      duration: formatDuration(conflict.minuteCount, t),
    });
  const spokenDetails = [
    plannedTime,
    originalTime && t("cues.originally", { time: originalTime }),
    ...badges.map(({ label, spokenLabel }) => spokenLabel ?? label),
  ];
  const timeWidth = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_FONT_SCALE);

  return (
    <View>
      <Row
        {...rowProps}
        title={cue.title}
        titleTone={isUnfinished ? undefined : "neutral"}
        subtitle={joinFacts(describeLength(), cue.owner, cue.location)}
        spokenDetail={spokenDetails.filter(Boolean).join(", ")}
        leading={
          <View style={{ minWidth: timeWidth }}>
            <AppText
              variant="rowTitle"
              tone={isUnfinished ? undefined : "neutral"}
              isTabular
              maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            >
              {plannedTime}
            </AppText>
            {originalTime !== undefined && (
              <AppText
                variant="caption"
                isTabular
                maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
                style={styles.originalTime}
              >
                {originalTime}
              </AppText>
            )}
          </View>
        }
        badges={
          badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map(({ label, tone, icon }) => (
                <Badge key={label} label={label} tone={tone} icon={icon} />
              ))}
            </View>
          )
        }
        onPress={() => navigation.navigate("CueEditor", { eventId: cue.eventId, cueId: cue.id })}
      />
      {conflictText !== undefined && (
        <View style={styles.conflict}>
          <View style={[styles.conflictIcon, { width: timeWidth }]}>
            <AppIcon icon={Warning2} size={16} tone="warning" isBold />
          </View>
          <AppText variant="secondary" tone="warning" style={styles.conflictText}>
            {conflictText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  originalTime: { textDecorationLine: "line-through" },
  badges: { flexShrink: 1, alignItems: "flex-end", gap: 4 },
  conflict: {
    marginTop: -6,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: 11,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  conflictIcon: { alignItems: "flex-end" },
  conflictText: { flex: 1 },
});
