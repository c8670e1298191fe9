import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../components/progress/ProgressBar";
import { Stat, StatRow } from "../../components/Stat";
import type { PaymentTotals } from "../../domain/budget/payments";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";

type Props = { totals: PaymentTotals; currency: string };

export function PaymentProgress({ totals, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { palette } = useAppTheme();
  const { paidMinor, outstandingMinor } = totals;
  const owedMinor = paidMinor + outstandingMinor;
  return (
    <View style={styles.progress}>
      <StatRow>
        <Stat label={t("budget.payments.paid")} value={formatMoney(paidMinor, currency)} />
        <Stat
          label={t("budget.payments.outstanding")}
          value={formatMoney(outstandingMinor, currency)}
        />
      </StatRow>
      <ProgressBar
        ratio={owedMinor === 0 ? 0 : paidMinor / owedMinor}
        label={t("budget.payments.paid")}
        color={palette.tones.success.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10 },
});
