/** The parts that every report is made of. stylesheet.ts defines their classes. */
import type { Tone } from "../../../theme/palette";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";

/** The columns without widthPercent share the remaining width. */
export type Column = { label: string; widthPercent?: number; isNumeric?: boolean };

/** The browser repeats the header on each page. `rows` come from renderRow and renderGroupRow. */
export function renderTable(columns: readonly Column[], rows: HtmlContent): Html {
  const headers = columns.map(({ label, widthPercent, isNumeric }) => {
    const width = widthPercent === undefined ? "auto" : `${widthPercent}%`;
    return html`<th class="${isNumeric && "numeric"}" style="width: ${width}">${label}</th>`;
  });
  return html`<table>
    <thead>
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

/** A heading across the table, which stays on the page of the row that follows it. */
export function renderGroupRow(columns: readonly Column[], label: string): Html {
  return html`<tr class="group">
    <td colspan="${columns.length}">${label}</td>
  </tr>`;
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

/** The user's multi-line text, with its line breaks. */
export function renderNotes(text: string | undefined): HtmlContent {
  return text !== undefined && html`<p class="notes"><bdi>${text}</bdi></p>`;
}

/** Formatters.joinFacts, with each fact isolated. */
export function renderFacts({ formatters }: Report, facts: (string | undefined)[]): Html {
  const elements = facts.map((fact) => isolateText(fact)?.markup);
  return { markup: formatters.joinFacts(...elements) };
}
