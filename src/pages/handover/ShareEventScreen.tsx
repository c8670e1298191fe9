import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import Lock1 from "iconsax-react-nativejs/dist/cjs/Lock1";
import Mobile from "iconsax-react-nativejs/dist/cjs/Mobile";
import UserTick from "iconsax-react-nativejs/dist/cjs/UserTick";
import sumBy from "lodash/sumBy";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormSection } from "../../components/form/FormSection";
import { SwitchField } from "../../components/form/SwitchField";
import { IconTile } from "../../components/IconTile";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { SegmentedControl } from "../../components/SegmentedControl";
import { buildDoorListContent, buildEventContent } from "../../domain/archive/archiveContent";
import { ARCHIVE_EXTENSION } from "../../domain/archive/manifest";
import { toSafeFileName } from "../../domain/export/fileNames";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppDispatch } from "../../redux/hooks";
import { shareEventFile } from "../../redux/thunks/eventFileThunks";
import type { StackScreenProps } from "../../routes/routeParams";
import { useArchiveJob } from "../backup/useArchiveJob";
import { SectionCounts } from "./SectionCounts";
import { useEventRecords } from "./useEventRecords";

const FILE_KINDS = ["event", "doorList"] as const;

export function ShareEventScreen({ navigation, route }: StackScreenProps<"ShareEvent">): ReactNode {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const dispatch = useAppDispatch();
  const { runJob, isRunning, progressDialog } = useArchiveJob();
  const [kind, setKind] = useState(route.params.content ?? "event");
  const [includesBudget, setIncludesBudget] = useState(false);
  const [includesDocuments, setIncludesDocuments] = useState(false);
  const records = useEventRecords(route.params.eventId);
  const [event] = records.events;
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;

  // The rows on screen and the file come from this one value.
  const content =
    kind === "doorList"
      ? buildDoorListContent(event, records.guests)
      : buildEventContent(records, { includesBudget, includesDocuments });
  const title =
    kind === "doorList" ? t("archive.share.doorListName", { name: event.name }) : event.name;

  function shareFile(): void {
    const fileName = toSafeFileName(title, ARCHIVE_EXTENSION);
    void runJob("share", (reportProgress) =>
      dispatch(shareEventFile(content, fileName, reportProgress)),
    );
  }

  return (
    <Screen>
      <FormColumn>
        <ScreenHeader
          title={t("archive.share.title")}
          subtitle={event.name}
          onBack={navigation.goBack}
        />
      </FormColumn>
      <ScrollBody isNarrow>
        <SegmentedControl
          label={t("archive.share.kind")}
          options={FILE_KINDS.map((value) => ({ value, label: t(`archive.share.${value}.label`) }))}
          value={kind}
          onChange={setKind}
        />
        <Card style={styles.purpose}>
          <IconTile icon={kind === "event" ? Mobile : UserTick} size={46} />
          <AppText style={styles.purposeText}>{t(`archive.share.${kind}.hint`)}</AppText>
        </Card>
        {kind === "event" && (
          <FormSection title={t("archive.share.optional")}>
            <SwitchField
              label={t("archive.share.budget")}
              hint={t("archive.share.budgetHint")}
              value={includesBudget}
              onChange={setIncludesBudget}
            />
            <SwitchField
              label={t("archive.sections.documents")}
              hint={joinFacts(
                t("documents.count", { count: records.documents.length }),
                formatFileSize(sumBy(records.documents, "sizeBytes"), t),
              )}
              value={includesDocuments}
              onChange={setIncludesDocuments}
            />
          </FormSection>
        )}
        <Banner icon={Lock1} tone="accent" message={t(`archive.share.${kind}.privacy`)} />
        <SectionCounts sections={content.sections} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={t(`archive.share.${kind}.action`)}
          icon={ExportCurve}
          isLoading={isRunning}
          onPress={shareFile}
        />
      </ScreenFooter>
      {progressDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  purpose: { flexDirection: "row", alignItems: "center", gap: 12 },
  purposeText: { flex: 1 },
});
