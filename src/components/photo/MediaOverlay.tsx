import { StatusBar } from "expo-status-bar";
import ArrowLeft2 from "iconsax-react-nativejs/dist/cjs/ArrowLeft2";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton";
import { AppThemeProvider } from "../../theme/AppThemeProvider";
import { defineStyles } from "../../theme/defineStyles";
import { GUTTER } from "../../theme/layout";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A dark layer over the whole window, for the camera and for photos. It is open while mounted. */
export function MediaOverlay({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

  return (
    <Portal>
      <AppThemeProvider appearance="dark">
        <StatusBar style="light" />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) },
          ]}
        >
          <View style={styles.header}>
            <IconButton
              icon={ArrowLeft2}
              label={t("common.close")}
              onPress={onClose}
              isDirectional
            />
            <AppText
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {children}
        </View>
      </AppThemeProvider>
    </Portal>
  );
}

const useStyles = defineStyles((palette) => ({
  overlay: { backgroundColor: palette.media.background },
  header: {
    paddingHorizontal: GUTTER - 2,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  title: { flex: 1 },
}));
