import { groupBudgetLines, type BudgetGroup } from "../../../domain/budget/budgetCategories";
import type { BudgetLine } from "../../../domain/budget/budgetLine";
import { computeBudgetTotals } from "../../../domain/budget/budgetTotals";
import { LIGHT_PALETTE } from "../../../theme/palette";
import { getVarianceTone } from "../../budget/varianceTone";
import {
  renderDetail,
  renderRow,
  renderSection,
  renderStats,
  renderTable,
  type Column,
} from "./elements";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";
import { findSupplierName } from "./suppliers";

const NO_AMOUNT = html`<span class="neutral">–</span>`;

function getCategoryColor(groupIndex: number): string {
  return LIGHT_PALETTE.chart[groupIndex] ?? LIGHT_PALETTE.outline;
}

function formatAmount(
  { event, formatters }: Report,
  amountMinor: number,
  isSigned = false,
): string {
  return formatters.formatMoney(amountMinor, event.currency, { isSigned });
}

function listColumns({ t }: Report, firstLabel: string): Column[] {
  const amountLabels = [t("budget.planned"), t("budget.actual"), t("budget.variance")];
  return [
    { label: firstLabel },
    ...amountLabels.map((label) => ({ label, widthPercent: 20, isNumeric: true })),
  ];
}

/** The planned, actual and variance cells of `lines`. A blank actual amount is not zero. */
function renderAmountCells(report: Report, lines: readonly BudgetLine[]): HtmlContent[] {
  const { plannedMinor, actualMinor, varianceMinor } = computeBudgetTotals(lines);
  const planned = formatAmount(report, plannedMinor);
  if (lines.every((line) => line.actualMinor === undefined)) return [planned, NO_AMOUNT, NO_AMOUNT];
  const variance = formatAmount(report, varianceMinor, true);
  return [
    planned,
    formatAmount(report, actualMinor),
    html`<span class="${getVarianceTone(varianceMinor)}">${variance}</span>`,
  ];
}

function renderCategoryCells(
  report: Report,
  group: BudgetGroup,
  groupIndex: number,
): HtmlContent[] {
  const dot = html`<span class="dot" style="background: ${getCategoryColor(groupIndex)}"></span>`;
  return [[dot, isolateText(group.category)], ...renderAmountCells(report, group.lines)];
}

/** The four totals, above each category's share of the forecast. */
function renderSummary(report: Report, groups: readonly BudgetGroup[]): HtmlContent {
  const { t } = report;
  const totals = computeBudgetTotals(report.budgetLines);
  const stats = renderStats([
    { label: t("budget.forecast"), value: formatAmount(report, totals.forecastMinor) },
    { label: t("budget.planned"), value: formatAmount(report, totals.plannedMinor) },
    { label: t("budget.actual"), value: formatAmount(report, totals.actualMinor) },
    {
      label: t("budget.variance"),
      value: formatAmount(report, totals.varianceMinor, true),
      tone: getVarianceTone(totals.varianceMinor),
    },
  ]);
  const segments = groups.map(({ totals: { forecastMinor } }, groupIndex) => {
    const style = `flex: ${forecastMinor}; background: ${getCategoryColor(groupIndex)}`;
    return forecastMinor > 0 && html`<div style="${style}"></div>`;
  });
  return [stats, html`<div class="shares">${segments}</div>`];
}

function renderTotalledTable(
  report: Report,
  columns: readonly Column[],
  rows: Html[],
): HtmlContent {
  const { t, budgetLines } = report;
  const totalCells = [t("print.page.total"), ...renderAmountCells(report, budgetLines)];
  const table = renderTable(columns, [rows, renderRow(columns, totalCells, "total")]);
  return [
    html`<div class="amounts">${table}</div>`,
    budgetLines.some(({ actualMinor }) => actualMinor === undefined) &&
      html`<p class="detail footnote">${t("print.page.varianceNote")}</p>`,
  ];
}

export function renderBudget(report: Report): HtmlContent {
  const groups = groupBudgetLines(report.budgetLines);
  const columns = listColumns(report, report.t("budget.editor.label"));
  const rows = groups.flatMap((group, groupIndex) => [
    renderRow(columns, renderCategoryCells(report, group, groupIndex), "group"),
    ...group.lines.map((line) => {
      const supplierName = isolateText(findSupplierName(report, line.supplierId));
      const description = [isolateText(line.label), renderDetail(supplierName)];
      return renderRow(columns, [description, ...renderAmountCells(report, [line])]);
    }),
  ]);
  return [renderSummary(report, groups), renderTotalledTable(report, columns, rows)];
}

/** The event report's section: category totals, without lines or suppliers. */
export function renderBudgetVariance(report: Report): Html {
  const groups = groupBudgetLines(report.budgetLines);
  const columns = listColumns(report, report.t("budget.editor.category"));
  const rows = groups.map((group, groupIndex) =>
    renderRow(columns, renderCategoryCells(report, group, groupIndex)),
  );
  const section = renderSection(report.t("print.reports.budget.title"), [
    renderSummary(report, groups),
    renderTotalledTable(report, columns, rows),
  ]);
  return html`<div class="unbroken">${section}</div>`;
}
