import { buildGuest } from "../../../dev/samples/builders";
import {
  computeArrivalBuckets,
  computeRecentArrivalBuckets,
  countArrivalsBySlot,
} from "./arrivals";
import { computeDoorCounter, countAttendance } from "./attendance";

const checkedInAt = "2027-10-16T17:05:00.000Z";

function buildArrivals(...times) {
  return times.map((time) => buildGuest({ checkedInAt: `2027-10-${time}:00.000Z` }));
}

describe("computeDoorCounter", () => {
  const walkIn = buildGuest({ walkIn: true, checkedInAt });

  test("counts walk-ins apart from the list", () => {
    const attendance = countAttendance([buildGuest(), buildGuest({ checkedInAt }), walkIn]);
    expect(computeDoorCounter(attendance, 600)).toEqual({
      arrivedCount: 1,
      totalCount: 2,
      walkInCount: 1,
    });
  });

  test("uses expectedGuests as the total when there is no list", () => {
    expect(computeDoorCounter(countAttendance([walkIn]), 600)).toEqual({
      arrivedCount: 1,
      totalCount: 600,
      walkInCount: 0,
    });
  });
});

describe("computeArrivalBuckets", () => {
  test("returns no bucket before the first arrival", () => {
    expect(computeArrivalBuckets([buildGuest()])).toEqual([]);
  });

  test("counts arrivals by quarter hour, empty quarters included", () => {
    expect(computeArrivalBuckets(buildArrivals("16T17:31", "16T17:01", "16T17:14"))).toEqual([
      { startAt: "2027-10-16T17:00:00.000Z", endAt: "2027-10-16T17:15:00.000Z", count: 2 },
      { startAt: "2027-10-16T17:15:00.000Z", endAt: "2027-10-16T17:30:00.000Z", count: 0 },
      { startAt: "2027-10-16T17:30:00.000Z", endAt: "2027-10-16T17:45:00.000Z", count: 1 },
    ]);
  });

  test("widens the buckets to cover three days with twelve", () => {
    const buckets = computeArrivalBuckets(buildArrivals("16T00:00", "18T23:59"));
    expect(buckets.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });
});

test("computeRecentArrivalBuckets leaves out a rehearsal on an earlier day", () => {
  const arrivals = countArrivalsBySlot(buildArrivals("09T10:00", "16T17:01"));
  expect(computeRecentArrivalBuckets(arrivals)[0].startAt).toBe("2027-10-16T17:00:00.000Z");
});
