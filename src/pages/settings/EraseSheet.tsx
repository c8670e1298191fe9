import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { TextField } from "../../components/form/TextField";
import { SheetBody } from "../../components/sheet/Sheet";
import { showToast } from "../../components/toast/showToast";
import { createTranslator } from "../../i18n/createTranslator";
import { useAppDispatch, useAppStore } from "../../redux/hooks";
import { eraseAllData } from "../../redux/thunks/eraseAllData";

/** The same word in every language. */
const CONFIRMATION_WORD = "DELETE";

type Props = {
  /** Absent when the workspace cannot be backed up. */
  onBackUp?: () => void;
  onClose: () => void;
};

export function EraseSheet(props: Props): ReactNode {
  return (
    <Portal>
      <EraseForm {...props} />
    </Portal>
  );
}

function EraseForm({ onBackUp, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [typedWord, setTypedWord] = useState("");
  const [isErasing, setIsErasing] = useState(false);

  /** Erasing also resets the language, so the outcome is translated from the current settings. */
  function showOutcome(tone: "success" | "error", key: "done" | "failed"): void {
    const translate = createTranslator(store.getState().workspace.settings);
    showToast({ tone, message: translate(`settings.erase.${key}`) });
  }

  async function eraseData(): Promise<void> {
    setIsErasing(true);
    try {
      await dispatch(eraseAllData());
      showOutcome("success", "done");
      onClose();
    } catch (error) {
      console.warn(error);
      showOutcome("error", "failed");
      setIsErasing(false);
    }
  }

  return (
    <SheetBody title={t("settings.erase.title")} onClose={onClose}>
      <View style={styles.content}>
        <Banner
          icon={Trash}
          tone="danger"
          message={t("settings.erase.message")}
          actions={onBackUp && [{ label: t("settings.erase.backUpFirst"), onPress: onBackUp }]}
        />
        <TextField
          kind="code"
          autoCapitalize="characters"
          label={t("settings.erase.field", { word: CONFIRMATION_WORD })}
          value={typedWord}
          onChange={setTypedWord}
        />
        <Button
          variant="danger"
          label={t("settings.erase.confirm")}
          isDisabled={typedWord.trim() !== CONFIRMATION_WORD}
          isLoading={isErasing}
          onPress={eraseData}
        />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});
