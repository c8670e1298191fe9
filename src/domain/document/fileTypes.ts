import { MAX_NAME_LENGTH } from "../limits";
import { normalizeSearchText } from "../text/search";
import type { DocumentCategory } from "./document";

const EXTENSION = /\.([a-z0-9]{1,10})$/i;
const THUMBNAIL_MIME_TYPE = /^image\/(jpeg|png|webp|gif|heic|heif|avif)$/;

// Matched against normalized search text, in the four languages.
const CATEGORY_PATTERNS: [DocumentCategory, RegExp][] = [
  ["invoice", /invoice|facture|فاتوره|发票/],
  ["quote", /quote|quotation|devis|عرض سعر|报价/],
  ["contract", /contract|agreement|contrat|عقد|合同/],
  ["plan", /(^|[^a-z])(floor)?plans?([^a-z]|$)|layout|مخطط|平面图/],
];

/** Lower case, with no dot. Empty when the name has no extension. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

export function createAttachmentName(id: string, extension: string): string {
  return extension === "" ? id : `${id}.${extension}`;
}

export function hasThumbnail(mimeType: string): boolean {
  return THUMBNAIL_MIME_TYPE.test(mimeType);
}

/** "Catering_quote.pdf" gives "Catering quote". */
export function proposeTitle(fileName: string): string {
  return fileName.replace(EXTENSION, "").replace(/_+/g, " ").trim().slice(0, MAX_NAME_LENGTH);
}

export function proposeCategory(fileName: string, mimeType: string): DocumentCategory {
  const searchText = normalizeSearchText(fileName.replace(/[-_]/g, " "));
  const [category] = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(searchText)) ?? [];
  return category ?? (hasThumbnail(mimeType) ? "photo" : "other");
}
