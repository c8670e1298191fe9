import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import { budgetLineSchema, type BudgetLine, type Payment } from "../../domain/budget/budgetLine";
import { canSumBudget } from "../../domain/budget/budgetTotals";
import type { AgencyEvent } from "../../domain/event/event";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useRecords } from "../../redux/hooks";
import { saveBudgetLine } from "../../redux/slices/budgetSlice";
import { useAmountText } from "./useAmountText";

type BudgetLineValues = {
  label: string;
  category: string;
  plannedText: string;
  actualText: string;
  supplierId: string | undefined;
  payments: Payment[];
};

/** A blank planned amount is zero, for a cost that nobody planned. A blank actual amount is absent. */
export function useBudgetLineForm(event: AgencyEvent, line?: BudgetLine): Form<BudgetLineValues> {
  const { t } = useTranslation();
  const { createId } = useServices();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const lines = useRecords("budgetLines", event.id);
  const { formatText, parseText, describeError } = useAmountText(event.currency);
  const [lineId] = useState(() => line?.id ?? createId());

  async function saveLine(savedLine: BudgetLine): Promise<boolean> {
    if (!canSumBudget([...lines.filter(({ id }) => id !== lineId), savedLine])) {
      showToast({ tone: "error", message: t("budget.errors.totalTooLarge") });
      return false;
    }
    return (await commit(saveBudgetLine(savedLine))) !== null;
  }

  return useForm<BudgetLineValues, BudgetLine>({
    initialValues: {
      label: line?.label ?? "",
      category: line?.category ?? "",
      plannedText: line === undefined ? "" : formatText(line.plannedMinor),
      actualText: line?.actualMinor === undefined ? "" : formatText(line.actualMinor),
      supplierId: line?.supplierId,
      payments: line?.payments ?? [],
    },
    toInput: ({ plannedText, actualText, ...values }) => ({
      ...values,
      id: lineId,
      eventId: event.id,
      plannedMinor: plannedText.trim() === "" ? 0 : parseText(plannedText),
      actualMinor: parseText(actualText),
    }),
    schema: budgetLineSchema,
    validate: ({ plannedText, actualText }) => ({
      plannedText: describeError(plannedText),
      actualText: describeError(actualText),
    }),
    onSubmit: saveLine,
    onSaved: closeScreen,
  });
}
