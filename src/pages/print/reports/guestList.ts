import memoize from "lodash/memoize";
import times from "lodash/times";
import { countAttendance } from "../../../domain/guest/attendance";
import type { Guest } from "../../../domain/guest/guest";
import { buildGuestIndex } from "../../../domain/guest/guestIndex";
import type { Instant } from "../../../domain/time/zonedTime";
import { renderBadge, renderRow, renderTable } from "./elements";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";

const BLANK_ROW_COUNT = 8;
const EMPTY_BOX = html`<span class="box"></span>`;

const DETAIL_COLUMNS = [
  { field: "company", widthPercent: 23 },
  { field: "group", widthPercent: 16 },
  { field: "ticketCode", widthPercent: 17 },
] as const;

/** Omits emails and notes, because guests can read the printed list. */
export function renderGuestList(report: Report): HtmlContent {
  const { t, event, guests, formatters } = report;
  const detailColumns = DETAIL_COLUMNS.filter(({ field }) =>
    guests.some((guest) => guest[field] !== undefined),
  );
  const columns = [
    { label: t("guests.status.arrived"), widthPercent: 11 },
    { label: t("guests.editor.name") },
    ...detailColumns.map(({ field, widthPercent }) => ({
      label: t(`guests.editor.${field}`),
      widthPercent,
    })),
  ];
  const walkInBadge = html` ${renderBadge(t("guests.walkIn.label"), "accent")}`;
  // Cached by minute: thousands of arrivals share a few hundred times.
  const renderArrival = memoize(
    (checkedInAt: Instant) =>
      html`<time class="success">✓ ${formatters.formatTime(checkedInAt, event.timeZone)}</time>`,
    (checkedInAt) => checkedInAt.slice(0, 16),
  );

  function renderGuest(guest: Guest): Html {
    return renderRow(columns, [
      guest.checkedInAt === undefined ? EMPTY_BOX : renderArrival(guest.checkedInAt),
      html`<b><bdi>${guest.name}</bdi></b
        >${guest.walkIn && walkInBadge}`,
      ...detailColumns.map(({ field }) => isolateText(guest[field])),
    ]);
  }

  const { arrivedCount, walkInCount } = countAttendance(guests);
  const presentCount = arrivedCount + walkInCount;
  const summary = formatters.joinFacts(
    t("print.guestCount", { count: guests.length }),
    presentCount > 0 && t("guests.counterWithoutTotal", { arrivedCount: presentCount }),
  );
  const rows = buildGuestIndex(guests).map(({ guest }) => renderGuest(guest));
  const blankRows = times(BLANK_ROW_COUNT, () => renderRow(columns, [EMPTY_BOX]));
  return [
    html`<h2>${summary}</h2>`,
    renderTable(columns, rows),
    html`<div class="unbroken">${renderTable(columns, blankRows, t("print.page.walkIns"))}</div>`,
  ];
}
