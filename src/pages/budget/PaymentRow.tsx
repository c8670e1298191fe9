import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../components/Checkbox";
import { Row } from "../../components/list/Row";
import type { Payment } from "../../domain/budget/budgetLine";
import { countDaysUntilDue } from "../../domain/budget/payments";
import type { AgencyEvent } from "../../domain/event/event";
import type { Instant } from "../../domain/time/zonedTime";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { AmountText } from "./AmountText";

type Props = {
  payment: Payment;
  event: AgencyEvent;
  now: Instant;
  onChange: (payment: Payment) => void;
  onPress: () => void;
};

/** A payment in the line editor. Its checkbox means paid. */
export function PaymentRow({ payment, event, now, onChange, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { clock } = useServices();

  const isPaid = payment.paidAt !== undefined;
  const isLate = !isPaid && countDaysUntilDue(payment, event.timeZone, now) < 0;
  const unpaidState = isLate ? "lateSince" : "dueOn";
  const date = formatDate(payment.paidAt ?? payment.dueAt, event.timeZone, "dayMonthYear");
  const amount = formatMoney(payment.amountMinor, event.currency);

  return (
    <Row
      title={payment.label}
      titleTone={isLate ? "danger" : undefined}
      subtitle={t(`budget.payments.${isPaid ? "paidOn" : unpaidState}`, { date })}
      spokenDetail={amount}
      leadingControl={
        <Checkbox
          label={t("budget.payments.paidState", { label: payment.label })}
          isChecked={isPaid}
          onChange={(isChecked) =>
            onChange({ ...payment, paidAt: isChecked ? clock.getNow() : undefined })
          }
        />
      }
      badges={<AmountText variant="rowTitle">{amount}</AmountText>}
      onPress={onPress}
    />
  );
}
