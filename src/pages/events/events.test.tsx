import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  buildContact,
  buildEvent,
  buildGuest,
  buildReminder,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { flushUpdates, openScreen, renderApp } from "../../../test/renderApp";
import {
  chooseOption,
  fillField,
  getControl,
  pressControl,
  setDateTime,
} from "../../../test/userActions";

const client = buildContact();
const gala = buildEvent({ clientId: client.id });
const summit = buildEvent({
  id: createSequentialId(),
  name: "Energy Summit",
  status: "draft",
  startAt: "2027-11-16T07:00:00.000Z",
});
const showroom = buildEvent({
  id: createSequentialId(),
  name: "Spring showroom",
  status: "archived",
  statusBeforeArchive: "completed",
});
const workspace = { contacts: [client], events: [gala, summit, showroom] };

function setWindowWidth(width) {
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));
}

function renderList(records = {}) {
  return renderApp({
    workspace: { ...workspace, ...records },
    route: ["Main", { screen: "Events" }],
  });
}

function renderDetail(records = {}, { tab, ...options } = {}) {
  return renderApp({
    workspace: { ...workspace, ...records },
    route: ["EventDetail", { eventId, tab }],
    ...options,
  });
}

function listShownNames() {
  return workspace.events
    .map(({ name }) => name)
    .filter((name) => screen.queryByLabelText(`More actions for ${name}`) !== null);
}

beforeEach(() => setWindowWidth(390));

describe("the events list", () => {
  test("hides archived events", async () => {
    await renderList();
    expect(listShownNames()).toEqual(["Autumn Gala", "Energy Summit"]);
  });

  test("finds an archived event by search", async () => {
    await renderList();
    await fillField("Search name, venue or client", "show");
    expect(listShownNames()).toEqual(["Spring showroom"]);
  });

  test("filters by status", async () => {
    await renderList();
    await pressControl("Draft 1", "radio");
    expect(listShownNames()).toEqual(["Energy Summit"]);
  });

  test("filters by client", async () => {
    await renderList();
    await chooseOption("Client", "Maison Verlaine");
    expect(listShownNames()).toEqual(["Autumn Gala"]);
  });

  test("clears its filters from the no-result state", async () => {
    await renderList();
    await fillField("Search name, venue or client", "zzz");
    await pressControl("Clear filters");
    expect(listShownNames()).toHaveLength(2);
  });

  test("archives through an accessibility action", async () => {
    await renderList();
    fireEvent(getControl("Autumn Gala"), "accessibilityAction", {
      nativeEvent: { actionName: "Archive" },
    });
    await flushUpdates();
    expect(listShownNames()).toEqual(["Energy Summit"]);
  });

  test("undoes an archive", async () => {
    const { readStoredData } = await renderList();
    await pressControl("More actions for Autumn Gala");
    await pressControl("Archive");
    await pressControl(/^Undo/);
    expect((await readStoredData()).events[0].status).toBe("confirmed");
  });

  test("restores an archived event to its previous status", async () => {
    const { readStoredData } = await renderList();
    await pressControl("Archived 1", "radio");
    await pressControl("More actions for Spring showroom");
    await pressControl("Restore");
    expect((await readStoredData()).events[2].status).toBe("completed");
  });

  test("counts the records that a deletion removes", async () => {
    await renderList({ tasks: [buildTask(), buildTask()], guests: [buildGuest()] });
    await pressControl("More actions for Autumn Gala");
    await pressControl("Delete");
    expect(screen.getByText(/its 3 records will be deleted/)).toBeOnTheScreen();
    expect(screen.getByText("Tasks: 2")).toBeOnTheScreen();
  });

  test("keeps a tablet's selection when the window narrows and widens", async () => {
    setWindowWidth(1_100);
    await renderList();
    await pressControl("Energy Summit");
    setWindowWidth(744);
    setWindowWidth(1_100);
    await flushUpdates();
    expect(screen.getByRole("heading", { name: "Energy Summit" })).toBeOnTheScreen();
    expect(listShownNames()).toHaveLength(2);
  });
});

describe("Event detail", () => {
  test("counts down in its subtitle as days pass", async () => {
    const { services } = await renderDetail();
    expect(screen.getByText("Sat 16 Oct · in 12 days")).toBeOnTheScreen();
    act(() => services.clock.advanceMinutes(11 * 1_440));
    await flushUpdates();
    expect(screen.getByText("Sat 16 Oct · Tomorrow")).toBeOnTheScreen();
  });

  test("shows the event's own time and names its zone on a device elsewhere", async () => {
    await renderDetail({}, { deviceLocale: { timeZone: "Asia/Dubai" } });
    expect(screen.getByText("19:00 – 02:00 · Paris time")).toBeOnTheScreen();
  });

  test("shows the dates of a three-day event as a range", async () => {
    await renderDetail({ events: [buildEvent({ endAt: "2027-10-18T15:00:00.000Z" })] });
    expect(screen.getByText("16 – 18 Oct 2027")).toBeOnTheScreen();
  });

  test("opens on the tab that its route names", async () => {
    await renderDetail({}, { tab: "Tasks" });
    expect(getControl("Tasks", "tab")).toBeSelected();
  });

  test("returns to the requested tab when the same route is opened again", async () => {
    await renderDetail({}, { tab: "Tasks" });
    await pressControl("Overview", "tab");
    await openScreen("EventDetail", { eventId, tab: "Tasks" });
    expect(getControl("Tasks", "tab")).toBeSelected();
  });

  test("confirms a draft from the overview", async () => {
    const { readStoredData } = await renderDetail({ events: [buildEvent({ status: "draft" })] });
    await pressControl("Confirm event");
    expect((await readStoredData()).events[0].status).toBe("confirmed");
  });

  test("duplicates the event to a new date and opens the copy", async () => {
    const { readStoredData } = await renderDetail({ tasks: [buildTask()] });
    await pressControl("More actions");
    await pressControl("Duplicate");
    await fillField("Name", "Winter Gala");
    await setDateTime("Starts", "2027-12-11");
    await pressControl("Create the copy");
    expect((await readStoredData()).tasks[1].dueAt).toBe("2027-12-04T08:00:00.000Z");
    expect(screen.getByRole("heading", { name: "Winter Gala" })).toBeOnTheScreen();
  });

  describe("after Delete", () => {
    async function deleteShownEvent() {
      await pressControl("More actions");
      await pressControl("Delete");
      await pressControl("Delete event");
    }

    test("closes", async () => {
      await renderDetail();
      await deleteShownEvent();
      expect(screen.queryByLabelText("Edit event")).toBeNull();
    });

    test("leaves no notification behind", async () => {
      const { services } = await renderDetail({ reminders: [buildReminder()] });
      expect(services.notifier.listPending()).toHaveLength(1);
      await deleteShownEvent();
      expect(services.notifier.listPending()).toEqual([]);
    });
  });
});
