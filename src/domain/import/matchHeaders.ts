import { normalizeSearchText } from "../text/search";
import type { ColumnMapping } from "./listDefinition";
import type { Cell } from "./table/table";

/**
 * The headers of each field, separated by "|", the most specific first. A header that starts with
 * "*" matches anywhere in the text, for the questions of a form.
 */
export type HeaderVocabulary<Field extends string> = Record<Field, string>;

// Longer text is a sentence or a paragraph of data.
const MAX_HEADER_LENGTH = 100;

// A remark in brackets is dropped, unless it tells two columns apart, as in "Name (First)".
const BRACKETED_REMARK = /[([](?!first|last|given|family|actual|planned|reel|prevu)[^)\]]*[)\]]/g;

/** Keeps only letters, digits and "#": "E-mail Address (work)" gives "emailaddress". */
export function toKeyword(text: Cell): string {
  return normalizeSearchText(String(text).slice(0, MAX_HEADER_LENGTH))
    .replace(BRACKETED_REMARK, "")
    .replace(/[^a-z0-9#\u0621-\u064a\u4e00-\u9fff]/g, "");
}

export function toKeywords(terms: string): string[] {
  return terms.split("|").map(toKeyword);
}

/** Returns a function that assigns each field one column of `headerKeywords`, and each column once. */
export function createHeaderMatcher<Field extends string>(
  vocabulary: HeaderVocabulary<Field>,
): (headerKeywords: readonly string[]) => ColumnMapping<Field> {
  const terms = (Object.keys(vocabulary) as Field[]).flatMap((field) =>
    vocabulary[field]
      .split("|")
      .map((term) => ({ field, keyword: toKeyword(term), isPartial: term.startsWith("*") })),
  );
  const exactTermsFirst = [
    ...terms.filter(({ isPartial }) => !isPartial),
    ...terms.filter(({ isPartial }) => isPartial),
  ];

  return (headerKeywords) => {
    const unassignedKeywords = [...headerKeywords];
    const mapping: ColumnMapping<Field> = {};
    for (const { field, keyword, isPartial } of exactTermsFirst) {
      if (mapping[field] !== undefined) continue;
      const columnIndex = isPartial
        ? unassignedKeywords.findIndex((header) => header.includes(keyword))
        : unassignedKeywords.indexOf(keyword);
      if (columnIndex < 0) continue;
      mapping[field] = columnIndex;
      unassignedKeywords[columnIndex] = "";
    }
    return mapping;
  };
}
