import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Chip, ChipWrap } from "../../components/Chip";
import { DateTimeField } from "../../components/form/DateTimeField";
import { TextField } from "../../components/form/TextField";
import { FormSheetBody } from "../../components/sheet/FormSheetBody";
import { TextButton } from "../../components/TextButton";
import { paymentSchema, type Payment } from "../../domain/budget/budgetLine";
import {
  computePaymentDueAt,
  computePercentage,
  computeRemainder,
  DEPOSIT_PERCENTS,
  proposePayment,
} from "../../domain/budget/paymentProposal";
import type { AgencyEvent } from "../../domain/event/event";
import { toLocalDate } from "../../domain/time/zonedTime";
import { useForm } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { AmountField } from "./AmountField";
import { useAmountText } from "./useAmountText";

const PAYMENT_KINDS = ["deposit", "balance", "full"] as const;

type PaymentValues = { label: string; amountText: string; dueDate: string };

type Props = {
  event: AgencyEvent;
  costMinor: number;
  paymentId: string;
  /** Absent for a new payment. */
  payment?: Payment;
  otherPayments: readonly Payment[];
  onSubmit: (payment: Payment) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function PaymentSheet(props: Props): ReactNode {
  return (
    <Portal>
      <PaymentForm {...props} />
    </Portal>
  );
}

function PaymentForm({
  event,
  costMinor,
  paymentId,
  payment,
  otherPayments,
  onSubmit,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { clock } = useServices();
  const { formatText, parseText, describeError } = useAmountText(event.currency);

  const [initialValues] = useState((): PaymentValues => {
    if (payment !== undefined) {
      const dueDate = toLocalDate(payment.dueAt, event.timeZone);
      return { label: payment.label, amountText: formatText(payment.amountMinor), dueDate };
    }
    const proposal = proposePayment(event, costMinor, otherPayments, clock.getNow());
    return {
      label: t(`budget.payments.${proposal.kind}`),
      amountText: proposal.amountMinor === 0 ? "" : formatText(proposal.amountMinor),
      dueDate: proposal.dueDate,
    };
  });

  const form = useForm({
    initialValues,
    toInput: ({ label, amountText, dueDate }) => ({
      id: paymentId,
      label,
      amountMinor: parseText(amountText),
      dueAt: computePaymentDueAt(dueDate, event.timeZone),
      paidAt: payment?.paidAt,
    }),
    schema: paymentSchema,
    validate: ({ amountText }) => ({
      amountText:
        amountText.trim() === "" ? t("common.validation.required") : describeError(amountText),
    }),
    onSubmit: async (savedPayment) => {
      onSubmit(savedPayment);
      return true;
    },
    onSaved: onClose,
  });

  const remainderMinor = computeRemainder(costMinor, otherPayments);
  const amountShortcuts = [
    ...DEPOSIT_PERCENTS.map((percent) => ({
      label: formatPercent(percent / 100),
      amountMinor: computePercentage(costMinor, percent),
    })),
    {
      label: otherPayments.length === 0 ? formatPercent(1) : t("budget.payments.remainder"),
      amountMinor: remainderMinor,
    },
  ].filter(({ amountMinor }) => amountMinor !== 0);

  /** A new balance or full payment settles the line, so its amount follows its name. */
  function selectKind(kind: (typeof PAYMENT_KINDS)[number]): void {
    const label = t(`budget.payments.${kind}`);
    const isSettlement = payment === undefined && kind !== "deposit" && remainderMinor !== 0;
    form.setValues(isSettlement ? { label, amountText: formatText(remainderMinor) } : { label });
  }

  function removePayment(): void {
    onClose();
    onRemove();
  }

  return (
    <FormSheetBody
      form={form}
      title={payment ? t("budget.payments.edit") : t("budget.payments.new")}
      submitLabel={t("common.done")}
      onClose={onClose}
    >
      <View style={styles.fieldWithChips}>
        <TextField {...form.getFieldProps("label")} label={t("budget.payments.label")} />
        <ChipWrap>
          {PAYMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`budget.payments.${kind}`)}
              fill="field"
              isSelected={t(`budget.payments.${kind}`) === form.values.label}
              onPress={() => selectKind(kind)}
            />
          ))}
        </ChipWrap>
      </View>
      <View style={styles.fieldWithChips}>
        <AmountField
          {...form.getFieldProps("amountText")}
          label={t("budget.payments.amount")}
          currency={event.currency}
        />
        <ChipWrap>
          {amountShortcuts.map(({ label, amountMinor }) => (
            <Chip
              key={label}
              label={label}
              fill="field"
              isSelected={amountMinor === parseText(form.values.amountText)}
              onPress={() => form.setValues({ amountText: formatText(amountMinor) })}
            />
          ))}
        </ChipWrap>
      </View>
      <DateTimeField {...form.getFieldProps("dueDate")} label={t("budget.payments.dueDate")} />
      {payment && (
        <TextButton tone="danger" label={t("budget.payments.remove")} onPress={removePayment} />
      )}
    </FormSheetBody>
  );
}

const styles = StyleSheet.create({
  fieldWithChips: { gap: 6 },
});
