import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "../../components/Chip";
import { TextField } from "../../components/form/TextField";
import { isSameCategory, suggestCategories } from "../../domain/budget/budgetCategories";
import type { FieldProps } from "../../hooks/useForm";
import { useRecords, useWorkspace } from "../../redux/hooks";
import { selectBudgetGroups } from "../../redux/selectors/budgetSelectors";
import { listTemplateBudgetCategories } from "../tasks/templateBudgetCategories";

/** Takes any category, and suggests the event's own, then its templates', then the common ones. */
export function CategoryField({
  eventId,
  ...fieldProps
}: FieldProps<string> & { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const groups = useWorkspace((workspace) => selectBudgetGroups(workspace, eventId));
  const tasks = useRecords("tasks", eventId);
  // A line that has its category shows no suggestions until the user edits the field.
  const [showsSuggestions, setShowsSuggestions] = useState(fieldProps.value === "");
  const candidates = [
    ...groups.map(({ category }) => category),
    ...listTemplateBudgetCategories(tasks, t),
    ...Object.values(t("budget.categories", { returnObjects: true })),
  ];
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t("budget.editor.category")}
        placeholder={t("budget.editor.categoryPlaceholder")}
        onFocus={() => setShowsSuggestions(true)}
      />
      {showsSuggestions && (
        <ChipWrap>
          {suggestCategories(candidates, fieldProps.value).map((category) => (
            <Chip
              key={category}
              label={category}
              fill="field"
              isSelected={isSameCategory(category, fieldProps.value)}
              onPress={() => fieldProps.onChange(category)}
            />
          ))}
        </ChipWrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
