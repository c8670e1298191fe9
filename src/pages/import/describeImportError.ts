import type { TFunction } from "i18next";
import { ImportError } from "../../domain/import/importError";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "../../domain/limits";

const BYTES_PER_MEGABYTE = 1_000_000;

export function describeImportError(error: unknown, t: TFunction): string {
  if (!(error instanceof ImportError)) return t("imports.errors.unreadable");
  return t(`imports.errors.${error.code}`, {
    megabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
    rowLimit: MAX_IMPORT_ROWS,
    rowNumber: error.rowNumber,
  });
}
