import { strToU8, zipSync } from "fflate";
import escape from "lodash/escape";
import mapValues from "lodash/mapValues";
import { getColumnLetters } from "../../src/domain/import/table/table";

/** `serial` is a spreadsheet's date or time: days since 30 December 1899. */
export type WorkbookCell = string | number | { serial: number } | null;

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

// Style 1 has the built-in format 22, "m/d/yy h:mm".
const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

/** Writes an .xlsx file with shared strings, as Excel does. */
export function createWorkbook(rowsBySheet: Record<string, WorkbookCell[][]>): Uint8Array {
  const stringIndexes = new Map<string, number>();

  function writeCell(cell: WorkbookCell, address: string): string {
    if (cell === null) return "";
    if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === "object") return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
    if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
    return `<c r="${address}" t="s"><v>${stringIndexes.get(cell)}</v></c>`;
  }

  function writeRow(cells: WorkbookCell[], rowIndex: number): string {
    const cellElements = cells.map((cell, columnIndex) =>
      writeCell(cell, getColumnLetters(columnIndex) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`;
  }

  const parts: Record<string, string> = { "xl/styles.xml": STYLES };
  let sheetElements = "";
  let relationshipElements = "";
  Object.entries(rowsBySheet).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${path}`] =
      `<worksheet><sheetData>${rows.map(writeRow).join("")}</sheetData></worksheet>`;
    sheetElements += `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationshipElements += `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  });
  const stringElements = Array.from(
    stringIndexes.keys(),
    (text) => `<si><t>${escape(text)}</t></si>`,
  );
  parts["xl/sharedStrings.xml"] = `<sst>${stringElements.join("")}</sst>`;
  parts["xl/workbook.xml"] =
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements}</sheets></workbook>`;
  parts["xl/_rels/workbook.xml.rels"] = `<Relationships>${relationshipElements}</Relationships>`;
  return zipSync(mapValues(parts, (xml) => strToU8(xml)));
}
