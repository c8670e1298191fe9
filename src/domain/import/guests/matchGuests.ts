import findLastIndex from "lodash/findLastIndex";
import type { Guest } from "../../guest/guest";
import { stripLeadingZeros } from "../../guest/ticketCode";
import { forEachInBatches, scaleProgress, type ReportProgress } from "../../progress";
import { normalizeSearchText } from "../../text/search";
import { collapseWhitespace, isPlaceholder } from "../rowReader";
import type { GuestValues } from "./guestList";

/** The comparable form of a guest's fields. An absent field is "". */
type Identity = Record<"name" | "email" | "ticketCode" | "group" | "company", string>;

type MatchRule = {
  /** Records match on equal keys. An empty key matches nothing. */
  getKey(identity: Identity): string;
  /** The key must occur once in each whole list. Otherwise equal keys pair up in list order. */
  requiresUniqueKey?: boolean;
  allowsConflicts?: boolean;
};

function joinKey(...parts: string[]): string {
  return parts.includes("") ? "" : parts.join("\n");
}

// The most specific rule comes first, so that namesakes find their own records.
const MATCH_RULES: readonly MatchRule[] = [
  { getKey: (identity) => Object.values(identity).join("\n") },
  { getKey: ({ ticketCode, name }) => joinKey(ticketCode, name), allowsConflicts: true },
  { getKey: ({ ticketCode }) => ticketCode, requiresUniqueKey: true, allowsConflicts: true },
  { getKey: ({ name, email }) => joinKey(name, email), allowsConflicts: true },
  { getKey: ({ name, group, company }) => joinKey(name, group, company) },
  { getKey: ({ name, company }) => joinKey(name, company) },
  { getKey: ({ name, group }) => joinKey(name, group) },
  { getKey: ({ name }) => name, requiresUniqueKey: true },
];

function toMatchText(text: string | undefined): string {
  return text === undefined ? "" : normalizeSearchText(text).replace(/\s/g, "");
}

export function toTicketKey(ticketCode: string | undefined): string {
  if (ticketCode === undefined || isPlaceholder(ticketCode)) return "";
  return stripLeadingZeros(collapseWhitespace(ticketCode));
}

function toIdentity({ name, email, ticketCode, group, company }: GuestValues): Identity {
  return {
    name: toMatchText(name.replace(/^([^,]+),([^,]+)$/, "$2 $1")) || name,
    email: email?.toLowerCase() ?? "",
    ticketCode: toTicketKey(ticketCode),
    group: toMatchText(group),
    company: toMatchText(company),
  };
}

function hasConflict(first: Identity, second: Identity): boolean {
  return (["email", "ticketCode"] as const).some(
    (field) => first[field] !== "" && second[field] !== "" && first[field] !== second[field],
  );
}

type Candidate<Item> = { item: Item; identity: Identity; isMatched: boolean };

async function toCandidates<Item extends GuestValues>(
  items: readonly Item[],
  reportProgress: ReportProgress,
): Promise<Candidate<Item>[]> {
  const candidates: Candidate<Item>[] = [];
  await forEachInBatches(items, reportProgress, (item) => {
    candidates.push({ item, identity: toIdentity(item), isMatched: false });
  });
  return candidates;
}

function groupByKey<Item>(
  candidates: readonly Candidate<Item>[],
  rule: MatchRule,
): Map<string, Candidate<Item>[]> {
  const groups = new Map<string, Candidate<Item>[]>();
  for (const candidate of candidates) {
    const key =
      candidate.isMatched && !rule.requiresUniqueKey ? "" : rule.getKey(candidate.identity);
    if (key === "") continue;
    const group = groups.get(key);
    if (group) group.push(candidate);
    else groups.set(key, [candidate]);
  }
  return groups;
}

function applyRule(
  rule: MatchRule,
  rows: readonly Candidate<GuestValues>[],
  guests: readonly Candidate<Guest>[],
  guestsByRow: Map<GuestValues, Guest>,
): void {
  const guestsByKey = groupByKey(guests, rule);
  for (const [key, keyRows] of groupByKey(rows, rule)) {
    // Reversed, so that taking the earliest guest removes the last element.
    const keyGuests = guestsByKey.get(key)?.reverse() ?? [];
    if (rule.requiresUniqueKey && (keyRows.length > 1 || keyGuests.length > 1)) continue;
    for (const row of keyRows.filter(({ isMatched }) => !isMatched)) {
      const guestIndex = findLastIndex(
        keyGuests,
        ({ isMatched, identity }) =>
          !isMatched && (rule.allowsConflicts === true || !hasConflict(identity, row.identity)),
      );
      const [guest] = guestIndex < 0 ? [] : keyGuests.splice(guestIndex, 1);
      if (guest === undefined) continue;
      row.isMatched = guest.isMatched = true;
      guestsByRow.set(row.item, guest.item);
    }
  }
}

/** Pairs rows with existing guests, one to one. A row that is absent from the result is a new guest. */
export async function matchGuests(
  rows: readonly GuestValues[],
  guests: readonly Guest[],
  reportProgress: ReportProgress,
): Promise<Map<GuestValues, Guest>> {
  const guestsByRow = new Map<GuestValues, Guest>();
  if (guests.length === 0) return guestsByRow;
  const rowCandidates = await toCandidates(rows, scaleProgress(reportProgress, 0, 0.4));
  const guestCandidates = await toCandidates(guests, scaleProgress(reportProgress, 0.4, 0.8));
  for (const [ruleIndex, rule] of MATCH_RULES.entries()) {
    if (guestsByRow.size === Math.min(rows.length, guests.length)) break;
    await reportProgress(0.8 + (0.2 * ruleIndex) / MATCH_RULES.length);
    applyRule(rule, rowCandidates, guestCandidates, guestsByRow);
  }
  return guestsByRow;
}
