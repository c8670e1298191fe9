import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";

/** Wide enough to fill an 11-inch tablet in portrait. */
const PANE_MAX_WIDTH = 840;

/** Bounds a whole screen, footer included. In a wider window, hairlines mark its edges. */
export function CenteredPane({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isInset = useWindowDimensions().width > PANE_MAX_WIDTH;
  return <View style={[styles.pane, isInset && styles.inset]}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  pane: { flex: 1, width: "100%", maxWidth: PANE_MAX_WIDTH, alignSelf: "center" },
  inset: { borderStartWidth: 1, borderEndWidth: 1, borderColor: palette.divider },
}));
