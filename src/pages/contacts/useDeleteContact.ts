import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { showToast } from "../../components/toast/showToast";
import type { Contact } from "../../domain/contact/contact";
import { listBlockingEvents } from "../../domain/contact/contactLinks";
import type { AgencyEvent } from "../../domain/event/event";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { deleteContact } from "../../redux/slices/contactsSlice";

const MAX_LISTED_EVENTS = 8;

/** The returned function asks first, or explains why the contact cannot be deleted. */
export function useDeleteContact(
  contact: Contact,
  linkedEvents: readonly AgencyEvent[],
): () => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, joinFacts } = useFormatters();
  const { confirmAction, showAlert } = useDialogs();
  const commit = useCommit();
  const name = contact.company;

  function describeEvents(events: readonly AgencyEvent[]): string[] {
    const lines = events
      .slice(0, MAX_LISTED_EVENTS)
      .map((event) =>
        joinFacts(event.name, formatDate(event.startAt, event.timeZone, "dayMonthYear")),
      );
    const eventCount = events.length - lines.length;
    return eventCount > 0 ? [...lines, t("contacts.deletion.moreEvents", { eventCount })] : lines;
  }

  return async () => {
    const blockingEvents = listBlockingEvents(linkedEvents);
    if (blockingEvents.length > 0) {
      return showAlert({
        title: t("contacts.deletion.blockedTitle", { name }),
        message: t("contacts.deletion.blockedMessage"),
        details: describeEvents(blockingEvents),
      });
    }
    const isConfirmed = await confirmAction({
      title: t("contacts.deletion.title", { name }),
      message:
        linkedEvents.length > 0
          ? t("contacts.deletion.archivedMessage")
          : t("contacts.deletion.message"),
      details: describeEvents(linkedEvents),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await commit(deleteContact({ contactId: contact.id, now: clock.getNow() }));
    if (result !== null) showToast({ tone: "success", message: t("contacts.deletion.done") });
  };
}
