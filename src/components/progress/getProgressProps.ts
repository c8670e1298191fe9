import type { ViewProps } from "react-native";

/** What a screen reader announces for a progress indicator. */
export function getProgressProps(ratio: number, label: string): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(Math.min(ratio, 1) * 100),
  };
}
