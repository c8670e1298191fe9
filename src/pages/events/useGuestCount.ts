import type { AgencyEvent } from "../../domain/event/event";
import { computeDoorCounter } from "../../domain/guest/attendance";
import { useWorkspace } from "../../redux/hooks";
import { selectAttendance } from "../../redux/selectors/guestSelectors";

/** The size of the guest list, else expectedGuests, else 0. A check-in does not change it. */
export function useGuestCount({ id, expectedGuests }: AgencyEvent): number {
  return useWorkspace(
    (workspace) => computeDoorCounter(selectAttendance(workspace, id), expectedGuests).totalCount,
  );
}
