import ClipboardText from "iconsax-react-nativejs/dist/cjs/ClipboardText";
import ClipboardTick from "iconsax-react-nativejs/dist/cjs/ClipboardTick";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import type { Checklist } from "../../domain/checklist/checklist";
import { sortItems } from "../../domain/checklist/checklistItems";
import { computeChecklistProgress } from "../../domain/checklist/checklistProgress";
import { CARD_GAP } from "../../theme/layout";
import { ChecklistProgressBar } from "./ChecklistProgressBar";

type Props = { checklist: Checklist; onPress: () => void };

export function ChecklistCard({ checklist, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { doneCount, totalCount } = computeChecklistProgress([checklist]);
  const nextItem = sortItems(checklist.items).find((item) => !item.checked);
  const isComplete = totalCount > 0 && nextItem === undefined;
  const progress = t("common.progress", { done: doneCount, total: totalCount });

  function describeStatus(): string {
    if (nextItem) return t("checklists.nextItem", { label: nextItem.label });
    return isComplete ? t("checklists.complete") : t("checklists.noItems");
  }

  return (
    <Card
      label={[checklist.name, describeStatus(), progress].join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <IconTile
          icon={isComplete ? ClipboardTick : ClipboardText}
          tone={isComplete ? "success" : "accent"}
        />
        <View style={styles.text}>
          <AppText variant="rowTitle">{checklist.name}</AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {describeStatus()}
          </AppText>
        </View>
        <Chevron />
      </View>
      <ChecklistProgressBar checklist={checklist} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});
