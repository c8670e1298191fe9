import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useBackButton } from "../../hooks/useBackButton";
import { defineStyles } from "../../theme/defineStyles";
import { FORM_MAX_WIDTH } from "../../theme/layout";
import { AppText } from "../AppText";
import { useTouchShieldOnUnmount } from "../TouchShield";
import { IsInSheetContext } from "./IsInSheetContext";

type Props = {
  title: string;
  /** A fixed height, for a virtualized list. Otherwise the sheet fits its content. */
  isTall?: boolean;
  /** While true, dragging does not close the sheet, so that onClose can ask first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** The bottom sheet itself. Render it inside a Portal, with one scrollable child. */
export function SheetFrame({
  title,
  isTall,
  hasUnsavedInput,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  // A toast draws above sheets, where its Undo button would cover their controls.
  useEffect(() => Toast.hide(), []);

  useBackButton(onClose);
  useTouchShieldOnUnmount();

  function renderBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
    return (
      <BottomSheetBackdrop
        {...backdropProps}
        style={[backdropProps.style, styles.backdrop]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedInput ? 0 : "close"}
        onPress={hasUnsavedInput ? onClose : undefined}
        accessibilityLabel={t("common.close")}
        accessibilityHint=""
      />
    );
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={isTall ? ["88%"] : undefined}
        enableDynamicSizing={!isTall}
        maxDynamicContentSize={height * 0.88}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        topInset={top}
        onClose={onClose}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - FORM_MAX_WIDTH) / 2) }}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheet>
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function SheetTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="secondary" isCentered>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.surface,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    alignSelf: "center",
    backgroundColor: palette.divider,
  },
  title: { paddingBottom: 6, gap: 2 },
}));
