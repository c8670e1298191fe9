import { expect } from "@playwright/test";
import {
  captureFile,
  listPendingNotifications,
  readStoredData,
  restartApp,
} from "./support/device";
import { test } from "./support/fixtures";
import {
  chooseMenuItem,
  goBack,
  openEventTab,
  openMainTab,
  submitForm,
} from "./support/navigation";
import { addTask, applyTemplate, createEvent } from "./support/planning";

const EVENT_NAME = "星河手机发布会";
const TASK_TITLE = "确认媒体名单";
const TEMPLATE_TASK_COUNT = 30;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const MOVED_NOTIFICATIONS = [
  { title: TASK_TITLE, fireAt: "2027-09-17T00:00:00.000Z" },
  { title: EVENT_NAME, fireAt: "2027-09-20T05:00:00.000Z" },
];

test("in Chinese, a Shanghai launch is moved, backed up, erased and restored", async ({
  installApp,
}) => {
  const app = await installApp({
    language: "zh-Hans",
    now: "2027-09-01T00:30:00.000Z",
    timezoneId: "Asia/Shanghai",
  });
  const { fillField, findControl, findText, page, pressControl, queueFile, setDateTime, t } = app;

  await test.step("with 12 days to go, no template task starts overdue", async () => {
    await createEvent(app, { name: EVENT_NAME, start: "2027-09-13T14:00", currency: "CNY" });
    await openEventTab(app, "Tasks");
    await applyTemplate(app, "launch", TEMPLATE_TASK_COUNT);
    const { tasks } = await readStoredData(app);
    expect(Math.min(...tasks.map(({ offsetDays }) => offsetDays))).toBe(-12);
  });

  await test.step("reminders are scheduled an hour before a task and the event", async () => {
    await addTask(app, TASK_TITLE, 3);
    await chooseMenuItem(app, t("events.actions.addReminder"));
    await submitForm(app, t("reminders.editor.save"));
    expect(await listPendingNotifications(app)).toEqual([
      { title: TASK_TITLE, fireAt: "2027-09-10T00:00:00.000Z" },
      { title: EVENT_NAME, fireAt: "2027-09-13T05:00:00.000Z" },
    ]);
  });

  await test.step("moving the event by a week moves its tasks and reminders", async () => {
    const { tasks: previousTasks } = await readStoredData(app);
    await pressControl(t("events.edit"));
    await setDateTime(t("events.editor.starts"), "2027-09-20");
    await pressControl(t("events.editor.save"));
    await expect(findText(t("events.review.reminders", { total: 2 }))).toBeVisible();
    await pressControl(t("events.review.save"));
    await expect(findControl(EVENT_NAME, "heading")).toBeVisible();

    expect(await listPendingNotifications(app)).toEqual(MOVED_NOTIFICATIONS);
    const { tasks } = await readStoredData(app);
    expect(tasks.map(({ dueAt }) => Date.parse(dueAt))).toEqual(
      previousTasks.map(({ dueAt }) => Date.parse(dueAt) + WEEK_MS),
    );
  });

  const backup = await test.step("the workspace is backed up", async () => {
    await goBack(app);
    await openMainTab(app, "Settings");
    await pressControl(t("settings.backup"));
    const bytes = await captureFile(app, () => pressControl(t("archive.backup.action")));
    await pressControl(t("common.ok"));
    await goBack(app);
    return { bytes, data: await readStoredData(app) };
  });

  await test.step("erasing leaves no stored key and no notification", async () => {
    await pressControl(t("settings.erase.title"));
    await fillField(t("settings.erase.field", { word: "DELETE" }), "DELETE");
    await pressControl(t("settings.erase.confirm"));
    await expect(findText(t("settings.erase.done"))).toBeVisible();
    expect(await page.evaluate(() => cuebookPreview.services.storage.getAllKeys())).toEqual([]);
    expect(await listPendingNotifications(app)).toEqual([]);
  });

  await test.step("restoring returns identical data and schedules the reminders", async () => {
    await openMainTab(app, "Settings");
    await pressControl(t("settings.backup"));
    await queueFile("backup.zip", backup.bytes);
    await pressControl(t("archive.restore.action"));
    await page
      .getByRole("alertdialog")
      .getByRole("button", { name: t("archive.restore.confirm") })
      .click();
    await expect(findText(t("archive.restore.done"))).toBeVisible();
    await expect.poll(() => listPendingNotifications(app)).toEqual(MOVED_NOTIFICATIONS);

    await restartApp(app);
    await expect(findControl(EVENT_NAME)).toBeVisible();
    expect(await readStoredData(app)).toEqual(backup.data);
  });
});
