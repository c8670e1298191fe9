/** Each result is cached by chunk, so a check-in recomputes only the chunk that it changed. */
import {
  computeRecentArrivalBuckets,
  countArrivalsBySlot,
  sumArrivalsBySlot,
  type ArrivalBucket,
} from "../../domain/guest/arrivals";
import { countAttendance, sumAttendance, type Attendance } from "../../domain/guest/attendance";
import type { Guest } from "../../domain/guest/guest";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { Chunk, Partition } from "../workspace/chunks";
import { getPartition, type Workspace } from "../workspace/workspace";

const countChunkAttendance = memoizeByReference(countAttendance);

const countPartitionAttendance = memoizeByReference((partition: Partition<Guest>) =>
  sumAttendance(partition.map(countChunkAttendance)),
);

export function selectAttendance(workspace: Workspace, eventId: string): Attendance {
  return countPartitionAttendance(getPartition(workspace, "guests", eventId));
}

const countChunkArrivals = memoizeByReference(countArrivalsBySlot);

const computePartitionBuckets = memoizeByReference((partition: Partition<Guest>) =>
  computeRecentArrivalBuckets(sumArrivalsBySlot(partition.map(countChunkArrivals))),
);

export function selectRecentArrivals(workspace: Workspace, eventId: string): ArrivalBucket[] {
  return computePartitionBuckets(getPartition(workspace, "guests", eventId));
}

export function selectIsGuestListFull(workspace: Workspace, eventId: string): boolean {
  const partition = getPartition(workspace, "guests", eventId);
  return partition.reduce((count, chunk) => count + chunk.length, 0) >= MAX_GUESTS_PER_EVENT;
}

const hasGroupInChunk = memoizeByReference((chunk: Chunk<Guest>) =>
  chunk.some(({ group }) => group !== undefined),
);

export function selectHasGuestGroups(workspace: Workspace, eventId: string): boolean {
  return getPartition(workspace, "guests", eventId).some(hasGroupInChunk);
}

export function selectHasGuests(workspace: Workspace, eventId: string): boolean {
  return getPartition(workspace, "guests", eventId).length > 0;
}
