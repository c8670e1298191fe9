import maxBy from "lodash/maxBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectRecentArrivals } from "../../redux/selectors/guestSelectors";
import { defineStyles } from "../../theme/defineStyles";

const CHART_HEIGHT = 36;

export function ArrivalsChart({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const buckets = useWorkspace((workspace) => selectRecentArrivals(workspace, event.id));
  const [firstBucket] = buckets;
  const lastBucket = buckets[buckets.length - 1];
  const peakBucket = maxBy(buckets, "count");

  if (!firstBucket || !lastBucket || !peakBucket) {
    return <AppText variant="secondary">{t("guests.chart.empty")}</AppText>;
  }

  const start = formatTime(firstBucket.startAt, event.timeZone);
  const end = formatTime(lastBucket.endAt, event.timeZone);
  const peak = formatTime(peakBucket.startAt, event.timeZone);

  return (
    <View accessible role="img" aria-label={t("guests.chart.label", { start, end, peak })}>
      <View style={styles.columns}>
        {buckets.map(({ startAt, count }) => (
          <View
            key={startAt}
            style={[
              styles.column,
              count > 0 && styles.filledColumn,
              { height: (CHART_HEIGHT * count) / peakBucket.count },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {[start, end].map((time, index) => (
          <AppText key={index} variant="caption" isTabular maxFontSizeMultiplier={1.3}>
            {time}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  columns: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 4 },
  column: { flex: 1, minHeight: 4, borderRadius: 4, backgroundColor: palette.divider },
  filledColumn: { backgroundColor: palette.chart[3] },
  axis: { marginTop: 3, flexDirection: "row", justifyContent: "space-between" },
}));
