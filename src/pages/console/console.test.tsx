import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import Toast from "react-native-toast-message";
import {
  buildContact,
  buildCue,
  buildEvent,
  buildGuest,
  buildIncident,
  DEFAULT_EVENT_ID,
  DEFAULT_START_AT,
} from "../../../dev/samples/builders";
import { createRenderRecorder } from "../../../test/createRenderRecorder";
import {
  buildRunningState,
  buildRunOfShow,
  listPlannedTimes,
  toParisInstant,
} from "../../../test/cueFixtures";
import { flushUpdates, openScreen, renderApp } from "../../../test/renderApp";
import { fillField, getControl, getInput, pressControl } from "../../../test/userActions";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { addMinutes } from "../../domain/time/zonedTime";
import { DARK_PALETTE } from "../../theme/palette";

const ROUTE = ["Console", { eventId: DEFAULT_EVENT_ID }];
const SPEECH = ["Speech", "20:00", 10];
const RUNNING_SPEECH = [...SPEECH, buildRunningState("20:00")];
const DINNER = ["Dinner", "20:10", 30];
const BAND = ["Band", "20:40", 30];
const PHONE_WINDOW = Dimensions.get("window");

async function openConsole({
  rows = [RUNNING_SPEECH, DINNER, BAND],
  time = "20:00",
  ...records
} = {}) {
  const cues = buildRunOfShow(...rows);
  const status = cues.some((cue) => cue.status === "running") ? "live" : "confirmed";
  const app = await renderApp({
    workspace: { events: [buildEvent({ status })], cues, ...records },
    now: toParisInstant(time),
    route: ROUTE,
  });
  return {
    ...app,
    setTime: (nextTime) => act(() => app.services.clock.setNow(toParisInstant(nextTime))),
    readStatuses: async () => (await app.readStoredData()).cues.map((cue) => cue.status),
    readTimes: async () => listPlannedTimes((await app.readStoredData()).cues),
    readEventStatus: async () => (await app.readStoredData()).events[0].status,
  };
}

function getCountdown(text) {
  return within(screen.getByRole("timer")).getByText(text);
}

describe("the countdown", () => {
  test.each([
    ["20:07:59", "02:01", DARK_PALETTE.text],
    ["20:08:00", "02:00", DARK_PALETTE.tones.warning.text],
    ["20:09:00", "01:00", DARK_PALETTE.tones.danger.text],
    ["20:10:30", "+00:30", DARK_PALETTE.tones.danger.text],
  ])("at %s reads %s in %s", async (time, text, color) => {
    const { setTime } = await openConsole();
    setTime(time);
    expect(getCountdown(text)).toHaveStyle({ color });
  });

  test("is all that a one-second tick re-renders", async () => {
    const recordRenderedTexts = createRenderRecorder();
    const { setTime } = await openConsole({ incidents: [buildIncident({ severity: "critical" })] });
    const renderedTexts = await recordRenderedTexts(() => setTime("20:00:01"));
    expect(renderedTexts).toEqual([expect.stringContaining("09:59"), "left · ends 20:10"]);
  });

  test("continues after the app was killed mid-cue", async () => {
    const { restartApp, setTime } = await openConsole({ rows: [SPEECH] });
    await pressControl("Start: Speech");
    setTime("20:04");
    await restartApp();
    await openScreen(...ROUTE);
    expect(getCountdown("06:00")).toBeOnTheScreen();
  });
});

