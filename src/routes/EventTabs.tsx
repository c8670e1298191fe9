import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AgencyEvent } from "../domain/event/event";
import type { EventTabName } from "./routeParams";
import { SCREEN_LOADERS } from "./screens";
import { EventTabBar, type TabRequest } from "./tabBar/EventTabBar";

const Tabs = createBottomTabNavigator<Record<EventTabName, undefined>>();

const TAB_NAMES: readonly EventTabName[] = [
  "Overview",
  "Tasks",
  "Checklists",
  "Budget",
  "Documents",
  "DayJ",
];

type Props = { event: AgencyEvent; tabRequest?: TabRequest };

/** The tabs of Event detail. When `event` is replaced, the selected tab stays and its content resets. */
export function EventTabs({ event, tabRequest }: Props): ReactNode {
  return (
    <Tabs.Navigator
      initialRouteName={tabRequest?.tab}
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: "top", sceneStyle: styles.scene }}
      tabBar={(props) => <EventTabBar {...props} tabRequest={tabRequest} />}
    >
      {TAB_NAMES.map((name) => {
        const loadTab = SCREEN_LOADERS.eventTabs[name];
        return (
          loadTab && (
            <Tabs.Screen key={name} name={name}>
              {() => createElement(loadTab(), { key: event.id, event })}
            </Tabs.Screen>
          )
        );
      })}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: "transparent" },
});
