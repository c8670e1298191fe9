import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import type { EventFile } from "../../domain/archive/eventFile";
import { EVENT_ENTITY_TYPES } from "../../domain/workspace/entities";
import { useAppStore } from "../../redux/hooks";
import { getRecords } from "../../redux/workspace/workspace";
import { formatCountLine } from "../backup/formatCountLine";

/** The returned function lists the sections that `file` replaces, and asks. */
export function useConfirmReplace(): (file: EventFile) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const store = useAppStore();
  return ({ event, sections }) => {
    const { workspace } = store.getState();
    const details = EVENT_ENTITY_TYPES.flatMap((type) => {
      const records = sections[type];
      if (records === undefined || type === "reminders") return [];
      return formatCountLine(t, type, records.length, getRecords(workspace, type, event.id).length);
    });
    return confirmAction({
      title: t("archive.open.replaceTitle", { name: event.name }),
      message: t("archive.open.replaceMessage"),
      details,
      confirmLabel: t("archive.open.replaceConfirm"),
      isDestructive: true,
    });
  };
}
