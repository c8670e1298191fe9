import { act, fireEvent, screen } from "@testing-library/react-native";
import range from "lodash/range";
import { buildEvent, buildGuest, DEFAULT_EVENT_ID as eventId } from "../../../dev/samples/builders";
import { createRenderRecorder } from "../../../test/createRenderRecorder";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { fillField, getControl, getInput, pressControl } from "../../../test/userActions";

const NOW = "2027-10-16T18:27:00.000Z";
const SEARCH_LABEL = "Name or ticket code";
const GUESTS = [
  buildGuest({ name: "Hélène Martin", group: "VIP", ticketCode: "A1" }),
  buildGuest({ name: "Michel Aubry", group: "Press", ticketCode: "B2" }),
  buildGuest({ name: "Nora Quill", ticketCode: "C3" }),
  buildGuest({ name: "Sam Quill", ticketCode: "C3" }),
];

async function renderCheckIn(guests = GUESTS, eventOverrides = {}) {
  const app = await renderApp({
    workspace: { events: [buildEvent(eventOverrides)], guests },
    route: ["CheckIn", { eventId }],
    now: NOW,
  });
  async function readArrivedNames() {
    const data = await app.readStoredData();
    return data.guests.filter((guest) => guest.checkedInAt).map((guest) => guest.name);
  }
  return { ...app, readArrivedNames };
}

/** As a scanner does, submits before React has rendered the text. */
function scanCode(text) {
  fireEvent(getInput(SEARCH_LABEL), "submitEditing", { nativeEvent: { text } });
}

describe("a tap on a guest", () => {
  test("shows the arrival time in the row", async () => {
    await renderCheckIn();
    await pressControl("Hélène Martin");
    expect(getControl("Hélène Martin, VIP, Arrived at 20:27")).toBeOnTheScreen();
  });

  test("plays the success haptic", async () => {
    const { services } = await renderCheckIn();
    await pressControl("Hélène Martin");
    expect(services.haptics.playedPatterns).toEqual(["success"]);
  });

  test("re-renders only its row, the counters and the toast", async () => {
    const recordRenderedTexts = createRenderRecorder();
    await renderCheckIn();
    const renderedTexts = await recordRenderedTexts(() => pressControl("Hélène Martin"));
    const attendanceCard = ["25%", "arrived", "1 / 4", "20:15", "22:15"];
    const filters = ["All 4", "Expected 3", "Arrived 1", "Group"];
    const row = ["Hélène Martin", "VIP", "20:27"];
    const toast = ["Hélène Martin checked in", "Undo · 10"];
    expect(renderedTexts).toEqual([...attendanceCard, ...filters, ...row, ...toast]);
  });

  test("is undone without undoing the previous guest", async () => {
    const { readArrivedNames } = await renderCheckIn();
    await pressControl("Hélène Martin");
    await pressControl("Michel Aubry");
    await pressControl("Undo");
    expect(await readArrivedNames()).toEqual(["Hélène Martin"]);
  });

  test("counts once when it is repeated quickly", async () => {
    await renderCheckIn();
    fireEvent.press(getControl("Hélène Martin"));
    await pressControl("Hélène Martin");
    expect(screen.getByText("1 / 4")).toBeOnTheScreen();
  });

  test("can still be undone after it is repeated", async () => {
    const { readArrivedNames } = await renderCheckIn();
    await pressControl("Hélène Martin");
    await pressControl("Hélène Martin");
    await pressControl("Undo");
    expect(await readArrivedNames()).toEqual([]);
  });

  test("is not shown as an arrival when the write fails", async () => {
    const { services } = await renderCheckIn();
    services.storage.isFull = true;
    await pressControl("Hélène Martin");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    expect(getControl("Hélène Martin, VIP, Not arrived yet")).toBeOnTheScreen();
    expect(services.haptics.playedPatterns).toEqual(["warning"]);
  });
});

describe("the counter", () => {
  test("reads 412 / 600 + 9 walk-ins", async () => {
    await renderCheckIn(
      range(609).map((index) =>
        buildGuest({ walkIn: index < 9, checkedInAt: index < 421 ? NOW : undefined }),
      ),
    );
    expect(screen.getByText("412 / 600")).toBeOnTheScreen();
    expect(screen.getByText("+ 9 walk-ins")).toBeOnTheScreen();
  });

  test("uses the expected guests when there is no list", async () => {
    await renderCheckIn([], { expectedGuests: 80 });
    expect(screen.getByText("0 / 80")).toBeOnTheScreen();
  });
});

