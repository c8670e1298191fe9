import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import type { AgencyEvent } from "../../domain/event/event";
import { isEventActive } from "../../domain/event/eventDay";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";

export function EventDateTile({ event }: { event: AgencyEvent }): ReactNode {
  const { palette } = useAppTheme();
  const { formatDate } = useFormatters();
  const tone = isEventActive(event) && event.status !== "completed" ? "accent" : "neutral";
  return (
    <View style={[styles.tile, { backgroundColor: palette.tones[tone].container }]}>
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.3} style={styles.month}>
        {formatDate(event.startAt, event.timeZone, "monthShort")}
      </AppText>
      <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.3} style={styles.day}>
        {formatDate(event.startAt, event.timeZone, "day")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    paddingHorizontal: 4,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
  },
  month: { textTransform: "uppercase" },
  day: { marginTop: -3 },
});
