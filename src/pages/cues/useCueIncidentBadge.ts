import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { Badge } from "../../components/Badge";
import type { Cue } from "../../domain/cue/cue";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectCueIncidentCount } from "../../redux/selectors/cueSelectors";

export type CueBadge = ComponentProps<typeof Badge> & { spokenLabel?: string };

/** Counts the cue's incidents, in the danger tone while one is unresolved. Undefined with none. */
export function useCueIncidentBadge(cue: Cue): CueBadge | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = useWorkspace((workspace) => selectCueIncidentCount(workspace, cue, "total"));
  const hasUnresolved = useWorkspace(
    (workspace) => selectCueIncidentCount(workspace, cue, "unresolved") > 0,
  );
  if (count === 0) return undefined;
  return {
    label: formatNumber(count),
    spokenLabel: t("cues.incidentCount", { count }),
    icon: Danger,
    tone: hasUnresolved ? "danger" : "neutral",
  };
}
