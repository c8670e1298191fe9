import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { defineStyles } from "../../theme/defineStyles";
import { getProgressProps } from "./getProgressProps";
import { useAnimatedRatio } from "./useAnimatedRatio";

type Props = { ratio: number; label: string; color?: string };

export function ProgressBar({ ratio, label, color }: Props): ReactNode {
  const styles = useStyles();
  const animatedRatio = useAnimatedRatio(ratio);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View {...getProgressProps(ratio, label)} style={styles.track}>
      <Animated.View
        style={[styles.fill, color !== undefined && { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
    flexDirection: "row",
    backgroundColor: palette.divider,
  },
  fill: { borderRadius: 3, backgroundColor: palette.accent },
}));
