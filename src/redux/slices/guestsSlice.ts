import type { PayloadAction } from "@reduxjs/toolkit";
import type { GuestDetails } from "../../domain/guest/guest";
import type { Instant } from "../../domain/time/zonedTime";
import { selectIsGuestListFull } from "../selectors/guestSelectors";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, putRecords, removeRecords } from "../workspace/workspace";

type GuestKey = { eventId: string; guestId: string };
type GuestCommand = GuestKey & { now: Instant };
type GuestEdit = GuestCommand & { details: GuestDetails };

export const guestsSlice = createWorkspaceSlice("guests", {
  /** A walk-in is checked in on creation. Does nothing when the guest list is full. */
  addGuest(draft, { payload }: PayloadAction<GuestEdit & { walkIn: boolean }>) {
    const { eventId, guestId, details, walkIn, now } = payload;
    if (findRecord(draft, "events", eventId) === undefined) return;
    if (selectIsGuestListFull(draft, eventId)) return;
    const checkedInAt = walkIn ? now : undefined;
    putRecords(draft, "guests", [
      { ...details, id: guestId, eventId, walkIn, checkedInAt, updatedAt: now },
    ]);
  },

  updateGuest(draft, { payload: { eventId, guestId, details, now } }: PayloadAction<GuestEdit>) {
    const guest = findRecord(draft, "guests", guestId, eventId);
    if (guest === undefined) return;
    putRecords(draft, "guests", [{ ...guest, ...details, updatedAt: now }]);
  },

  deleteGuest(draft, { payload: { eventId, guestId } }: PayloadAction<GuestKey>) {
    const guest = findRecord(draft, "guests", guestId, eventId);
    if (guest !== undefined) removeRecords(draft, "guests", [guest]);
  },

  /** Does nothing for a guest who has already arrived. */
  checkInGuest(draft, { payload: { eventId, guestId, now } }: PayloadAction<GuestCommand>) {
    const guest = findRecord(draft, "guests", guestId, eventId);
    if (guest === undefined || guest.checkedInAt !== undefined) return;
    putRecords(draft, "guests", [{ ...guest, checkedInAt: now, updatedAt: now }]);
  },

  cancelCheckIn(draft, { payload: { eventId, guestId, now } }: PayloadAction<GuestCommand>) {
    const guest = findRecord(draft, "guests", guestId, eventId);
    if (guest?.checkedInAt === undefined) return;
    putRecords(draft, "guests", [{ ...guest, checkedInAt: undefined, updatedAt: now }]);
  },
});

export const { addGuest, updateGuest, deleteGuest, checkInGuest, cancelCheckIn } =
  guestsSlice.actions;
