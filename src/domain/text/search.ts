import { memoizeByReference } from "../memoizeByReference";
import { toLatinDigits } from "./digits";

// Combining accents, Arabic diacritics and tatweel, direction marks, apostrophes and hyphens.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u200b-\u200f'’‘`ʼ\-‐-―]/g;

// Letters that Unicode decomposition leaves alone.
const LETTER_VARIANTS: Record<string, string> = {
  ة: "ه",
  ى: "ي",
  ٱ: "ا",
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_VARIANTS).join("")}]`, "g");

export function normalizeSearchText(text: string): string {
  return toLatinDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(VARIANT_LETTERS, (letter) => LETTER_VARIANTS[letter] ?? letter);
}

export function buildSearchKey(fields: readonly (string | undefined)[]): string {
  return normalizeSearchText(fields.join(" "));
}

/** Splits at hyphens too, so that "jean-luc" finds both "Jean-Luc" and "Jean Luc". */
export function parseSearchTerms(query: string): string[] {
  return query
    .split(/[\s,，،\-‐-―]+/)
    .map(normalizeSearchText)
    .filter((term) => term !== "");
}

export function matchesSearchTerms(searchKey: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchKey.includes(term));
}

/** Returns a filter that computes the search key of each immutable item once. */
export function createSearchFilter<Item extends object>(
  getFields: (item: Item) => readonly (string | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  const getSearchKey = memoizeByReference((item: Item) => buildSearchKey(getFields(item)));
  return (items, query) => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return items;
    return items.filter((item) => matchesSearchTerms(getSearchKey(item), terms));
  };
}
