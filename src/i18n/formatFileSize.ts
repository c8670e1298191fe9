import type { TFunction } from "i18next";

/** "284 kB" or "1.5 MB", in the decimal units that phones show. */
export function formatFileSize(byteCount: number, t: TFunction): string {
  const kilobytes = Math.ceil(byteCount / 1_000);
  return kilobytes < 1_000
    ? t("documents.kilobytes", { size: kilobytes })
    : t("documents.megabytes", { size: kilobytes / 1_000 });
}
