import { buildEvent } from "../../../dev/samples/builders";
import { countEventDays, getEventDayPhase } from "./eventDay";

test.each([
  ["23:59 on the eve", "2027-10-15T21:59:00.000Z", "before"],
  ["00:00 on the start date", "2027-10-15T22:00:00.000Z", "during"],
  ["02:00, its end", "2027-10-17T00:00:00.000Z", "during"],
  ["02:01", "2027-10-17T00:01:00.000Z", "after"],
])("the phase of a 19:00 to 02:00 event at %s", (_description, now, expectedPhase) => {
  expect(getEventDayPhase(buildEvent(), now)).toBe(expectedPhase);
});

test("the day of an event that ends at 20:00 lasts until midnight", () => {
  const event = buildEvent({ endAt: "2027-10-16T18:00:00.000Z" });
  expect(getEventDayPhase(event, "2027-10-16T21:59:00.000Z")).toBe("during");
});

test.each([
  ["at 02:00 that night", "2027-10-17T00:00:00.000Z", 1],
  ["at 17:00 two days later", "2027-10-18T15:00:00.000Z", 3],
])("counts the days of an event that ends %s", (_description, endAt, expectedCount) => {
  expect(countEventDays(buildEvent({ endAt }))).toBe(expectedCount);
});
