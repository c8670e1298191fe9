import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "./List";
import { GroupedRow } from "./RowGroup";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";

export type ListSection<Item> = {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
};

type Entry<Item> =
  | { kind: "header"; key: string; header: SectionHeaderProps }
  | { kind: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

type Props<Item> = {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Tints the row that a split view shows beside the list. */
  selectedKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

function listEntries<Item>(
  { key, header, items }: ListSection<Item>,
  getKey: (item: Item) => string,
): Entry<Item>[] {
  const rows = items.map((item, index): Entry<Item> => ({
    kind: "row",
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && rows.length > 0
    ? [{ kind: "header", key: `header:${key}`, header }, ...rows]
    : rows;
}

/** A virtualized list in which each non-empty section is a titled card of rows. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  selectedKey,
  header,
  footer,
  emptyState,
}: Props<Item>): ReactNode {
  return (
    <List
      data={sections.flatMap((section) => listEntries(section, getKey))}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderItem={({ item: entry }) =>
        entry.kind === "header" ? (
          <View style={styles.header}>
            <SectionHeader {...entry.header} />
          </View>
        ) : (
          <GroupedRow
            isFirst={entry.isFirst}
            isLast={entry.isLast}
            isSelected={entry.key === selectedKey}
          >
            {renderRow(entry.item)}
          </GroupedRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4 },
});
