import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BudgetGroup } from "../../domain/budget/budgetCategories";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";
import { defineStyles } from "../../theme/defineStyles";

/** The categories beyond the chart's colours share one grey. */
function useCategoryColor(groupIndex: number): string {
  const { palette } = useAppTheme();
  return palette.chart[groupIndex] ?? palette.outline;
}

/** The legend of CategoryBar, beside a category's heading. */
export function CategoryDot({ groupIndex }: { groupIndex: number }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: useCategoryColor(groupIndex) }]} />;
}

function Segment({ groupIndex, share }: { groupIndex: number; share: number }): ReactNode {
  const backgroundColor = useCategoryColor(groupIndex);
  return <View style={[useStyles().segment, { flexGrow: share * 100, backgroundColor }]} />;
}

/** Each category's share of the forecast. `groups` is sorted by forecast, largest first. */
export function CategoryBar({ groups }: { groups: readonly BudgetGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, joinFacts } = useFormatters();
  const { palette } = useAppTheme();
  const styles = useStyles();

  const costGroups = groups.filter(({ totals }) => totals.forecastMinor > 0);
  if (costGroups.length === 0) return <View style={[styles.bar, styles.emptyBar]} />;

  const totalMinor = sumBy(costGroups, ({ totals }) => totals.forecastMinor);
  const shares = costGroups.map(({ category, totals }) => ({
    category,
    share: totals.forecastMinor / totalMinor,
  }));
  const segments = shares.slice(0, palette.chart.length);
  const otherShare = sumBy(shares.slice(palette.chart.length), "share");
  if (otherShare > 0) segments.push({ category: t("budget.otherCategories"), share: otherShare });

  const label = joinFacts(
    ...segments.map(({ category, share }) => `${category} ${formatPercent(share)}`),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments.map(({ share }, groupIndex) => (
        <Segment key={groupIndex} groupIndex={groupIndex} share={share} />
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { height: 14, flexDirection: "row", gap: 3 },
  emptyBar: { borderRadius: 5, backgroundColor: palette.divider },
  segment: { flexBasis: 0, minWidth: 5, borderRadius: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));
