import { useNavigation } from "@react-navigation/native";
import Copy from "iconsax-react-nativejs/dist/cjs/Copy";
import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import Notification from "iconsax-react-nativejs/dist/cjs/Notification";
import Printer from "iconsax-react-nativejs/dist/cjs/Printer";
import Share from "iconsax-react-nativejs/dist/cjs/Share";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import type { AgencyEvent } from "../../domain/event/event";
import { isEventActive } from "../../domain/event/eventDay";
import { listStatusTransitions } from "../../domain/event/eventStatus";
import { useNow } from "../../hooks/useNow";
import { DuplicateEventSheet } from "./DuplicateEventSheet";
import { useDeleteAction } from "./useDeleteAction";
import { useStatusActions } from "./useStatusActions";

type Props = {
  /** Undefined while the menu is closed. The component stays mounted to show the Duplicate sheet. */
  event: AgencyEvent | undefined;
  onClose: () => void;
};

export function EventMenu({ event, onClose }: Props): ReactNode {
  const [duplicatedEvent, setDuplicatedEvent] = useState<AgencyEvent>();
  if (event !== undefined) {
    return (
      <EventMenuSheet
        event={event}
        onDuplicate={() => setDuplicatedEvent(event)}
        onClose={onClose}
      />
    );
  }
  return (
    duplicatedEvent && (
      <DuplicateEventSheet event={duplicatedEvent} onClose={() => setDuplicatedEvent(undefined)} />
    )
  );
}

type SheetProps = { event: AgencyEvent; onDuplicate: () => void; onClose: () => void };

function EventMenuSheet({ event, onDuplicate, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { getStatusAction } = useStatusActions();
  const getDeleteAction = useDeleteAction();
  const params = { eventId: event.id };
  // The console's Start button is what makes an event live.
  const statuses = listStatusTransitions(event, now).filter((status) => status !== "live");
  return (
    <MenuSheet
      title={event.name}
      onClose={onClose}
      items={[
        {
          label: t("events.actions.export"),
          icon: ExportCurve,
          onPress: () => navigation.navigate("Export", params),
        },
        isEventActive(event) && {
          label: t("events.actions.addReminder"),
          icon: Notification,
          onPress: () => navigation.navigate("ReminderEditor", params),
        },
        {
          label: t("events.actions.print"),
          icon: Printer,
          onPress: () => navigation.navigate("Print", params),
        },
        {
          label: t("events.actions.share"),
          icon: Share,
          onPress: () => navigation.navigate("ShareEvent", params),
        },
        { label: t("events.actions.duplicate"), icon: Copy, onPress: onDuplicate },
        ...statuses.map((status) => getStatusAction(event, status)),
        getDeleteAction(event),
      ]}
    />
  );
}
