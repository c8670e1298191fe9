import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { listSectionAttachments } from "../../domain/archive/archiveContent";
import type { BackupManifest } from "../../domain/archive/manifest";
import type { Archive } from "../../domain/archive/readArchive";
import { ENTITY_TYPES } from "../../domain/workspace/entities";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppStore } from "../../redux/hooks";
import { getWorkspaceData } from "../../redux/workspace/workspace";
import { formatCountLine } from "./formatCountLine";

const LISTED_SECTIONS = ["events", "contacts", "tasks", "guests"] as const;

/** The returned function says what a backup holds and what it replaces, and asks. */
export function useConfirmRestore(): (backup: Archive<BackupManifest>) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { localization } = useServices();
  const { confirmAction } = useDialogs();
  const store = useAppStore();

  return ({ manifest, records, attachments }) => {
    const { loadStatus, workspace } = store.getState();
    const data = getWorkspaceData(workspace);
    const current = ENTITY_TYPES.some((type) => data[type].length > 0) ? data : undefined;
    const isUnreadable = loadStatus !== "ready";
    const isDestructive = isUnreadable || current !== undefined;

    const { timeZone } = localization.getDeviceLocale();
    const time = formatDateTime(manifest.createdAt, timeZone, "dayMonthYear");
    const contents = t("archive.restore.holds", { time });
    const warning = t(`archive.restore.${isUnreadable ? "replacesUnreadable" : "replaces"}`);
    const currentFileCount = current && listSectionAttachments(current).length;
    return confirmAction({
      title: t("archive.restore.confirmTitle"),
      message: isDestructive ? `${warning}\n\n${contents}` : contents,
      details: [
        ...LISTED_SECTIONS.map((type) =>
          formatCountLine(t, type, records[type].length, current?.[type].length),
        ),
        formatCountLine(t, "attachments", attachments.length, currentFileCount),
      ],
      confirmLabel: t(`archive.restore.${isDestructive ? "confirmReplace" : "confirm"}`),
      isDestructive,
    });
  };
}
