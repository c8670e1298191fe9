import { act, screen } from "@testing-library/react-native";
import { USER_DIRECTORY_URI } from "../../../dev/fakeFileSystem";
import {
  buildBudgetLine,
  buildEvent,
  buildGuest,
  buildReminder,
  buildSettings,
  DEFAULT_EVENT_ID,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import {
  backUpDevice,
  createDevice,
  exportDoorList,
  exportEvent,
  readZipText,
} from "../../../test/archive/devices";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { pressControl } from "../../../test/userActions";
import { INDEX_KEY } from "../../redux/persistence/storageFormat";

const event = buildEvent();
const guest = buildGuest();
const WORKSPACE = { events: [event], guests: [guest], budgetLines: [buildBudgetLine()] };

function listUserFiles({ fileSystem }) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(USER_DIRECTORY_URI));
}

describe("Back up", () => {
  function renderBackupScreen() {
    return renderApp({ workspace: WORKSPACE, route: ["Backup"] });
  }

  /** Makes each reading of the time a second later, so that the job yields at every chunk. */
  async function startSlowBackup() {
    const app = await renderBackupScreen();
    let nowMs = Date.now();
    const dateNowSpy = jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 1_000));
    await pressControl("Back up");
    dateNowSpy.mockRestore();
    return app;
  }

  test("names the saved file, and shows when it was made", async () => {
    await renderBackupScreen();
    await pressControl("Back up");
    expect(screen.getByText("cuebook-backup-2027-10-04-100000.zip")).toBeOnTheScreen();
    await pressControl("OK");
    expect(screen.getByText("4 Oct 2027, 10:00")).toBeOnTheScreen();
  });

  test("writes nothing when the directory picker is cancelled", async () => {
    const { services } = await renderBackupScreen();
    services.pickers.directoryUri = null;
    await pressControl("Back up");
    expect(listUserFiles(services)).toEqual([]);
  });

  test("says that no backup was made when the destination is full", async () => {
    const { services } = await renderBackupScreen();
    services.fileSystem.freeBytes = 100;
    await pressControl("Back up");
    expect(screen.getByText("No backup was made")).toBeOnTheScreen();
  });

  test("shows progress and keeps the screen on while it runs", async () => {
    const { services } = await startSlowBackup();
    expect(screen.getByRole("progressbar", { name: "Backing up…" })).toBeOnTheScreen();
    expect(services.system.wakeLockCount).toBe(1);
  });

  test("deletes the partial file on Cancel", async () => {
    const { services } = await startSlowBackup();
    await pressControl("Cancel");
    act(() => jest.advanceTimersByTime(1));
    await flushUpdates();
    expect(listUserFiles(services)).toEqual([]);
    expect(screen.queryByText("No backup was made")).toBeNull();
  });
});

describe("Restore", () => {
  const reminder = buildReminder();
  const BACKUP_RECORDS = { events: [{ ...event, name: "Restored" }], reminders: [reminder] };

  async function chooseBackup(options, editBytes = (bytes) => bytes) {
    const bytes = await backUpDevice(await createDevice(BACKUP_RECORDS));
    const app = await renderApp(options);
    app.services.pickers.queueFile("backup.zip", editBytes(bytes));
    await pressControl("Restore a backup");
    return app;
  }

  test("compares the file with the workspace, and changes nothing on Cancel", async () => {
    const { readStoredData } = await chooseBackup({ workspace: WORKSPACE, route: ["Backup"] });
    expect(screen.getByText("Guests: 0 (now 1)")).toBeOnTheScreen();
    await pressControl("Cancel");
    expect(await readStoredData()).toMatchObject(WORKSPACE);
  });

  test("deletes the picker's copy of the file on Cancel", async () => {
    const { services } = await chooseBackup({ workspace: WORKSPACE, route: ["Backup"] });
    await pressControl("Cancel");
    expect([...services.fileSystem.files.keys()]).toEqual([]);
  });

  test("names the cause of a refusal", async () => {
    await chooseBackup({ route: ["Backup"] }, (bytes) => bytes.slice(0, -40));
    expect(
      screen.getByText(/^It is incomplete.*Nothing on this device was changed/),
    ).toBeOnTheScreen();
  });

  test("runs from the empty dashboard, and schedules the reminders", async () => {
    const { services } = await chooseBackup({});
    await pressControl("Restore");
    expect(services.notifier.listPending()).toMatchObject([{ title: reminder.title }]);
  });

  test("confirms in the language of the backup", async () => {
    const device = await createDevice({
      ...BACKUP_RECORDS,
      settings: buildSettings({ language: "fr" }),
    });
    const { services } = await renderApp({});
    services.pickers.queueFile("backup.zip", await backUpDevice(device));
    await pressControl("Restore a backup");
    await pressControl("Restore");
    expect(screen.getByText("Sauvegarde restaurée")).toBeOnTheScreen();
  });

  test("runs from the unreadable-workspace screen", async () => {
    const { readStoredData } = await chooseBackup({
      workspace: WORKSPACE,
      prepareServices: ({ storage }) => storage.setItem(INDEX_KEY, "{"),
    });
    await pressControl("Replace and restore");
    expect((await readStoredData()).events).toEqual(BACKUP_RECORDS.events);
  });
});

