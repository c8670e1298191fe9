import { useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/cjs/Clock";
import PauseCircle from "iconsax-react-nativejs/dist/cjs/PauseCircle";
import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import Warning2 from "iconsax-react-nativejs/dist/cjs/Warning2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import type { Reminder } from "../../domain/reminder/reminder";
import { getReminderStatus, isReminderPaused } from "../../domain/reminder/reminderStatus";
import { toLocalDate } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecord } from "../../redux/hooks";

const STATE_APPEARANCE = {
  upcoming: { icon: Clock, tone: "accent" },
  paused: { icon: PauseCircle, tone: "neutral" },
  delivered: { icon: TickCircle, tone: "success" },
  missed: { icon: Warning2, tone: "warning" },
} as const;

/** Shows the time in the event's zone, and opens the editor. */
export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localization } = useServices();
  const { formatDateTime, formatTime, joinFacts } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const now = useNow();
  const event = useRecord("events", reminder.eventId);
  const task = useRecord("tasks", reminder.taskId, reminder.eventId);

  const { fireAt, title } = reminder;
  const timeZone = event?.timeZone ?? localization.getDeviceLocale().timeZone;
  const status = getReminderStatus(reminder, now);
  const state = status === "upcoming" && isReminderPaused({ event, task }) ? "paused" : status;
  const stateLabel = state === "upcoming" ? undefined : t(`reminders.state.${state}`);

  function formatFireAt(): string {
    const [date, today] = [toLocalDate(fireAt, timeZone), toLocalDate(now, timeZone)];
    if (date === today) return formatTime(fireAt, timeZone);
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDateTime(fireAt, timeZone, isSameYear ? "weekdayDayMonth" : "dayMonthYear");
  }

  return (
    <Row
      title={title}
      subtitle={joinFacts(
        formatFireAt(),
        getZoneLabel(fireAt, timeZone),
        task?.title !== title && task?.title,
        event?.name !== title && event?.name,
      )}
      spokenDetail={stateLabel}
      leading={<IconTile {...STATE_APPEARANCE[state]} />}
      trailing={
        stateLabel === undefined ? (
          <Chevron />
        ) : (
          <Badge label={stateLabel} tone={STATE_APPEARANCE[state].tone} />
        )
      }
      onPress={() => navigation.navigate("ReminderEditor", { reminderId: reminder.id })}
    />
  );
}
