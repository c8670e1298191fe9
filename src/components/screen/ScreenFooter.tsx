import type { ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { FORM_MAX_WIDTH, GUTTER } from "../../theme/layout";
import { useFloatingBarBottom } from "./useBottomClearance";

export const FOOTER_PADDING = 12;

type Props = { onLayout?: (event: LayoutChangeEvent) => void; children: ReactNode };

/** Holds a screen's main buttons under the thumb. */
export function ScreenFooter({ onLayout, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useFloatingBarBottom();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  footer: {
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  content: {
    width: "100%",
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
    gap: 8,
  },
}));
