import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AgencyEvent } from "../domain/event/event";
import { BudgetTab } from "../pages/budget/BudgetTab";
import { ChecklistsTab } from "../pages/checklists/ChecklistsTab";
import { DayJTab } from "../pages/dayJ/DayJTab";
import { DocumentsTab } from "../pages/documents/DocumentsTab";
import { OverviewTab } from "../pages/events/OverviewTab";
import { TasksTab } from "../pages/tasks/TasksTab";
import type { EventTabName } from "./routeParams";
import { EventTabBar, type TabRequest } from "./tabBar/EventTabBar";

const Tabs = createBottomTabNavigator<Record<EventTabName, undefined>>();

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
      <Tabs.Screen name="Overview">
        {() => <OverviewTab key={event.id} event={event} />}
      </Tabs.Screen>
      <Tabs.Screen name="Tasks">{() => <TasksTab key={event.id} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Checklists">
        {() => <ChecklistsTab key={event.id} event={event} />}
      </Tabs.Screen>
      <Tabs.Screen name="Budget">{() => <BudgetTab key={event.id} event={event} />}</Tabs.Screen>
      <Tabs.Screen name="Documents">
        {() => <DocumentsTab key={event.id} event={event} />}
      </Tabs.Screen>
      <Tabs.Screen name="DayJ">{() => <DayJTab key={event.id} event={event} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: "transparent" },
});
