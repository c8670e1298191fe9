import { useNavigation } from "@react-navigation/native";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import type { AgencyEvent } from "../../domain/event/event";
import type { Incident } from "../../domain/incident/incident";
import { formatNearbyTime } from "../../i18n/formatNearbyTime";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";
import { SEVERITY_APPEARANCE } from "./incidentAppearance";
import { STATUS_TONES } from "./incidentTones";

type Props = { incident: Incident; event: AgencyEvent };

export function IncidentRow({ incident, event }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const cue = useRecord("cues", incident.cueId, event.id);
  const supplier = useRecord("contacts", incident.supplierId);
  const { occurredAt, severity, status } = incident;
  const statusLabel = t(`incidents.status.${status}`);

  return (
    <Row
      title={incident.title}
      subtitle={formatters.joinFacts(
        t(`incidents.severity.${severity}`),
        formatNearbyTime(occurredAt, event.startAt, event.timeZone, formatters),
        cue?.title ?? supplier?.company,
      )}
      spokenDetail={statusLabel}
      leading={
        status === "resolved" ? (
          <IconTile icon={TickCircle} tone="success" />
        ) : (
          <IconTile {...SEVERITY_APPEARANCE[severity]} />
        )
      }
      badges={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      onPress={() =>
        navigation.navigate("IncidentEditor", { eventId: event.id, incidentId: incident.id })
      }
    />
  );
}
