import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import type { GuestDetails } from "../../domain/guest/guest";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { addGuest } from "../../redux/slices/guestsSlice";

type Options = { eventId: string; walkIn: boolean; toastOffset?: number };

/** The returned function resolves with false, after an error toast, when the guest was not added. */
export function useAddGuest({
  eventId,
  walkIn,
  toastOffset,
}: Options): (details: GuestDetails) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock, createId, haptics } = useServices();
  const commit = useCommit();

  return async (details) => {
    const action = addGuest({ eventId, guestId: createId(), details, walkIn, now: clock.getNow() });
    const undoMessage = t(walkIn ? "guests.checkedIn" : "guests.added", { name: details.name });
    const result = await commit(action, { undoMessage, toastOffset });
    if (result === null) return false;
    if (result.next === result.previous) {
      const message = t("guests.listFull", { limit: MAX_GUESTS_PER_EVENT });
      showToast({ tone: "error", message, bottomOffset: toastOffset });
      return false;
    }
    if (walkIn) haptics.play("success");
    return true;
  };
}
