import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressRing } from "../../components/progress/ProgressRing";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useTaskProgress } from "./useTaskProgress";

type Props = { event: AgencyEvent; badge: ReactNode; title: string; schedule: string };

/** The top of a summary card: a badge, a title, when and where, beside the ring of done tasks. */
export function EventSummary({ event, badge, title, schedule }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = useTaskProgress(event.id);
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        {badge}
        <AppText variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary">{schedule}</AppText>
        {event.venue !== undefined && <AppText variant="secondary">{event.venue}</AppText>}
      </View>
      <ProgressRing
        ratio={progress.ratio}
        label={`${t("events.taskProgress")}: ${progress.text}`}
        title={progress.hasTasks ? formatPercent(progress.ratio) : "–"}
        caption={progress.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1, alignItems: "flex-start", gap: 1 },
  title: { marginTop: 7, marginBottom: 2 },
});
