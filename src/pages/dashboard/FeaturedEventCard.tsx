import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Stat, StatRow } from "../../components/Stat";
import { Touchable } from "../../components/Touchable";
import type { AgencyEvent } from "../../domain/event/event";
import { defineStyles } from "../../theme/defineStyles";
import { OpenConsoleButton } from "../events/OpenConsoleButton";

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
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card isSummary style={styles.stack}>
      <Touchable
        label={[
          event.name,
          spokenSummary,
          ...stats.map(({ label, value }) => `${label} ${value}`),
        ].join(", ")}
        onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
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
      {hasConsoleButton && <OpenConsoleButton eventId={event.id} />}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  stack: { gap: 12 },
  hairline: { height: 1, backgroundColor: palette.divider },
}));
