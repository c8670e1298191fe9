import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { defineStyles } from "../../theme/defineStyles";
import { Backdrop } from "./Backdrop";

/** The background and safe area of a screen. Its children are a ScreenHeader, a body and a footer. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Backdrop />
      <View style={[styles.content, { marginTop: top, marginHorizontal: Math.max(left, right) }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
