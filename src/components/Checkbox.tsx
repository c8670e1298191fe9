import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../theme/defineStyles";
import { MIN_TOUCH_SIZE } from "../theme/layout";
import { AppIcon } from "./AppIcon";
import { Touchable } from "./Touchable";

/** The mark alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return isChecked ? (
    <AppIcon icon={TickCircle} size={26} tone="success" isBold />
  ) : (
    <View style={styles.box} />
  );
}

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  box: {
    width: 22,
    height: 22,
    margin: 2,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.outline,
  },
}));
