import { useNavigation } from "@react-navigation/native";
import WalletMoney from "iconsax-react-nativejs/dist/cjs/WalletMoney";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList, type ListSection } from "../../components/list/GroupedList";
import { AddButton } from "../../components/screen/AddButton";
import { ScrollBody } from "../../components/screen/ScrollBody";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import { listDuePayments, type DuePayment } from "../../domain/budget/payments";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import {
  selectBudgetGroups,
  selectBudgetTotals,
  selectUnpaidPayments,
} from "../../redux/selectors/budgetSelectors";
import type { EventTabProps } from "../../routes/routeParams";
import { CARD_GAP } from "../../theme/layout";
import { BudgetFooter } from "./BudgetFooter";
import { BudgetLineRow } from "./BudgetLineRow";
import { CategoryDot } from "./CategoryBar";
import { DuePaymentRow } from "./DuePaymentRow";
import { ForecastCard } from "./ForecastCard";

export function BudgetTab({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const { id: eventId, currency } = event;
  const groups = useWorkspace((workspace) => selectBudgetGroups(workspace, eventId));
  const totals = useWorkspace((workspace) => selectBudgetTotals(workspace, eventId));
  const unpaidPayments = useWorkspace((workspace) => selectUnpaidPayments(workspace, eventId));

  function addLine(): void {
    navigation.navigate("BudgetLineEditor", { eventId });
  }

  if (groups.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={WalletMoney}
          title={t("budget.empty.title")}
          hint={t("budget.empty.hint")}
        >
          <Button label={t("budget.addLine")} onPress={addLine} />
          <Button
            variant="surface"
            label={t("budget.importLines")}
            onPress={() => navigation.navigate("Import", { eventId, kind: "budget" })}
          />
        </EmptyState>
      </ScrollBody>
    );
  }

  const duePayments = listDuePayments(event, unpaidPayments, now);
  const sections: ListSection<BudgetLine | DuePayment>[] = [
    { key: "duePayments", items: duePayments },
    ...groups.map((group, groupIndex) => ({
      key: `category:${group.category}`,
      header: {
        title: group.category,
        detail: formatMoney(group.totals.forecastMinor, currency),
        leading: <CategoryDot groupIndex={groupIndex} />,
      },
      items: group.lines,
    })),
  ];

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={(item) => ("payment" in item ? item.payment.id : item.id)}
        renderRow={(item) =>
          "payment" in item ? (
            <DuePaymentRow duePayment={item} />
          ) : (
            <BudgetLineRow line={item} currency={currency} />
          )
        }
        header={
          <View style={duePayments.length > 0 && styles.aboveDuePayments}>
            <ForecastCard totals={totals} groups={groups} currency={currency} />
          </View>
        }
        footer={<BudgetFooter event={event} />}
      />
      <AddButton label={t("budget.addLine")} onPress={addLine} />
    </>
  );
}

const styles = StyleSheet.create({
  aboveDuePayments: { paddingBottom: CARD_GAP },
});
