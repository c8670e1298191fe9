/** The parts that every report is made of. stylesheet.ts defines their classes. */
import type { Tone } from "../../../theme/palette";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";

/** The columns without widthPercent share the remaining width. */
export type Column = { label: string; widthPercent?: number; isNumeric?: boolean };

/** The browser repeats `title` and the header on each page. `rows` come from renderRow. */
export function renderTable(columns: readonly Column[], rows: HtmlContent, title?: string): Html {
  const widths = columns.map(({ widthPercent }) =>
    widthPercent === undefined ? html`<col />` : html`<col style="width: ${widthPercent}%" />`,
  );
  const headers = columns.map(
    ({ label, isNumeric }) => html`<th class="${isNumeric && "numeric"}">${label}</th>`,
  );
  const titleRow =
    title !== undefined &&
    html`<tr class="group">
      <td colspan="${columns.length}">${title}</td>
    </tr>`;
  return html`<table>
    <colgroup>
      ${widths}
    </colgroup>
    <thead>
      ${titleRow}
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderRow(
  columns: readonly Column[],
  cells: readonly HtmlContent[],
  variant?: "group" | "total" | "skipped",
): Html {
  const cellElements = columns.map(({ isNumeric }, index) =>
    isNumeric ? html`<td class="numeric">${cells[index]}</td>` : html`<td>${cells[index]}</td>`,
  );
  // prettier-ignore
  return html`<tr class="${variant}">${cellElements}</tr>`;
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export type Stat = { label: string; value: string; tone?: Tone };

export function renderStats(stats: readonly Stat[]): Html {
  const items = stats.map(
    ({ label, value, tone }) =>
      html`<div>
        <p class="detail">${label}</p>
        <b class="${tone}">${value}</b>
      </div>`,
  );
  return html`<div class="stats">${items}</div>`;
}

export function renderBadge(label: string, tone: Tone): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

/** A secondary line, or nothing without content. */
export function renderDetail(content: HtmlContent): HtmlContent {
  return content !== undefined && content !== false && html`<p class="detail">${content}</p>`;
}

/** The user's multi-line text. Each line has its own direction. */
export function renderNotes(text: string | undefined): HtmlContent {
  const lines = text?.split(/\r?\n/).map((line) => html`<bdi>${line}</bdi><br />`);
  return lines && html`<p class="notes">${lines}</p>`;
}

/** Formatters.joinFacts, with each fact isolated. */
export function renderFacts({ formatters }: Report, facts: (string | undefined)[]): Html {
  const elements = facts.map((fact) => isolateText(fact)?.markup);
  return { markup: formatters.joinFacts(...elements) };
}
