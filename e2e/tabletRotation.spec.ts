import { expect } from "@playwright/test";
import { pasteGuests } from "./support/eventDay";
import { test } from "./support/fixtures";
import { goBack, openEventTab, openMainTab } from "./support/navigation";
import { createEvent } from "./support/planning";

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

test("rotating a tablet keeps the selection and the typed input", async ({ installApp }) => {
  const app = await installApp({
    language: "en",
    now: "2027-06-12T08:00:00.000Z",
    viewport: PORTRAIT,
  });
  const { fillField, findControl, findInput, page, pressControl } = app;

  await test.step("set up two events", async () => {
    await createEvent(app, { name: "Summer Party", start: "2027-06-12" });
    await goBack(app);
    await createEvent(app, { name: "Summer School", start: "2027-07-05" });
    await goBack(app);
  });

  await test.step("the events list keeps its search, its event and the event's tab", async () => {
    await openMainTab(app, "Events");
    await fillField("Search name, venue or client", "summer");
    await pressControl("Summer School");
    await openEventTab(app, "Tasks");

    await page.setViewportSize(LANDSCAPE);
    await expect(findControl("Summer School", "heading")).toBeVisible();
    await page.setViewportSize(PHONE);
    await expect(findControl("Tasks", "tab")).toBeHidden();
    await page.setViewportSize(PORTRAIT);
    await expect(findControl("Summer School", "heading")).toBeVisible();
    await expect(findControl("Tasks", "tab")).toHaveAttribute("aria-selected", "true");
    await expect(findInput("Search name, venue or client")).toHaveValue("summer");
  });

  await test.step("a form keeps its text", async () => {
    await pressControl("Add task");
    await fillField("Task", "Book the classrooms");
    for (const viewport of [LANDSCAPE, PHONE, PORTRAIT]) {
      await page.setViewportSize(viewport);
      await expect(findInput("Task")).toHaveValue("Book the classrooms");
    }
    await pressControl("Save task");
    await expect(findControl("Book the classrooms", "checkbox")).toBeVisible();
  });

  await test.step("the split console keeps its guest search", async () => {
    await openEventTab(app, "DayJ");
    await pasteGuests(app, ["Hélène Martin", "Tom Okafor"]);
    await pressControl("Open the Day J console");
    await fillField("Name or ticket code", "tom");

    await page.setViewportSize(PHONE);
    await expect(findControl("Name or ticket code", "searchbox")).toBeHidden();
    await page.setViewportSize(LANDSCAPE);
    await expect(findInput("Name or ticket code")).toHaveValue("tom");
    await expect(findControl("Tom Okafor")).toBeVisible();
    await expect(findControl("Hélène Martin")).toBeHidden();
  });
});
