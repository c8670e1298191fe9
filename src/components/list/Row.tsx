import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type PressableProps } from "react-native";
import { CARD_PADDING } from "../../theme/layout";
import type { Tone } from "../../theme/palette";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

// The window width divided by the font scale.
const MIN_WIDTH_FOR_INLINE_BADGES = 350;

type Props = Pick<
  PressableProps,
  | "role"
  | "aria-checked"
  | "aria-selected"
  | "accessibilityActions"
  | "onAccessibilityAction"
  | "onLongPress"
> & {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** What `leading` and `trailing` show, for a screen reader. */
  spokenDetail?: string;
  /** Decoration, inside the row's touch target: an IconTile, a Badge, a Chevron. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Drawn before `trailing`, or under the text when the window is narrow or the text is large. */
  badges?: ReactNode;
  /** A control of its own, beside the row's touch target: a Checkbox, an IconButton. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => void;
};

/** The row of every list. Its accessible name is "title, subtitle, spokenDetail". */
export function Row({
  title,
  titleTone,
  subtitle,
  spokenDetail,
  leading,
  trailing,
  badges,
  leadingControl,
  trailingControl,
  onPress,
  ...touchableProps
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < MIN_WIDTH_FOR_INLINE_BADGES;
  const maxLineCount = isCramped ? undefined : 3;
  const bodyStyle = [
    styles.body,
    !!leadingControl && styles.afterControl,
    !!trailingControl && styles.beforeControl,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={titleTone} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {!!badges && isCramped && <View style={styles.stackedBadges}>{badges}</View>}
      </View>
      {!!badges && !isCramped && <View style={styles.trailing}>{badges}</View>}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress === undefined ? (
        <View style={bodyStyle}>{content}</View>
      ) : (
        <Touchable
          {...touchableProps}
          label={[title, subtitle, spokenDetail].filter(Boolean).join(", ")}
          onPress={onPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      )}
      {trailingControl}
    </View>
  );
}

const ROW_INSET = 4;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: ROW_INSET },
  body: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING - ROW_INSET,
    paddingVertical: 11,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  afterControl: { paddingStart: 0 },
  beforeControl: { paddingEnd: 2 },
  text: { flex: 1, gap: 1 },
  stackedBadges: { marginTop: 4, flexDirection: "row", flexWrap: "wrap", gap: 6 },
  trailing: {
    maxWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
});
