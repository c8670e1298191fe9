import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/list/Row";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { EventDateTile } from "./EventDateTile";
import { EventStatusBadge } from "./EventStatusBadge";

type Props = { event: AgencyEvent; onPress: () => void };

export function EventRow({ event, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinFacts } = useFormatters();
  return (
    <Row
      title={event.name}
      subtitle={joinFacts(formatDate(event.startAt, event.timeZone, "dayMonthYear"), event.venue)}
      spokenDetail={t(`events.status.${event.status}`)}
      leading={<EventDateTile event={event} />}
      trailing={<EventStatusBadge status={event.status} />}
      onPress={onPress}
    />
  );
}
