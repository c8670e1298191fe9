import DocumentUpload from "iconsax-react-nativejs/dist/cjs/DocumentUpload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonVariant } from "../../components/Button";
import { showToast } from "../../components/toast/showToast";
import { readBackup } from "../../domain/archive/readArchive";
import { useServices } from "../../hooks/useServices";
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

  async function startRestore(): Promise<void> {
    const backup = await runJob("read", async (onProgress) => {
      const pickedFile = await pickers.pickFile();
      return pickedFile === null ? undefined : readBackup(fileSystem, pickedFile.uri, onProgress);
    });
    if (backup === undefined || !(await confirmRestore(backup))) return;

    await runJob("apply", async (onProgress) => {
      await dispatch(restoreBackup(backup, onProgress));
      showToast({ tone: "success", message: t("archive.restore.done") });
      // A new device has not been asked for the notification permission yet.
      await syncNotifications({ requestPermission: true });
    });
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
