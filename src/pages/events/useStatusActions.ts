import type { Icon } from "iconsax-react-nativejs";
import ArchiveBox from "iconsax-react-nativejs/dist/cjs/ArchiveBox";
import CalendarRemove from "iconsax-react-nativejs/dist/cjs/CalendarRemove";
import CalendarTick from "iconsax-react-nativejs/dist/cjs/CalendarTick";
import Flag from "iconsax-react-nativejs/dist/cjs/Flag";
import ArrowRotateLeft from "iconsax-react-nativejs/dist/cjs/ArrowRotateLeft";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "../../components/sheet/MenuSheet";
import type { AgencyEvent, EventStatus } from "../../domain/event/event";
import { getRestoredStatus } from "../../domain/event/eventStatus";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { changeEventStatus } from "../../redux/slices/eventsSlice";

const ACTION_ICONS = {
  confirm: CalendarTick,
  complete: Flag,
  cancel: CalendarRemove,
  returnToDraft: ArrowRotateLeft,
  returnToConfirmed: ArrowRotateLeft,
  archive: ArchiveBox,
  restore: ArrowRotateLeft,
} satisfies Record<string, Icon>;

function getActionName(event: AgencyEvent, status: EventStatus): keyof typeof ACTION_ICONS {
  if (event.status === "archived" && status === getRestoredStatus(event)) return "restore";
  if (status === "archived") return "archive";
  if (status === "cancelled") return "cancel";
  if (status === "completed") return "complete";
  if (status === "draft") return "returnToDraft";
  return event.status === "draft" ? "confirm" : "returnToConfirmed";
}

type StatusActions = {
  /** The action that moves `event` to `status`, with Undo. */
  getStatusAction: (event: AgencyEvent, status: EventStatus) => MenuItem;
  /** Archive, or Restore for an archived event. */
  getArchiveAction: (event: AgencyEvent) => MenuItem;
};

export function useStatusActions(): StatusActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commit = useCommit();

  function getStatusAction(event: AgencyEvent, status: EventStatus): MenuItem {
    const actionName = getActionName(event, status);
    return {
      label: t(`events.actions.${actionName}`),
      icon: ACTION_ICONS[actionName],
      onPress: () =>
        void commit(changeEventStatus({ eventId: event.id, status, now: clock.getNow() }), {
          undoMessage: t("events.actions.statusChanged", {
            name: event.name,
            status: t(`events.status.${status}`),
          }),
        }),
    };
  }

  return {
    getStatusAction,
    getArchiveAction: (event) =>
      getStatusAction(event, event.status === "archived" ? getRestoredStatus(event) : "archived"),
  };
}
