import { CheckInScreen } from "../../pages/checkIn/CheckInScreen";
import { GuestEditorScreen } from "../../pages/checkIn/GuestEditorScreen";
import { IncidentEditorScreen } from "../../pages/incidents/IncidentEditorScreen";
import { IncidentsScreen } from "../../pages/incidents/IncidentsScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const guestScreens: ScreenLoaders = {
  stack: {
    CheckIn: () => CheckInScreen,
    GuestEditor: () => GuestEditorScreen,
    Incidents: () => IncidentsScreen,
    IncidentEditor: () => IncidentEditorScreen,
  },
};
