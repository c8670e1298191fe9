import Add from "iconsax-react-nativejs/dist/cjs/Add";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import type { Payment } from "../../domain/budget/budgetLine";
import { compareDueDates, computePaymentTotals, sumPayments } from "../../domain/budget/payments";
import type { AgencyEvent } from "../../domain/event/event";
import { MAX_PAYMENTS_PER_LINE } from "../../domain/limits";
import type { FieldProps } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { CARD_PADDING } from "../../theme/layout";
import { PaymentProgress } from "./PaymentProgress";
import { PaymentRow } from "./PaymentRow";
import { PaymentSheet } from "./PaymentSheet";

type Props = FieldProps<Payment[]> & { event: AgencyEvent; costMinor: number };

/** The payments field of the line editor. Its changes are saved with the line. */
export function PaymentsSection({ value: payments, onChange, event, costMinor }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { createId } = useServices();
  const now = useNow();
  const [openPaymentId, setOpenPaymentId] = useState<string>();

  function listPaymentsExcept(paymentId: string): Payment[] {
    return payments.filter(({ id }) => id !== paymentId);
  }

  function putPayment(payment: Payment): void {
    const index = payments.findIndex(({ id }) => id === payment.id);
    const nextPayments = [...payments];
    nextPayments[index === -1 ? payments.length : index] = payment;
    onChange(nextPayments.sort(compareDueDates));
  }

  function openPayment(paymentId: string): void {
    Keyboard.dismiss();
    setOpenPaymentId(paymentId);
  }

  function describeSchedule(): string | undefined {
    if (payments.length === 0) return t("budget.payments.hint");
    const scheduledMinor = sumPayments(payments);
    if (scheduledMinor === costMinor) return undefined;
    const amount = formatMoney(Math.abs(costMinor - scheduledMinor), event.currency);
    const isExcess = Math.abs(scheduledMinor) > Math.abs(costMinor);
    return t(`budget.payments.${isExcess ? "excess" : "unscheduled"}`, { amount });
  }

  const scheduleText = describeSchedule();
  return (
    <Section title={t("budget.payments.title")}>
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            event={event}
            now={now}
            onChange={putPayment}
            onPress={() => openPayment(payment.id)}
          />
        ))}
        <View style={styles.summary}>
          {payments.length > 0 && (
            <PaymentProgress
              totals={computePaymentTotals(costMinor, payments)}
              currency={event.currency}
            />
          )}
          {scheduleText !== undefined && <AppText variant="secondary">{scheduleText}</AppText>}
          {payments.length < MAX_PAYMENTS_PER_LINE ? (
            <Button
              variant="tonal"
              icon={Add}
              label={t("budget.payments.add")}
              onPress={() => openPayment(createId())}
            />
          ) : (
            <AppText variant="secondary">
              {t("common.validation.tooMany", { limit: MAX_PAYMENTS_PER_LINE })}
            </AppText>
          )}
        </View>
      </RowGroup>
      {openPaymentId !== undefined && (
        <PaymentSheet
          event={event}
          costMinor={costMinor}
          paymentId={openPaymentId}
          payment={payments.find(({ id }) => id === openPaymentId)}
          otherPayments={listPaymentsExcept(openPaymentId)}
          onSubmit={putPayment}
          onRemove={() => onChange(listPaymentsExcept(openPaymentId))}
          onClose={() => setOpenPaymentId(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { padding: CARD_PADDING, gap: 12 },
});
