import { useEffect, useRef, useState, type ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import type { MenuItem } from "../../components/sheet/MenuSheet";
import { Touchable } from "../../components/Touchable";
import { useAppTheme } from "../../theme/appTheme";
import { CARD_RADIUS } from "../../theme/layout";

const ACTION_WIDTH = 78;
const ACTION_GAP = 6;

type Props = {
  /** A change closes the actions, because a list recycles this component for another item. */
  itemKey: string;
  actions: readonly MenuItem[];
  /** While `isRevealed`, a tap closes the actions and the child must ignore it. */
  children: (isRevealed: boolean) => ReactNode;
};

/** Reveals `actions` at the end side of its child. */
export function SwipeActions({ itemKey, actions, children }: Props): ReactNode {
  const { palette } = useAppTheme();
  // The buttons mount with the drag, so that a screen reader never reaches covered ones.
  const [revealedKey, setRevealedKey] = useState<string>();
  const isRevealed = revealedKey === itemKey;
  const swipeable = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (revealedKey !== undefined && revealedKey !== itemKey) swipeable.current?.reset();
  }, [revealedKey, itemKey]);

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    row: SwipeableMethods,
  ): ReactNode {
    return (
      <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + ACTION_GAP) }]}>
        {isRevealed &&
          actions.map(({ label, icon, isDestructive, onPress }) => {
            const tone = isDestructive ? "danger" : "neutral";
            return (
              <Touchable
                key={label}
                label={label}
                onPress={() => {
                  row.close();
                  onPress();
                }}
                style={[styles.action, { backgroundColor: palette.tones[tone].container }]}
              >
                <AppIcon icon={icon} tone={tone} />
                <AppText variant="badge" tone={tone} isCentered maxFontSizeMultiplier={1.2}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
      </View>
    );
  }

  // Swipeable's sides are physical, so they do not mirror by themselves.
  return (
    <Swipeable
      ref={swipeable}
      renderLeftActions={I18nManager.isRTL ? renderActions : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderActions}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setRevealedKey(itemKey)}
      onSwipeableClose={() => setRevealedKey(undefined)}
      containerStyle={styles.container}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: CARD_RADIUS },
  actions: { flexDirection: "row" },
  action: {
    width: ACTION_WIDTH,
    marginStart: ACTION_GAP,
    borderRadius: CARD_RADIUS,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
});
