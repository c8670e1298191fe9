import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import sumBy from "lodash/sumBy";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import type { MenuItem } from "../../components/sheet/MenuSheet";
import { showToast } from "../../components/toast/showToast";
import type { AgencyEvent } from "../../domain/event/event";
import { useCommit } from "../../hooks/useCommit";
import { useAppStore } from "../../redux/hooks";
import { countEventRecords } from "../../redux/selectors/eventSelectors";
import { deleteEvent } from "../../redux/slices/eventsSlice";

/** The returned function gives the action that deletes an event, after a counted confirmation. */
export function useDeleteAction(): (event: AgencyEvent) => MenuItem {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const store = useAppStore();
  const commit = useCommit();

  async function confirmAndDelete({ id, name }: AgencyEvent): Promise<void> {
    const recordCounts = countEventRecords(store.getState().workspace, id);
    const count = sumBy(recordCounts, "total");
    const isConfirmed = await confirmAction({
      title: t("events.deletion.title", { name }),
      message:
        count > 0 ? t("events.deletion.message", { count }) : t("events.deletion.messageNoRecords"),
      details: recordCounts.map(({ type, total }) =>
        t(`events.deletion.records.${type}`, { total }),
      ),
      confirmLabel: t("events.deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed && (await commit(deleteEvent({ eventId: id }))) !== null) {
      showToast({ tone: "success", message: t("events.deletion.done", { name }) });
    }
  }

  return (event) => ({
    label: t("common.delete"),
    icon: Trash,
    isDestructive: true,
    onPress: () => void confirmAndDelete(event),
  });
}
