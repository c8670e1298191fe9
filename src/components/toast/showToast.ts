import uniqueId from "lodash/uniqueId";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export const UNDO_DURATION_MS = 10_000;
const MESSAGE_DURATION_MS = 4_000;

export type ToastRequest = {
  message: string;
  tone: "success" | "info" | "error";
  onUndo?: () => void;
  /** The distance from the bottom of the window. By default the toast clears the tab bar. */
  bottomOffset?: number;
};

export type ToastProps = ToastRequest & { toastId: string };

/** Replaces the current toast, and announces its message to a screen reader. */
export function showToast(request: ToastRequest): void {
  const props: ToastProps = { ...request, toastId: uniqueId() };
  Toast.show({
    type: "message",
    props,
    visibilityTime: request.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    bottomOffset: request.bottomOffset,
  });
  AccessibilityInfo.announceForAccessibility(request.message);
}
