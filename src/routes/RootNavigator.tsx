import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { MainTabs } from "./MainTabs";
import type { RootStackParams } from "./routeParams";
import { SCREEN_LOADERS } from "./screens";

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
    >
      <Stack.Screen name="Main" component={MainTabs} />
      {Object.entries(SCREEN_LOADERS.stack).map(([name, loadScreen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParams}
          getComponent={loadScreen as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
