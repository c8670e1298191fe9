import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../theme/defineStyles";
import { MIN_TOUCH_SIZE } from "../theme/layout";
import type { Tone } from "../theme/palette";
import { AppIcon } from "./AppIcon";
import { Touchable } from "./Touchable";

type Props = {
  icon: Icon;
  label: string;
  onPress: () => void;
  /** "surface" on the screen's background, "field" on a card, "none" for a bare icon. */
  fill?: "surface" | "field" | "none";
  tone?: Tone;
  isDirectional?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  fill = "surface",
  tone,
  isDirectional,
  isDisabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, fill !== "none" && styles[fill]]}>
        <AppIcon icon={icon} tone={tone} isDirectional={isDirectional} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
  },
  surface: { backgroundColor: palette.surface },
  field: { backgroundColor: palette.field },
}));
