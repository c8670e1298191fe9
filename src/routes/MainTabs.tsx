import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useIsTablet } from "../hooks/useIsTablet";
import { ContactsScreen } from "../pages/contacts/ContactsScreen";
import { DashboardScreen } from "../pages/dashboard/DashboardScreen";
import { SettingsScreen } from "../pages/settings/SettingsScreen";
import { EventsScreen } from "./EventsScreen";
import { RehearsalMonitor } from "./RehearsalMonitor";
import type { MainTabParams } from "./routeParams";
import { FloatingTabBar } from "./tabBar/FloatingTabBar";
import { SideRail } from "./tabBar/SideRail";

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactNode {
  const isTablet = useIsTablet();
  return (
    <>
      <RehearsalMonitor />
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
        tabBar={(props) => (isTablet ? <SideRail {...props} /> : <FloatingTabBar {...props} />)}
      >
        <Tabs.Screen name="Dashboard" getComponent={() => DashboardScreen} />
        <Tabs.Screen name="Events" getComponent={() => EventsScreen} />
        <Tabs.Screen name="Contacts" getComponent={() => ContactsScreen} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}
