import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Chevron } from "../../components/Chevron";
import { Touchable } from "../../components/Touchable";
import type { Incident } from "../../domain/incident/incident";
import { countMinutesBetween, MS_PER_DAY, MS_PER_MINUTE } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_PADDING, CARD_RADIUS } from "../../theme/layout";
import { SEVERITY_APPEARANCE } from "./incidentAppearance";

function formatAge(ageMin: number, t: TFunction): string {
  if (ageMin < 1) return t("incidents.justNow");
  const dayCount = Math.floor((ageMin * MS_PER_MINUTE) / MS_PER_DAY);
  const duration =
    dayCount > 0 ? t("common.dayCount", { count: dayCount }) : formatDuration(ageMin, t);
  return t("incidents.ago", { duration });
}

/** The alert that an unresolved critical incident keeps at the top of the console. */
export function PinnedIncident({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { joinFacts } = useFormatters();
  const ageMin = Math.floor(countMinutesBetween(incident.occurredAt, useNow()));
  const facts = joinFacts(
    t(`incidents.severity.${incident.severity}`),
    t(`incidents.status.${incident.status}`),
    formatAge(ageMin, t),
  );

  return (
    <Touchable
      label={`${t("incidents.pinned", { title: incident.title })}, ${facts}`}
      onPress={() =>
        navigation.navigate("IncidentEditor", {
          eventId: incident.eventId,
          incidentId: incident.id,
        })
      }
      style={styles.card}
    >
      <AppIcon {...SEVERITY_APPEARANCE.critical} size={22} />
      <View style={styles.text}>
        <AppText variant="rowTitle" tone="danger" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {incident.title}
        </AppText>
        <AppText variant="secondary" tone="danger" maxFontSizeMultiplier={1.5}>
          {facts}
        </AppText>
      </View>
      <Chevron tone="danger" />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    backgroundColor: palette.tones.danger.container,
  },
  text: { flex: 1, gap: 1 },
}));
