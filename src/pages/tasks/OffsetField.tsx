import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "../../components/Chip";
import { DateTimeField } from "../../components/form/DateTimeField";
import { TextField } from "../../components/form/TextField";
import { SegmentedControl } from "../../components/SegmentedControl";
import {
  computeDueAt,
  computeDueDate,
  computeOffsetDays,
  type EventStart,
} from "../../domain/task/dueDate";
import { isValidOffset } from "../../domain/task/task";
import type { FieldProps } from "../../hooks/useForm";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { formatOffset } from "./formatOffset";
import { parseOffset, toOffsetValues, type OffsetValues } from "./offsetValues";

const PRESET_OFFSETS = [-90, -30, -7, -1, 0, 1, 7];
const MAX_PRESET_COUNT = 4;
const MAX_DAY_COUNT_DIGITS = 4;

type Props = FieldProps<OffsetValues> & { event: EventStart; todayOffset: number };

/** Edits one offset in three linked ways: a preset, a number of days, or a date. */
export function OffsetField({ event, todayOffset, value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime, joinFacts, localizeDigits } = useFormatters();
  const getZoneLabel = useZoneLabel();

  const offsetDays = parseOffset(value);
  const shownOffset = offsetDays ?? 0;
  const dueAt = computeDueAt(event.startAt, event.timeZone, shownOffset);
  const time = joinFacts(formatTime(dueAt, event.timeZone), getZoneLabel(dueAt, event.timeZone));
  const presets = [todayOffset, ...PRESET_OFFSETS.filter((preset) => preset > todayOffset)]
    .filter(isValidOffset)
    .slice(0, MAX_PRESET_COUNT);

  return (
    <>
      {presets.length > 0 && (
        <ChipWrap>
          {presets.map((preset) => (
            <Chip
              key={preset}
              fill="field"
              label={preset === todayOffset ? t("common.today") : formatOffset(preset, t)}
              isSelected={preset === offsetDays}
              onPress={() => onChange(toOffsetValues(preset))}
            />
          ))}
        </ChipWrap>
      )}
      <View style={styles.offset}>
        <View style={styles.dayCount}>
          <TextField
            kind="integer"
            label={t("tasks.editor.days")}
            maxLength={MAX_DAY_COUNT_DIGITS}
            selectTextOnFocus
            value={localizeDigits(value.dayCount)}
            onChange={(dayCount) => onChange({ ...value, dayCount })}
          />
        </View>
        <View style={styles.direction}>
          <SegmentedControl
            label={t("tasks.editor.direction")}
            options={[
              { value: "before", label: t("tasks.editor.before") },
              { value: "after", label: t("tasks.editor.after") },
            ]}
            value={value.direction}
            onChange={(direction) => onChange({ ...value, direction })}
          />
        </View>
      </View>
      <DateTimeField
        label={t("tasks.editor.dueDate")}
        hint={t("tasks.editor.dueHint", { time })}
        value={computeDueDate(event, shownOffset)}
        error={error}
        onChange={(date) => onChange(toOffsetValues(computeOffsetDays(event, date)))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offset: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  dayCount: { flex: 2 },
  // Centres the 44-high control on the 52-high input.
  direction: { flex: 3, marginBottom: 4 },
});
