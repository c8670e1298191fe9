import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import type { Cue } from "../../cue/cue";
import { forEachInBatches, scaleProgress, type ReportProgress } from "../../progress";
import { countMinutesBetween, toLocalDate, type LocalDate } from "../../time/zonedTime";
import type {
  ImportEntry,
  ListDefinition,
  ListInput,
  ListResult,
  Question,
} from "../listDefinition";
import { listCells, visitRows, type RowLog, type RowReader } from "../rowReader";
import { parseDate, resolveDateOrder } from "../values/parseDate";
import { detectDurationUnit, isDurationAmbiguous } from "../values/parseDuration";
import { isBareTotalLabel } from "../values/totalLabel";
import { CUE_FIELDS, mapCueContent, mapCueHeaders, type CueField } from "./cueColumns";
import { createCueTimeline, type CueSlot, type CueTimes } from "./cueTimeline";
import { readCueTimes, type TimeOptions } from "./readCueTimes";

export type CueValues = Pick<
  Cue,
  "title" | "plannedAt" | "durationMin" | "owner" | "location" | "notes"
>;

type CueInput = ListInput<CueField>;
type TimedRow = { row: RowReader<CueField>; times: CueTimes };

// A longer gap before the next cue is a break or a night.
const MAX_IMPLIED_DURATION_MIN = 6 * 60;

function resolveTimeOptions(input: CueInput): { options: TimeOptions; questions: Question[] } {
  const { event, answers, headers, mapping } = input;
  const referenceDate = toLocalDate(event.startAt, event.timeZone);
  const dateCells = listCells(input, ["date", "start"]);
  const { order, questions } = resolveDateOrder(dateCells, referenceDate, answers.dateOrder);

  const duration = listCells(input, ["duration"]).find(({ cell }) => isDurationAmbiguous(cell));
  if (duration) {
    const { rowNumber, cell } = duration;
    const answer = answers.durationFormat;
    questions.push({ id: "durationFormat", rowNumber, text: String(cell), answer });
  }
  const options = {
    date: { order, referenceDate },
    duration: {
      format: answers.durationFormat ?? "hoursMinutes",
      unit: detectDurationUnit(headers[mapping.duration ?? -1] ?? ""),
    },
    timeZone: event.timeZone,
  } as const;
  return { options, questions };
}

async function readTimedRows(
  input: CueInput,
  options: TimeOptions,
): Promise<{ timedRows: TimedRow[]; log: RowLog }> {
  const timedRows: TimedRow[] = [];
  let carriedDate: LocalDate | undefined;
  let isPreviousEndKnown = true;
  const log = await visitRows(input, (row) => {
    const title = row.getText("title");
    if (isBareTotalLabel(title)) return row.skipRow("total");
    const times = readCueTimes(row, options);
    if (times === null) {
      isPreviousEndKnown = false;
      return;
    }
    if (!times.start && !times.end && times.durationMin === undefined) {
      // A heading such as "Saturday 16 October" dates the rows below it.
      const headingDate = times.date ?? parseDate(title, options.date)?.date;
      carriedDate = headingDate ?? carriedDate;
      return row.skipRow("missingTime");
    }
    carriedDate = times.date ?? carriedDate;
    const isStartKnown = times.start !== undefined || isPreviousEndKnown;
    isPreviousEndKnown = title !== "" && (times.end ?? times.durationMin) !== undefined;
    if (title === "") return row.skipRow("missingTitle");
    if (!isStartKnown) row.addWarning("uncertainStart", title);
    timedRows.push({ row, times: { ...times, date: carriedDate } });
  });
  return { timedRows, log };
}

async function scheduleCues(
  timedRows: readonly TimedRow[],
  { event }: CueInput,
  isTwelveHour: boolean,
  reportProgress: ReportProgress,
): Promise<(CueSlot | null)[]> {
  const scheduleCue = createCueTimeline(event, isTwelveHour);
  const slots: (CueSlot | null)[] = [];
  await forEachInBatches(timedRows, reportProgress, ({ times }) => slots.push(scheduleCue(times)));
  return slots;
}

/** Asks about the clock only when the table has no 24-hour time and the two readings differ. */
async function resolveSlots(
  timedRows: readonly TimedRow[],
  input: CueInput,
): Promise<{ slots: (CueSlot | null)[]; question?: Question }> {
  const slots = await scheduleCues(
    timedRows,
    input,
    false,
    scaleProgress(input.reportProgress, 0.5, 0.8),
  );
  const notations = new Set(
    timedRows.flatMap(({ times }) => [times.start?.notation, times.end?.notation]),
  );
  if (notations.has("hours24") || !notations.has("bare")) return { slots };

  const twelveHourSlots = await scheduleCues(
    timedRows,
    input,
    true,
    scaleProgress(input.reportProgress, 0.8, 1),
  );
  const row = timedRows.find((_, index) => !isEqual(slots[index], twelveHourSlots[index]))?.row;
  if (row === undefined) return { slots };
  const answer = input.answers.clockFormat;
  const text = [row.getText("start"), row.getText("end")].filter(Boolean).join(" – ");
  return {
    slots: answer === "hours12" ? twelveHourSlots : slots,
    question: { id: "clockFormat", rowNumber: row.rowNumber, text, answer },
  };
}

/** A cue with only a start lasts until the next one. */
function getImpliedDuration(slot: CueSlot, nextSlot: CueSlot | null | undefined): number {
  const gapMin = nextSlot ? countMinutesBetween(slot.plannedAt, nextSlot.plannedAt) : 0;
  return gapMin > 0 && gapMin <= MAX_IMPLIED_DURATION_MIN ? gapMin : 0;
}

async function readCueRows(input: CueInput): Promise<ListResult<CueValues>> {
  const { options, questions } = resolveTimeOptions(input);
  const reportProgress = scaleProgress(input.reportProgress, 0, 0.5);
  const { timedRows, log } = await readTimedRows({ ...input, reportProgress }, options);
  const { slots, question } = await resolveSlots(timedRows, input);

  const entries = timedRows.flatMap(({ row, times }, index): ImportEntry<CueValues>[] => {
    const slot = slots[index];
    if (!slot) {
      row.skipRow("endBeforeStart");
      return [];
    }
    const durationMin = slot.durationMin ?? getImpliedDuration(slot, slots[index + 1]);
    if (times.durationMin !== undefined && times.durationMin !== durationMin) {
      row.addWarning("durationMismatch", row.getText("title"));
    }
    const values = {
      title: row.truncateName(row.getText("title")),
      plannedAt: slot.plannedAt,
      durationMin,
      owner: row.readName("owner"),
      location: row.readName("location"),
      notes: row.readNotes("notes"),
    };
    return [{ rowNumber: row.rowNumber, values }];
  });
  return {
    ...log,
    skippedRows: sortBy(log.skippedRows, "rowNumber"),
    entries,
    questions: question ? [...questions, question] : questions,
  };
}

export const cueList: ListDefinition<CueField, CueValues> = {
  fields: CUE_FIELDS,
  requiredFieldGroups: [["title"], ["start", "end", "duration"]],
  mapHeaders: mapCueHeaders,
  mapContent: mapCueContent,
  readRows: readCueRows,
};
