import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Stat, StatRow } from "../../components/Stat";
import type { CurrencyTotals } from "../../domain/contact/contactTotals";
import { useFormatters } from "../../i18n/LanguageProvider";

/** A contact's budget in one currency. */
export function ContactTotalsCard({ totals }: { totals: CurrencyTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency, eventCount, forecastMinor, plannedMinor, actualMinor, varianceMinor } = totals;
  return (
    <Card isSummary style={styles.card}>
      <View>
        <View style={styles.heading}>
          <AppText variant="secondary">{t("contacts.detail.forecast")}</AppText>
          <Badge label={t("contacts.detail.eventCount", { count: eventCount })} />
        </View>
        <AppText variant="screenTitle" maxFontSizeMultiplier={1.3}>
          {formatMoney(forecastMinor, currency)}
        </AppText>
      </View>
      <StatRow>
        <Stat
          label={t("contacts.detail.planned")}
          value={formatMoney(plannedMinor, currency, { isCompact: true })}
        />
        <Stat
          label={t("contacts.detail.actual")}
          value={formatMoney(actualMinor, currency, { isCompact: true })}
        />
        <Stat
          label={t("contacts.detail.variance")}
          value={formatMoney(varianceMinor, currency, { isSigned: true, isCompact: true })}
          tone={varianceMinor > 0 ? "danger" : undefined}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
