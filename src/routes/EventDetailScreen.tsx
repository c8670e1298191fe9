import type { ReactNode } from "react";
import { CenteredPane } from "../components/screen/CenteredPane";
import { Screen } from "../components/screen/Screen";
import { useCloseScreen, useCloseWhenMissing } from "../hooks/useCloseScreen";
import { EventHeader } from "../pages/events/EventHeader";
import { useRecord } from "../redux/hooks";
import { EventTabs } from "./EventTabs";
import type { StackScreenProps } from "./routeParams";

export function EventDetailScreen({ route }: StackScreenProps<"EventDetail">): ReactNode {
  const event = useRecord("events", route.params.eventId);
  const closeScreen = useCloseScreen();
  useCloseWhenMissing(event === undefined);
  if (event === undefined) return null;
  return (
    <Screen>
      <CenteredPane>
        <EventHeader event={event} onBack={closeScreen} />
        <EventTabs event={event} tabRequest={route.params} />
      </CenteredPane>
    </Screen>
  );
}
