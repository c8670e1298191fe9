import { expect } from "@playwright/test";
import { readStoredData, restartApp, setClock } from "./support/device";
import { addCue, delayShow, pasteGuests, startCue } from "./support/eventDay";
import { test } from "./support/fixtures";
import { goBack, openEventTab, submitForm } from "./support/navigation";
import { addTask, fillNewEvent } from "./support/planning";

test("a first event is planned, run and found again after a restart", async ({ installApp }) => {
  const app = await installApp({ language: "en", now: "2027-06-12T08:00:00.000Z" });
  const { fillField, findControl, findText, pressControl } = app;

  await test.step("the first launch shows the empty dashboard", async () => {
    await expect(findControl("Create event")).toBeVisible();
    await expect(findControl("Add client")).toBeVisible();
  });

  await test.step("the event editor leads to the Overview", async () => {
    await fillNewEvent(app, {
      name: "Summer Party",
      start: "2027-06-12T19:00",
      end: "2027-06-12T23:30",
      venue: "The Orangery",
      client: { company: "Maison Verlaine" },
      suppliers: [{ company: "Belleville Catering" }, { company: "North Sound" }],
      guestCount: "120",
      currency: "GBP",
    });
    await pressControl("Suppliers:");
    await pressControl("North Sound", "checkbox");
    await submitForm(app, "Done");
    await fillField("Notes", "Garden entrance only");
    await submitForm(app, "Save event");

    await expect(findControl("Summer Party", "heading")).toBeVisible();
    await expect(findControl("Overview", "tab")).toHaveAttribute("aria-selected", "true");
    for (const text of ["The Orangery", "Maison Verlaine", "Belleville Catering"]) {
      await expect(findText(text)).toBeVisible();
    }
    await expect(findText("North Sound")).toBeHidden();
    expect((await readStoredData(app)).events).toMatchObject([
      {
        startAt: "2027-06-12T17:00:00.000Z",
        endAt: "2027-06-12T21:30:00.000Z",
        expectedGuests: 120,
        currency: "GBP",
        status: "confirmed",
        notes: "Garden entrance only",
      },
    ]);
  });

  await test.step("ticking a task moves the dashboard's progress", async () => {
    await openEventTab(app, "Tasks");
    await expect(findText("Maison Verlaine")).toBeHidden();
    await addTask(app, "Confirm the menu", 7);
    await addTask(app, "Brief the crew", 0);
    await pressControl("Confirm the menu", "checkbox");
    await goBack(app);
    await expect(findControl("Tasks done", "progressbar")).toHaveAttribute("aria-valuenow", "50");
  });

  await test.step("the console starts, finishes, skips and delays cues", async () => {
    await pressControl("Summer Party");
    await openEventTab(app, "DayJ");
    await addCue(app, "Doors open", 30);
    await addCue(app, "Speech", 15);
    await addCue(app, "Dinner", 90);
    await pressControl("Open the Day J console");

    await setClock(app, "2027-06-12T17:00:00.000Z");
    await startCue(app, "Doors open");
    await setClock(app, "2027-06-12T17:20:00.000Z");
    await expect(findControl("10:00 left", "timer")).toBeVisible();
    await pressControl("Done");
    await expect(findControl("Next · cue 2 of 3, Speech")).toBeVisible();
    await pressControl("Skip");
    await expect(findControl("Next · cue 3 of 3, Dinner")).toBeVisible();
    await delayShow(app, 15);
    await expect(findControl(/^Dinner, .*20:00, originally 19:45/)).toBeVisible();
    await goBack(app);
  });

  await test.step("a pasted guest is found and checked in, and Undo reverts it", async () => {
    await pasteGuests(app, ["Hélène Martin", "Tom Okafor", "Amira Haddad"]);
    await pressControl("Guests and check-in");
    await pressControl("Tom Okafor");
    await fillField("Name or ticket code", "helene");
    await expect(findControl("Amira Haddad")).toBeHidden();
    await pressControl("Hélène Martin");
    await expect(findText("2 / 3")).toBeVisible();
    await pressControl("Undo");
    await expect(findText("1 / 3")).toBeVisible();
  });

  await test.step("everything is there after a restart", async () => {
    const expectedData = await readStoredData(app);
    await restartApp(app);
    await expect(findControl(/^Summer Party, Live.*Dinner, Checked in 1 \/ 3/)).toBeVisible();
    await expect(findControl("Brief the crew", "checkbox")).not.toBeChecked();
    expect(await readStoredData(app)).toEqual(expectedData);
  });
});
