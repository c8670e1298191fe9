import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/progress/ProgressBar";
import type { Checklist } from "../../domain/checklist/checklist";
import { computeChecklistProgress } from "../../domain/checklist/checklistProgress";
import { useAppTheme } from "../../theme/appTheme";

/** Renders nothing for a checklist with no items. */
export function ChecklistProgressBar({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { doneCount, totalCount } = computeChecklistProgress([checklist]);
  if (totalCount === 0) return null;
  return (
    <View style={styles.line}>
      <View style={styles.bar}>
        <ProgressBar
          label={checklist.name}
          ratio={doneCount / totalCount}
          color={doneCount === totalCount ? palette.tones.success.text : undefined}
        />
      </View>
      <AppText variant="secondary" isTabular>
        {t("common.progress", { done: doneCount, total: totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  bar: { flex: 1 },
});
