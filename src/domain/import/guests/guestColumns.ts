import type { ColumnMapping } from "../listDefinition";
import { createHeaderMatcher, toKeyword, toKeywords } from "../matchHeaders";
import type { Cell, TableRow } from "../table/table";
import { filterColumns, listSampleColumns, toMapping, type SampleColumn } from "../tableLayout";
import { parseAttendanceStatus } from "./attendanceStatus";

export const GUEST_FIELDS = [
  "name",
  "givenName",
  "familyName",
  "group",
  "company",
  "email",
  "ticketCode",
  "notes",
  "status",
  "checkedInAt",
  "walkIn",
] as const;

export type GuestField = (typeof GUEST_FIELDS)[number];
type GuestMapping = ColumnMapping<GuestField>;

const matchNameHeaders = createHeaderMatcher({
  givenName:
    "first name|first names|given name|forename|first|name (first)|name: given name|prénom|prénoms|الاسم الأول|الاسم الشخصي|名|*your first name|*votre prénom",
  familyName:
    "last name|family name|surname|last|name (last)|name: family name|nom de famille|اسم العائلة|الاسم الأخير|الاسم العائلي|العائلة|姓|姓氏|*your last name",
  name: "full name|name|names|first and last name|name and surname|display name|nom complet|nom et prénom|prénom et nom|nom prénom|prénom nom|nom|noms|الاسم الكامل|الاسم الثلاثي|الاسم|اسم|الأسماء|姓名|名字|名称|guest|attendee|participant|invitee|delegate|invité|guests|attendees|participants|invités|الضيف|المدعو|المشارك|嘉宾|来宾|参会人|*your name|*your full name|*names of people|*votre nom|*اسمك|*姓名",
});

const matchDetailHeaders = createHeaderMatcher({
  group:
    "group|groups|groupe|المجموعة|分组|组别|table|table number|table no|table #|n° table|n° de table|numéro de table|الطاولة|رقم الطاولة|桌号|桌位|ticket type|ticket name|ticket class|ticket tier|type de billet|tarif|نوع التذكرة|票种|票型|category|categories|catégorie|الفئة|类别|product|item|produit|type",
  company:
    "company|company name|organization|organisation|organization name|employer|société|entreprise|raison sociale|organisme|الشركة|اسم الشركة|الجهة|جهة العمل|المؤسسة|公司|公司名称|单位|工作单位|机构|*your company|*company do you|*your organi|*votre société|*votre entreprise",
  email:
    "email|email address|mail|courriel|mél|adresse email|adresse mail|adresse de messagerie|البريد الإلكتروني|البريد|الإيميل|邮箱|电子邮箱|电子邮件|电子邮件地址|邮件|*your email|*votre email|*adresse email|*البريد الإلكتروني|*邮箱",
  ticketCode:
    "ticket code|barcode #|barcode|barcode number|ticket secret|secret|qr code|qr code url|ticket number|ticket no|ticket #|ticket id|attendee #|attendee no|attendee id|badge number|code billet|code du billet|code-barres|n° de billet|n° billet|numéro de billet|n° de participant|رمز التذكرة|رقم التذكرة|票号|票码|门票编号|签到码|code|الرمز",
  notes:
    "notes|note|comments|comment|remarks|commentaires|commentaire|remarques|remarque|observations|ملاحظات|الملاحظات|备注|说明|*dietary|*allerg|*régime",
  status:
    "attendee status|approval status|rsvp|rsvp status|response|réponse|attending|statut du participant|registration status|ticket status|order status|status|statut|état|présence|الرد|الحالة|حالة الحضور|تأكيد الحضور|回复|状态|报名状态|是否出席|是否参加|*you attend|*you be attending|*you coming|*serezvous|*participerez|*ستحضر",
  checkedInAt: "checked in at|checked in|pointé le|heure de pointage|وقت تسجيل الوصول|签到时间",
  walkIn: "walk in|sans invitation|بدون دعوة|现场登记",
});

/** Matches any of `terms`, with the French article that links it to the rest of a header. */
function createQualifierPattern(terms: string): RegExp {
  return new RegExp(`(?:du|del)?(?:${toKeywords(terms).join("|")})s?`);
}

