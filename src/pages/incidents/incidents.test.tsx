import { screen } from "@testing-library/react-native";
import {
  buildCue,
  buildEvent,
  buildIncident,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import { fillField, getControl, pressControl, setDateTime } from "../../../test/userActions";

const NOW = "2027-10-16T18:27:18.000Z";
const SAVE_FAILED = "Could not save — storage full or unavailable";
const runningCue = buildCue({ title: "Welcome speech", status: "running", startedAt: NOW });

async function renderNewIncident() {
  const app = await renderApp({
    workspace: { events: [buildEvent()], cues: [buildCue(), runningCue] },
    route: ["IncidentEditor", { eventId }],
    now: NOW,
  });
  await fillField("Title", "Wet floor");
  return app;
}

async function renderSavedIncident(overrides = {}) {
  const incident = buildIncident(overrides);
  const app = await renderApp({
    workspace: { events: [buildEvent()], incidents: [incident] },
    route: ["Incidents", { eventId }],
    now: NOW,
    prepareServices: ({ fileSystem }) =>
      incident.photoPath &&
      fileSystem.writeFile(fileSystem.getAttachmentUri(incident.photoPath), "x"),
  });
  await pressControl(incident.title);
  return app;
}

async function pickPhoto({ pickers }) {
  pickers.queueFile("original.heic", "original");
  await pressControl("Library");
}

describe("a new incident", () => {
  test("is linked to the running cue", async () => {
    await renderNewIncident();
    expect(getControl("Cue: Welcome speech")).toBeOnTheScreen();
  });

  test("occurred when it was reported, by default", async () => {
    const { readStoredData } = await renderNewIncident();
    await pressControl("Save incident");
    expect((await readStoredData()).incidents).toMatchObject([
      { occurredAt: NOW, reportedAt: NOW },
    ]);
  });

  test("takes an earlier time in the event's zone", async () => {
    const { readStoredData } = await renderNewIncident();
    await setDateTime("Happened", "2027-10-16T19:45");
    await pressControl("Save incident");
    expect((await readStoredData()).incidents[0].occurredAt).toBe("2027-10-16T17:45:00.000Z");
  });

  test("rejects a time in the future", async () => {
    await renderNewIncident();
    await setDateTime("Happened", "2027-10-16T21:00");
    await pressControl("Save incident");
    expect(screen.getByText("This time is still to come.")).toBeOnTheScreen();
  });
});

describe("a photo", () => {
  test("is stored as the processor's output", async () => {
    const { services, readStoredData } = await renderNewIncident();
    const { fileSystem, photoProcessor } = services;
    photoProcessor.shrinkPhoto = async () => {
      await fileSystem.writeFile(fileSystem.getCacheUri("shrunk.jpg"), "shrunk");
      return fileSystem.getCacheUri("shrunk.jpg");
    };
    await pickPhoto(services);
    await pressControl("Save incident");
    const [{ photoPath }] = (await readStoredData()).incidents;
    expect(fileSystem.readText(fileSystem.getAttachmentUri(photoPath))).toBe("shrunk");
  });

  test("from the camera leaves no copy in the cache", async () => {
    const { services, readStoredData } = await renderNewIncident();
    await pressControl("Camera");
    await pressControl("Take the photo");
    await pressControl("Save incident");
    const [{ photoPath }] = (await readStoredData()).incidents;
    const { files, getAttachmentUri } = services.fileSystem;
    expect([...files.keys()]).toEqual([getAttachmentUri(photoPath)]);
  });

  test("is removed from the attachments when the commit fails", async () => {
    const { services } = await renderNewIncident();
    await pickPhoto(services);
    services.storage.isFull = true;
    await pressControl("Save incident");
    expect(services.fileSystem.listAttachmentNames()).toEqual([]);
  });

  test("is saved by a retry after a failed commit", async () => {
    const { services } = await renderNewIncident();
    await pickPhoto(services);
    services.storage.isFull = true;
    await pressControl("Save incident");
    services.storage.isFull = false;
    await pressControl("Save incident");
    expect(services.fileSystem.listAttachmentNames()).toHaveLength(1);
  });

  test("that cannot be copied keeps its record from committing", async () => {
    const { services, readStoredData } = await renderNewIncident();
    await pickPhoto(services);
    services.fileSystem.freeBytes = 0;
    await pressControl("Save incident");
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect((await readStoredData()).incidents).toEqual([]);
  });

  test("that cannot be decoded is reported and deleted", async () => {
    const { services } = await renderNewIncident();
    services.photoProcessor.shrinkPhoto = () => Promise.reject(new Error("unsupported format"));
    await pickPhoto(services);
    expect(screen.getByText("Could not add this photo. Try another one.")).toBeOnTheScreen();
    expect(services.fileSystem.files.size).toBe(0);
  });

  test("opens full screen", async () => {
    const { services } = await renderNewIncident();
    await pickPhoto(services);
    await pressControl("View photo");
    expect(getControl("Wet floor", "dialog")).toBeOnTheScreen();
  });
});

test("a denied camera offers the system settings", async () => {
  const { services } = await renderNewIncident();
  services.camera.permission = "denied";
  await pressControl("Camera");
  await pressControl("Open settings");
  expect(services.system.openedSettings).toEqual(["app"]);
});

describe("a saved incident", () => {
  const photoPath = "00000000-0000-4000-8000-000000000001.jpg";

  test("is resolved with a note", async () => {
    const { readStoredData } = await renderSavedIncident();
    await pressControl("Resolved", "radio");
    await fillField("Resolution note", "Breaker reset.");
    await pressControl("Save incident");
    expect((await readStoredData()).incidents).toMatchObject([
      { status: "resolved", resolution: "Breaker reset.", resolvedAt: NOW },
    ]);
  });

  test("fires the alert when it is raised to critical", async () => {
    const { services } = await renderSavedIncident();
    await pressControl("Critical", "radio");
    await pressControl("Save incident");
    expect(services.haptics.playedPatterns).toEqual(["critical"]);
    expect(screen.getByText("Critical incident: Power cut on stage left")).toBeOnTheScreen();
  });

  test("deletes the file of a removed photo", async () => {
    const { services } = await renderSavedIncident({ photoPath });
    await pressControl("Remove photo");
    await pressControl("Save incident");
    expect(services.fileSystem.listAttachmentNames()).toEqual([]);
  });

  test("is deleted after a confirmation", async () => {
    await renderSavedIncident();
    await pressControl("Delete incident");
    await pressControl("Delete");
    expect(screen.getByText("No incidents")).toBeOnTheScreen();
  });
});
