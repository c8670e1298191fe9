import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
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
      return { name: "draft", tone: "accent", target: "confirmed" };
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
    <Banner
      icon={icon}
      tone={prompt.tone}
      message={t(`events.prompts.${prompt.name}`)}
      actions={[{ label, onPress }]}
    />
  );
}
