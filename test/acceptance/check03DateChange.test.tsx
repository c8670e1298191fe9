import { buildEvent, buildReminder, buildTask } from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { pressControl, setDateTime } from "../userActions";

test("check 3: moving an event by 2 days moves its task and reschedules the task's reminder", async () => {
  const event = buildEvent({ startAt: "2027-11-03T18:00:00.000Z" });
  const task = buildTask({ offsetDays: -7 }, event);
  const reminder = buildReminder({ taskId: task.id, fireAt: "2027-10-27T06:00:00.000Z" });
  const { services, readStoredData } = await renderApp({
    workspace: { events: [event], tasks: [task], reminders: [reminder] },
    route: ["EventDetail", { eventId: event.id }],
  });
  expect(task.dueAt).toBe("2027-10-27T07:00:00.000Z");
  expect(services.notifier.listPending()).toMatchObject([{ fireAt: reminder.fireAt }]);

  await pressControl("Edit event");
  await setDateTime("Starts", "2027-11-05");
  await pressControl("Save event");
  await pressControl("Save changes");

  expect((await readStoredData()).tasks[0].dueAt).toBe("2027-10-29T07:00:00.000Z");
  expect(services.notifier.listPending()).toMatchObject([{ fireAt: "2027-10-29T06:00:00.000Z" }]);
});
