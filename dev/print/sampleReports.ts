import range from "lodash/range";
import type { Cue } from "../../src/domain/cue/cue";
import { addMinutes } from "../../src/domain/time/zonedTime";
import type { ReportKind } from "../../src/pages/print/reports/report";
import { selectReportRecords, type ReportRecords } from "../../src/redux/selectors/printSelectors";
import { createWorkspace, findRecord } from "../../src/redux/workspace/workspace";
import { buildAgencyWorkspace } from "../samples/agency/buildAgencyWorkspace";
import { buildSettings } from "../samples/builders";
import { createSequentialId } from "../samples/createSequentialId";
import { AGENCY_IDS } from "../samples/sampleIds";

export const SAMPLE_NOW = "2027-10-04T18:27:00.000Z";

/** "short" fills one page, and "long" about ten. */
export const SAMPLE_LENGTHS = ["short", "long"] as const;

type SampleLength = (typeof SAMPLE_LENGTHS)[number];

const CUE_CYCLE_MIN = 330;

// Each script, markup characters and line breaks.
const SAMPLE_NOTES = [
  "House lights to 30% <on Karim’s go>.\nTwo handheld microphones & one spare.",
  "يدخل ضيف الشرف من البوابة 2 (VIP)، ثم يبدأ العرض.",
  "主持人提前 5 分钟到后台候场。",
];

function selectLiveEventRecords(): ReportRecords {
  const workspace = createWorkspace({
    ...buildAgencyWorkspace(SAMPLE_NOW),
    settings: buildSettings(),
  });
  const event = findRecord(workspace, "events", AGENCY_IDS.liveEvent);
  if (event === undefined) throw new Error(`the sample must hold event ${AGENCY_IDS.liveEvent}`);
  return selectReportRecords(workspace, event);
}

function repeatRecords<Item>(records: readonly Item[], copyCount: number): Item[] {
  return range(copyCount).flatMap(() =>
    records.map((record) => ({ ...record, id: createSequentialId() })),
  );
}

function repeatCues(cues: readonly Cue[], copyCount: number): Cue[] {
  return repeatRecords(cues, copyCount).map((cue, index) => {
    const offsetMin = Math.floor(index / cues.length) * CUE_CYCLE_MIN;
    return {
      ...cue,
      plannedAt: addMinutes(cue.plannedAt, offsetMin),
      originalPlannedAt: addMinutes(cue.originalPlannedAt, offsetMin),
      startedAt: cue.startedAt && addMinutes(cue.startedAt, offsetMin),
      endedAt: cue.endedAt && addMinutes(cue.endedAt, offsetMin),
      status: cue.status === "pending" && index % 13 === 0 ? "skipped" : cue.status,
      notes: SAMPLE_NOTES[index % 7],
    };
  });
}

export function buildSampleRecords(kind: ReportKind, length: SampleLength): ReportRecords {
  const records = selectLiveEventRecords();
  const { cues, guests, budgetLines, incidents } = records;
  const overrides: Record<ReportKind, Record<SampleLength, Partial<ReportRecords>>> = {
    runOfShow: { short: {}, long: { cues: repeatCues(cues, 21) } },
    guestList: {
      short: { guests: guests.slice(405, 419) },
      long: { guests: guests.slice(-300) },
    },
    budget: { short: {}, long: { budgetLines: repeatRecords(budgetLines, 32) } },
    eventReport: {
      short: { cues: cues.slice(0, 4), incidents: incidents.slice(0, 1), budgetLines: [] },
      long: { cues: repeatCues(cues, 12), incidents: repeatRecords(incidents, 12) },
    },
  };
  return { ...records, ...overrides[kind][length] };
}
