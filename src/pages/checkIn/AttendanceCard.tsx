import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ProgressRing } from "../../components/progress/ProgressRing";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";
import { GUTTER } from "../../theme/layout";
import { ArrivalsChart } from "./ArrivalsChart";
import { useAttendanceText, useDoorCounter } from "./useAttendanceText";

export function AttendanceCard({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatPercent } = useFormatters();
  const { arrivedCount, totalCount } = useDoorCounter(event);
  const { counter, walkIns } = useAttendanceText(event);
  const ratio = arrivedCount / totalCount;

  return (
    <Card isSummary style={styles.card}>
      {totalCount > 0 && (
        <ProgressRing
          ratio={ratio}
          color={palette.chart[3]}
          label={t("guests.groupProgress", { arrivedCount, totalCount })}
          // Rounding must not show 100% while a guest is still expected.
          title={formatPercent(ratio < 1 ? Math.min(ratio, 0.99) : ratio)}
          caption={t("guests.ringCaption")}
        />
      )}
      <View style={styles.figures}>
        <View accessible style={styles.counter}>
          <AppText variant="title" isTabular>
            {counter}
          </AppText>
          {walkIns !== undefined && <AppText variant="secondary">{walkIns}</AppText>}
        </View>
        <ArrivalsChart event={event} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: 10,
    paddingVertical: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  figures: { flex: 1, gap: 6 },
  counter: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
