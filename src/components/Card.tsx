import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { defineStyles } from "../theme/defineStyles";
import { CARD_PADDING, CARD_RADIUS } from "../theme/layout";
import { Touchable } from "./Touchable";

type Props = {
  /** A summary card is rounder and roomier. */
  isSummary?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ isSummary, style, children, onPress, label }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isSummary && styles.summary, style];
  if (onPress === undefined) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { padding: CARD_PADDING, borderRadius: CARD_RADIUS, backgroundColor: palette.surface },
  summary: { padding: 16, borderRadius: 22 },
}));
