import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useFloatingBarBottom } from "../../components/screen/useBottomClearance";
import { defineStyles } from "../../theme/defineStyles";
import { FLOATING_BAR_INSET, FLOATING_BAR_SIZE } from "../../theme/layout";
import { TabButton } from "./TabButton";

const PADDING = 5;
const ADD_BUTTON_SPACE = FLOATING_BAR_SIZE + 10;

// Below this window width the four labels no longer fit beside the add button.
const MIN_LABELLED_WIDTH = 360;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useFloatingBarBottom();
  const { width } = useWindowDimensions();
  const tabPercent = 100 / state.routes.length;
  const selectedIndex = state.index;
  const capsuleOffset = useAnimatedStyle(() => ({
    width: withTiming(`${selectedIndex * tabPercent}%`, { duration: 220 }),
  }));
  const hasAddButton = state.routes[selectedIndex]?.name !== "Settings";

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { bottom, end: FLOATING_BAR_INSET + (hasAddButton ? ADD_BUTTON_SPACE : 0) },
      ]}
    >
      <View style={styles.capsuleTrack}>
        <Animated.View style={capsuleOffset} />
        <View style={[styles.capsule, { width: `${tabPercent}%` }]} />
      </View>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={index === selectedIndex}
          hasLabel={width >= MIN_LABELLED_WIDTH}
          onPress={() => navigation.navigate(route.name)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ tabBar }) => ({
  bar: {
    position: "absolute",
    start: FLOATING_BAR_INSET,
    height: FLOATING_BAR_SIZE,
    padding: PADDING,
    borderRadius: FLOATING_BAR_SIZE / 2,
    flexDirection: "row",
    backgroundColor: tabBar.surface,
    boxShadow: `0 8px 20px ${tabBar.shadow}`,
  },
  capsuleTrack: { position: "absolute", inset: PADDING, flexDirection: "row" },
  capsule: { borderRadius: FLOATING_BAR_SIZE / 2, backgroundColor: tabBar.selection },
  tab: { flex: 1 },
}));
