import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { TabButton } from "./TabButton";

export function SideRail({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.rail, { paddingTop: insets.top + 14 }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
          style={[styles.tab, index === state.index && styles.selected]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ tabBar }) => ({
  rail: { width: 88, paddingHorizontal: 8, gap: 8, backgroundColor: tabBar.surface },
  tab: { height: 62, borderRadius: 20 },
  selected: { backgroundColor: tabBar.selection },
}));
