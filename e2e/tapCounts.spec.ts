import { expect } from "@playwright/test";
import { restartApp } from "./support/device";
import {
  addCue,
  addWalkIn,
  delayShow,
  pasteGuests,
  reportCriticalIncident,
  startCue,
} from "./support/eventDay";
import { test } from "./support/fixtures";
import { goBack, openEventTab, submitForm } from "./support/navigation";
import { addBudgetLine, createEvent } from "./support/planning";

/** Counts the pointer presses of `action`, except those that focus a text field. */
async function countTaps({ page }, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener(
      "pointerdown",
      ({ target }) => {
        if (!target.matches("input, textarea")) state.tapCount += 1;
      },
      { capture: true },
    );
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

test("frequent actions stay within their tap counts", async ({ installApp }) => {
  const app = await installApp({ language: "en", now: "2027-06-12T08:00:00.000Z" });
  const { fillField, findControl, findText, page, pressControl } = app;

  function expectTaps(title, expectedTapCount, action) {
    return test.step(`${title}: ${expectedTapCount}`, async () => {
      expect.soft(await countTaps(app, action), title).toBe(expectedTapCount);
    });
  }

  await test.step("set up today's event", async () => {
    await createEvent(app, {
      name: "Summer Party",
      start: "2027-06-12T19:00",
      suppliers: [{ company: "North Sound", phone: "+33 6 12 34 56 78" }],
    });
    await openEventTab(app, "Budget");
    await addBudgetLine(app, { label: "Buffet", planned: "1000" });
    await openEventTab(app, "DayJ");
    await addCue(app, "Doors open", 30);
    await addCue(app, "Speech", 15);
    await pasteGuests(app, ["Hélène Martin", "Tom Okafor"]);
    await openEventTab(app, "Overview");
  });

  await expectTaps("record an actual amount from the event", 3, async () => {
    await openEventTab(app, "Budget");
    await pressControl("Buffet");
    await fillField("Actual amount", "1200");
    await submitForm(app, "Save line");
    await expect(findControl("Buffet, €1,200.00, +€200.00")).toBeVisible();
  });

  await expectTaps("add a task from the event", 3, async () => {
    await openEventTab(app, "Tasks");
    await pressControl("Add task");
    await fillField("Task", "Brief the crew");
    await submitForm(app, "Save task");
    await expect(findControl("Brief the crew", "checkbox")).toBeVisible();
  });

  await goBack(app);
  await expectTaps("tick a task on the dashboard", 1, async () => {
    await pressControl("Brief the crew", "checkbox");
    await expect(findText("Done: Brief the crew")).toBeVisible();
  });

  await restartApp(app);
  await expectTaps("open the console from launch on the day", 1, async () => {
    await pressControl("Open the Day J console");
    await expect(page.getByRole("timer")).toBeVisible();
  });

  await expectTaps("start the next cue", 1, () => startCue(app, "Doors open"));

  await expectTaps("delay the show", 2, () => delayShow(app, 5));

  await expectTaps("call a supplier from the console", 2, async () => {
    await pressControl("Call a supplier");
    await pressControl("North Sound");
    await expect
      .poll(() => page.evaluate(() => cuebookPreview.services.system.openedUrls))
      .toEqual(["tel:+33612345678"]);
  });

  await expectTaps("file an incident from the console", 3, async () => {
    await reportCriticalIncident(app, "Power cut");
    await expect(findControl("Critical incident: Power cut")).toBeVisible();
  });

  await pressControl("Check-in");
  await expectTaps("check in a guest", 1, async () => {
    await pressControl("Tom Okafor");
    await expect(findText("1 / 2")).toBeVisible();
  });

  await expectTaps("add a walk-in", 2, async () => {
    await addWalkIn(app, "Yuki Tanaka");
    await expect(findText("+ 1 walk-in")).toBeVisible();
  });
});
