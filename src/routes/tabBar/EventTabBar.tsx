import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import clamp from "lodash/clamp";
import sum from "lodash/sum";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "../../components/Chip";
import { GUTTER } from "../../theme/layout";
import type { EventTabName } from "../routeParams";

const CHIP_GAP = 8;

/** Each new object selects its tab, even when the previous request named the same one. */
export type TabRequest = { tab?: EventTabName };

/** The offset, from the left, that centres the chip at `index`. */
function computeScrollOffset(chipWidths: number[], index: number, viewportWidth: number): number {
  const slotWidths = chipWidths.map((width) => width + CHIP_GAP);
  const contentWidth = sum(slotWidths) - CHIP_GAP + 2 * GUTTER;
  const centerFromStart = GUTTER + sum(slotWidths.slice(0, index)) + (chipWidths[index] ?? 0) / 2;
  const center = I18nManager.isRTL ? contentWidth - centerFromStart : centerFromStart;
  return clamp(center - viewportWidth / 2, 0, Math.max(0, contentWidth - viewportWidth));
}

type Props = BottomTabBarProps & { tabRequest?: TabRequest };

export function EventTabBar({ state, navigation, tabRequest }: Props): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [widthsByName, setWidthsByName] = useState<Record<string, number>>({});
  const chipWidths = state.routes.map(({ name }) => widthsByName[name] ?? 0);
  const scrollOffset = chipWidths.includes(0)
    ? undefined
    : computeScrollOffset(chipWidths, state.index, viewportWidth);

  useEffect(() => {
    if (tabRequest?.tab !== undefined) navigation.navigate(tabRequest.tab);
  }, [navigation, tabRequest]);

  useEffect(() => {
    if (scrollOffset === undefined) return;
    scrollView.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, state.index, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <View role="tablist" style={styles.chips}>
        {state.routes.map(({ key, name }, index) => (
          <Chip
            key={key}
            role="tab"
            label={t(`events.tabs.${name as EventTabName}`)}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidthsByName((widths) => ({ ...widths, [name]: layout.width }))
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -4, marginBottom: 6 },
  chips: { flexDirection: "row", paddingHorizontal: GUTTER, gap: CHIP_GAP },
});
