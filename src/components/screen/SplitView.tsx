import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";

type Props = {
  list: ReactNode;
  /** Null shows the list alone. The list stays mounted either way, so rotating keeps its state. */
  detail: ReactNode;
};

export function SplitView({ list, detail }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={detail === null ? styles.wide : styles.sidebar}>{list}</View>
      {detail !== null && <View style={styles.wide}>{detail}</View>}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  split: { flex: 1, flexDirection: "row" },
  wide: { flex: 1 },
  sidebar: {
    width: "38%",
    minWidth: 320,
    maxWidth: 400,
    borderEndWidth: 1,
    borderEndColor: palette.divider,
  },
}));
