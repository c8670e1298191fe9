import type { ColumnMapping } from "../listDefinition";
import { createHeaderMatcher, toKeyword } from "../matchHeaders";
import type { Cell, TableRow } from "../table/table";
import { filterColumns, listSampleColumns, toMapping, type SampleColumn } from "../tableLayout";
import { parseClockRange } from "../values/parseClockTime";
import { parseDate } from "../values/parseDate";
import { parseDuration } from "../values/parseDuration";

export const CUE_FIELDS = [
  "title",
  "date",
  "start",
  "end",
  "duration",
  "owner",
  "location",
  "notes",
] as const;

export type CueField = (typeof CUE_FIELDS)[number];

const matchCueHeaders = createHeaderMatcher<CueField>({
  title:
    "title|cue title|cue name|session title|session name|session|segment|activity|agenda item|programme|program|what|topic|subject|titre|intitulé|séquence|activité|déroulé|quoi|objet|الفقرة|العنوان|النشاط|البرنامج|الجلسة|环节|标题|内容|活动内容|项目|议程|流程|节目|事项|event|item|cue|name|nom|libellé|action|description|البند|الوصف|名称",
  date: "date|start date|day|jour|date de début|التاريخ|اليوم|日期",
  start:
    "start|start time|starts|starts at|planned time|planned at|time|times|time slot|begin|from|when|date and time|date time|début|heure de début|heure début|heure|heures|horaire|horaires|créneau|البداية|البدء|وقت البدء|وقت البداية|الوقت|التوقيت|الساعة|من|开始|开始时间|时间|时间段|*start time",
  end: "end|end time|ends|ends at|finish|finish time|to|until|fin|heure de fin|heure fin|النهاية|الانتهاء|وقت الانتهاء|وقت النهاية|إلى|结束|结束时间|*end time",
  duration:
    "duration|length|dur|run time|minutes|mins|min|durée|المدة|الدقائق|时长|用时|分钟|*duration|*durée|*المدة|*时长",
  owner:
    "owner|responsible|lead|who|in charge|speaker|speakers|presenter|host|responsable|qui|intervenant|intervenants|المسؤول|المتحدث|المقدم|负责人|主讲人|主持人",
  location:
    "location|room|stage|place|where|venue|area|lieu|salle|scène|espace|où|المكان|الموقع|القاعة|地点|场地|位置",
  notes:
    "notes|note|comments|comment|remarks|details|description|commentaires|commentaire|remarques|détails|ملاحظات|الملاحظات|备注|说明",
});

function isTextColumn(columns: readonly SampleColumn[], columnIndex: number): boolean {
  const values = columns[columnIndex]?.values ?? [];
  return values.length === 0 || !values.every((cell) => /^[a-z]?[\d. ]+$/i.test(String(cell)));
}

export function mapCueHeaders(
  headers: readonly Cell[],
  rows: readonly TableRow[],
): ColumnMapping<CueField> {
  const keywords = headers.map(toKeyword);
  const mapping = matchCueHeaders(keywords);
  if (mapping.title === undefined || isTextColumn(listSampleColumns(rows), mapping.title)) {
    return mapping;
  }
  // A "Cue" or "Item" column of numbers is not the title when another column can be.
  const otherMapping = matchCueHeaders(
    keywords.map((keyword, columnIndex) => (columnIndex === mapping.title ? "" : keyword)),
  );
  return otherMapping.title === undefined ? mapping : otherMapping;
}

function isDate(cell: Cell): boolean {
  return (["dayFirst", "monthFirst"] as const).some(
    (order) => parseDate(cell, { order, referenceDate: "2000-01-01" }) !== null,
  );
}

function isWrittenTime(cell: Cell): boolean {
  return !/^\d+$/.test(String(cell)) && parseClockRange(cell) !== null;
}

/** A second column of times is the end when it starts after the first, and else a duration. */
function isEndColumn(start: SampleColumn | undefined, column: SampleColumn): boolean {
  const [startMinutes = 0, minutes = 0] = [start, column].map(
    (timeColumn) => parseClockRange(timeColumn?.values[0] ?? "")?.start.minutes,
  );
  return minutes > startMinutes;
}

export function mapCueContent(rows: readonly TableRow[]): ColumnMapping<CueField> {
  const columns = listSampleColumns(rows);
  const [date] = filterColumns(columns, isDate);
  const [firstTime, secondTime] = filterColumns(columns, isWrittenTime);
  const isDateWithTime = date !== undefined && firstTime === undefined;
  const start = isDateWithTime ? date : firstTime;
  const end = secondTime && isEndColumn(start, secondTime) ? secondTime : undefined;
  const otherColumns = columns.filter((column) => ![date, start, end].includes(column));
  const numericColumns = filterColumns(
    otherColumns,
    (cell) => parseDuration(cell, { format: "hoursMinutes" }) !== null,
  );
  const [title, owner, location] = otherColumns.filter(
    (column) => column.values.length > 0 && !numericColumns.includes(column),
  );
  // A leading column of numbers counts the rows.
  const duration = numericColumns.find(({ columnIndex }) => columnIndex > 0);
  const dateColumn = isDateWithTime ? undefined : date;
  return toMapping({ title, date: dateColumn, start, end, duration, owner, location });
}
