import { useNavigation } from "@react-navigation/native";
import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PanePlaceholder } from "../components/screen/PanePlaceholder";
import { Screen } from "../components/screen/Screen";
import { SplitView } from "../components/screen/SplitView";
import { useIsTablet } from "../hooks/useIsTablet";
import { EventHeader } from "../pages/events/EventHeader";
import { EventListPane } from "../pages/events/EventListPane";
import { useRecord, useWorkspace } from "../redux/hooks";
import { getRecords } from "../redux/workspace/workspace";
import { EventTabs } from "./EventTabs";

/** The events list, with the selected event's tab navigator beside it on a tablet. */
export function EventsScreen(): ReactNode {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const hasEvents = useWorkspace((workspace) => getRecords(workspace, "events").length > 0);
  const [selectedEventId, setSelectedEventId] = useState<string>();

  function openEvent(eventId: string): void {
    setSelectedEventId(eventId);
    if (!isTablet) navigation.navigate("EventDetail", { eventId });
  }

  return (
    <Screen>
      <SplitView
        list={
          <EventListPane
            selectedEventId={isTablet ? selectedEventId : undefined}
            onOpenEvent={openEvent}
          />
        }
        detail={<EventPane eventId={selectedEventId} />}
        isSplit={isTablet && hasEvents}
      />
    </Screen>
  );
}

function EventPane({ eventId }: { eventId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const event = useRecord("events", eventId);
  if (event === undefined) {
    return (
      <PanePlaceholder
        icon={Calendar}
        title={t("events.list.selectTitle")}
        hint={t("events.list.selectHint")}
      />
    );
  }
  return (
    <>
      <EventHeader event={event} />
      <EventTabs event={event} />
    </>
  );
}
