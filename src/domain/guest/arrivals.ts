import max from "lodash/max";
import min from "lodash/min";
import range from "lodash/range";
import { MS_PER_MINUTE, type Instant } from "../time/zonedTime";
import type { Guest } from "./guest";

// Every zone's offset is a multiple of 15 minutes, so a slot starts on a local quarter hour.
const SLOT_MS = 15 * MS_PER_MINUTE;
const MAX_BUCKET_COUNT = 12;
const RECENT_SLOT_COUNT = 48;
const MIN_RECENT_BUCKET_COUNT = 8;

/** Arrival counts by slot number: the number of quarter hours since the epoch. */
export type ArrivalsBySlot = ReadonlyMap<number, number>;

export type ArrivalBucket = { startAt: Instant; endAt: Instant; count: number };

export function countArrivalsBySlot(guests: readonly Guest[]): ArrivalsBySlot {
  const counts = new Map<number, number>();
  for (const { checkedInAt } of guests) {
    if (checkedInAt === undefined) continue;
    const slot = Math.floor(Date.parse(checkedInAt) / SLOT_MS);
    counts.set(slot, (counts.get(slot) ?? 0) + 1);
  }
  return counts;
}

export function sumArrivalsBySlot(parts: readonly ArrivalsBySlot[]): ArrivalsBySlot {
  const counts = new Map<number, number>();
  for (const part of parts) {
    part.forEach((count, slot) => counts.set(slot, (counts.get(slot) ?? 0) + count));
  }
  return counts;
}

function groupSlots(arrivals: ArrivalsBySlot, minBucketCount: number): ArrivalBucket[] {
  const slots = Array.from(arrivals.keys());
  const [firstSlot, lastSlot] = [min(slots), max(slots)];
  if (firstSlot === undefined || lastSlot === undefined) return [];

  const slotCount = Math.max(lastSlot - firstSlot + 1, minBucketCount);
  const slotsPerBucket = Math.ceil(slotCount / MAX_BUCKET_COUNT);
  const buckets = range(firstSlot, firstSlot + slotCount, slotsPerBucket).map((slot) => ({
    startAt: new Date(slot * SLOT_MS).toISOString(),
    endAt: new Date((slot + slotsPerBucket) * SLOT_MS).toISOString(),
    count: 0,
  }));
  arrivals.forEach((count, slot) => {
    const bucket = buckets[Math.floor((slot - firstSlot) / slotsPerBucket)];
    if (bucket !== undefined) bucket.count += count;
  });
  return buckets;
}

/** At most 12 equal, consecutive buckets, from the first arrival to the last. */
export function computeArrivalBuckets(guests: readonly Guest[]): ArrivalBucket[] {
  return groupSlots(countArrivalsBySlot(guests), 1);
}

/** Covers the 12 hours before the latest arrival, so a rehearsal does not flatten the chart. */
export function computeRecentArrivalBuckets(arrivals: ArrivalsBySlot): ArrivalBucket[] {
  const lastSlot = max(Array.from(arrivals.keys())) ?? 0;
  const recentArrivals = Array.from(arrivals).filter(
    ([slot]) => lastSlot - slot < RECENT_SLOT_COUNT,
  );
  return groupSlots(new Map(recentArrivals), MIN_RECENT_BUCKET_COUNT);
}
