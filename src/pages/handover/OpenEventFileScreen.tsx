import FolderOpen from "iconsax-react-nativejs/dist/cjs/FolderOpen";
import ImportCurve from "iconsax-react-nativejs/dist/cjs/ImportCurve";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { showToast } from "../../components/toast/showToast";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch } from "../../redux/hooks";
import type { ImportMode } from "../../redux/slices/archiveSlice";
import {
  importEventFile,
  openEventFile,
  type OpenedEventFile,
} from "../../redux/thunks/eventFileThunks";
import type { StackScreenProps } from "../../routes/routeParams";
import { useArchiveJob } from "../backup/useArchiveJob";
import { EventFileCard } from "./EventFileCard";
import { MergeSummary } from "./MergeSummary";
import { SectionCounts } from "./SectionCounts";
import { useConfirmReplace } from "./useConfirmReplace";

export function OpenEventFileScreen({ navigation }: StackScreenProps<"OpenEventFile">): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const dispatch = useAppDispatch();
  const confirmReplace = useConfirmReplace();
  const { runJob, isRunning, progressDialog } = useArchiveJob();
  const [openedFile, setOpenedFile] = useState<OpenedEventFile>();
  const [mergedFile, setMergedFile] = useState<OpenedEventFile>();

  function chooseFile(): void {
    void runJob("read", async (reportProgress) => {
      const pickedFile = await pickers.pickFile();
      if (pickedFile === null) return;
      setOpenedFile(await dispatch(openEventFile(pickedFile.uri, reportProgress)));
    });
  }

  function viewEvent({ file }: OpenedEventFile): void {
    const tab = file.kind === "doorList" ? "DayJ" : undefined;
    navigation.replace("EventDetail", { eventId: file.event.id, tab });
  }

  function importFile(file: OpenedEventFile, mode: ImportMode, onImported: () => void): void {
    void runJob("apply", async (reportProgress) => {
      await dispatch(importEventFile(file, mode, reportProgress));
      onImported();
    });
  }

  function addEvent(file: OpenedEventFile): void {
    importFile(file, "merge", () => {
      showToast({ tone: "success", message: t("archive.open.added") });
      viewEvent(file);
    });
  }

  // The screen stays, because the next door's file usually follows.
  function mergeEvent(file: OpenedEventFile): void {
    importFile(file, "merge", () => {
      AccessibilityInfo.announceForAccessibility(t("archive.open.mergedHint"));
      setMergedFile(file);
    });
  }

  async function replaceEvent(file: OpenedEventFile): Promise<void> {
    if (!(await confirmReplace(file.file))) return;
    importFile(file, "replace", () => {
      showToast({ tone: "success", message: t("archive.open.replaced") });
      viewEvent(file);
    });
  }

  function renderChooser(): ReactNode {
    return (
      <ScrollBody isNarrow>
        <EmptyState
          icon={ImportCurve}
          title={t("archive.open.emptyTitle")}
          hint={t("archive.open.emptyHint")}
        >
          <Button label={t("archive.open.choose")} isLoading={isRunning} onPress={chooseFile} />
        </EmptyState>
      </ScrollBody>
    );
  }

  function renderPreview(file: OpenedEventFile): ReactNode {
    const { mergePreview } = file;
    if (mergePreview === undefined) {
      return (
        <>
          <ScrollBody isNarrow>
            <EventFileCard openedFile={file}>
              <AppText tone="neutral">{t("archive.open.isNew")}</AppText>
            </EventFileCard>
            <SectionCounts sections={file.file.sections} />
          </ScrollBody>
          <ScreenFooter>
            <Button
              label={t("archive.open.add")}
              isLoading={isRunning}
              onPress={() => addEvent(file)}
            />
          </ScreenFooter>
        </>
      );
    }
    const isMerged = file === mergedFile;
    return (
      <>
        <MergeSummary
          openedFile={file}
          preview={mergePreview}
          isMerged={isMerged}
          onReplace={() => replaceEvent(file)}
        />
        <ScreenFooter>
          {mergePreview.hasChanges && !isMerged ? (
            <Button
              label={t("archive.open.merge")}
              isLoading={isRunning}
              onPress={() => mergeEvent(file)}
            />
          ) : (
            <>
              <Button
                label={t("archive.open.chooseAnother")}
                variant="secondary"
                isLoading={isRunning}
                onPress={chooseFile}
              />
              <Button label={t("archive.open.viewEvent")} onPress={() => viewEvent(file)} />
            </>
          )}
        </ScreenFooter>
      </>
    );
  }

  return (
    <Screen>
      <FormColumn>
        <ScreenHeader title={t("archive.open.title")} onBack={navigation.goBack}>
          {openedFile && (
            <IconButton icon={FolderOpen} label={t("archive.open.choose")} onPress={chooseFile} />
          )}
        </ScreenHeader>
      </FormColumn>
      {openedFile === undefined ? renderChooser() : renderPreview(openedFile)}
      {progressDialog}
    </Screen>
  );
}