describe("the controls", () => {
  test("a late Start shows the expected time and the minutes behind", async () => {
    await openConsole({ rows: [SPEECH, DINNER], time: "20:21" });
    await pressControl("Start: Speech");
    expect(screen.getByText("21 min behind")).toBeOnTheScreen();
    expect(screen.getByText("Expected 20:31")).toBeOnTheScreen();
  });

  test.each([
    [/^Start: /, ["done", "running", "pending"]],
    ["Done", ["done", "pending", "pending"]],
    ["Skip", ["skipped", "pending", "pending"]],
  ])("a double tap on %s acts on one cue", async (label, expectedStatuses) => {
    const { readStatuses } = await openConsole();
    await pressControl(label);
    act(() => jest.advanceTimersByTime(250));
    await pressControl(label);
    expect(await readStatuses()).toEqual(expectedStatuses);
  });

  test("the screen takes no touch just after the Delay sheet closes", async () => {
    await openConsole();
    await pressControl("Delay");
    await pressControl("+15 min");
    expect(screen.getByTestId("touchShield")).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(350));
    expect(screen.queryByTestId("touchShield")).toBeNull();
  });

  test("a second Skip after a second acts on the next cue", async () => {
    const { readStatuses } = await openConsole();
    await pressControl("Skip");
    act(() => jest.advanceTimersByTime(1_000));
    await pressControl("Skip");
    expect(await readStatuses()).toEqual(["skipped", "skipped", "pending"]);
  });

  test.each(["Start: Dinner", "Done", "Skip"])("%s can be undone", async (label) => {
    const { readStatuses } = await openConsole();
    await pressControl(label);
    await pressControl("Undo");
    expect(await readStatuses()).toEqual(["running", "pending", "pending"]);
  });

  test("the Undo toast is positioned above them", async () => {
    await openConsole();
    const showToast = jest.spyOn(Toast, "show");
    const layout = { x: 0, y: 0, width: 390, height: 150 };
    fireEvent(screen.UNSAFE_getByType(ScreenFooter), "layout", { nativeEvent: { layout } });
    await pressControl("Done");
    expect(showToast.mock.lastCall[0].bottomOffset).toBeGreaterThan(layout.height);
  });

  test("a failed write leaves the cue running", async () => {
    const { services } = await openConsole();
    services.storage.isFull = true;
    await pressControl("Done");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    expect(screen.getByText("Now · cue 1 of 3")).toBeOnTheScreen();
  });

  test("after the last cue they offer to complete the event", async () => {
    const { readEventStatus } = await openConsole({ rows: [RUNNING_SPEECH] });
    await pressControl("Done");
    await pressControl("Complete event");
    await pressControl("Complete event");
    expect(await readEventStatus()).toBe("completed");
  });
});

describe("the Delay sheet", () => {
  test("says how many cues move and where the delay stops", async () => {
    await openConsole({ rows: [RUNNING_SPEECH, DINNER, [...BAND, { isFixed: true }]] });
    await pressControl("Delay");
    expect(screen.getByText("Moves 1 cue")).toBeOnTheScreen();
    expect(screen.getByText("Stops at “Band”, fixed at 20:40")).toBeOnTheScreen();
  });

  test("a delay can be undone", async () => {
    const { readTimes } = await openConsole();
    await pressControl("Delay");
    await pressControl("+5 min");
    await pressControl("Undo");
    expect(await readTimes()).toEqual(["Speech 20:00", "Dinner 20:10", "Band 20:40"]);
  });

  test("brings cues forward by a custom amount", async () => {
    const { readTimes } = await openConsole();
    await pressControl("Delay");
    await pressControl("Custom delay");
    await pressControl("Earlier", "radio");
    await fillField("Minutes", "٧");
    await pressControl("Move cues");
    expect(await readTimes()).toEqual(["Speech 20:00", "Dinner 20:03", "Band 20:33"]);
  });

  test("states the limit of a custom delay", async () => {
    await openConsole();
    await pressControl("Delay");
    await pressControl("Custom delay");
    await fillField("Minutes", "2000");
    await pressControl("Move cues");
    expect(screen.getByText("Enter 1,440 or less.")).toBeOnTheScreen();
  });

  test("offers to fix the first cue after a long gap", async () => {
    const { readTimes } = await openConsole({ rows: [SPEECH, ["Brunch", "2027-10-17T10:00", 60]] });
    await pressControl("Delay");
    await pressControl("Make it fixed");
    await pressControl("+15 min");
    expect(await readTimes()).toEqual(["Speech 20:15", "Brunch 10:00"]);
  });
});

