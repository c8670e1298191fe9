import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ProgressBar } from "../../components/progress/ProgressBar";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";

type Props = { title: string; ratio: number; onCancel: () => void };

/** Blocks the app, so that no record or attachment changes while a file is written or applied. */
export function ProgressDialog({ title, ratio, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton={false}
        overlayAccessibilityLabel={title}
        contentContainerStyle={styles.card}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <View style={styles.titleLine}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText variant="figure" tone="accent" isTabular>
              {formatPercent(ratio)}
            </AppText>
          </View>
          <ProgressBar ratio={ratio} label={title} />
          <AppText tone="neutral">{t("archive.keepOpen")}</AppText>
          <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    width: "88%",
    maxWidth: 420,
    alignSelf: "center",
    borderRadius: 24,
    backgroundColor: palette.surface,
  },
  content: { padding: 20, gap: 14 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
}));