const PARTICIPANT = createQualifierPattern(
  "attendee|participant|guest|ticket holder|invitee|invité|bénéficiaire|المشارك|الضيف|المدعو|参会人|参会者|嘉宾|来宾",
);
const PAYER = createQualifierPattern(
  "buyer|payer|purchaser|billing|invoice address|payeur|acheteur|المشتري|الدافع|购票人|付款人",
);

/** Keeps the keywords that `qualifier` qualifies, without it: "attendeename" gives "name". */
function selectQualified(keywords: readonly string[], qualifier: RegExp): string[] {
  return keywords.map((keyword) => (qualifier.test(keyword) ? keyword.replace(qualifier, "") : ""));
}

function containsOtherColumn(
  rows: readonly TableRow[],
  index: number,
  otherIndex: number,
): boolean {
  const containingRows = rows.filter(({ cells }) => {
    const [text = "", otherText = ""] = [cells[index], cells[otherIndex]].map(String);
    return otherText !== "" && text.length > otherText.length && text.includes(otherText);
  });
  return containingRows.length * 2 > rows.length;
}

/** Beside "Prénom", "Nom" is the family name. Beside "Surname", "Name" is the given name. */
function resolveNameColumn(mapping: GuestMapping, rows: readonly TableRow[]): GuestMapping {
  const { name, givenName, familyName } = mapping;
  const partIndex = givenName ?? familyName;
  const hasBothParts = givenName !== undefined && familyName !== undefined;
  if (name === undefined || partIndex === undefined || hasBothParts) return mapping;
  if (containsOtherColumn(rows, name, partIndex)) return { name };
  return { givenName: givenName ?? name, familyName: familyName ?? name };
}

/** Prefers the participant's columns, and takes the payer's name only when there is no other. */
export function mapGuestHeaders(headers: readonly Cell[], rows: readonly TableRow[]): GuestMapping {
  const keywords = headers.map(toKeyword);
  const participantKeywords = selectQualified(keywords, PARTICIPANT);
  const plainKeywords = keywords.map((keyword) => (PAYER.test(keyword) ? "" : keyword));
  const nameMapping = [participantKeywords, plainKeywords, selectQualified(keywords, PAYER)]
    .map(matchNameHeaders)
    .find((mapping) => Object.keys(mapping).length > 0);
  return {
    ...matchDetailHeaders(plainKeywords),
    ...matchDetailHeaders(participantKeywords),
    ...resolveNameColumn(nameMapping ?? {}, rows),
  };
}

function hasRepeatedValues({ values }: SampleColumn): boolean {
  return new Set(values).size < values.length * 0.75;
}

export function mapGuestContent(rows: readonly TableRow[]): GuestMapping {
  const columns = listSampleColumns(rows);
  const [email] = filterColumns(columns, (cell) => /^[^\s<]+@\S+$/.test(String(cell)));
  const [first, ...otherColumns] = filterColumns(
    columns.filter((column) => column !== email),
    (cell) => /[^\d\s.,:/+()-]/.test(String(cell)),
  );
  const status = otherColumns.find(({ values }) =>
    values.some((cell) => parseAttendanceStatus(String(cell)) !== undefined),
  );
  const [second, third] = otherColumns.filter((column) => column !== status);
  const isFirstOneWord = first && filterColumns([first], (cell) => !/\s/.test(String(cell)))[0];
  // A whole Chinese name has no space either, and unlike a family name it has several characters.
  const isChineseName = /^[\u4e00-\u9fff]{2,}$/.test(String(first?.values[0]));
  if (!isFirstOneWord || isChineseName || second === undefined || hasRepeatedValues(second)) {
    return toMapping({ name: first ?? email, group: second, email: first && email, status });
  }
  const isFamilyNameFirst = /^[\u4e00-\u9fff]$/.test(String(first.values[0]));
  const [givenName, familyName] = isFamilyNameFirst ? [second, first] : [first, second];
  return toMapping({ givenName, familyName, group: third, email, status });
}
