import { OverviewTab } from "../../pages/events/OverviewTab";
import { EventDetailScreen } from "../EventDetailScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const eventScreens: ScreenLoaders = {
  stack: { EventDetail: () => EventDetailScreen },
  eventTabs: { Overview: () => OverviewTab },
};
