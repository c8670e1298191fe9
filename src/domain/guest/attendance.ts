import type { Guest } from "./guest";

export type Attendance = {
  /** Guests on the list, walk-ins excluded. */
  listedCount: number;
  /** Listed guests who have arrived. */
  arrivedCount: number;
  walkInCount: number;
};

export function countAttendance(guests: readonly Guest[]): Attendance {
  const attendance = { listedCount: 0, arrivedCount: 0, walkInCount: 0 };
  for (const guest of guests) {
    const arrivalCount = guest.checkedInAt === undefined ? 0 : 1;
    if (guest.walkIn) {
      attendance.walkInCount += arrivalCount;
    } else {
      attendance.listedCount += 1;
      attendance.arrivedCount += arrivalCount;
    }
  }
  return attendance;
}

export function sumAttendance(parts: readonly Attendance[]): Attendance {
  const attendance = { listedCount: 0, arrivedCount: 0, walkInCount: 0 };
  for (const part of parts) {
    attendance.listedCount += part.listedCount;
    attendance.arrivedCount += part.arrivedCount;
    attendance.walkInCount += part.walkInCount;
  }
  return attendance;
}

/** "arrivedCount / totalCount + walkInCount". totalCount is 0 when the total is unknown. */
export type DoorCounter = { arrivedCount: number; totalCount: number; walkInCount: number };

/** With no list, every arrival is a walk-in, and counts toward expectedGuests. */
export function computeDoorCounter(
  { listedCount, arrivedCount, walkInCount }: Attendance,
  expectedGuests = 0,
): DoorCounter {
  return listedCount > 0
    ? { arrivedCount, totalCount: listedCount, walkInCount }
    : { arrivedCount: walkInCount, totalCount: expectedGuests, walkInCount: 0 };
}
