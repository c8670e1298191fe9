import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { showToast } from "../../components/toast/showToast";
import type { Guest } from "../../domain/guest/guest";
import type { GuestEntries } from "../../domain/guest/guestIndex";
import type { GuestFilter } from "../../domain/guest/guestList";
import { findTicketHolders, resemblesTicketCode } from "../../domain/guest/ticketCode";
import { useServices } from "../../hooks/useServices";
import { useAppStore } from "../../redux/hooks";
import { selectGuestIndex } from "../../redux/selectors/guestListSelectors";

type SharedTicket = { code: string; holders: GuestEntries };

type GuestSearch = {
  filter: GuestFilter;
  /** Set from the entry of a code that several guests share until the next change of filter. */
  sharedTicket?: SharedTicket;
  changeFilter: (changes: Partial<GuestFilter>) => void;
  /** Takes the input's own text, because a scanner types faster than React renders. */
  submitText: (text: string) => void;
};

type Options = { eventId: string; toastOffset?: number; onTicketMatch: (guest: Guest) => void };

export function useGuestSearch({ eventId, toastOffset, onTicketMatch }: Options): GuestSearch {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useAppStore();
  const [filter, setFilter] = useState<GuestFilter>({ query: "", arrival: "all" });
  const [sharedTicket, setSharedTicket] = useState<SharedTicket>();

  function changeFilter(changes: Partial<GuestFilter>): void {
    setFilter((previousFilter) => ({ ...previousFilter, ...changes }));
    setSharedTicket(undefined);
  }

  function submitText(text: string): void {
    const code = text.trim();
    // Some scanners end a code with both a carriage return and a line feed.
    if (code === "") return;
    const holders = findTicketHolders(selectGuestIndex(store.getState().workspace, eventId), code);
    const [firstHolder] = holders;
    if (firstHolder === undefined && !resemblesTicketCode(code)) return Keyboard.dismiss();

    // The box empties before the write, so that the next scan does not append to this one.
    changeFilter({ query: "" });
    if (firstHolder !== undefined && holders.length === 1) return onTicketMatch(firstHolder.guest);

    haptics.play("warning");
    if (firstHolder === undefined) {
      const message = t("guests.ticket.unknown", { code });
      showToast({ tone: "error", message, bottomOffset: toastOffset });
    } else {
      // Replacing the previous guest's toast keeps it from reading as this scan's result.
      const message = t("guests.ticket.shared", { code, count: holders.length });
      showToast({ tone: "info", message, bottomOffset: toastOffset });
      setSharedTicket({ code, holders });
    }
  }

  return { filter, sharedTicket, changeFilter, submitText };
}
