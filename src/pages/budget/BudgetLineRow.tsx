import { useNavigation } from "@react-navigation/native";
import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "../../components/list/Row";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import { computePaymentTotals, getLineCost } from "../../domain/budget/payments";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { AmountText } from "./AmountText";
import { getVarianceTone } from "./varianceTone";

function usePaidText(line: BudgetLine): string | undefined {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (line.payments.length === 0) return undefined;
  const { paidMinor, outstandingMinor } = computePaymentTotals(getLineCost(line), line.payments);
  if (outstandingMinor === 0) return t("budget.line.paid");
  if (paidMinor === 0) return t("budget.line.unpaid");
  // Rounding must not show a partly paid line as 0% or 100%.
  const paidRatio = clamp(paidMinor / (paidMinor + outstandingMinor), 0.01, 0.99);
  return t("budget.line.partlyPaid", { percent: formatPercent(paidRatio) });
}

export function BudgetLineRow({
  line,
  currency,
}: {
  line: BudgetLine;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, joinFacts } = useFormatters();
  const navigation = useNavigation();
  const supplier = useRecord("contacts", line.supplierId);
  const paidText = usePaidText(line);

  const isEstimate = line.actualMinor === undefined;
  const cost = formatMoney(getLineCost(line), currency);
  const varianceMinor = getLineCost(line) - line.plannedMinor;
  const stateText = isEstimate ? t("budget.line.estimate") : t("budget.line.onBudget");
  const detail =
    varianceMinor === 0 ? stateText : formatMoney(varianceMinor, currency, { isSigned: true });

  return (
    <Row
      title={line.label}
      subtitle={joinFacts(supplier?.company, paidText)}
      spokenDetail={`${cost}, ${detail}`}
      badges={
        <View style={styles.amounts}>
          <AmountText variant="rowTitle" tone={isEstimate ? "neutral" : undefined}>
            {cost}
          </AmountText>
          <AmountText variant="secondary" tone={getVarianceTone(varianceMinor)}>
            {detail}
          </AmountText>
        </View>
      }
      onPress={() =>
        navigation.navigate("BudgetLineEditor", { eventId: line.eventId, lineId: line.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  amounts: { flexShrink: 1, alignItems: "flex-end", gap: 1 },
});
