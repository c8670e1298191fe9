import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmDiscard } from "../../components/dialog/useConfirmDiscard";
import { BareInput } from "../../components/form/BareInput";
import { useFieldBoxStyle } from "../../components/form/Field";
import { FOOTER_PADDING, ScreenFooter } from "../../components/screen/ScreenFooter";
import { useFloatingBarBottom } from "../../components/screen/useBottomClearance";
import { checklistItemSchema, type Checklist } from "../../domain/checklist/checklist";
import { isChecklistFull } from "../../domain/checklist/checklistItems";
import { MAX_CHECKLIST_ITEMS } from "../../domain/limits";
import { describeIssue } from "../../i18n/describeIssue";

type Props = {
  checklist: Checklist;
  /** Resolves with true when the item was saved. */
  onAdd: (label: string) => Promise<boolean>;
};

/** Adds items one after another: the input keeps its focus after each one. */
export function NewItemBar({ checklist, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const footerBottom = useFloatingBarBottom();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const isSubmitting = useRef(false);
  const boxStyle = useFieldBoxStyle(isFocused, error !== undefined);

  usePreventRemove(text.trim() !== "", async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function submitItem(): Promise<void> {
    if (isSubmitting.current) return;
    if (isChecklistFull(checklist.items)) {
      setError(t("checklists.item.limit", { limit: MAX_CHECKLIST_ITEMS }));
      return;
    }
    const result = checklistItemSchema.shape.label.safeParse(text);
    if (!result.success) {
      setError(result.error.issues.map((issue) => describeIssue(issue, t))[0]);
      return;
    }
    isSubmitting.current = true;
    // What the user types during the write is the start of the next item.
    if (await onAdd(result.data)) setText((currentText) => currentText.replace(text, ""));
    isSubmitting.current = false;
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  return (
    <KeyboardStickyView offset={{ opened: footerBottom - FOOTER_PADDING }}>
      <ScreenFooter>
        {error !== undefined && (
          <AppText variant="secondary" tone="danger" role="alert">
            {error}
          </AppText>
        )}
        <View style={styles.line}>
          <View style={[boxStyle, styles.box]}>
            <BareInput
              label={t("checklists.item.new")}
              placeholder={t("checklists.item.new")}
              autoFocus={checklist.items.length === 0}
              enterKeyHint="next"
              submitBehavior="submit"
              value={text}
              onChangeText={changeText}
              onSubmitEditing={submitItem}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </View>
          <Button label={t("common.add")} onPress={submitItem} />
        </View>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  box: { flex: 1 },
});
