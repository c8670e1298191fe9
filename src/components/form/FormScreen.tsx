import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import type { FormStatus } from "../../hooks/useForm";
import { CARD_GAP, GUTTER } from "../../theme/layout";
import { Button } from "../Button";
import { useConfirmDiscard } from "../dialog/useConfirmDiscard";
import { FormColumn } from "../screen/FormColumn";
import { Screen } from "../screen/Screen";
import { FOOTER_PADDING, ScreenFooter } from "../screen/ScreenFooter";
import { ScreenHeader } from "../screen/ScreenHeader";
import { useFloatingBarBottom } from "../screen/useBottomClearance";

// The footer's height and a margin, so that the focused field stays above the Save button.
const FOCUSED_FIELD_OFFSET = 110;

type Props = {
  form: FormStatus;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** IconButtons. */
  headerActions?: ReactNode;
  children: ReactNode;
};

/** A form whose Save button stays above the keyboard, and which asks before discarding changes. */
export function FormScreen({
  form,
  title,
  subtitle,
  submitLabel,
  headerActions,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const footerBottom = useFloatingBarBottom();

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (form.isSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <FormColumn>
        <ScreenHeader title={title} subtitle={subtitle} onBack={() => navigation.goBack()}>
          {headerActions}
        </ScreenHeader>
      </FormColumn>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.body}
      >
        <FormColumn>
          <View style={styles.fields}>{children}</View>
        </FormColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: footerBottom - FOOTER_PADDING }}>
        <ScreenFooter>
          <Button
            label={form.isSubmitting ? t("common.saving") : submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fields: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 24, gap: CARD_GAP },
});
