import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FormStatus } from "../../hooks/useForm";
import { Button } from "../Button";
import { useConfirmDiscard } from "../dialog/useConfirmDiscard";
import { SheetBody } from "./Sheet";

type Props = {
  form: FormStatus;
  title: string;
  subtitle?: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a sheet, which asks before discarding changes. Render its owner inside a Portal. */
export function FormSheetBody({
  form,
  title,
  subtitle,
  submitLabel,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <SheetBody
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={form.isDirty}
      onClose={requestClose}
    >
      <View style={styles.fields}>{children}</View>
      <Button
        label={form.isSubmitting ? t("common.saving") : submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: 8, gap: 14 },
});
