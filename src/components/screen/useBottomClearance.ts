import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_BAR_INSET, FLOATING_BAR_SIZE } from "../../theme/layout";

/** The distance from the bottom of the window to the tab bar and the add button. */
export function useFloatingBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, FLOATING_BAR_INSET);
}

/** The padding that lets content scroll clear of the tab bar and the add button. */
export function useBottomClearance(): number {
  return useFloatingBarBottom() + FLOATING_BAR_SIZE + FLOATING_BAR_INSET;
}
