import DocumentUpload from "iconsax-react-nativejs/dist/cjs/DocumentUpload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonVariant } from "../../components/Button";
import { showToast } from "../../components/toast/showToast";
import { readBackup } from "../../domain/archive/readArchive";
import { useServices } from "../../hooks/useServices";
import { createTranslator } from "../../i18n/createTranslator";
import { useAppDispatch } from "../../redux/hooks";
import { restoreBackup } from "../../redux/thunks/backupThunks";
import { useSyncNotifications } from "../reminders/useSyncNotifications";
import { useArchiveJob } from "./useArchiveJob";
import { useConfirmRestore } from "./useConfirmRestore";

/** Runs a whole restore. It needs no navigator, so it works while the workspace is unreadable. */
export function RestoreButton({ variant = "surface" }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const { fileSystem, pickers } = useServices();
  const dispatch = useAppDispatch();
  const confirmRestore = useConfirmRestore();
  const syncNotifications = useSyncNotifications();
  const { runJob, isRunning, progressDialog } = useArchiveJob();

  async function restoreFile(uri: string): Promise<void> {
    const backup = await runJob("read", (reportProgress) =>
      readBackup(fileSystem, uri, reportProgress),
    );
    if (backup === undefined || !(await confirmRestore(backup))) return;

    await runJob("apply", async (reportProgress) => {
      await dispatch(restoreBackup(backup, reportProgress));
      // The backup brings its own language, which the `t` of this render does not have.
      const translate = createTranslator(backup.manifest.settings);
      showToast({ tone: "success", message: translate("archive.restore.done") });
      // A new device has not been asked for the notification permission yet.
      await syncNotifications({ requestPermission: true });
    });
  }

  async function startRestore(): Promise<void> {
    const pickedFile = await runJob("read", () => pickers.pickFile());
    if (!pickedFile) return;
    await restoreFile(pickedFile.uri);
    // The picker's copy is as large as the backup, and each attempt makes another.
    await fileSystem.deleteFile(pickedFile.uri).catch(console.warn);
  }

  return (
    <>
      <Button
        label={t("archive.restore.action")}
        icon={DocumentUpload}
        variant={variant}
        isLoading={isRunning}
        onPress={startRestore}
      />
      {progressDialog}
    </>
  );
}