describe("the dashboard's suggestion", () => {
  const options = { workspace: WORKSPACE, now: "2027-10-15T08:00:00.000Z" };
  const TITLE = "Back up before Autumn Gala";

  test("disappears after a backup", async () => {
    await renderApp(options);
    await pressControl("Back up");
    await pressControl("OK");
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test("stays dismissed after a restart", async () => {
    const { restartApp } = await renderApp(options);
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    await pressControl("Not now");
    await restartApp();
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe("sharing", () => {
  function renderShareScreen(content?) {
    return renderApp({
      workspace: WORKSPACE,
      route: ["ShareEvent", { eventId: DEFAULT_EVENT_ID, content }],
    });
  }

  function readSharedText({ sharing, fileSystem }) {
    return readZipText(fileSystem.files.get(sharing.shareSheets[0][0].uri));
  }

  test("leaves the budget out by default", async () => {
    const { services } = await renderShareScreen();
    await pressControl("Share event");
    expect(readSharedText(services)).not.toContain("Seated dinner");
  });

  test("includes the budget once it is ticked", async () => {
    const { services } = await renderShareScreen();
    await pressControl("Budget", "switch");
    await pressControl("Share event");
    expect(readSharedText(services)).toContain("Seated dinner");
  });

  test("names a door list after its event", async () => {
    const { services } = await renderShareScreen("doorList");
    await pressControl("Share door list");
    expect(services.sharing.shareSheets[0][0].uri).toMatch(/\/Autumn Gala - door list\.zip$/);
  });
});

describe("opening an event file", () => {
  async function chooseFile(workspace, exportFile, records) {
    const bytes = await exportFile(await createDevice({ events: [event], ...records }));
    const app = await renderApp({ workspace, route: ["OpenEventFile"] });
    app.services.pickers.queueFile("event.zip", bytes);
    await pressControl("Choose a file");
    return app;
  }

  const arrivedGuest = { ...guest, checkedInAt: DEFAULT_NOW, updatedAt: DEFAULT_NOW };

  test("adds an event that is not on the device", async () => {
    const { readStoredData } = await chooseFile(undefined, exportEvent, { guests: [guest] });
    await pressControl("Add event");
    expect(await readStoredData()).toMatchObject({ events: [event], guests: [guest] });
  });

  test("previews a merge before it changes anything", async () => {
    const { readStoredData } = await chooseFile(WORKSPACE, exportDoorList, {
      guests: [arrivedGuest],
    });
    expect(screen.getByText("New arrivals")).toBeOnTheScreen();
    expect((await readStoredData()).guests).toEqual([guest]);
  });

  test("merges a door list", async () => {
    const { readStoredData } = await chooseFile(WORKSPACE, exportDoorList, {
      guests: [arrivedGuest],
    });
    await pressControl("Merge");
    expect((await readStoredData()).guests).toEqual([arrivedGuest]);
  });

  test("lists a guest admitted at two doors", async () => {
    const guests = [{ ...arrivedGuest, checkedInAt: "2027-10-04T08:12:00.000Z" }];
    await chooseFile({ events: [event], guests }, exportDoorList, { guests: [arrivedGuest] });
    expect(screen.getByText("10:00, then 10:12")).toBeOnTheScreen();
  });

  test("offers no replacement for a door list", async () => {
    await chooseFile(WORKSPACE, exportDoorList, { guests: [arrivedGuest] });
    expect(screen.queryByText("Replace with the file’s version")).toBeNull();
  });

  test("replaces only after a confirmation", async () => {
    const { readStoredData } = await chooseFile(WORKSPACE, exportEvent, {});
    await pressControl("Replace with the file’s version");
    expect((await readStoredData()).guests).toEqual([guest]);
    await pressControl("Replace");
    expect((await readStoredData()).guests).toEqual([]);
  });
});
