import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { useServices } from "../../hooks/useServices";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { OpenedEventFile } from "../../redux/thunks/eventFileThunks";
import { EventDateTile } from "../events/EventDateTile";

type Props = { openedFile: OpenedEventFile; children: ReactNode };

/** Names the event of a file, and when the file was sent. `children` go below a divider. */
export function EventFileCard({ openedFile: { archive, file }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, joinFacts } = useFormatters();
  const { localization } = useServices();
  const getZoneLabel = useZoneLabel();
  const { name, startAt, timeZone } = file.event;
  const time = formatDateTime(archive.manifest.createdAt, localization.getDeviceLocale().timeZone);
  return (
    <Card isSummary style={styles.card}>
      <View style={styles.origin}>
        <Badge label={t(`archive.share.${file.kind}.label`)} tone="accent" />
        <AppText variant="secondary">{t("archive.open.sentAt", { time })}</AppText>
      </View>
      <View style={styles.event}>
        <EventDateTile event={file.event} />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary">
            {joinFacts(formatDateTime(startAt, timeZone, "full"), getZoneLabel(startAt, timeZone))}
          </AppText>
        </View>
      </View>
      <Divider bold />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  origin: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  event: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});
