import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TABLET_MIN_WIDTH } from "../../theme/layout";

type Props = { isVisible: boolean; style: StyleProp<ViewStyle>; children: ReactNode };

/**
 * A pane that only a wide window has room for. It mounts when first visible and then stays
 * mounted, so that a rotation to a narrow window and back keeps its state.
 */
export function RetainedPane({ isVisible, style, children }: Props): ReactNode {
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);
  if (!wasVisible) return null;

  return (
    <View aria-hidden={!isVisible} style={isVisible ? style : styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The pane keeps a size, because a virtualized list needs one to choose its rows.
  hidden: {
    position: "absolute",
    width: TABLET_MIN_WIDTH / 2,
    height: "100%",
    opacity: 0,
    pointerEvents: "none",
  },
});
