import ArrowSwapHorizontal from "iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import Profile2User from "iconsax-react-nativejs/dist/cjs/Profile2User";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { GroupedList } from "../../components/list/GroupedList";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { FormColumn } from "../../components/screen/FormColumn";
import { Stat, StatRow } from "../../components/Stat";
import type { DoubleAdmission } from "../../domain/archive/mergeGuests";
import type { MergePreview } from "../../domain/archive/planMerge";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { OpenedEventFile } from "../../redux/thunks/eventFileThunks";
import { CARD_GAP } from "../../theme/layout";
import { EventFileCard } from "./EventFileCard";
import { MergeCounts } from "./MergeCounts";

type Props = {
  openedFile: OpenedEventFile;
  preview: MergePreview;
  isMerged: boolean;
  onReplace: () => void;
};

/** What a merge will change, or has changed, and the guests admitted at two doors. */
export function MergeSummary({ openedFile, preview, isMerged, onReplace }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { attendance, counts, doubleAdmissions, hasChanges } = preview;
  const { kind, event } = openedFile.file;
  const progress = { done: attendance.arrivedCount, total: attendance.listedCount };

  const header = (
    <View style={styles.header}>
      <EventFileCard openedFile={openedFile}>
        <StatRow>
          <Stat label={t("archive.open.arrivedAfter")} value={t("common.progress", progress)} />
          <Stat label={t("archive.open.walkIns")} value={formatNumber(attendance.walkInCount)} />
        </StatRow>
      </EventFileCard>
      {hasChanges && !isMerged ? (
        <Banner icon={InfoCircle} tone="accent" message={t("archive.open.mergeHint")} />
      ) : (
        <Banner
          icon={TickCircle}
          tone="success"
          message={t(isMerged ? "archive.open.mergedHint" : "archive.open.upToDate")}
        />
      )}
      {hasChanges && (
        <MergeCounts
          title={t(isMerged ? "archive.open.mergedChanges" : "archive.open.changes")}
          counts={counts}
        />
      )}
      {kind === "event" && !isMerged && (
        <Section title={t("archive.open.planChanged")}>
          <RowGroup>
            <Row
              title={t("archive.open.replace")}
              subtitle={t("archive.open.replaceHint")}
              leading={<IconTile icon={ArrowSwapHorizontal} tone="danger" />}
              trailing={<Chevron />}
              onPress={onReplace}
            />
          </RowGroup>
        </Section>
      )}
    </View>
  );
  const admissionsHeader = {
    title: t("archive.open.doubleAdmissions"),
    detail: formatNumber(doubleAdmissions.length),
  };

  return (
    <FormColumn isFilling>
      <GroupedList
        header={header}
        sections={[{ key: "admissions", header: admissionsHeader, items: doubleAdmissions }]}
        getKey={({ guest }) => guest.id}
        renderRow={(admission) => <AdmissionRow admission={admission} timeZone={event.timeZone} />}
      />
    </FormColumn>
  );
}

type AdmissionRowProps = { admission: DoubleAdmission; timeZone: string };

function AdmissionRow({ admission, timeZone }: AdmissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, joinFacts } = useFormatters();
  const { guest, firstAt, secondAt } = admission;
  const times = { first: formatTime(firstAt, timeZone), second: formatTime(secondAt, timeZone) };
  return (
    <Row
      title={guest.name}
      subtitle={joinFacts(t("archive.open.admittedAt", times), guest.group ?? guest.company)}
      leading={<IconTile icon={Profile2User} tone="warning" />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, gap: CARD_GAP },
});
