import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { resetRunOfShow } from "../../redux/slices/cuesSlice";
import { changeEventStatus } from "../../redux/slices/eventsSlice";

type RunOfShowCommands = Record<"confirmReset" | "confirmCompletion", () => Promise<void>>;

/** The commands that act on the whole run-of-show. Each one is confirmed, and offers Undo. */
export function useRunOfShowCommands(eventId: string, toastOffset?: number): RunOfShowCommands {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("liveConsole.reset.title"),
      message: t("liveConsole.reset.message"),
      confirmLabel: t("liveConsole.reset.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commit(resetRunOfShow({ eventId, now: clock.getNow() }), {
      undoMessage: t("liveConsole.reset.toast"),
      toastOffset,
    });
  }

  async function confirmCompletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("liveConsole.complete.title"),
      message: t("liveConsole.complete.message"),
      confirmLabel: t("liveConsole.complete.action"),
    });
    if (!isConfirmed) return;
    await commit(changeEventStatus({ eventId, status: "completed", now: clock.getNow() }), {
      undoMessage: t("liveConsole.complete.toast"),
      toastOffset,
    });
  }

  return { confirmReset, confirmCompletion };
}
