import type { TFunction } from "i18next";
import type { EntityType } from "../../domain/workspace/entities";

type SectionName = Exclude<EntityType, "reminders"> | "attachments";

/** "Guests: 600", or "Guests: 600 (now 580)" when the file replaces currentCount records. */
export function formatCountLine(
  t: TFunction,
  section: SectionName,
  fileCount: number,
  currentCount?: number,
): string {
  const label = t(`archive.sections.${section}`);
  return currentCount === undefined
    ? t("archive.restore.line", { label, total: fileCount })
    : t("archive.restore.comparedLine", { label, total: fileCount, current: currentCount });
}
