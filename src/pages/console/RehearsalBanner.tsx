import RotateLeft from "iconsax-react-nativejs/dist/cjs/RotateLeft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import type { Cue } from "../../domain/cue/cue";
import { hasRehearsedCues } from "../../domain/cue/cueActions";
import type { AgencyEvent } from "../../domain/event/event";
import { useNow } from "../../hooks/useNow";
import { useRunOfShowCommands } from "./useRunOfShowCommands";

type Props = { event: AgencyEvent; cues: readonly Cue[]; toastOffset?: number };

/** Offers the reset that a rehearsal still needs. Renders nothing otherwise. */
export function RehearsalBanner({ event, cues, toastOffset }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirmReset } = useRunOfShowCommands(event.id, toastOffset);
  const now = useNow();
  if (!hasRehearsedCues(event, cues, now)) return null;
  return (
    <Banner
      icon={RotateLeft}
      message={t("liveConsole.rehearsed")}
      actions={[{ label: t("liveConsole.reset.action"), onPress: confirmReset }]}
    />
  );
}
