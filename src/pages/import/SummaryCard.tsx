import DocumentText from "iconsax-react-nativejs/dist/cjs/DocumentText";
import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Stat, StatRow } from "../../components/Stat";
import { listIgnoredHeaders } from "../../domain/import/tableLayout";
import { useFormatters } from "../../i18n/LanguageProvider";
import { getFieldLabel } from "./getFieldLabel";
import type { ImportPreview } from "./useImportSession";

type Props = { preview: ImportPreview; removedCount: number };

/** The source, the fields found in it, the columns left out, and what the import will change. */
export function SummaryCard({ preview, removedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, joinFacts } = useFormatters();
  const { sheet, mapping } = preview.options.layout;
  const { counts } = preview.plan;
  const mappedFields = sortBy(Object.keys(mapping), (field) => mapping[field]);
  const ignoredHeaders = listIgnoredHeaders(preview.options.layout).map(String);
  return (
    <Card isSummary style={styles.card}>
      <View style={styles.source}>
        <IconTile icon={DocumentText} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {joinFacts(preview.sourceName, preview.sheets.length > 1 && sheet.name)}
          </AppText>
          {mappedFields.length > 0 && (
            <AppText variant="secondary">
              {joinFacts(...mappedFields.map((field) => getFieldLabel(field, t)))}
            </AppText>
          )}
          {ignoredHeaders.length > 0 && (
            <AppText variant="secondary" tone="warning" numberOfLines={2}>
              {t("imports.columns.ignored", { headers: joinFacts(...ignoredHeaders) })}
            </AppText>
          )}
        </View>
      </View>
      <Divider bold />
      <StatRow>
        <Stat
          label={t("imports.counts.new")}
          value={formatNumber(counts.new)}
          tone={counts.new > 0 ? "success" : undefined}
        />
        <Stat label={t("imports.counts.updated")} value={formatNumber(counts.updated)} />
        <Stat label={t("imports.counts.unchanged")} value={formatNumber(counts.unchanged)} />
        {removedCount > 0 && (
          <Stat
            label={t("imports.counts.removed")}
            value={formatNumber(removedCount)}
            tone="danger"
          />
        )}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  source: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});