describe("the search", () => {
  test("offers a walk-in with the name filled in when it finds nobody", async () => {
    const { readArrivedNames } = await renderCheckIn();
    await fillField(SEARCH_LABEL, "Ivo Novak");
    await pressControl("Add “Ivo Novak” as a walk-in");
    await pressControl("Add and check in");
    expect(await readArrivedNames()).toEqual(["Ivo Novak"]);
  });

  test("reveals a match that the group filter hides", async () => {
    await renderCheckIn();
    await pressControl("Group");
    await pressControl("Press", "radio");
    await fillField(SEARCH_LABEL, "helene");
    await pressControl("Show all guests");
    expect(getControl("Hélène Martin")).toBeOnTheScreen();
  });
});

describe("Enter", () => {
  test("checks in the holders of codes scanned in a row", async () => {
    const { readArrivedNames } = await renderCheckIn();
    scanCode("A1");
    scanCode("b2");
    await flushUpdates();
    expect(await readArrivedNames()).toEqual(["Hélène Martin", "Michel Aubry"]);
  });

  test("reports an unknown code and empties the box", async () => {
    await renderCheckIn();
    await fillField(SEARCH_LABEL, "Z9");
    scanCode("Z9");
    await flushUpdates();
    expect(screen.getByText("No guest has ticket Z9")).toBeOnTheScreen();
    expect(getInput(SEARCH_LABEL)).toHaveDisplayValue("");
  });

  test("lets the user choose among the holders of a shared code", async () => {
    const { readArrivedNames } = await renderCheckIn();
    scanCode("C3");
    await flushUpdates();
    expect(screen.queryByText("Michel Aubry")).toBeNull();
    await pressControl("Sam Quill");
    expect(await readArrivedNames()).toEqual(["Sam Quill"]);
  });

  test("checks nobody in after a name", async () => {
    const { readArrivedNames } = await renderCheckIn();
    scanCode("Michel Aubry");
    await flushUpdates();
    expect(await readArrivedNames()).toEqual([]);
  });
});

describe("a guest's details", () => {
  test("offer Mark as not arrived after the Undo has expired", async () => {
    const { readArrivedNames } = await renderCheckIn();
    await pressControl("Hélène Martin");
    await act(() => jest.advanceTimersByTimeAsync(10_001));
    expect(screen.queryByLabelText("Undo")).toBeNull();
    await pressControl("More actions for Hélène Martin");
    await pressControl("Mark as not arrived");
    expect(await readArrivedNames()).toEqual([]);
  });

  test("lead to an edit that the list then shows", async () => {
    await renderCheckIn();
    await pressControl("More actions for Hélène Martin");
    await pressControl("Edit guest");
    await fillField("Group", "");
    await pressControl("Save guest");
    expect(getControl("Hélène Martin, Not arrived yet")).toBeOnTheScreen();
  });

  test("delete the guest", async () => {
    await renderCheckIn();
    await pressControl("More actions for Hélène Martin");
    await pressControl("Delete guest");
    expect(screen.getByText("0 / 3")).toBeOnTheScreen();
  });
});

test("adding guests one after another keeps the group", async () => {
  const { readStoredData } = await renderCheckIn([]);
  await pressControl("Add guest");
  await pressControl("Add another after saving", "switch");
  await fillField("Group", "Table 4");
  for (const name of ["Ana", "Bob"]) {
    await fillField("Name", name);
    await pressControl("Save guest");
  }
  expect((await readStoredData()).guests).toMatchObject([
    { name: "Ana", group: "Table 4" },
    { name: "Bob", group: "Table 4" },
  ]);
});

test("the menu exports the guest list", async () => {
  const { services } = await renderCheckIn();
  await pressControl("More actions");
  await pressControl("Export as CSV");
  const [[file]] = services.sharing.shareSheets;
  expect(services.fileSystem.readText(file.uri)).toContain("Hélène Martin");
});
