import type { ComponentType } from "react";
import type {
  EventTabName,
  EventTabProps,
  MainTabParams,
  RootStackParams,
  StackScreenProps,
} from "../routeParams";

/** Each loader defers the evaluation of its screen's module until the screen first opens. */
export type ScreenLoaders = {
  stack?: { [Name in keyof RootStackParams]?: () => ComponentType<StackScreenProps<Name>> };
  mainTabs?: { [Name in keyof MainTabParams]?: () => ComponentType };
  eventTabs?: { [Name in EventTabName]?: () => ComponentType<EventTabProps> };
};
