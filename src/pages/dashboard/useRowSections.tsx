import xor from "lodash/xor";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GroupedRow } from "../../components/list/RowGroup";
import { SectionHeader } from "../../components/list/SectionHeader";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { DashboardEntry } from "./DashboardColumn";

const COLLAPSED_ROW_COUNT = 5;

type RowSection<Item> = {
  name: "dueTasks" | "duePayments" | "todayReminders";
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
};

/** The returned function lists a titled card of rows, which shows its first five until expanded. */
export function useRowSections(): <Item>(section: RowSection<Item>) => DashboardEntry[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  return ({ name, items, getKey, renderRow }) => {
    const total = items.length;
    if (total === 0) return [];
    const isExpanded = expandedNames.includes(name);
    const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
    const toggle = {
      label: isExpanded ? t("dashboard.showFewer") : t("dashboard.showAll", { total }),
      onPress: () => setExpandedNames(xor(expandedNames, [name])),
    };
    const headerEnd =
      total > COLLAPSED_ROW_COUNT ? { action: toggle } : { detail: formatNumber(total) };
    return [
      {
        key: name,
        kind: "header",
        render: () => <SectionHeader title={t(`dashboard.${name}`)} {...headerEnd} />,
      },
      ...shownItems.map((item, index) => ({
        key: getKey(item),
        kind: name,
        render: () => (
          <GroupedRow isFirst={index === 0} isLast={index === shownItems.length - 1}>
            {renderRow(item)}
          </GroupedRow>
        ),
      })),
    ];
  };
}
