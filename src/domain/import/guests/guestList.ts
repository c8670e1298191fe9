import memoize from "lodash/memoize";
import { optionalEmailSchema } from "../../fieldSchemas";
import type { Guest } from "../../guest/guest";
import { toLocalDate, type Instant } from "../../time/zonedTime";
import type { ImportEntry, ListDefinition, ListInput, ListResult } from "../listDefinition";
import { isPlaceholder, listCells, visitRows, type RowReader } from "../rowReader";
import { resolveDateOrder, type DateOptions } from "../values/parseDate";
import { parseInstant } from "../values/parseInstant";
import { isBareTotalLabel } from "../values/totalLabel";
import { parseAttendanceStatus } from "./attendanceStatus";
import { GUEST_FIELDS, mapGuestContent, mapGuestHeaders, type GuestField } from "./guestColumns";

export type GuestValues = Omit<Guest, "id" | "eventId" | "updatedAt">;

type GuestRow = RowReader<GuestField>;

const CHINESE_TEXT = /^[\u3400-\u9fff]+$/;
const NAME_WITH_EMAIL = /^"?([^<]*?)"? ?<([^<> ]+@[^<> ]+)>[;,]?$/;
const LIST_MARKER = /^(?:\d{1,5}(?:[.)] |、)|[-•*·] )/;
const AFFIRMATIVE = /^(?:true|yes|y|1|x|vrai|oui|نعم|是)$/i;
const NEGATIVE = /^(?:false|no|0|faux|non|لا|否)$/i;

// A spreadsheet saves a long number as "1.23457E+11", and its last digits are lost.
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;

function readFullName(row: GuestRow): string {
  const givenName = row.getText("givenName");
  const familyName = row.getText("familyName");
  if (givenName === "" || familyName === "") return row.getText("name") || givenName || familyName;
  return CHINESE_TEXT.test(familyName + givenName)
    ? familyName + givenName
    : `${givenName} ${familyName}`;
}

function readEmail(row: GuestRow, text: string): string | undefined {
  if (text === "" || isPlaceholder(text)) return undefined;
  const address = NAME_WITH_EMAIL.exec(text)?.[2] ?? text.replace(/^mailto:/i, "");
  const result = optionalEmailSchema.safeParse(address);
  if (!result.success) row.addWarning("invalidEmail", text);
  return result.data;
}

function readTicketCode(row: GuestRow): string | undefined {
  const code = row.readName("ticketCode");
  if (code === undefined || isPlaceholder(code)) return undefined;
  // Exports write ="00417" so that a spreadsheet keeps the leading zeros.
  if (!ROUNDED_NUMBER.test(code)) return code.replace(/^="(\w+)"$/, "$1");
  row.addWarning("roundedTicketCode", code);
  return undefined;
}

function readArrival(row: GuestRow, options: DateOptions, timeZone: string): Instant | undefined {
  const text = row.getText("checkedInAt");
  if (text === "" || NEGATIVE.test(text) || isPlaceholder(text)) return undefined;
  const checkedInAt = parseInstant(text, options, timeZone);
  if (checkedInAt === null) row.addWarning("invalidArrival", text);
  return checkedInAt ?? undefined;
}

async function readGuestRows(input: ListInput<GuestField>): Promise<ListResult<GuestValues>> {
  const { startAt, timeZone } = input.event;
  const referenceDate = toLocalDate(startAt, timeZone);
  const arrivalCells = listCells(input, ["checkedInAt"]);
  const { order, questions } = resolveDateOrder(
    arrivalCells,
    referenceDate,
    input.answers.dateOrder,
  );
  const getAbsenceReason = memoize(parseAttendanceStatus);
  const isPlainList = input.headers.length === 0;
  const entries: ImportEntry<GuestValues>[] = [];

  const log = await visitRows(input, (row) => {
    const text = isPlainList ? readFullName(row).replace(LIST_MARKER, "") : readFullName(row);
    const [, displayName, inlineEmail = ""] = NAME_WITH_EMAIL.exec(text) ?? [];
    const name = displayName || text;
    if (name === "") return row.skipRow("missingName");

    const reason = isBareTotalLabel(name) ? "total" : getAbsenceReason(row.getText("status"));
    if (reason !== undefined && row.skipUnlessIncluded(reason, name)) return;

    const values = {
      name: row.truncateName(name),
      group: row.readName("group"),
      company: row.readName("company"),
      email: readEmail(row, row.getText("email") || inlineEmail),
      ticketCode: readTicketCode(row),
      notes: row.readNotes("notes"),
      checkedInAt: readArrival(row, { order, referenceDate }, timeZone),
      walkIn: AFFIRMATIVE.test(row.getText("walkIn")),
    };
    entries.push({ rowNumber: row.rowNumber, values });
  });
  return { ...log, entries, questions };
}

export const guestList: ListDefinition<GuestField, GuestValues> = {
  fields: GUEST_FIELDS,
  requiredFieldGroups: [["name", "givenName", "familyName"]],
  mapHeaders: mapGuestHeaders,
  mapContent: mapGuestContent,
  readRows: readGuestRows,
};
