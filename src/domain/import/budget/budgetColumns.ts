import { isCurrencyCode } from "../../money/currency";
import { readAmount } from "../../money/parseAmount";
import type { ColumnMapping } from "../listDefinition";
import { createHeaderMatcher, toKeyword } from "../matchHeaders";
import type { Cell, TableRow } from "../table/table";
import { assignColumn, filterColumns, listSampleColumns, toMapping } from "../tableLayout";

export const BUDGET_FIELDS = ["label", "category", "planned", "actual", "supplier"] as const;

export type BudgetField = (typeof BUDGET_FIELDS)[number];
type BudgetMapping = ColumnMapping<BudgetField>;

const matchBudgetHeaders = createHeaderMatcher<BudgetField>({
  label:
    "label|line item|item name|description|item|expense|service|name|details|line|libellé|désignation|intitulé|prestation|dépense|détail|nom|البند|البيان|الوصف|الاسم|项目|项目名称|费用项目|名称|明细|内容",
  category:
    "category|budget category|section|group|department|type|catégorie|rubrique|famille|poste|poste de dépense|الفئة|التصنيف|القسم|类别|分类|类目|科目",
  actual:
    "actual|actuals|spent|final|réel|réalisé|dépensé|الفعلي|实际|*actual|*réel|*réalisé|*الفعلي|*实际|*final cost",
  planned:
    "planned|budget|budgeted|estimate|estimated|quote|prévu|prévisionnel|devis|المخطط|الميزانية|المقدر|预算|计划|*planned|*budgeted|*estim|*projected|*prévu|*prévision|*المخطط|*التقديري|*المقدر|*预算|*计划|*预计|*budget amount|*budget ht|*budget ttc",
  supplier:
    "supplier|vendor|provider|supplier name|vendor name|payee|prestataire|fournisseur|المورد|اسم المورد|供应商",
});

// These name the planned amount only when no header says "planned".
const matchAmountHeader = createHeaderMatcher({
  planned:
    "total|total cost|total price|total amount|line total|total ht|total ttc|amount|cost|montant|montant ht|montant ttc|coût|price|prix|prix ht|prix ttc|المبلغ|التكلفة|الإجمالي|السعر|金额|总价|小计|合计|费用",
});

/** "Budget EUR" gives the keyword of "Budget". */
function toBudgetKeyword(header: Cell): string {
  return toKeyword(
    String(header).replace(/ ([A-Z]{3})$/, (suffix, code: string) =>
      isCurrencyCode(code) ? "" : suffix,
    ),
  );
}

export function mapBudgetHeaders(headers: readonly Cell[]): BudgetMapping {
  const keywords = headers.map(toBudgetKeyword);
  const mapping: BudgetMapping = {
    ...matchAmountHeader(keywords),
    ...matchBudgetHeaders(keywords),
  };
  // A table with a single text column, such as "Poste", has labels and no categories.
  return mapping.label === undefined ? assignColumn(mapping, "label", mapping.category) : mapping;
}

function isAmount(cell: Cell): boolean {
  const numberText = String(cell).replace(/^\D{0,4}(?=\d)|\D{0,4}$/g, "");
  return typeof cell === "number" || readAmount(numberText, "EUR", "en") !== "invalid";
}

export function mapBudgetContent(rows: readonly TableRow[]): BudgetMapping {
  const columns = listSampleColumns(rows).filter(({ values }) => values.length > 0);
  const numericColumns = filterColumns(columns, isAmount);
  const textColumns = columns.filter((column) => !numericColumns.includes(column));
  // Numbers before the first text column count the rows.
  const [planned, actual] = numericColumns.filter(
    ({ columnIndex }) => columnIndex > (textColumns[0]?.columnIndex ?? -1),
  );
  const [first, second] = textColumns.filter(
    ({ columnIndex }) => columnIndex < (planned?.columnIndex ?? Infinity),
  );
  const supplier = textColumns.find((column) => column !== first && column !== second);
  return toMapping({
    label: second ?? first,
    category: second && first,
    planned,
    actual,
    supplier,
  });
}
