import ShieldSecurity from "iconsax-react-nativejs/dist/cjs/ShieldSecurity";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { findEventNeedingBackup } from "../../domain/archive/backupSuggestion";
import { useCommit } from "../../hooks/useCommit";
import { useNow } from "../../hooks/useNow";
import { useRecords, useSettings } from "../../redux/hooks";
import { updateSettings } from "../../redux/slices/settingsSlice";
import { useBackup } from "./useBackup";

export function BackupSuggestion(): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const { startBackup, progressDialog } = useBackup();
  const event = findEventNeedingBackup(useRecords("events"), useSettings(), useNow());
  return (
    <>
      {event && (
        <Banner
          icon={ShieldSecurity}
          title={t("archive.suggestion.title", { name: event.name })}
          message={t("archive.suggestion.message")}
          actions={[
            { label: t("archive.backup.action"), onPress: startBackup },
            {
              label: t("archive.suggestion.dismiss"),
              onPress: () => void commit(updateSettings({ dismissedBackupEventId: event.id })),
            },
          ]}
        />
      )}
      {progressDialog}
    </>
  );
}
