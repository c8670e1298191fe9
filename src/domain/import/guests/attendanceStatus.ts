import { toKeyword, toKeywords } from "../matchHeaders";

type AbsenceReason = "declined" | "cancelled" | "refunded" | "waitlisted";

function createPattern(partialTerms: string, exactTerms: string): RegExp {
  return new RegExp(
    `${toKeywords(partialTerms).join("|")}|^(?:${toKeywords(exactTerms).join("|")})$`,
  );
}

const ABSENCE_PATTERNS: [AbsenceReason, RegExp][] = [
  ["refunded", createPattern("refunded|remboursé|مسترد|退款|退票", "refund")],
  [
    "cancelled",
    createPattern("cancel|annulé|ملغ|إلغاء|取消", "void|expired|expiré|deleted|transferred"),
  ],
  [
    "waitlisted",
    createPattern("waitlist|waiting list|liste d'attente|قائمة الانتظار|候补", "waiting"),
  ],
  [
    "declined",
    createPattern(
      "decline|not attend|not going|not coming|can't make|can't attend|can't come|cannot|won't|will not|unable|regret|rejected|refus|ne viens pas|ne vient pas|ne serai pas|ne pourrai|ne participe|excusé|اعتذر|معتذر|رفض|مرفوض|لن أحضر|لن يحضر|拒绝|不参加|不出席|无法|缺席",
      "no|non|false|faux|absent|absente|لا|否",
    ),
  ],
];

const LEADING_YES = /^(?:yes|oui|نعم|是)/i;
const LEADING_NO = /^(?:no|non|لا)(?: ?[,،.!]| -)/i;
const PARTIAL_REFUND = /partial|partiel/i;

/** Returns why the guest is not coming, or undefined for any other status, a blank one included. */
export function parseAttendanceStatus(text: string): AbsenceReason | undefined {
  if (LEADING_YES.test(text) || PARTIAL_REFUND.test(text)) return undefined;
  if (LEADING_NO.test(text)) return "declined";
  const keyword = toKeyword(text);
  return ABSENCE_PATTERNS.find(([, pattern]) => pattern.test(keyword))?.[0];
}
