import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipWrap } from "../../components/Chip";
import { computeDefaultFireAt } from "../../domain/reminder/reminderTiming";
import {
  addDays,
  addMinutes,
  toLocalDate,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../../domain/time/zonedTime";
import { formatLeadTime } from "./formatLeadTime";

const SHORTCUT_LEADS_MIN = [60, 1440, 10_080];

type Props = {
  /** The task's dueAt or the event's startAt. */
  targetAt: Instant | undefined;
  timeZone: string;
  now: Instant;
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
};

/** The usual times, of which only those in the future are offered. */
export function FireAtShortcuts({ targetAt, timeZone, now, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const leadShortcuts = SHORTCUT_LEADS_MIN.flatMap((leadMin) => {
    const fireAt = targetAt === undefined ? now : computeDefaultFireAt(targetAt, leadMin);
    return fireAt > now
      ? { label: formatLeadTime(leadMin, t), time: toLocalDateTime(fireAt, timeZone) }
      : [];
  });
  const shortcuts = [
    ...leadShortcuts,
    {
      label: t("reminders.editor.inOneHour"),
      time: toLocalDateTime(addMinutes(now, 60), timeZone),
    },
    {
      label: t("reminders.editor.tomorrowMorning"),
      time: `${addDays(toLocalDate(now, timeZone), 1)}T09:00`,
    },
  ];
  return (
    <ChipWrap>
      {shortcuts.map(({ label, time }) => (
        <Chip
          key={label}
          label={label}
          fill="field"
          isSelected={time === value}
          onPress={() => onChange(time)}
        />
      ))}
    </ChipWrap>
  );
}
