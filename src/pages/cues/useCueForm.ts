import { useState } from "react";
import type { Cue } from "../../domain/cue/cue";
import { cueFieldsSchema } from "../../domain/cue/cueEdit";
import { computeNewCueStartAt } from "../../domain/cue/cueTiming";
import type { AgencyEvent } from "../../domain/event/event";
import { parseInteger } from "../../domain/text/digits";
import {
  toEditedInstant,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../../domain/time/zonedTime";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { saveCue } from "../../redux/slices/cuesSlice";

const DEFAULT_DURATION_MIN = 15;

type CueValues = Record<"title" | "durationMin" | "owner" | "location" | "notes", string> & {
  plannedAt: LocalDateTime;
  isFixed: boolean;
};

/** `plannedAt` is the instant that the form would save. */
export type CueForm = Form<CueValues> & { plannedAt: Instant };

type Options = { event: AgencyEvent; cues: readonly Cue[]; cue?: Cue; onSaved: () => void };

export function useCueForm({ event, cues, cue, onSaved }: Options): CueForm {
  const { clock, createId } = useServices();
  const { localizeDigits } = useFormatters();
  const commit = useCommit();
  const [cueId] = useState(() => cue?.id ?? createId());
  const [initialPlannedAt] = useState(() => cue?.plannedAt ?? computeNewCueStartAt(event, cues));

  function getPlannedAt(values: CueValues): Instant {
    return toEditedInstant(values.plannedAt, event.timeZone, initialPlannedAt);
  }

  const form = useForm({
    initialValues: {
      title: cue?.title ?? "",
      plannedAt: toLocalDateTime(initialPlannedAt, event.timeZone),
      durationMin: localizeDigits(String(cue?.durationMin ?? DEFAULT_DURATION_MIN)),
      isFixed: cue?.isFixed ?? false,
      owner: cue?.owner ?? "",
      location: cue?.location ?? "",
      notes: cue?.notes ?? "",
    },
    toInput: (values) => ({
      ...values,
      plannedAt: getPlannedAt(values),
      durationMin: parseInteger(values.durationMin),
    }),
    schema: cueFieldsSchema,
    onSubmit: async (fields) =>
      (await commit(saveCue({ eventId: event.id, cueId, fields, now: clock.getNow() }))) !== null,
    onSaved,
  });
  return { ...form, plannedAt: getPlannedAt(form.values) };
}
