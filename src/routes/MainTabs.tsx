import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useIsTablet } from "../hooks/useIsTablet";
import { RehearsalMonitor } from "./RehearsalMonitor";
import type { MainTabParams } from "./routeParams";
import { SCREEN_LOADERS } from "./screens";
import { FloatingTabBar } from "./tabBar/FloatingTabBar";
import { SideRail } from "./tabBar/SideRail";

const Tabs = createBottomTabNavigator<MainTabParams>();

const TAB_NAMES = ["Dashboard", "Events", "Contacts", "Settings"] as const;

export function MainTabs(): ReactNode {
  const isTablet = useIsTablet();
  return (
    <>
      <RehearsalMonitor />
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
        tabBar={(props) => (isTablet ? <SideRail {...props} /> : <FloatingTabBar {...props} />)}
      >
        {TAB_NAMES.map((name) => {
          const loadScreen = SCREEN_LOADERS.mainTabs[name];
          return loadScreen && <Tabs.Screen key={name} name={name} getComponent={loadScreen} />;
        })}
      </Tabs.Navigator>
    </>
  );
}
