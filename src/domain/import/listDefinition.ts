import type { ReportProgress } from "../progress";
import type { Language } from "../settings/language";
import type { AgencyEvent } from "../event/event";
import type { Cell, TableRow } from "./table/table";

export type ImportKind = "guests" | "cues" | "budget";

/** The column index of each mapped field. */
export type ColumnMapping<Field extends string = string> = Partial<Record<Field, number>>;

export type SkipReason =
  | "declined"
  | "cancelled"
  | "refunded"
  | "waitlisted"
  | "total"
  | "heading"
  | "repeatedHeader"
  | "extraCells"
  | "missingName"
  | "missingTitle"
  | "missingLabel"
  | "missingTime"
  | "invalidDate"
  | "invalidTime"
  | "invalidDuration"
  | "invalidAmount"
  | "endBeforeStart";

/** The row is imported, without the value or with part of it. */
export type WarningReason =
  | "invalidEmail"
  | "invalidArrival"
  | "roundedTicketCode"
  | "textTruncated"
  | "garbledText"
  | "uncertainStart"
  | "durationMismatch";

/** `text` is the value at fault, or else what identifies the row. */
export type RowIssue<Reason> = { rowNumber: number; reason: Reason; text: string };

/** The two readings of each kind of ambiguous value. */
export const QUESTION_OPTIONS = {
  dateOrder: ["dayFirst", "monthFirst"],
  clockFormat: ["hours24", "hours12"],
  durationFormat: ["hoursMinutes", "minutesSeconds"],
  decimalSeparator: ["point", "comma"],
} as const;

export type QuestionId = keyof typeof QUESTION_OPTIONS;
export type Answers = { [Id in QuestionId]?: (typeof QUESTION_OPTIONS)[Id][number] };

/** A question with no `answer` blocks the import. */
export type Question = {
  id: QuestionId;
  rowNumber: number;
  text: string;
  answer: Answers[QuestionId];
};

export type ImportContext = {
  event: Pick<AgencyEvent, "startAt" | "endAt" | "timeZone" | "currency">;
  language: Language;
  /** The category of budget lines that have none. */
  defaultCategory: string;
};

export type ListInput<Field extends string> = ImportContext & {
  headers: readonly Cell[];
  rows: readonly TableRow[];
  mapping: ColumnMapping<Field>;
  answers: Answers;
  /** Rows that the user includes although their skip reason would exclude them. */
  includedRowNumbers: ReadonlySet<number>;
  reportProgress: ReportProgress;
};

export type ImportEntry<Values> = { rowNumber: number; values: Values };

export type ListResult<Values> = {
  entries: ImportEntry<Values>[];
  skippedRows: RowIssue<SkipReason>[];
  /** Rows that the user may include. Each is in `skippedRows` until it is included. */
  optionalRows: RowIssue<SkipReason>[];
  warnings: RowIssue<WarningReason>[];
  questions: Question[];
};

/** What one kind of list adds to the table reader: its columns and its row rules. */
export type ListDefinition<Field extends string = string, Values = unknown> = {
  fields: readonly Field[];
  /** A mapping is complete when it has at least one field of each group. */
  requiredFieldGroups: readonly (readonly Field[])[];
  mapHeaders(headers: readonly Cell[], sampleRows: readonly TableRow[]): ColumnMapping<Field>;
  /** Guesses the mapping of a table that has no header. */
  mapContent(sampleRows: readonly TableRow[]): ColumnMapping<Field>;
  readRows(input: ListInput<Field>): Promise<ListResult<Values>>;
};
