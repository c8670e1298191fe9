/**
 * read-excel-file consumes a worksheet by slicing off what it has parsed. Hermes copies the rest at
 * each slice, which takes quadratic time. Up to 64 kB is parsed in one step, so a long worksheet is
 * handed over as several short ones of the same name.
 */
import { strFromU8, strToU8 } from "fflate";
import type { ReportProgress } from "../../progress";

/** The files of a workbook, by path. */
export type WorkbookParts = Record<string, Uint8Array>;

/** Adding rowOffset to a row number of `xml` gives its number in the original worksheet. */
type Segment = { xml: string; rowOffset: number };

export const WORKBOOK_PATH = "xl/workbook.xml";
const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const SEGMENT_LENGTH = 48_000;

const SHEET_ELEMENT = /<(?:\w+:)?sheet\s[^>]*?\bname="([^"]*)"[^>]*>(?:<\/(?:\w+:)?sheet>)?/g;
const ROW_REFERENCE = /(<(?:\w+:)?(?:row|c)(?: [^>]*?)? r="[A-Z]*)(\d+)/g;
const WORKSHEET_TYPE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";

// Latin-1 maps each byte to one character, so the UTF-8 inside a part survives unchanged.
function readPart(parts: WorkbookParts, path: string): string {
  return strFromU8(parts[path] ?? new Uint8Array(), true);
}

function toSegment(rowsXml: string): Segment {
  let rowOffset: number | undefined;
  const renumberedXml = rowsXml.replace(ROW_REFERENCE, (_, prefix: string, rowNumber: string) => {
    rowOffset ??= Number(rowNumber) - 1;
    return prefix + (Number(rowNumber) - rowOffset);
  });
  return {
    xml: `<worksheet><sheetData>${renumberedXml}</sheetData></worksheet>`,
    rowOffset: rowOffset ?? 0,
  };
}

async function splitRows(xml: string, reportProgress: ReportProgress): Promise<Segment[]> {
  const [openingTag, prefix = ""] = /<(\w+:)?sheetData>/.exec(xml) ?? [];
  if (openingTag === undefined) return [];
  const rowEndTag = `</${prefix}row>`;
  const endIndex = xml.lastIndexOf(`</${prefix}sheetData>`);
  const segments: Segment[] = [];
  let startIndex = xml.indexOf(openingTag) + openingTag.length;
  while (startIndex < endIndex) {
    await reportProgress(startIndex / endIndex);
    const rowEndIndex = xml.indexOf(rowEndTag, startIndex + SEGMENT_LENGTH);
    const nextIndex = rowEndIndex < 0 ? endIndex : rowEndIndex + rowEndTag.length;
    segments.push(toSegment(xml.slice(startIndex, nextIndex)));
    startIndex = nextIndex;
  }
  return segments;
}

function findSheetPath(sheetElement: string, relationshipsXml: string): string {
  const id = /\s\w+:id="([^"]*)"/.exec(sheetElement)?.[1];
  const relationship = relationshipsXml
    .split("<")
    .find((element) => element.includes(` Id="${id}"`));
  return `xl/${/ Target="(?:\/xl\/)?([^"]*)"/.exec(relationship ?? "")?.[1]}`;
}

/** Returns the new parts, and the row offset of each of their sheets in order. */
export async function splitWorksheets(
  originalParts: WorkbookParts,
  reportProgress: ReportProgress,
): Promise<{ parts: WorkbookParts; rowOffsets: number[] }> {
  const parts = { ...originalParts };
  const rowOffsets: number[] = [];
  let workbookXml = readPart(parts, WORKBOOK_PATH);
  let relationshipsXml = readPart(parts, RELATIONSHIPS_PATH);

  for (const [sheetElement, name] of Array.from(workbookXml.matchAll(SHEET_ELEMENT))) {
    const path = findSheetPath(sheetElement, relationshipsXml);
    const isLong = (parts[path]?.length ?? 0) > SEGMENT_LENGTH;
    const segments = isLong ? await splitRows(readPart(parts, path), reportProgress) : [];
    if (segments.length === 0) {
      rowOffsets.push(0);
      continue;
    }
    let sheetElements = "";
    let relationshipElements = "";
    for (const { xml, rowOffset } of segments) {
      const id = `segment${rowOffsets.push(rowOffset)}`;
      parts[`xl/worksheets/${id}.xml`] = strToU8(xml, true);
      sheetElements += `<sheet name="${name}" r:id="${id}"/>`;
      relationshipElements += `<Relationship Id="${id}" Type="${WORKSHEET_TYPE}" Target="worksheets/${id}.xml"/>`;
    }
    delete parts[path];
    workbookXml = workbookXml.replace(sheetElement, () => sheetElements);
    relationshipsXml = relationshipsXml.replace(
      /(?=<\/(?:\w+:)?Relationships>)/,
      relationshipElements,
    );
  }
  parts[WORKBOOK_PATH] = strToU8(workbookXml, true);
  parts[RELATIONSHIPS_PATH] = strToU8(relationshipsXml, true);
  return { parts, rowOffsets };
}
