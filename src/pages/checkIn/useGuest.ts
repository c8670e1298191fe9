import type { Guest } from "../../domain/guest/guest";
import { useWorkspace } from "../../redux/hooks";
import { selectGuest } from "../../redux/selectors/guestSelectors";

export function useGuest(eventId: string, guestId: string | undefined): Guest | undefined {
  return useWorkspace((workspace) =>
    guestId === undefined ? undefined : selectGuest(workspace, eventId, guestId),
  );
}
