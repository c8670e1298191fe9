import { useNavigation } from "@react-navigation/native";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import More from "iconsax-react-nativejs/dist/cjs/More";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import type { AgencyEvent } from "../../domain/event/event";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/LanguageProvider";
import { EventMenu } from "./EventMenu";
import { formatRelativeDay } from "./formatRelativeDay";

type Props = { event: AgencyEvent; onBack?: () => void };

export function EventHeader({ event, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinFacts } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isAwaited = event.status === "draft" || event.status === "confirmed";
  const subtitle = joinFacts(
    formatDate(event.startAt, event.timeZone, "weekdayDayMonth"),
    isAwaited ? formatRelativeDay(event, now, t) : t(`events.status.${event.status}`),
  );
  return (
    <>
      <ScreenHeader title={event.name} subtitle={subtitle} onBack={onBack}>
        <IconButton
          icon={Edit2}
          label={t("events.edit")}
          onPress={() => navigation.navigate("EventEditor", { eventId: event.id })}
        />
        <IconButton icon={More} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
      </ScreenHeader>
      <EventMenu event={isMenuOpen ? event : undefined} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
