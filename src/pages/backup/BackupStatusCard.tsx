import ShieldSecurity from "iconsax-react-nativejs/dist/cjs/ShieldSecurity";
import ShieldTick from "iconsax-react-nativejs/dist/cjs/ShieldTick";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Stat, StatRow } from "../../components/Stat";
import { listSectionAttachments } from "../../domain/archive/archiveContent";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords, useSettings, useWorkspace } from "../../redux/hooks";
import { selectGuestCount } from "../../redux/selectors/archiveSelectors";

/** When the last backup was made, and what the next one will hold. */
export function BackupStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { localization } = useServices();
  const { lastBackupAt } = useSettings();
  const documents = useRecords("documents");
  const incidents = useRecords("incidents");
  const counts = [
    ["events", useRecords("events").length],
    ["contacts", useRecords("contacts").length],
    ["guests", useWorkspace(selectGuestCount)],
    ["attachments", listSectionAttachments({ documents, incidents }).length],
  ] as const;
  const hasBackup = lastBackupAt !== undefined;

  return (
    <Card isSummary style={styles.card}>
      <View style={styles.status}>
        <IconTile
          icon={hasBackup ? ShieldTick : ShieldSecurity}
          tone={hasBackup ? "success" : "warning"}
          size={52}
          isBold
        />
        <View accessible style={styles.text}>
          {hasBackup && <AppText variant="secondary">{t("archive.backup.last")}</AppText>}
          <AppText variant="heading">
            {hasBackup
              ? formatDateTime(
                  lastBackupAt,
                  localization.getDeviceLocale().timeZone,
                  "dayMonthYear",
                )
              : t("archive.backup.never")}
          </AppText>
        </View>
      </View>
      <AppText tone="neutral">{t("archive.backup.contents")}</AppText>
      <Divider bold />
      <StatRow>
        {counts.map(([section, count]) => (
          <Stat
            key={section}
            label={t(`archive.sections.${section}`)}
            value={formatNumber(count)}
          />
        ))}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  status: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});
