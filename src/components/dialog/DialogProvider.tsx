import { createContext, useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, ThemeProvider } from "react-native-paper";
import { useAppTheme, type AppTheme } from "../../theme/appTheme";
import { AppText } from "../AppText";
import { Button, type ButtonVariant } from "../Button";
import { useTouchShieldOnUnmount } from "../TouchShield";

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  /** One bullet each, below the message. */
  details?: readonly string[];
  actions: readonly { label: string; value: Value; variant?: ButtonVariant }[];
  /** The label of the last button, which resolves with undefined. "Cancel" by default. */
  dismissLabel?: string;
};

export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | undefined>;

/** `theme` is the caller's, so that a dialog over the console is dark. */
type ShowThemedDialog = <Value>(
  request: DialogRequest<Value>,
  theme: AppTheme,
) => Promise<Value | undefined>;

export const DialogContext = createContext<ShowThemedDialog | null>(null);

type OpenDialog = DialogRequest<unknown> & { theme: AppTheme; resolve: (value: unknown) => void };

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog>();

  const showDialog = useCallback<ShowThemedDialog>((request, theme) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setDialog((replacedDialog) => {
        replacedDialog?.resolve(undefined);
        return { ...request, theme, resolve: resolve as OpenDialog["resolve"] };
      });
    });
  }, []);

  function closeDialog(value: unknown): void {
    setDialog(undefined);
    dialog?.resolve(value);
  }

  // The host is inside the context, so that a sheet can open a dialog.
  return (
    <DialogContext value={showDialog}>
      <Portal.Host>
        {children}
        {dialog && (
          <ThemeProvider theme={dialog.theme}>
            <Portal>
              <DialogCard {...dialog} onClose={closeDialog} />
            </Portal>
          </ThemeProvider>
        )}
      </Portal.Host>
    </DialogContext>
  );
}

type DialogCardProps = DialogRequest<unknown> & { onClose: (value: unknown) => void };

function DialogCard({
  title,
  message,
  details = [],
  actions,
  dismissLabel,
  onClose,
}: DialogCardProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  useTouchShieldOnUnmount();
  return (
    <Modal
      visible
      onDismiss={() => onClose(undefined)}
      overlayAccessibilityLabel={t("common.close")}
      contentContainerStyle={[styles.card, { backgroundColor: palette.surface }]}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {message !== undefined && <AppText tone="neutral">{message}</AppText>}
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <View style={[styles.bullet, { backgroundColor: palette.accent }]} />
            <AppText style={styles.detailText}>{detail}</AppText>
          </View>
        ))}
        <View style={styles.actions}>
          {actions.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
          ))}
          <Button
            label={dismissLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={() => onClose(undefined)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  card: { width: "88%", maxWidth: 420, maxHeight: "90%", alignSelf: "center", borderRadius: 24 },
  content: { padding: 20, gap: 8 },
  detail: { flexDirection: "row", gap: 10 },
  bullet: { width: 10, height: 3, marginTop: 9, borderRadius: 2 },
  detailText: { flex: 1 },
  actions: { marginTop: 10, gap: 8 },
});
