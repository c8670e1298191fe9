import clamp from "lodash/clamp";
import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { PROGRESS_DURATION_MS } from "../../theme/layout";

/** Follows `ratio`, from 0 to 1. Reanimated skips the animation under reduced motion. */
export function useAnimatedRatio(ratio: number): SharedValue<number> {
  const target = clamp(ratio, 0, 1);
  const animatedRatio = useSharedValue(target);
  useEffect(() => {
    if (animatedRatio.get() === target) return;
    animatedRatio.set(
      withTiming(target, { duration: PROGRESS_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedRatio, target]);
  return animatedRatio;
}
