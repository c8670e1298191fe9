import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteButton } from "../../components/DeleteButton";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import type { AgencyEvent } from "../../domain/event/event";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { deleteBudgetLine } from "../../redux/slices/budgetSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { SupplierField } from "../contacts/SupplierField";
import { AmountField } from "./AmountField";
import { CategoryField } from "./CategoryField";
import { PaymentsSection } from "./PaymentsSection";
import { useAmountText } from "./useAmountText";
import { useBudgetLineForm } from "./useBudgetLineForm";

export function BudgetLineEditorScreen({ route }: StackScreenProps<"BudgetLineEditor">): ReactNode {
  const { eventId, lineId } = route.params;
  const event = useRecord("events", eventId);
  const line = useRecord("budgetLines", lineId, eventId);
  const isMissing = event === undefined || (lineId !== undefined && line === undefined);
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <BudgetLineEditor event={event} line={line} />;
}

function BudgetLineEditor({ event, line }: { event: AgencyEvent; line?: BudgetLine }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const commit = useCommit();
  const form = useBudgetLineForm(event, line);
  const { formatText, parseText } = useAmountText(event.currency);

  const plannedMinor = parseText(form.values.plannedText) ?? 0;
  const actualMinor = parseText(form.values.actualText) ?? undefined;

  function describeVariance(): string {
    if (actualMinor === undefined) return t("budget.editor.actualHint");
    if (actualMinor === plannedMinor) return t("budget.editor.exact");
    const amount = formatMoney(Math.abs(actualMinor - plannedMinor), event.currency);
    return t(`budget.editor.${actualMinor > plannedMinor ? "over" : "under"}`, { amount });
  }

  function deleteLine(lineId: string): void {
    void commit(deleteBudgetLine({ eventId: event.id, lineId }), {
      undoMessage: t("budget.editor.deleted"),
    });
  }

  return (
    <FormScreen
      form={form}
      title={line ? t("budget.editor.edit") : t("budget.editor.new")}
      subtitle={event.name}
      submitLabel={t("budget.editor.save")}
      headerActions={
        line && (
          <DeleteButton label={t("budget.editor.delete")} onPress={() => deleteLine(line.id)} />
        )
      }
    >
      <FormSection>
        <TextField
          {...form.getFieldProps("label")}
          label={t("budget.editor.label")}
          placeholder={t("budget.editor.labelPlaceholder")}
          autoFocus={line === undefined}
        />
        <AmountField
          {...form.getFieldProps("plannedText")}
          label={t("budget.editor.planned")}
          placeholder={formatText(0)}
          currency={event.currency}
        />
        <AmountField
          {...form.getFieldProps("actualText")}
          label={t("budget.editor.actual")}
          hint={describeVariance()}
          currency={event.currency}
          autoFocus={line !== undefined && line.actualMinor === undefined}
        />
      </FormSection>
      <FormSection>
        <CategoryField {...form.getFieldProps("category")} eventId={event.id} />
        <SupplierField {...form.getFieldProps("supplierId")} eventId={event.id} />
      </FormSection>
      <PaymentsSection
        {...form.getFieldProps("payments")}
        event={event}
        costMinor={actualMinor ?? plannedMinor}
      />
    </FormScreen>
  );
}
