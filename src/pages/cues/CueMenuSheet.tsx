import ArrowDown from "iconsax-react-nativejs/dist/cjs/ArrowDown";
import ArrowUp from "iconsax-react-nativejs/dist/cjs/ArrowUp";
import Copy from "iconsax-react-nativejs/dist/cjs/Copy";
import Next from "iconsax-react-nativejs/dist/cjs/Next";
import Play from "iconsax-react-nativejs/dist/cjs/Play";
import RotateLeft from "iconsax-react-nativejs/dist/cjs/RotateLeft";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import type { Cue } from "../../domain/cue/cue";
import { canRunCues, isCueUnfinished } from "../../domain/cue/cueActions";
import { findMoveObstacle } from "../../domain/cue/cueMove";
import type { AgencyEvent } from "../../domain/event/event";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useCueCommands } from "./useCueCommands";
import { useSortedCues } from "./useSortedCues";

type Props = { event: AgencyEvent; cue: Cue; toastOffset?: number; onClose: () => void };

export function CueMenuSheet({ event, cue, toastOffset, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const commands = useCueCommands(event, toastOffset);
  const cues = useSortedCues(event.id);
  const index = cues.findIndex(({ id }) => id === cue.id);
  const isRunnable = canRunCues(event);
  const isLive = event.status === "live";

  return (
    <MenuSheet
      title={cue.title}
      subtitle={formatDateTime(cue.plannedAt, event.timeZone)}
      onClose={onClose}
      items={[
        isLive &&
          cue.status === "pending" && {
            label: t("cues.menu.start"),
            icon: Play,
            onPress: () => commands.startCue(cue),
          },
        isLive &&
          isCueUnfinished(cue) && {
            label: t("cues.menu.skip"),
            icon: Next,
            onPress: () => commands.skipCue(cue),
          },
        isRunnable &&
          !isCueUnfinished(cue) && {
            label: t("cues.menu.reopen"),
            icon: RotateLeft,
            onPress: () => commands.reopenCue(cue),
          },
        !findMoveObstacle(cues, index, index - 1) && {
          label: t("common.moveUp"),
          icon: ArrowUp,
          onPress: () => commands.moveCue(cue, index - 1),
        },
        !findMoveObstacle(cues, index, index + 1) && {
          label: t("common.moveDown"),
          icon: ArrowDown,
          onPress: () => commands.moveCue(cue, index + 1),
        },
        { label: t("cues.menu.duplicate"), icon: Copy, onPress: () => commands.duplicateCue(cue) },
        {
          label: t("common.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: () => commands.deleteCue(cue),
        },
      ]}
    />
  );
}
