import { useTranslation } from "react-i18next";
import { showToast, UNDO_DURATION_MS } from "../../components/toast/showToast";
import type { AgencyEvent } from "../../domain/event/event";
import type { Guest } from "../../domain/guest/guest";
import type { Instant } from "../../domain/time/zonedTime";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { cancelCheckIn, checkInGuest, deleteGuest } from "../../redux/slices/guestsSlice";
import { findRecord } from "../../redux/workspace/workspace";

export type GuestActions = Record<
  "checkInGuest" | "cancelCheckIn" | "deleteGuest",
  (guest: Guest) => Promise<void>
>;

/** Each action reports its outcome only once the write has succeeded or failed. */
export function useGuestActions(event: AgencyEvent, toastOffset?: number): GuestActions {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { clock, haptics } = useServices();
  const commit = useCommit();
  const { id: eventId, timeZone } = event;

  async function commitCancellation({ id: guestId, name }: Guest): Promise<void> {
    await commit(cancelCheckIn({ eventId, guestId, now: clock.getNow() }), {
      undoMessage: t("guests.checkInCancelled", { name }),
      toastOffset,
    });
  }

  function reportRepeatedCheckIn(guest: Guest, checkedInAt: Instant): void {
    // This toast replaces that of the first tap, so it takes over an Undo that is still running.
    const canUndo = Date.parse(clock.getNow()) - Date.parse(checkedInAt) < UNDO_DURATION_MS;
    showToast({
      tone: "info",
      message: t("guests.alreadyCheckedIn", {
        name: guest.name,
        time: formatTime(checkedInAt, timeZone),
      }),
      bottomOffset: toastOffset,
      onUndo: canUndo ? () => void commitCancellation(guest) : undefined,
    });
  }

  async function commitCheckIn(guest: Guest): Promise<void> {
    const result = await commit(checkInGuest({ eventId, guestId: guest.id, now: clock.getNow() }), {
      undoMessage: t("guests.checkedIn", { name: guest.name }),
      toastOffset,
    });
    const isNewArrival = result !== null && result.next !== result.previous;
    haptics.play(isNewArrival ? "success" : "warning");
    if (result === null || isNewArrival) return;
    const checkedInAt = findRecord(result.next, "guests", guest.id, eventId)?.checkedInAt;
    if (checkedInAt !== undefined) reportRepeatedCheckIn(guest, checkedInAt);
  }

  async function commitDeletion({ id: guestId, name }: Guest): Promise<void> {
    await commit(deleteGuest({ eventId, guestId }), {
      undoMessage: t("guests.deleted", { name }),
      toastOffset,
    });
  }

  return {
    checkInGuest: commitCheckIn,
    cancelCheckIn: commitCancellation,
    deleteGuest: commitDeletion,
  };
}
