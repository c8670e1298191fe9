import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { MediaOverlay } from "./MediaOverlay";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

type Props = { uri: string; label: string; onClose: () => void };

/** Shows a photo full screen. A pinch or a double tap zooms, and a drag pans. */
export function PhotoViewer({ uri, label, onClose }: Props): ReactNode {
  return (
    <MediaOverlay title={label} onClose={onClose}>
      <ZoomablePhoto uri={uri} label={label} />
    </MediaOverlay>
  );
}

function ZoomablePhoto({ uri, label }: Omit<Props, "onClose">): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Applied before the scale, so that zooming out brings the photo back to the centre.
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(value: number, size: number): number {
    "worklet";
    const limit = (size * (1 - 1 / scale.get())) / 2;
    return clamp(value, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX / scale.get(), width),
        y: clampOffset(offset.get().y + changeY / scale.get(), height),
      });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offset.get().x, width) },
      { translateY: clampOffset(offset.get().y, height) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  photo: { flex: 1 },
});
