import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { ProgressBar } from "../../components/progress/ProgressBar";
import { Stat, StatRow } from "../../components/Stat";
import { TextButton } from "../../components/TextButton";
import type { Cue } from "../../domain/cue/cue";
import { isCueUnfinished } from "../../domain/cue/cueActions";
import { computeSchedule } from "../../domain/cue/cueSchedule";
import { getPlannedSpan } from "../../domain/cue/cueTiming";
import type { AgencyEvent } from "../../domain/event/event";
import { formatNearbyTime } from "../../i18n/formatNearbyTime";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CueRow } from "../cues/CueRow";
import { NoCues } from "../cues/NoCues";

const PREVIEW_CUE_COUNT = 3;

type Props = { event: AgencyEvent; cues: readonly Cue[] };

/** The span and progress of the run-of-show, and its next few cues. */
export function RunOfShowSummary({ event, cues }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { id: eventId, timeZone } = event;
  const span = getPlannedSpan(cues);
  if (span === undefined) return <NoCues eventId={eventId} />;

  const { entries } = computeSchedule(cues);
  const unfinishedEntries = entries.filter(({ cue }) => isCueUnfinished(cue));
  const shownEntries = unfinishedEntries.length > 0 ? unfinishedEntries : entries;
  const finishedCount = cues.length - unfinishedEntries.length;
  const startTime = formatNearbyTime(span.startAt, event.startAt, timeZone, formatters);
  const endTime = formatNearbyTime(span.endAt, event.startAt, timeZone, formatters);

  return (
    <>
      <Card isSummary style={styles.card}>
        <View style={styles.titleLine}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {t("cues.title")}
          </AppText>
          <TextButton
            label={t("cues.add")}
            onPress={() => navigation.navigate("CueEditor", { eventId })}
          />
        </View>
        <StatRow>
          <Stat label={t("cues.dayJ.start")} value={startTime} />
          <Stat label={t("cues.dayJ.end")} value={endTime} />
          <Stat
            label={t("cues.dayJ.progress")}
            value={t("common.progress", { done: finishedCount, total: cues.length })}
          />
        </StatRow>
        <ProgressBar ratio={finishedCount / cues.length} label={t("cues.dayJ.progress")} />
      </Card>
      <Section
        title={t("cues.count", { count: cues.length })}
        action={{
          label: t("common.seeAll"),
          onPress: () => navigation.navigate("RunOfShow", { eventId }),
        }}
      >
        <RowGroup>
          {shownEntries.slice(0, PREVIEW_CUE_COUNT).map((entry) => (
            <CueRow key={entry.cue.id} entry={entry} timeZone={timeZone} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  // The button's touch height already pads the line.
  titleLine: {
    marginVertical: -10,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  title: { flexGrow: 1 },
});
