import ArrowDown2 from "iconsax-react-nativejs/dist/cjs/ArrowDown2";
import type { ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { useFormatters } from "../i18n/LanguageProvider";
import { useAppTheme } from "../theme/appTheme";
import { defineStyles } from "../theme/defineStyles";
import { GUTTER, MIN_TOUCH_SIZE } from "../theme/layout";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  count?: number;
  isSelected?: boolean;
  /** Shows a caret: the chip opens a sheet. */
  hasMenu?: boolean;
  /** "field" for a chip on a card or a sheet. */
  fill?: "surface" | "field";
  role?: "radio" | "tab" | "button";
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({
  label,
  count,
  isSelected = false,
  hasMenu,
  fill = "surface",
  role = hasMenu ? "button" : "radio",
  onPress,
  onLayout,
}: Props): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const { formatNumber } = useFormatters();
  const text = count === undefined ? label : `${label} ${formatNumber(count)}`;
  const color = isSelected ? palette.inverse.text : palette.secondaryText;
  return (
    <Touchable
      role={role}
      label={text}
      aria-checked={role === "radio" ? isSelected : undefined}
      aria-selected={role === "tab" ? isSelected : undefined}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected ? styles.selected : styles[fill]]}>
        <AppText variant="label" numberOfLines={1} style={[styles.label, { color }]}>
          {text}
        </AppText>
        {hasMenu && <AppIcon icon={ArrowDown2} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls chips from edge to edge of a screen whose content has the gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps chips inside a card or a sheet. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().wrap}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: "center" },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: 30,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  surface: { backgroundColor: palette.surface },
  field: { backgroundColor: palette.field },
  selected: { backgroundColor: palette.inverse.surface },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { paddingHorizontal: GUTTER, gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
}));
