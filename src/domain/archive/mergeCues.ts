import maxBy from "lodash/maxBy";
import type { Cue } from "../cue/cue";
import { mergeById } from "./mergeRecords";

/**
 * Only the cue that started last may be running. Any other becomes done with no endedAt, because
 * no device recorded its end.
 */
export function stopSupersededCues(cues: readonly Cue[]): Cue[] {
  const lastStartedCue = maxBy(
    cues.filter((cue) => cue.status === "running" || cue.startedAt !== undefined),
    (cue) => `${cue.startedAt ?? ""}/${cue.id}`,
  );
  return cues.map((cue) =>
    cue.status === "running" && cue !== lastStartedCue ? { ...cue, status: "done" } : cue,
  );
}

/** The inverse of stopSupersededCues. */
function resumeSupersededCue(cue: Cue): Cue {
  const isSuperseded =
    cue.status === "done" && cue.startedAt !== undefined && cue.endedAt === undefined;
  return isSuperseded ? { ...cue, status: "running" } : cue;
}

/** Compares cues as their devices wrote them, so that no earlier merge affects the result. */
export function mergeCues(localCues: readonly Cue[], incomingCues: readonly Cue[]): Cue[] {
  return stopSupersededCues(
    mergeById(localCues.map(resumeSupersededCue), incomingCues.map(resumeSupersededCue)),
  );
}
