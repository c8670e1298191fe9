import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

// Just above Pressable's 500 ms long press, so that the pan leaves the back swipe alone.
const DRAG_DELAY_MS = 520;

// In screen heights. FlatList's default of 21 mounts about 150 rows, each with its own animation.
const WINDOW_SIZE = 5;

/** The shared props of a ReorderableList whose rows start their drag on a long press. */
export function useReorderableListProps(): { panGesture: PanGesture; windowSize: number } {
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS));
  return { panGesture, windowSize: WINDOW_SIZE };
}
