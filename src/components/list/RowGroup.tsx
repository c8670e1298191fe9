import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_PADDING, CARD_RADIUS } from "../../theme/layout";

type GroupedRowProps = {
  isFirst: boolean;
  isLast: boolean;
  isSelected?: boolean;
  children: ReactNode;
};

/** One row's share of a card, so that a virtualized list can draw a card row by row. */
export function GroupedRow({ isFirst, isLast, isSelected, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      {children}
      {!isLast && <View style={styles.hairline} />}
    </View>
  );
}

/** A card of a bounded number of rows. A list that can grow uses GroupedList. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  item: { backgroundColor: palette.surface },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  selected: { backgroundColor: palette.tones.accent.container },
  // Out of the flow, because FlashList ignores a change of 1 in a recycled row's height.
  hairline: {
    position: "absolute",
    bottom: 0,
    start: CARD_PADDING,
    end: CARD_PADDING,
    height: 1,
    backgroundColor: palette.divider,
  },
}));
