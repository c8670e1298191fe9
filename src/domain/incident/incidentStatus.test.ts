import { buildIncident } from "../../../dev/samples/builders";
import { isNewlyPinned, sortIncidents } from "./incidentStatus";

const critical = buildIncident({ severity: "critical" });
const resolved = { ...critical, status: "resolved" };

test.each([
  ["reporting a critical incident", undefined, critical, true],
  ["raising the severity to critical", { ...critical, severity: "high" }, critical, true],
  ["reopening a critical incident", resolved, critical, true],
  ["editing a pinned incident", critical, { ...critical, status: "in_progress" }, false],
  ["reporting a critical incident as resolved", undefined, resolved, false],
  ["reporting a high incident", undefined, { ...critical, severity: "high" }, false],
])("isNewlyPinned after %s", (_, before, after, expectedResult) => {
  expect(isNewlyPinned(before, after)).toBe(expectedResult);
});

test("sorts unresolved incidents first, by severity and then newest first", () => {
  const older = buildIncident({ occurredAt: "2027-10-16T17:00:00.000Z" });
  const newer = buildIncident({ occurredAt: "2027-10-16T18:00:00.000Z" });
  expect(sortIncidents([resolved, older, newer, critical])).toEqual([
    critical,
    newer,
    older,
    resolved,
  ]);
});
