import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { List } from "../../components/list/List";

/** One item of a dashboard column. Entries of one `kind` recycle each other's views. */
export type DashboardEntry = { key: string; kind: string; render: () => ReactNode };

type Props = { entries: readonly DashboardEntry[]; style?: ViewStyle };

/** A virtualized column, so that an expanded section can hold thousands of rows. */
export function DashboardColumn({ entries, style }: Props): ReactNode {
  return (
    <View style={[styles.column, style]}>
      <List
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={({ item: entry }) => <>{entry.render()}</>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
