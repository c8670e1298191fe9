import { useNavigation, usePreventRemove } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useConfirmDiscard } from "../../components/dialog/useConfirmDiscard";
import { BareInput } from "../../components/form/BareInput";
import { useFieldBoxStyle } from "../../components/form/Field";
import { FOOTER_PADDING, ScreenFooter } from "../../components/screen/ScreenFooter";
import { useFloatingBarBottom } from "../../components/screen/useBottomClearance";
import { Touchable } from "../../components/Touchable";
import { checklistItemSchema, type Checklist } from "../../domain/checklist/checklist";
import { isChecklistFull } from "../../domain/checklist/checklistItems";
import { MAX_CHECKLIST_ITEMS } from "../../domain/limits";
import { describeIssue } from "../../i18n/describeIssue";
import { useAppTheme } from "../../theme/appTheme";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";

type Props = {
  checklist: Checklist;
  /** Resolves with true when the item was saved. */
  onAdd: (label: string) => Promise<boolean>;
};

/** Adds items one after another: the input keeps its focus after each one. */
export function NewItemBar({ checklist, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const footerBottom = useFloatingBarBottom();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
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

  function focusAndSubmit(): void {
    inputRef.current?.focus();
    if (text !== "") void submitItem();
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
              ref={inputRef}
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
          <Touchable label={t("common.add")} onPress={focusAndSubmit} style={styles.button}>
            <AppIcon icon={Add} size={26} color={palette.onAccent} />
          </Touchable>
        </View>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles((palette) => ({
  line: { flexDirection: "row", gap: 8 },
  box: { flex: 1 },
  button: {
    width: 52,
    borderRadius: CARD_RADIUS,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.accent,
  },
}));
