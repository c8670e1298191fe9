import { useBottomClearance } from "../../components/screen/useBottomClearance";

// The console's controls are taller than the tab bar, which a toast clears by default.
const CONTROLS_EXTRA_HEIGHT = 60;

/** The offset for the toast of an editor that can close onto the console. */
export function useEditorToastOffset(): number {
  return useBottomClearance() + CONTROLS_EXTRA_HEIGHT;
}
