import { useRef } from "react";

export const DOUBLE_TAP_WINDOW_MS = 700;

/**
 * Returns `onPress` with the second tap of a double tap ignored. The first tap gives the button
 * the following cue, so the second one would otherwise act on that cue.
 */
export function useSingleTap(onPress: () => void): () => void {
  const isLocked = useRef(false);
  return () => {
    if (isLocked.current) return;
    isLocked.current = true;
    setTimeout(() => (isLocked.current = false), DOUBLE_TAP_WINDOW_MS);
    onPress();
  };
}
