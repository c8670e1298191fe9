import type { TFunction } from "i18next";
import { formatDuration } from "../../i18n/formatDuration";
import type { Tone } from "../../theme/palette";

/** "15 min behind" for a positive `offsetMin`, "5 min ahead" for a negative one, or "On time". */
export function getOffsetBadge(offsetMin: number, t: TFunction): { label: string; tone: Tone } {
  const duration = formatDuration(Math.abs(offsetMin), t);
  if (offsetMin > 0) return { label: t("liveConsole.behind", { duration }), tone: "warning" };
  const label = offsetMin < 0 ? t("liveConsole.ahead", { duration }) : t("liveConsole.onTime");
  return { label, tone: "success" };
}
