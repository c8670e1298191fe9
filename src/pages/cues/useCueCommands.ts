import type { UnknownAction } from "@reduxjs/toolkit";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import type { Cue } from "../../domain/cue/cue";
import { getStartConditions } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import type { Instant } from "../../domain/time/zonedTime";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { cues } from "../../i18n/messages/cues";
import {
  deleteCue,
  duplicateCue,
  finishCue,
  moveCue,
  reopenCue,
  skipCue,
  startCue,
} from "../../redux/slices/cuesSlice";

type CueCommand = (cue: Cue) => Promise<void>;
type ToastName = keyof typeof cues.en.toast;

export type CueCommands = Record<
  "startCue" | "finishCue" | "skipCue" | "reopenCue" | "duplicateCue" | "deleteCue",
  CueCommand
> & { moveCue: (cue: Cue, toIndex: number) => Promise<void> };

/** The commands that act on one cue. Each one offers Undo in a toast at `toastOffset`. */
export function useCueCommands(event: AgencyEvent, toastOffset?: number): CueCommands {
  const { t } = useTranslation();
  const { clock, createId, haptics } = useServices();
  const { formatDate } = useFormatters();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  async function commitForCue(
    cue: Cue,
    toastName: ToastName,
    createAction: (payload: { eventId: string; cueId: string; now: Instant }) => UnknownAction,
  ): Promise<void> {
    const action = createAction({ eventId: event.id, cueId: cue.id, now: clock.getNow() });
    const undoMessage = t(`cues.toast.${toastName}`, { title: cue.title });
    if (await commit(action, { undoMessage, toastOffset })) haptics.play("selection");
  }

  async function confirmStart(): Promise<boolean> {
    const { isDraft, isOutsideEventDay } = getStartConditions(event, clock.getNow());
    if (!isDraft && !isOutsideEventDay) return true;
    const date = formatDate(event.startAt, event.timeZone, "long");
    const sentences = [
      isOutsideEventDay && t("liveConsole.start.outsideDayMessage", { date }),
      isDraft && t("liveConsole.start.draftMessage"),
    ];
    return confirmAction({
      title: t(`liveConsole.start.${isDraft ? "draftTitle" : "outsideDayTitle"}`),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t(`liveConsole.start.${isDraft ? "confirmAndStart" : "startAnyway"}`),
    });
  }

  return {
    startCue: async (cue) => {
      if (await confirmStart()) await commitForCue(cue, "started", startCue);
    },
    finishCue: (cue) => commitForCue(cue, "finished", finishCue),
    skipCue: (cue) => commitForCue(cue, "skipped", skipCue),
    reopenCue: (cue) => commitForCue(cue, "reopened", reopenCue),
    deleteCue: (cue) => commitForCue(cue, "deleted", deleteCue),
    duplicateCue: (cue) =>
      commitForCue(cue, "duplicated", (payload) =>
        duplicateCue({ ...payload, copyId: createId() }),
      ),
    moveCue: (cue, toIndex) =>
      commitForCue(cue, "moved", (payload) => moveCue({ ...payload, toIndex })),
  };
}
