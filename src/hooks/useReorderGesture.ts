import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

// Just above Pressable's 500 ms long press, so that the pan leaves the back swipe alone.
const DRAG_DELAY_MS = 520;

/** The `panGesture` of a ReorderableList whose rows start their drag on a long press. */
export function useReorderGesture(): PanGesture {
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS));
  return panGesture;
}
