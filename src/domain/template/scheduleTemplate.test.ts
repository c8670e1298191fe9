import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { isValidOffset } from "../task/task";
import { scheduleTemplate } from "./scheduleTemplate";
import { listTemplateTasks, TEMPLATE_IDS } from "./template";

function listRescheduledOffsets(templateId, todayOffset) {
  return scheduleTemplate(templateId, todayOffset)
    .filter((task) => task.templateOffsetDays < todayOffset)
    .map((task) => task.offsetDays);
}

test("the general template has the standard retroplanning", () => {
  const namesByOffset = [
    [-90, "brief", "budget", "contract"],
    [-75, "venue"],
    [-60, "suppliers", "deposits", "permits", "insurance"],
    [-45, "invitations"],
    [-30, "technicalVisit", "menu", "runOfShow"],
    [-21, "artwork"],
    [-14, "closeRsvps", "staffing", "safetyPlan"],
    [-7, "finalNumbers", "callSheets"],
    [-3, "badges"],
    [-1, "loadIn", "rehearsal"],
    [0, "crewBriefing"],
    [1, "returns", "thanks"],
    [7, "debrief"],
    [14, "invoices"],
    [30, "closeBudget"],
  ];
  expect(listTemplateTasks("general")).toEqual(
    namesByOffset.flatMap(([offsetDays, ...names]) => names.map((name) => ({ name, offsetDays }))),
  );
});

test("with 40 days to go, rescheduled tasks stay ahead of the D-30 tasks", () => {
  const offsets = listRescheduledOffsets("general", -40);
  expect([offsets[0], offsets.at(-1)]).toEqual([-40, -31]);
});

describe.each(TEMPLATE_IDS)("the %s template", (templateId) => {
  test("has 20 to 30 tasks", () => {
    expect(range(20, 31)).toContain(listTemplateTasks(templateId).length);
  });

  test("keeps its offsets with a year to go", () => {
    expect(scheduleTemplate(templateId, -365)).toMatchObject(listTemplateTasks(templateId));
  });

  test("spreads overdue tasks from today to D-8 with 12 days to go", () => {
    expect([...new Set(listRescheduledOffsets(templateId, -12))]).toEqual([-12, -11, -10, -9, -8]);
  });

  test("puts overdue tasks on today when less than 8 days remain", () => {
    expect([...new Set(listRescheduledOffsets(templateId, -5))]).toEqual([-5]);
  });

  test("stays in order and has no overdue task on any day up to D+30", () => {
    for (const todayOffset of range(-370, 31)) {
      const offsets = scheduleTemplate(templateId, todayOffset).map((task) => task.offsetDays);
      expect(offsets).toEqual(sortBy(offsets));
      expect(offsets[0]).toBeGreaterThanOrEqual(todayOffset);
    }
  });

  test("has only valid offsets long after the event", () => {
    const offsets = scheduleTemplate(templateId, 90).map((task) => task.offsetDays);
    expect(offsets.filter((offset) => !isValidOffset(offset))).toEqual([]);
  });
});
