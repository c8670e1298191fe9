import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Stat, StatRow } from "../../components/Stat";
import type { BudgetGroup } from "../../domain/budget/budgetCategories";
import type { BudgetTotals } from "../../domain/budget/budgetTotals";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CategoryBar } from "./CategoryBar";
import { getVarianceTone } from "./varianceTone";

type Props = { totals: BudgetTotals; groups: readonly BudgetGroup[]; currency: string };

export function ForecastCard({ totals, groups, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card isSummary style={styles.card}>
      <View accessible style={styles.forecast}>
        <AppText variant="secondary">{t("budget.forecast")}</AppText>
        <AppText
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {formatMoney(totals.forecastMinor, currency)}
        </AppText>
      </View>
      <CategoryBar groups={groups} />
      <StatRow>
        <Stat label={t("budget.planned")} value={formatMoney(totals.plannedMinor, currency)} />
        <Stat label={t("budget.actual")} value={formatMoney(totals.actualMinor, currency)} />
        <Stat
          label={t("budget.variance")}
          value={formatMoney(totals.varianceMinor, currency, { isSigned: true })}
          tone={getVarianceTone(totals.varianceMinor)}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  forecast: { gap: 2 },
});
