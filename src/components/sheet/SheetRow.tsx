import type { Icon } from "iconsax-react-nativejs";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";
import { AppIcon } from "../AppIcon";
import { Row } from "../list/Row";

type Props = {
  label: string;
  hint?: string;
  icon?: Icon;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

/** A filled row of a sheet: an action, or an option that is tinted and ticked when selected. */
export function SheetRow({
  label,
  hint,
  icon,
  role = "button",
  isSelected = false,
  isDestructive,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Row
        role={role}
        aria-checked={role === "button" ? undefined : isSelected}
        title={label}
        titleTone={isDestructive ? "danger" : undefined}
        subtitle={hint}
        leading={
          icon && <AppIcon icon={icon} size={22} tone={isDestructive ? "danger" : "accent"} />
        }
        trailing={isSelected && <AppIcon icon={TickCircle} size={22} tone="accent" isBold />}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { borderRadius: CARD_RADIUS, backgroundColor: palette.field },
  selected: { backgroundColor: palette.tones.accent.container },
}));
