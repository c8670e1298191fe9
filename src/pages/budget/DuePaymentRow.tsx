import { useNavigation } from "@react-navigation/native";
import Wallet3 from "iconsax-react-nativejs/dist/cjs/Wallet3";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { Touchable } from "../../components/Touchable";
import type { DuePayment } from "../../domain/budget/payments";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { markPaymentPaid } from "../../redux/slices/budgetSlice";
import { AmountText } from "./AmountText";

const DAYS_PER_WEEK = 7;

// On a narrower window, or with larger text, the title needs the icon's width to show its due date.
const MIN_WIDTH_FOR_ICON = 340;

function useDueTitle({ event, payment, daysUntilDue }: DuePayment): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { label, dueAt } = payment;
  if (daysUntilDue < 0) return t("budget.due.late", { label, count: -daysUntilDue });
  if (daysUntilDue === 0) return t("budget.due.today", { label });
  if (daysUntilDue === 1) return t("budget.due.tomorrow", { label });
  return daysUntilDue < DAYS_PER_WEEK
    ? t("budget.due.weekday", { label, day: formatDate(dueAt, event.timeZone, "weekdayLong") })
    : t("budget.due.date", { label, day: formatDate(dueAt, event.timeZone, "dayMonth") });
}

type Props = { duePayment: DuePayment; showsEventName?: boolean };

/** Opens its budget line. Its trailing button marks the payment paid, with Undo. */
export function DuePaymentRow({ duePayment, showsEventName }: Props): ReactNode {
  const { event, line, payment, daysUntilDue } = duePayment;
  const { t } = useTranslation();
  const { formatMoney, joinFacts } = useFormatters();
  const { clock } = useServices();
  const navigation = useNavigation();
  const commit = useCommit();
  const supplier = useRecord("contacts", line.supplierId);
  const title = useDueTitle(duePayment);
  const { width, fontScale } = useWindowDimensions();

  const lineKey = { eventId: event.id, lineId: line.id };
  const payee = supplier?.company ?? line.label;
  const amount = formatMoney(payment.amountMinor, event.currency);
  const isLate = daysUntilDue < 0;

  function markPaid(): void {
    void commit(markPaymentPaid({ ...lineKey, paymentId: payment.id, now: clock.getNow() }), {
      undoMessage: t("budget.due.markedPaid", { amount }),
    });
  }

  return (
    <Row
      title={title}
      titleTone={isLate ? "danger" : undefined}
      subtitle={joinFacts(payee, showsEventName && event.name)}
      spokenDetail={amount}
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <IconTile icon={Wallet3} tone={isLate ? "danger" : "warning"} />
        )
      }
      trailingControl={
        <Touchable
          label={[t("budget.due.markPaid"), payment.label, payee, amount].join(", ")}
          onPress={markPaid}
          style={styles.markPaid}
        >
          <AmountText variant="rowTitle">{amount}</AmountText>
          <AmountText variant="label" tone="accent">
            {t("budget.due.markPaid")}
          </AmountText>
        </Touchable>
      }
      onPress={() => navigation.navigate("BudgetLineEditor", lineKey)}
    />
  );
}

const styles = StyleSheet.create({
  markPaid: {
    maxWidth: "45%",
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingStart: 6,
    paddingEnd: 10,
    gap: 1,
  },
});
