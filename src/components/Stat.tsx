import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palette";
import { AppText } from "./AppText";

type Props = { label: string; value: string; tone?: Tone };

/** A labelled figure. Put several in a StatRow. */
export function Stat({ label, value, tone }: Props): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="figure" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 8 },
  stat: { flexGrow: 1, gap: 1 },
});
