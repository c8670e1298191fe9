import { expect } from "@playwright/test";
import { captureFile, readStoredData, setClock } from "./support/device";
import {
  chooseImportFile,
  delayShow,
  reportCriticalIncident,
  scanTicket,
  startCue,
  submitImport,
  waitForDoubleTapWindow,
} from "./support/eventDay";
import { test } from "./support/fixtures";
import { generateGuestList } from "./support/guestLists";
import { chooseMenuItem, goBack, openEventTab, submitForm } from "./support/navigation";
import { addBudgetLine, applyTemplate, createEvent } from "./support/planning";

const GUESTS = generateGuestList(600);
const GUEST_CSV = ["Nom;Billet", ...GUESTS.map(({ name, ticketCode }) => `${name};${ticketCode}`)];

// At 03:00 on 31 October 2027 (01:00Z), clocks in Paris return to 02:00.
const CUE_CSV = `Heure;Durée;Titre
19h00;60;Cocktail
20h00;210;Dîner
23h30;200;Soirée dansante
02h50;15;Feu d’artifice
03h30;15;Départ`;

const INCIDENT_TITLE = "Panne <scène> & régie";

test("in French, a Paris gala runs through the night the clocks change", async ({ installApp }) => {
  const app = await installApp({ language: "fr", now: "2027-05-03T08:00:00.000Z" });
  const { fillField, findControl, findText, page, pressControl, t } = app;

  await test.step("19:00 to 04:00 lasts ten hours", async () => {
    await createEvent(app, {
      name: "Gala d’automne",
      start: "2027-10-30T19:00",
      end: "2027-10-31T04:00",
      suppliers: [{ company: "Traiteur Belleville" }],
      guestCount: "600",
    });
    expect((await readStoredData(app)).events).toMatchObject([
      { startAt: "2027-10-30T17:00:00.000Z", endAt: "2027-10-31T03:00:00.000Z", currency: "EUR" },
    ]);
  });

  await test.step("template tasks are due at 09:00 on both sides of the change", async () => {
    await openEventTab(app, "Tasks");
    await applyTemplate(app, "gala", 30);
    const { tasks } = await readStoredData(app);
    const dueAtByOffset = Object.fromEntries(tasks.map((task) => [task.offsetDays, task.dueAt]));
    expect(tasks).toHaveLength(30);
    expect(dueAtByOffset).toMatchObject({
      0: "2027-10-30T07:00:00.000Z",
      1: "2027-10-31T08:00:00.000Z",
    });
  });

  await test.step("two suppliers get deposits, and one is paid", async () => {
    await openEventTab(app, "Budget");
    await addBudgetLine(app, {
      label: "Dîner assis",
      planned: "45 000,50",
      supplier: "Traiteur Belleville",
      hasDeposit: true,
    });
    await addBudgetLine(app, {
      label: "Champagne",
      planned: "8000",
      newSupplier: { company: "Caves Rivière" },
      hasDeposit: true,
    });
    await expect(findText("53 000,50 €")).toBeVisible();
    await pressControl(`${t("budget.due.markPaid")}, Acompte, Traiteur Belleville, 13 500,15 €`);
    await expect(findControl(/^Dîner assis, Traiteur Belleville.*30\s%/)).toBeVisible();
    await expect(
      findControl(`${t("budget.due.markPaid")}, Acompte, Caves Rivière, 2 400,00 €`),
    ).toBeVisible();
    expect((await readStoredData(app)).events[0].supplierIds).toHaveLength(2);
  });

  await test.step("the guest list and the run-of-show are imported", async () => {
    await openEventTab(app, "DayJ");
    await pressControl(t("cues.dayJ.importGuests"));
    await chooseImportFile(app, "invités.csv", GUEST_CSV.join("\r\n"));
    await expect(findText(t("imports.columns.ignored", { headers: "Billet" }))).toBeVisible();
    // "Billet" names a ticket type as often as a code, so the user assigns the column.
    await pressControl(t("imports.tabs.columns"), "tab");
    await pressControl(`${t("imports.fields.ticketCode")}:`);
    await pressControl("Billet", "radio");
    await submitImport(app, "guests", 600);
    await pressControl(t("cues.import"));
    await chooseImportFile(app, "conducteur.csv", CUE_CSV);
    await submitImport(app, "cues", 5);
    await expect(findText("0 / 600")).toBeVisible();
  });

  await test.step("three guests arrive", async () => {
    await setClock(app, "2027-10-30T17:10:00.000Z");
    await pressControl(t("events.openConsole"));
    await pressControl(t("liveConsole.checkIn"));
    for (const guest of GUESTS.slice(0, 3)) await scanTicket(app, guest);
    await expect(findText("3 / 600")).toBeVisible();
    await goBack(app);
  });

  await test.step("a 15-minute delay moves 02:50 to 02:05", async () => {
    await startCue(app, "Cocktail");
    await delayShow(app, 15);
    await expect(findControl(/^Feu d’artifice, .*02:05, .*02:50/)).toBeVisible();
    expect((await readStoredData(app)).cues.map(({ plannedAt }) => plannedAt)).toEqual([
      "2027-10-30T17:00:00.000Z",
      "2027-10-30T18:15:00.000Z",
      "2027-10-30T21:45:00.000Z",
      "2027-10-31T01:05:00.000Z",
      "2027-10-31T02:45:00.000Z",
    ]);
  });

  await test.step("a critical incident stays pinned until it is resolved", async () => {
    const pinnedLabel = t("incidents.pinned", { title: INCIDENT_TITLE });
    await setClock(app, "2027-10-30T17:40:00.000Z");
    await reportCriticalIncident(app, INCIDENT_TITLE);
    await pressControl(pinnedLabel);
    await pressControl(t("incidents.status.resolved"), "radio");
    await fillField(t("incidents.editor.resolution"), "Groupe de secours démarré");
    await submitForm(app, t("incidents.editor.save"));
    await expect(findControl(t("liveConsole.reportIncident"))).toBeVisible();
    await expect(findControl(pinnedLabel)).toBeHidden();
  });

  await test.step("the report has the timing, the attendance and the incident", async () => {
    await setClock(app, "2027-10-30T18:15:00.000Z");
    await waitForDoubleTapWindow(app);
    await startCue(app, "Dîner");
    await chooseMenuItem(app, t("liveConsole.complete.action"));
    await page
      .getByRole("alertdialog")
      .getByRole("button", { name: t("liveConsole.complete.action") })
      .click();
    await goBack(app);
    await chooseMenuItem(app, t("events.actions.print"));
    await pressControl(t("print.reports.eventReport.title"), "radio");
    const html = await captureFile(app, () => pressControl(t("print.sharePdf")));

    const report = await page.context().newPage();
    await report.setContent(html.toString());
    await expect(report.locator("html")).toHaveAttribute("lang", "fr");
    await expect(report.getByRole("heading", { name: "Gala d’automne" })).toBeVisible();
    await expect(report.locator("body")).toContainText(/Sur la liste\s*600\s*Arrivés\s*3/);
    await expect(report.getByRole("row", { name: "Cocktail" }).getByRole("cell")).toHaveText([
      "Cocktail",
      /19:00\s*1\sh/,
      /19:10\s*1\sh\s5\smin/,
      "10 min de retard",
    ]);
    await expect(report.getByText(INCIDENT_TITLE)).toBeVisible();
    await expect(report.getByText("Groupe de secours démarré")).toBeVisible();
    await expect(report.locator("body")).not.toContainText("€");
  });
});
