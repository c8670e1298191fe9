import RecordCircle from "iconsax-react-nativejs/dist/cjs/RecordCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import type { EventStatus } from "../../domain/event/event";
import type { Tone } from "../../theme/palette";

const STATUS_TONES: Record<EventStatus, Tone> = {
  draft: "neutral",
  confirmed: "success",
  live: "success",
  completed: "neutral",
  cancelled: "danger",
  archived: "warning",
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`events.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === "live" ? RecordCircle : undefined}
    />
  );
}
