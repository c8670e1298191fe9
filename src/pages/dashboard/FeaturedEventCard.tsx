import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Stat, StatRow } from "../../components/Stat";
import { Touchable } from "../../components/Touchable";
import type { AgencyEvent } from "../../domain/event/event";
import { defineStyles } from "../../theme/defineStyles";

type Props = {
  event: AgencyEvent;
  summary: ReactNode;
  /** What `summary` shows besides the name, for a screen reader. */
  spokenSummary: string;
  stats: readonly ComponentProps<typeof Stat>[];
  hasConsoleButton: boolean;
};

/** The large card of a live or next event. It opens Event detail. */
export function FeaturedEventCard({
  event,
  spokenSummary,
  summary,
  stats,
  hasConsoleButton,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const params = { eventId: event.id };
  return (
    <Card isSummary style={styles.stack}>
      <Touchable
        label={[
          event.name,
          spokenSummary,
          ...stats.map(({ label, value }) => `${label} ${value}`),
        ].join(", ")}
        onPress={() => navigation.navigate("EventDetail", params)}
        style={styles.stack}
      >
        {summary}
        <View style={styles.hairline} />
        <StatRow>
          {stats.map((stat) => (
            <Stat key={stat.label} {...stat} />
          ))}
        </StatRow>
      </Touchable>
      {hasConsoleButton && (
        <Button
          label={t("events.openConsole")}
          onPress={() => navigation.navigate("Console", params)}
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  stack: { gap: 12 },
  hairline: { height: 1, backgroundColor: palette.divider },
}));
