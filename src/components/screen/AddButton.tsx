import Add from "iconsax-react-nativejs/dist/cjs/Add";
import type { ReactNode } from "react";
import { useAppTheme } from "../../theme/appTheme";
import { defineStyles } from "../../theme/defineStyles";
import { FLOATING_BAR_INSET, FLOATING_BAR_SIZE } from "../../theme/layout";
import { AppIcon } from "../AppIcon";
import { Touchable } from "../Touchable";
import { useFloatingBarBottom } from "./useBottomClearance";

/** The floating add button. Render it last in its screen. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const bottom = useFloatingBarBottom();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <AppIcon icon={Add} size={30} color={palette.onAccent} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    position: "absolute",
    end: FLOATING_BAR_INSET,
    width: FLOATING_BAR_SIZE,
    height: FLOATING_BAR_SIZE,
    borderRadius: FLOATING_BAR_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.accent,
    boxShadow: `0 8px 18px ${palette.accentShadow}`,
  },
}));
