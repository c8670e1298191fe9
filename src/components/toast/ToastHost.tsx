import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { MS_PER_SECOND } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { useAppTheme } from "../../theme/appTheme";
import { defineStyles } from "../../theme/defineStyles";
import {
  CARD_RADIUS,
  FLOATING_BAR_INSET,
  FORM_MAX_WIDTH,
  MIN_TOUCH_SIZE,
} from "../../theme/layout";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";
import { useBottomClearance } from "../screen/useBottomClearance";
import { Touchable } from "../Touchable";
import { UNDO_DURATION_MS, type ToastProps } from "./showToast";

const TONE_STYLES = {
  success: { icon: TickCircle, colorName: "successText" },
  info: { icon: InfoCircle, colorName: "accentText" },
  error: { icon: Warning2, colorName: "dangerText" },
} as const;

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastProps>) =>
    isVisible ? <ToastCard key={props.toastId} {...props} /> : null,
};

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottomOffset = useBottomClearance();
  // The library avoids the keyboard on iOS only, and edge-to-edge Android does not resize for it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View style={[styles.host, { bottom: keyboardHeight }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </View>
  );
}

function ToastCard({ message, tone, onUndo }: ToastProps): ReactNode {
  const styles = useStyles();
  const { toast } = useAppTheme().palette;
  const { icon, colorName } = TONE_STYLES[tone];
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <AppIcon icon={icon} size={22} color={toast[colorName]} isBold />
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </AppText>
        {onUndo && <UndoButton onUndo={onUndo} />}
      </View>
    </View>
  );
}

function UndoButton({ onUndo }: { onUndo: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = Date.parse(useNow(MS_PER_SECOND));
  const [deadline] = useState(now + UNDO_DURATION_MS);
  const seconds = Math.max(1, Math.ceil((deadline - now) / MS_PER_SECOND));

  function undoOnce(): void {
    Toast.hide();
    onUndo();
  }

  return (
    <Touchable label={t("common.undo")} onPress={undoOnce} style={styles.undo}>
      <AppText variant="rowTitle" isTabular maxFontSizeMultiplier={1.3} style={styles.undoLabel}>
        {t("common.undoCountdown", { seconds })}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  host: { position: "absolute", top: 0, start: 0, end: 0, pointerEvents: "box-none" },
  frame: { width: "100%", maxWidth: FORM_MAX_WIDTH, paddingHorizontal: FLOATING_BAR_INSET },
  card: {
    minHeight: 54,
    borderWidth: 1,
    borderColor: palette.toast.border,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    backgroundColor: palette.toast.surface,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 10, color: palette.toast.text },
  undo: { minHeight: MIN_TOUCH_SIZE, alignSelf: "stretch", justifyContent: "center" },
  undoLabel: { color: palette.toast.accentText },
}));
