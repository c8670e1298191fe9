import { act, screen } from "@testing-library/react-native";
import times from "lodash/times";
import {
  buildBudgetLine,
  buildChecklist,
  buildChecklistItem,
  buildEvent,
  buildPayment,
  buildReminder,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { getControl, pressControl } from "../../../test/userActions";
import { navigationRef } from "../../routes/navigationRef";

const EVENT_DAY = "2027-10-16T08:00:00.000Z";

const agenda = {
  tasks: [buildTask()],
  reminders: [buildReminder({ fireAt: "2027-10-04T13:30:00.000Z" })],
  budgetLines: [buildBudgetLine({ payments: [buildPayment()] })],
};

function renderDashboard(records = {}, now?) {
  return renderApp({ workspace: { events: [buildEvent()], ...records }, now });
}

function buildDueTasks(count) {
  return times(count, (order) => buildTask({ title: `Task ${order}`, order }));
}

test("ticking a task in place moves the next event's progress", async () => {
  await renderDashboard({ tasks: buildDueTasks(2) });
  await pressControl("Task 0", "checkbox");
  expect(screen.getByLabelText("Tasks done: 1 of 2")).toBeOnTheScreen();
});

test("summarizes the next event's checklists", async () => {
  const items = [buildChecklistItem({ checked: true }), buildChecklistItem(), buildChecklistItem()];
  await renderDashboard({ checklists: [buildChecklist({ items })] });
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("lists due tasks, today's reminders and due payments", async () => {
  await renderDashboard(agenda);
  expect(screen.getAllByText(/Send final numbers|Call the florist|Deposit/)).toHaveLength(3);
});

test.each(["archived", "cancelled"])("hides everything of an event that is %s", async (status) => {
  await renderDashboard({ ...agenda, events: [buildEvent({ status })] });
  expect(screen.queryByText(/Autumn Gala|Send final numbers|Call the florist|Deposit/)).toBeNull();
});

test("shows the open tasks of a completed event", async () => {
  await renderDashboard({ ...agenda, events: [buildEvent({ status: "completed" })] });
  expect(getControl("Send final numbers", "checkbox")).toBeOnTheScreen();
});

test("shows five due tasks until the section is expanded", async () => {
  await renderDashboard({ tasks: buildDueTasks(6) });
  expect(screen.getAllByRole("checkbox")).toHaveLength(5);
  await pressControl("Show all 6");
  expect(screen.getAllByRole("checkbox")).toHaveLength(6);
});

test("mounts a bounded number of rows for 2,000 expanded tasks", async () => {
  await renderDashboard({ tasks: buildDueTasks(2_000) });
  await pressControl("Show all 2,000");
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(50);
});

test("adds a task as it comes within 7 days", async () => {
  const { services } = await renderDashboard({ tasks: [buildTask({ offsetDays: -4 })] });
  expect(screen.getByText("Nothing due this week")).toBeOnTheScreen();
  act(() => services.clock.advanceMinutes(1_440));
  await flushUpdates();
  expect(screen.getByText("Tuesday 5 October · 1 task due")).toBeOnTheScreen();
});

test.each(["confirmed", "live"])(
  "opens the console of a %s event in one tap on its day",
  async (status) => {
    await renderDashboard({ events: [buildEvent({ status })] }, EVENT_DAY);
    await pressControl("Open the Day J console");
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "Console", params: { eventId } });
  },
);

test("offers to complete a live event whose day has passed", async () => {
  const events = [buildEvent({ status: "live" })];
  const { readStoredData } = await renderDashboard({ events }, "2027-10-18T08:00:00.000Z");
  await pressControl("Mark as completed");
  expect((await readStoredData()).events[0].status).toBe("completed");
});

test("returns a rehearsed event to confirmed at launch", async () => {
  const { readStoredData } = await renderDashboard({ events: [buildEvent({ status: "live" })] });
  await flushUpdates();
  expect((await readStoredData()).events[0].status).toBe("confirmed");
});
