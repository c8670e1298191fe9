import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { RowGroup } from "../../components/list/RowGroup";
import { SectionHeader } from "../../components/list/SectionHeader";
import type { TemplateId } from "../../domain/template/template";
import { CARD_PADDING } from "../../theme/layout";
import { TemplateItemRow } from "./TemplateItemRow";
import type { ItemStatus } from "./useTemplateSelection";

type Props = { templateId: TemplateId; status: ItemStatus; onToggle: () => void };

/** Previews a template's starter checklist, which is selected as a whole. */
export function TemplateChecklist({ templateId, status, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const labels = t(`templates.${templateId}.checklistItems`, { returnObjects: true });
  return (
    <>
      <SectionHeader title={t("templates.picker.checklist")} />
      <RowGroup>
        <TemplateItemRow
          title={t(`templates.${templateId}.checklistName`)}
          status={status}
          onToggle={onToggle}
        />
        {status !== "added" && (
          <View style={styles.items}>
            {labels.map((label) => (
              <AppText key={label} variant="secondary">
                {label}
              </AppText>
            ))}
          </View>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  items: { padding: CARD_PADDING, gap: 8 },
});
