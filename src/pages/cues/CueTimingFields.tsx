import Moon from "iconsax-react-nativejs/dist/cjs/Moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Chip, ChipWrap } from "../../components/Chip";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FormSection } from "../../components/form/FormSection";
import { SwitchField } from "../../components/form/SwitchField";
import { TextField } from "../../components/form/TextField";
import { cueSchema, type Cue } from "../../domain/cue/cue";
import { applyCueTime, followsLongGap, getPlannedEndAt } from "../../domain/cue/cueTiming";
import type { AgencyEvent } from "../../domain/event/event";
import { parseInteger } from "../../domain/text/digits";
import type { LocalDateTime } from "../../domain/time/zonedTime";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { CueForm } from "./useCueForm";

const SUGGESTED_DURATIONS_MIN = [5, 15, 30, 60];

type Props = { form: CueForm; event: AgencyEvent; otherCues: readonly Cue[] };

export function CueTimingFields({ form, event, otherCues }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime, localizeDigits } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const { values, plannedAt, setValues } = form;
  const durationMin = cueSchema.shape.durationMin.safeParse(parseInteger(values.durationMin)).data;
  const endAt = durationMin === undefined ? undefined : getPlannedEndAt({ plannedAt, durationMin });

  function changePlannedAt(picked: LocalDateTime): void {
    const time = picked.slice(11);
    const isTimeChange = !values.plannedAt.endsWith(time);
    setValues({ plannedAt: isTimeChange ? applyCueTime(event, values.plannedAt, time) : picked });
  }

  return (
    <FormSection title={t("cues.editor.timing")}>
      <DateTimeField
        {...form.getFieldProps("plannedAt")}
        onChange={changePlannedAt}
        label={t("cues.editor.plannedAt")}
        hint={getZoneLabel(plannedAt, event.timeZone)}
      />
      <TextField
        {...form.getFieldProps("durationMin")}
        kind="integer"
        label={t("cues.editor.duration")}
        hint={endAt && t("cues.editor.endsAt", { time: formatTime(endAt, event.timeZone) })}
        selectTextOnFocus
      />
      <ChipWrap>
        {SUGGESTED_DURATIONS_MIN.map((minuteCount) => (
          <Chip
            key={minuteCount}
            fill="field"
            label={formatDuration(minuteCount, t)}
            isSelected={minuteCount === durationMin}
            onPress={() => setValues({ durationMin: localizeDigits(String(minuteCount)) })}
          />
        ))}
      </ChipWrap>
      <SwitchField
        {...form.getFieldProps("isFixed")}
        label={t("cues.editor.isFixed")}
        hint={t("cues.editor.isFixedHint")}
      />
      {!values.isFixed && followsLongGap(otherCues, plannedAt) && (
        <Banner
          icon={Moon}
          message={t("cues.editor.longGap")}
          actions={[{ label: t("cues.editor.fix"), onPress: () => setValues({ isFixed: true }) }]}
        />
      )}
    </FormSection>
  );
}
