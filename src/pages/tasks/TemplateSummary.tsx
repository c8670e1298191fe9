import type { Icon } from "iconsax-react-nativejs";
import Box from "iconsax-react-nativejs/dist/cjs/Box";
import CalendarTick from "iconsax-react-nativejs/dist/cjs/CalendarTick";
import Crown1 from "iconsax-react-nativejs/dist/cjs/Crown1";
import Lovely from "iconsax-react-nativejs/dist/cjs/Lovely";
import Microphone2 from "iconsax-react-nativejs/dist/cjs/Microphone2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import type { TemplateId } from "../../domain/template/template";

const TEMPLATE_ICONS: Record<TemplateId, Icon> = {
  general: CalendarTick,
  conference: Microphone2,
  gala: Crown1,
  wedding: Lovely,
  launch: Box,
};

/** A template's purpose and the budget categories that it suggests. */
export function TemplateSummary({ templateId }: { templateId: TemplateId }): ReactNode {
  const { t } = useTranslation();
  const categories = t(`templates.${templateId}.budgetCategories`, { returnObjects: true });
  return (
    <Card isSummary style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={TEMPLATE_ICONS[templateId]} size={48} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {t(`templates.${templateId}.name`)}
          </AppText>
          <AppText variant="secondary">{t(`templates.${templateId}.hint`)}</AppText>
        </View>
      </View>
      <AppText variant="label" tone="neutral">
        {t("templates.picker.budgetCategories")}
      </AppText>
      <View style={styles.categories}>
        {categories.map((category) => (
          <Badge key={category} label={category} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  heading: { marginBottom: 4, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  categories: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
