import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { toSafeFileName } from "../../domain/export/fileNames";
import { CSV_MIME_TYPE, getDefaultSeparator } from "../../domain/export/writeCsv";
import { writeGuestCsv } from "../../domain/import/guests/writeGuestCsv";
import { useShareFiles } from "../../hooks/useShareFiles";
import { useAppStore } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";

/** The returned function shares the guest list as CSV. The hook does not subscribe to the guests. */
export function useExportGuests(event: AgencyEvent): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const shareFiles = useShareFiles();
  return () => {
    const { workspace } = store.getState();
    const guests = getRecords(workspace, "guests", event.id);
    const separator = getDefaultSeparator(workspace.settings.language);
    return shareFiles([
      {
        fileName: toSafeFileName(t("imports.exportFileName", { name: event.name }), "csv"),
        mimeType: CSV_MIME_TYPE,
        content: writeGuestCsv(guests, event.timeZone, separator),
      },
    ]);
  };
}
