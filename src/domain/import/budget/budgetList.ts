import round from "lodash/round";
import type { BudgetLine } from "../../budget/budgetLine";
import { MAX_AMOUNT_MINOR } from "../../limits";
import { getFractionDigits } from "../../money/currency";
import { getDecimalSeparator } from "../../money/decimalText";
import { isAmbiguousAmount, parseAmount } from "../../money/parseAmount";
import type { Language } from "../../settings/language";
import type {
  ImportEntry,
  ListDefinition,
  ListInput,
  ListResult,
  Question,
} from "../listDefinition";
import { isPlaceholder, listCells, visitRows } from "../rowReader";
import type { Cell } from "../table/table";
import { isTotalLabel } from "../values/totalLabel";
import {
  BUDGET_FIELDS,
  mapBudgetContent,
  mapBudgetHeaders,
  type BudgetField,
} from "./budgetColumns";

/** A blank amount is absent. `supplier` is a company name, which the import links to a contact. */
export type BudgetValues = Pick<BudgetLine, "category" | "label" | "actualMinor"> & {
  plannedMinor?: number;
  supplier?: string;
};

type BudgetInput = ListInput<BudgetField>;

// parseAmount takes the decimal separator from a language.
const LANGUAGE_BY_SEPARATOR = { point: "en", comma: "fr" } as const;

// "12,5" and "1.250,00" show the table's decimal separator.
const DECIMAL_AMOUNT = /\d([.,])\d\d?\D*$/;

// The accounting format writes zero as a dash beside the currency symbol.
const ACCOUNTING_ZERO = /^(?:[$€£¥] *-|- *[$€£¥])$/;

/** The other amounts of the table decide how "1,250" reads. Without any, the language does. */
function resolveAmountLanguage(input: BudgetInput): { language: Language; questions: Question[] } {
  const textCells = listCells(input, ["planned", "actual"]).filter(
    ({ cell }) => typeof cell === "string",
  );
  const example = textCells.find(({ cell }) => isAmbiguousAmount(String(cell)));
  if (example === undefined) return { language: input.language, questions: [] };

  const separators = new Set(
    textCells.flatMap(({ cell }) => DECIMAL_AMOUNT.exec(String(cell))?.[1] ?? []),
  );
  const isDecided = separators.size === 1;
  const [separator] = isDecided ? separators : [getDecimalSeparator(input.language)];
  const answer = input.answers.decimalSeparator ?? (separator === "," ? "comma" : "point");
  const { rowNumber, cell } = example;
  return {
    language: LANGUAGE_BY_SEPARATOR[answer],
    questions: isDecided ? [] : [{ id: "decimalSeparator", rowNumber, text: String(cell), answer }],
  };
}

/** Returns undefined for a blank cell and null for an invalid one. */
function parseAmountCell(
  cell: Cell,
  currency: string,
  language: Language,
): number | undefined | null {
  if (cell === "" || isPlaceholder(cell)) return undefined;
  if (typeof cell === "string") {
    return ACCOUNTING_ZERO.test(cell) ? 0 : parseAmount(cell, currency, language);
  }
  // A formula's result has more decimals than the spreadsheet shows, so a numeric cell is rounded.
  const fractionDigits = getFractionDigits(currency);
  const magnitude = Math.round(round(Math.abs(cell), fractionDigits) * 10 ** fractionDigits);
  if (!(magnitude <= MAX_AMOUNT_MINOR)) return null;
  return cell < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** A row with a category and no label subtotals that category when labelled rows of it follow. */
function findSubtotalRowNumbers({ rows, mapping }: BudgetInput): Set<number> {
  const { label: labelIndex, category: categoryIndex } = mapping;
  if (labelIndex === undefined || categoryIndex === undefined) return new Set();
  const subtotalRows = rows.filter(({ cells }, rowIndex) => {
    const nextCells = rows[rowIndex + 1]?.cells ?? [];
    const isSameCategory = ["", cells[categoryIndex]].includes(nextCells[categoryIndex]);
    return !cells[labelIndex] && isSameCategory && !!nextCells[labelIndex];
  });
  return new Set(subtotalRows.map(({ rowNumber }) => rowNumber));
}

async function readBudgetRows(input: BudgetInput): Promise<ListResult<BudgetValues>> {
  const { language, questions } = resolveAmountLanguage(input);
  const hasCategoryColumn = input.mapping.category !== undefined;
  const subtotalRowNumbers = findSubtotalRowNumbers(input);
  const entries: ImportEntry<BudgetValues>[] = [];
  let category = input.defaultCategory;

  const log = await visitRows(input, (row) => {
    const rowCategory = row.getText("category");
    const label = row.getText("label") || rowCategory;
    const isTotal = isTotalLabel(label) || isTotalLabel(rowCategory);
    if (rowCategory !== "" && !isTotalLabel(rowCategory)) category = row.truncateName(rowCategory);
    if (label === "") return row.skipRow("missingLabel");
    if (isTotal && row.skipUnlessIncluded("total", label)) return;

    const [plannedMinor, actualMinor] = (["planned", "actual"] as const).map((field) =>
      parseAmountCell(row.getCell(field), input.event.currency, language),
    );
    if (plannedMinor === null) return row.skipRow("invalidAmount", row.getCell("planned"));
    if (actualMinor === null) return row.skipRow("invalidAmount", row.getCell("actual"));

    const hasAmount = plannedMinor !== undefined || actualMinor !== undefined;
    const isHeading = !hasAmount && (!hasCategoryColumn || row.getText("label") === "");
    if (isHeading && row.skipUnlessIncluded("heading", label)) {
      category = row.truncateName(label);
      return;
    }
    const isSubtotal = hasAmount && !isTotal && subtotalRowNumbers.has(row.rowNumber);
    if (isSubtotal && row.skipUnlessIncluded("total", label)) return;

    const values = {
      category,
      label: row.truncateName(label),
      plannedMinor,
      actualMinor,
      supplier: isPlaceholder(row.getCell("supplier")) ? undefined : row.readName("supplier"),
    };
    entries.push({ rowNumber: row.rowNumber, values });
  });
  return { ...log, entries, questions };
}

export const budgetList: ListDefinition<BudgetField, BudgetValues> = {
  fields: BUDGET_FIELDS,
  requiredFieldGroups: [["label"], ["planned", "actual"]],
  mapHeaders: mapBudgetHeaders,
  mapContent: mapBudgetContent,
  readRows: readBudgetRows,
};
