import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { computeDoorCounter, type DoorCounter } from "../../domain/guest/attendance";
import { useWorkspace } from "../../redux/hooks";
import { selectAttendance } from "../../redux/selectors/guestSelectors";

export function useDoorCounter(event: AgencyEvent): DoorCounter {
  const attendance = useWorkspace((workspace) => selectAttendance(workspace, event.id));
  return computeDoorCounter(attendance, event.expectedGuests);
}

type AttendanceText = {
  /** "412 / 600" */
  counter: string;
  /** "+ 9 walk-ins" */
  walkIns?: string;
  /** "412 / 600 + 9 walk-ins" */
  summary: string;
};

/** The caller re-renders on every check-in. */
export function useAttendanceText(event: AgencyEvent): AttendanceText {
  const { t } = useTranslation();
  const { arrivedCount, totalCount, walkInCount } = useDoorCounter(event);
  const counter =
    totalCount > 0
      ? t("guests.counter", { arrivedCount, totalCount })
      : t("guests.counterWithoutTotal", { arrivedCount });
  if (walkInCount === 0) return { counter, summary: counter };
  const walkIns = t("guests.walkInCount", { count: walkInCount });
  return { counter, walkIns, summary: `${counter} ${walkIns}` };
}
