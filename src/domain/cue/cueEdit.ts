import type { z } from "zod";
import type { Instant } from "../time/zonedTime";
import { cueSchema, type Cue } from "./cue";
import { revertToPending } from "./cueActions";
import { assignCueOrder, insertByPlannedAt } from "./cueOrder";
import { getPlannedEndAt, rescheduleCue } from "./cueTiming";

/** The fields that the cue editor sets. */
export const cueFieldsSchema = cueSchema.pick({
  title: true,
  plannedAt: true,
  durationMin: true,
  isFixed: true,
  owner: true,
  location: true,
  notes: true,
});

export type CueFields = z.output<typeof cueFieldsSchema>;

type CueIdentity = Pick<Cue, "id" | "eventId">;

function createCue(identity: CueIdentity, fields: CueFields, now: Instant): Cue {
  const originalPlannedAt = fields.plannedAt;
  return { ...fields, ...identity, originalPlannedAt, status: "pending", order: 0, updatedAt: now };
}

/** Returns every cue in order. The saved cue changes index only when it is new or its time changed. */
export function applyCueFields(
  sortedCues: readonly Cue[],
  identity: CueIdentity,
  fields: CueFields,
  now: Instant,
): Cue[] {
  const storedCue = sortedCues.find(({ id }) => id === identity.id);
  if (storedCue === undefined) {
    return insertByPlannedAt(sortedCues, createCue(identity, fields, now));
  }
  const editedCue = {
    ...rescheduleCue(storedCue, fields.plannedAt, now),
    ...fields,
    updatedAt: now,
  };
  if (editedCue.plannedAt === storedCue.plannedAt) {
    return sortedCues.map((cue) => (cue === storedCue ? editedCue : cue));
  }
  return insertByPlannedAt(
    sortedCues.filter((cue) => cue !== storedCue),
    editedCue,
  );
}

/** Returns every cue in order, with a pending copy of `source` that starts when `source` ends. */
export function insertCueCopy(
  sortedCues: readonly Cue[],
  source: Cue,
  copyId: string,
  now: Instant,
): Cue[] {
  const copy: Cue = {
    ...revertToPending(rescheduleCue(source, getPlannedEndAt(source), now), now),
    id: copyId,
    isFixed: false,
  };
  return assignCueOrder(sortedCues.flatMap((cue) => (cue === source ? [cue, copy] : [cue])));
}
