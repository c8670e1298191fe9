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
