import type { AccessibilityProps } from "react-native";
import type { MenuItem } from "./MenuSheet";

/** Offers a row's menu to a screen reader as accessibility actions. */
export function toAccessibilityProps(
  menuItems: readonly MenuItem[],
): Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  return {
    accessibilityActions: menuItems.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      menuItems.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
