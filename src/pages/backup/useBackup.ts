import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { useServices } from "../../hooks/useServices";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppDispatch } from "../../redux/hooks";
import { createBackup } from "../../redux/thunks/backupThunks";
import { useArchiveJob } from "./useArchiveJob";

type Backup = { startBackup: () => Promise<void>; isRunning: boolean; progressDialog: ReactNode };

export function useBackup(): Backup {
  const { t } = useTranslation();
  const { keepLeftToRight } = useFormatters();
  const { pickers } = useServices();
  const { showAlert } = useDialogs();
  const dispatch = useAppDispatch();
  const { runJob, isRunning, progressDialog } = useArchiveJob();

  async function startBackup(): Promise<void> {
    const backup = await runJob("backup", async (reportProgress) => {
      const directoryUri = await pickers.pickDirectory();
      return directoryUri === null
        ? undefined
        : dispatch(createBackup(directoryUri, reportProgress));
    });
    if (backup === undefined) return;

    const details = [keepLeftToRight(backup.fileName), formatFileSize(backup.sizeBytes, t)];
    if (backup.missingAttachmentCount > 0) {
      details.push(t("archive.backup.missingFiles", { total: backup.missingAttachmentCount }));
    }
    await showAlert({
      title: t("archive.backup.savedTitle"),
      message: t("archive.backup.savedMessage"),
      details,
    });
  }

  return { startBackup, isRunning, progressDialog };
}
