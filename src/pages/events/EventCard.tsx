import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { RowMenuButton } from "../../components/list/RowMenuButton";
import { ProgressBar } from "../../components/progress/ProgressBar";
import type { MenuItem } from "../../components/sheet/MenuSheet";
import { toAccessibilityProps } from "../../components/sheet/toAccessibilityProps";
import { Touchable } from "../../components/Touchable";
import type { AgencyEvent } from "../../domain/event/event";
import { countEventDays } from "../../domain/event/eventDay";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_PADDING, CARD_RADIUS } from "../../theme/layout";
import { EventDateTile } from "./EventDateTile";
import { EventStatusBadge } from "./EventStatusBadge";
import { useTaskProgress } from "./useTaskProgress";

const BORDER_WIDTH = 2;

type Props = {
  event: AgencyEvent;
  /** Outlines the event that a split view shows beside the list. */
  isSelected?: boolean;
  /** Offered to a screen reader as accessibility actions. */
  actions?: readonly MenuItem[];
  onPress: (() => void) | undefined;
  /** Adds the menu button. */
  onOpenMenu?: () => void;
};

/** An event with its date, client, status and task progress. */
export function EventCard({
  event,
  isSelected,
  actions = [],
  onPress,
  onOpenMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime, joinFacts } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const client = useRecord("contacts", event.clientId);
  const progress = useTaskProgress(event.id);

  const { name, startAt, timeZone } = event;
  const dayCount = countEventDays(event);
  const schedule =
    dayCount > 1
      ? t("common.dayCount", { count: dayCount })
      : [formatTime(startAt, timeZone), getZoneLabel(startAt, timeZone)].filter(Boolean).join(" ");
  const subtitle = joinFacts(client?.company ?? event.venue, schedule);
  const label = [
    name,
    formatDate(startAt, timeZone, "full"),
    subtitle,
    t(`events.status.${event.status}`),
    progress.text,
  ].join(", ");

  return (
    <View>
      <Touchable
        label={label}
        {...toAccessibilityProps(actions)}
        onPress={onPress}
        style={[styles.card, isSelected && styles.selected]}
      >
        <View style={styles.line}>
          <EventDateTile event={event} />
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
                {name}
              </AppText>
              <EventStatusBadge status={event.status} />
            </View>
            <AppText variant="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={[styles.line, onOpenMenu && styles.beforeMenu]}>
          <View style={styles.bar}>
            <ProgressBar ratio={progress.ratio} label={t("events.taskProgress")} />
          </View>
          <AppText variant="secondary" isTabular>
            {progress.text}
          </AppText>
        </View>
      </Touchable>
      {onOpenMenu && (
        <View style={styles.menuButton}>
          <RowMenuButton name={name} onPress={onOpenMenu} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    padding: CARD_PADDING - BORDER_WIDTH,
    gap: 10,
    borderWidth: BORDER_WIDTH,
    borderRadius: CARD_RADIUS,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent },
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  bar: { flex: 1 },
  beforeMenu: { paddingEnd: 34 },
  menuButton: { position: "absolute", end: 4, bottom: 1 },
}));
