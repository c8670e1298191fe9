import { expect } from "@playwright/test";
import { DOUBLE_TAP_WINDOW_MS } from "../../src/pages/console/useSingleTap";
import { submitForm } from "./navigation";

export async function addCue(app, title, durationMin) {
  const { fillField, pressControl, t } = app;
  await pressControl(t("cues.add"));
  await fillField(t("cues.editor.title"), title);
  await fillField(t("cues.editor.duration"), String(durationMin));
  await submitForm(app, t("cues.editor.save"));
}

/** Start, Done and Skip ignore a second tap within DOUBLE_TAP_WINDOW_MS of real time. */
export function waitForDoubleTapWindow({ page }) {
  // The page's own timer queue orders this timeout after the console's.
  return page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    DOUBLE_TAP_WINDOW_MS,
  );
}

export async function startCue({ findText, pressControl, t }, title) {
  await pressControl(t("liveConsole.controls.start", { title }));
  await expect(findText(t("cues.toast.started", { title }))).toBeVisible();
}

export async function delayShow({ findText, pressControl, t }, minuteCount) {
  const duration = t("common.minutes", { minutes: minuteCount });
  await pressControl(t("liveConsole.controls.delay"));
  await pressControl(`+${duration}`);
  await expect(findText(t("liveConsole.delay.movedLater", { duration }))).toBeVisible();
}

/** On the Day J tab. */
export async function pasteGuests(app, names) {
  const { fillField, pressControl, t } = app;
  await pressControl(t("cues.dayJ.importGuests"));
  await fillField(t("imports.source.pasteLabel"), names.join("\n"));
  await pressControl(t("imports.source.preview"));
  await submitImport(app, "guests", names.length);
}

export async function chooseImportFile({ pressControl, queueFile, t }, fileName, content) {
  await queueFile(fileName, content);
  await pressControl(t("imports.source.chooseFile"));
}

export async function submitImport({ findText, pressControl, t }, kind, count) {
  await pressControl(t(`imports.${kind}.submit`, { count }));
  await expect(findText(t("imports.done.new", { count }))).toBeVisible();
}

/** Types a ticket code and Enter, as a Bluetooth scanner does. */
export async function scanTicket({ findInput, findText, t }, { ticketCode, name }) {
  await findInput(t("guests.search")).fill(ticketCode);
  await findInput(t("guests.search")).press("Enter");
  await expect(findText(t("guests.checkedIn", { name }))).toBeVisible();
}

export async function addWalkIn(app, name) {
  const { fillField, pressControl, t } = app;
  await pressControl(t("guests.walkIn.add"));
  await fillField(t("guests.editor.name"), name);
  await submitForm(app, t("guests.walkIn.submit"));
}

export async function reportCriticalIncident(app, title) {
  const { fillField, pressControl, t } = app;
  await pressControl(t("liveConsole.reportIncident"));
  await fillField(t("incidents.editor.title"), title);
  await pressControl(t("incidents.severity.critical"), "radio");
  await submitForm(app, t("incidents.editor.save"));
}