describe("the event's status", () => {
  const REHEARSAL = { rows: [SPEECH, DINNER], time: "2027-10-15T15:00" };

  test("Start on a draft offers Confirm and start", async () => {
    const events = [buildEvent({ status: "draft" })];
    const { readEventStatus } = await openConsole({ rows: [SPEECH], events });
    await pressControl("Start: Speech");
    await pressControl("Confirm and start");
    expect(await readEventStatus()).toBe("live");
  });

  test("declining a Start outside the event day starts nothing", async () => {
    const { readStatuses } = await openConsole(REHEARSAL);
    await pressControl("Start: Speech");
    await pressControl("Cancel");
    expect(await readStatuses()).toEqual(["pending", "pending"]);
  });

  test("Reset ends a rehearsal", async () => {
    const { readEventStatus, readStatuses } = await openConsole(REHEARSAL);
    await pressControl("Start: Speech");
    await pressControl("Start anyway");
    expect(screen.getByText("Rehearsal")).toBeOnTheScreen();
    await pressControl("More actions");
    await pressControl("Reset run-of-show");
    await pressControl("Reset");
    expect(await readStatuses()).toEqual(["pending", "pending"]);
    expect(await readEventStatus()).toBe("confirmed");
  });

  test("a rehearsal with no running cue returns to confirmed when the console closes", async () => {
    const { readEventStatus } = await openConsole(REHEARSAL);
    await pressControl("Start: Speech");
    await pressControl("Start anyway");
    await pressControl("Done");
    expect(await readEventStatus()).toBe("live");
    await pressControl("Back");
    expect(await readEventStatus()).toBe("confirmed");
  });
});

test("shows the earlier cues on request", async () => {
  await openConsole({ rows: [[...SPEECH, { status: "skipped" }], DINNER] });
  await pressControl("Earlier (1)");
  expect(screen.getByLabelText(/^Speech, .*Skipped/)).toBeOnTheScreen();
});

test("mounts only a part of 300 cues", async () => {
  const cues = Array.from({ length: 300 }, (_, order) =>
    buildCue({
      title: "Act",
      order,
      durationMin: 1,
      plannedAt: addMinutes(DEFAULT_START_AT, order),
    }),
  );
  await openConsole({ rows: [], cues });
  expect(screen.getAllByLabelText(/^Act, /).length).toBeLessThan(50);
});

test("opens the incident editor in the dark theme", async () => {
  await openConsole();
  await pressControl("Report an incident");
  expect(screen.getByText("New incident")).toHaveStyle({ color: DARK_PALETTE.text });
});

test("keeps the screen awake until it closes", async () => {
  const { services } = await openConsole();
  expect(services.system.wakeLockCount).toBe(1);
  await pressControl("Back");
  expect(services.system.wakeLockCount).toBe(0);
});

test("calls a supplier in two taps", async () => {
  const supplier = buildContact({
    kind: "supplier",
    company: "Scène & Son",
    phone: "+33612345678",
  });
  const events = [buildEvent({ supplierIds: [supplier.id] })];
  const { services } = await openConsole({ events, contacts: [supplier] });
  await pressControl("Call a supplier");
  await pressControl("Scène & Son");
  expect(services.system.openedUrls).toEqual(["tel:+33612345678"]);
});

test("counts arrivals and unresolved incidents", async () => {
  await openConsole({
    guests: [buildGuest({ checkedInAt: DEFAULT_START_AT }), buildGuest()],
    incidents: [buildIncident(), buildIncident({ status: "resolved" })],
  });
  expect(getControl("Check-in, 1 / 2")).toBeOnTheScreen();
  expect(getControl("Incidents, 1 open")).toBeOnTheScreen();
});

describe("on a tablet", () => {
  async function resizeWindow(width, height) {
    act(() => Dimensions.set({ window: { ...PHONE_WINDOW, width, height } }));
    await flushUpdates();
  }

  afterEach(() => resizeWindow(PHONE_WINDOW.width, PHONE_WINDOW.height));

  test("rotating to a narrow window and back keeps the typed search", async () => {
    await openConsole({ guests: [buildGuest()] });
    await resizeWindow(1133, 744);
    await fillField("Name or ticket code", "sam");
    await resizeWindow(744, 1133);
    await resizeWindow(1133, 744);
    expect(getInput("Name or ticket code")).toHaveDisplayValue("sam");
  });
});
