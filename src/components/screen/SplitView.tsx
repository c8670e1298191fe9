import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "../../theme/defineStyles";
import { RetainedPane } from "./RetainedPane";

type Props = {
  list: ReactNode;
  detail: ReactNode;
  /** False shows the list alone. Both panes keep their state when it changes. */
  isSplit: boolean;
};

export function SplitView({ list, detail, isSplit }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={isSplit ? styles.sidebar : styles.wide}>{list}</View>
      <RetainedPane isVisible={isSplit} style={styles.wide}>
        {detail}
      </RetainedPane>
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
