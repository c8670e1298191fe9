import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { Vibration } from "react-native";
import type { Haptics } from "../domain/ports/system";

const CRITICAL_VIBRATION_MS = 600;

export function createHaptics(): Haptics {
  const playersByPattern = {
    selection: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    critical() {
      // The error haptic alone is too faint to feel through a pocket.
      Vibration.vibrate(CRITICAL_VIBRATION_MS);
      return notificationAsync(NotificationFeedbackType.Error);
    },
  };
  return { play: (pattern) => void playersByPattern[pattern]().catch(console.warn) };
}
