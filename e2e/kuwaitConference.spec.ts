import { expect } from "@playwright/test";
import { createWorkbook } from "../dev/samples/createWorkbook";
import { captureFile, readStoredData, setClock } from "./support/device";
import { addWalkIn, chooseImportFile, scanTicket, submitImport } from "./support/eventDay";
import { test } from "./support/fixtures";
import { generateGuestList } from "./support/guestLists";
import { chooseMenuItem, goBack, openEventTab, openMainTab } from "./support/navigation";
import { addBudgetLine, createEvent } from "./support/planning";

const GUESTS = generateGuestList(4000);
const GUEST_WORKBOOK = createWorkbook({
  الضيوف: [["الاسم", "رمز التذكرة"], ...GUESTS.map(({ name, ticketCode }) => [name, ticketCode])],
});

function openDoor({ pressControl, t }) {
  return pressControl(t("cues.dayJ.guests"));
}

async function shareDoorList(app) {
  await chooseMenuItem(app, app.t("guests.menu.share"));
  return captureFile(app, () => app.pressControl(app.t("archive.share.doorList.action")));
}

async function openEventFile(app, bytes) {
  const { pressControl, queueFile, t } = app;
  await openMainTab(app, "Settings");
  await pressControl(t("settings.openEventFile"));
  await queueFile("door-list.zip", bytes);
  await pressControl(t("archive.open.choose"));
}

test("in Arabic, a Kuwait conference is planned from New York and run on two phones", async ({
  installApp,
}) => {
  const [plannerPhone, doorPhone] = await Promise.all([
    installApp({ language: "ar", now: "2027-10-01T14:00:00.000Z", timezoneId: "America/New_York" }),
    installApp({ language: "ar", now: "2027-11-07T05:00:00.000Z", timezoneId: "Asia/Kuwait" }),
  ]);
  const { findControl, findText, formatters, page, pressControl, t } = plannerPhone;

  await test.step("the event keeps Kuwait's times, and names the zone", async () => {
    await createEvent(plannerPhone, {
      name: "مؤتمر الخليج للطاقة",
      start: "2027-11-07T09:00",
      end: "2027-11-09T17:00",
      timeZone: "Asia/Kuwait",
      currency: "KWD",
    });
    await expect(page.getByText(/٠٩:٠٠.*توقيت الكويت/).filter({ visible: true })).toBeVisible();
    expect((await readStoredData(plannerPhone)).events).toMatchObject([
      { startAt: "2027-11-07T06:00:00.000Z", endAt: "2027-11-09T14:00:00.000Z" },
    ]);
  });

  await test.step("KWD amounts keep three decimals", async () => {
    await openEventTab(plannerPhone, "Budget");
    await addBudgetLine(plannerPhone, {
      label: "الغداء",
      planned: "١٢٥٠٠٫٧٥٠",
      actual: "12750.125",
    });
    await addBudgetLine(plannerPhone, { label: "القهوة", planned: "1.250" });
    expect((await readStoredData(plannerPhone)).budgetLines).toMatchObject([
      { plannedMinor: 12_500_750, actualMinor: 12_750_125 },
      { plannedMinor: 1250 },
    ]);
    await expect(findText(formatters.formatMoney(12_751_375, "KWD"))).toContainText("١٢ ٧٥١٫٣٧٥");
  });

  await test.step("4,000 guests are imported and sent to the second phone", async () => {
    await openEventTab(plannerPhone, "DayJ");
    await pressControl(t("cues.dayJ.importGuests"));
    await chooseImportFile(plannerPhone, "الضيوف.xlsx", GUEST_WORKBOOK);
    await submitImport(plannerPhone, "guests", 4000);
    await openDoor(plannerPhone);
    await openEventFile(doorPhone, await shareDoorList(plannerPhone));
    await goBack(plannerPhone);
    await doorPhone.pressControl(t("archive.open.add"));
    await openDoor(doorPhone);

    const { guests, budgetLines } = await readStoredData(doorPhone);
    expect(guests).toHaveLength(4000);
    expect(budgetLines).toEqual([]);
  });

  await test.step("both phones check guests in, one of them twice", async () => {
    await setClock(doorPhone, "2027-11-07T05:30:00.000Z");
    for (const index of [0, 1, 3999]) await scanTicket(doorPhone, GUESTS[index]);
    await addWalkIn(doorPhone, "سالم الصباح");
    await setClock(plannerPhone, "2027-11-07T05:45:00.000Z");
    for (const index of [0, 2000]) await scanTicket(plannerPhone, GUESTS[index]);
  });

  await test.step("the merge counts each guest once, at the earliest arrival", async () => {
    await goBack(plannerPhone);
    await goBack(plannerPhone);
    await openEventFile(plannerPhone, await shareDoorList(doorPhone));
    await expect(findText(t("archive.open.doubleAdmissions"))).toBeVisible();
    await pressControl(t("archive.open.merge"));
    await pressControl(t("archive.open.viewEvent"));

    const counter = t("guests.counter", { arrivedCount: 4, totalCount: 4000 });
    const walkIns = t("guests.walkInCount", { count: 1 });
    await expect(findControl(`${t("cues.dayJ.guests")}, ${counter} ${walkIns}`)).toBeVisible();
    const { guests, budgetLines } = await readStoredData(plannerPhone);
    expect(guests).toHaveLength(4001);
    expect(guests.filter(({ checkedInAt }) => checkedInAt)).toMatchObject([
      { ...GUESTS[0], checkedInAt: "2027-11-07T05:30:00.000Z" },
      { ...GUESTS[1], checkedInAt: "2027-11-07T05:30:00.000Z" },
      { ...GUESTS[2000], checkedInAt: "2027-11-07T05:45:00.000Z" },
      { ...GUESTS[3999], checkedInAt: "2027-11-07T05:30:00.000Z" },
      { name: "سالم الصباح", walkIn: true },
    ]);
    expect(budgetLines).toHaveLength(2);
  });
});
