import { DashboardScreen } from "../../pages/dashboard/DashboardScreen";
import { EventEditorScreen } from "../../pages/events/EventEditorScreen";
import { OverviewTab } from "../../pages/events/OverviewTab";
import { EventDetailScreen } from "../EventDetailScreen";
import { EventsScreen } from "../EventsScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const eventScreens: ScreenLoaders = {
  mainTabs: { Dashboard: () => DashboardScreen, Events: () => EventsScreen },
  stack: { EventDetail: () => EventDetailScreen, EventEditor: () => EventEditorScreen },
  eventTabs: { Overview: () => OverviewTab },
};
