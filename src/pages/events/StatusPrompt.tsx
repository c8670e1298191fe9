import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import type { AgencyEvent, EventStatus } from "../../domain/event/event";
import { getEventDayPhase } from "../../domain/event/eventDay";
import { getRestoredStatus } from "../../domain/event/eventStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import type { Tone } from "../../theme/palette";
import { useStatusActions } from "./useStatusActions";

type Prompt = {
  name: "draft" | "past" | "cancelled" | "archived";
  tone: Tone;
  target: EventStatus;
};

function findPrompt(event: AgencyEvent, now: Instant): Prompt | undefined {
  switch (event.status) {
    case "draft":
      return { name: "draft", tone: "neutral", target: "confirmed" };
    case "cancelled":
      return { name: "cancelled", tone: "danger", target: "draft" };
    case "archived":
      return { name: "archived", tone: "warning", target: getRestoredStatus(event) };
    case "completed":
      return undefined;
    case "confirmed":
    case "live":
      return getEventDayPhase(event, now) === "after"
        ? { name: "past", tone: "success", target: "completed" }
        : undefined;
  }
}

/** Offers the status change that the event is waiting for, if any. */
export function StatusPrompt({ event }: { event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const { getStatusAction } = useStatusActions();
  const prompt = findPrompt(event, useNow());
  if (prompt === undefined) return null;
  const { icon, label, onPress } = getStatusAction(event, prompt.target);
  return (
    <Card isSummary style={styles.card}>
      <View style={styles.line}>
        <IconTile icon={InfoCircle} tone={prompt.tone} />
        <AppText variant="secondary" style={styles.message}>
          {t(`events.prompts.${prompt.name}`)}
        </AppText>
      </View>
      <Button variant="tonal" icon={icon} label={label} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  message: { flex: 1 },
});
