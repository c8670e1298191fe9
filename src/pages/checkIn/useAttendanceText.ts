import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { computeDoorCounter, type DoorCounter } from "../../domain/guest/attendance";
import { useWorkspace } from "../../redux/hooks";
import { selectAttendance } from "../../redux/selectors/guestSelectors";

export function useDoorCounter(event: AgencyEvent): DoorCounter {
  const attendance = useWorkspace((workspace) => selectAttendance(workspace, event.id));
  return computeDoorCounter(attendance, event.expectedGuests);
}

/** "412 / 600" and "+ 9 walk-ins". The caller re-renders on every check-in. */
export function useAttendanceText(event: AgencyEvent): { counter: string; walkIns?: string } {
  const { t } = useTranslation();
  const { arrivedCount, totalCount, walkInCount } = useDoorCounter(event);
  return {
    counter:
      totalCount > 0
        ? t("guests.counter", { arrivedCount, totalCount })
        : t("guests.counterWithoutTotal", { arrivedCount }),
    walkIns: walkInCount > 0 ? t("guests.walkInCount", { count: walkInCount }) : undefined,
  };
}
