import { expect } from "@playwright/test";
import { getTimeZoneName } from "../../src/i18n/timeZoneNames";
import { searchOption, submitForm } from "./navigation";

/** `labelKey` is "singular" or "plural", as the field chooses one contact or several. */
async function addContactInline(app, kind, labelKey, { company, phone }) {
  const { fillField, pressControl, t } = app;
  await pressControl(`${t(`contacts.${kind}.${labelKey}`)}:`);
  await pressControl(t(`contacts.${kind}.new`));
  await fillField(t("contacts.editor.company"), company);
  if (phone) await fillField(t("contacts.editor.phone"), phone);
  await submitForm(app, t("contacts.editor.save"));
}

/** Opens the event editor from a main tab, and fills it in. Only `name` and `start` are required. */
export async function fillNewEvent(app, event) {
  const { fillField, formatters, pressControl, setDateTime, t } = app;
  await pressControl(t("events.new"));
  await fillField(t("events.editor.name"), event.name);
  await setDateTime(t("events.editor.starts"), event.start);
  if (event.end) await setDateTime(t("events.editor.ends"), event.end);
  if (event.timeZone) {
    const zoneName = getTimeZoneName(event.timeZone, formatters.language);
    await searchOption(app, t("events.editor.timeZone"), zoneName);
  }
  if (event.venue) await fillField(t("events.editor.venue"), event.venue);
  if (event.client) await addContactInline(app, "client", "singular", event.client);
  for (const supplier of event.suppliers ?? []) {
    await addContactInline(app, "supplier", "plural", supplier);
  }
  if (event.guestCount) await fillField(t("events.editor.expectedGuests"), event.guestCount);
  if (event.currency) await searchOption(app, t("events.editor.currency"), event.currency);
  await pressControl(`${t("events.editor.status")}:`);
  await pressControl(t("events.status.confirmed"), "radio");
}

/** Creates a confirmed event, and ends on its Overview. */
export async function createEvent(app, event) {
  await fillNewEvent(app, event);
  await submitForm(app, app.t("events.editor.save"));
  await expect(app.findControl(event.name, "heading")).toBeVisible();
}

export async function addTask(app, title, daysBefore) {
  const { fillField, pressControl, t } = app;
  await pressControl(t("tasks.add"));
  await fillField(t("tasks.editor.title"), title);
  await fillField(t("tasks.editor.days"), String(daysBefore));
  await pressControl(t("tasks.editor.before"), "radio");
  await submitForm(app, t("tasks.editor.save"));
}

export async function applyTemplate(app, templateName, taskCount) {
  const { pressControl, t } = app;
  await pressControl(t("templates.picker.title"));
  await pressControl(t(`templates.${templateName}.name`), "radio");
  await submitForm(app, t("templates.picker.addTasks", { count: taskCount }));
}

/** With `hasDeposit`, the line gets the deposit that the editor proposes: 30%, due today. */
export async function addBudgetLine(app, line) {
  const { label, planned, actual, supplier, newSupplier, hasDeposit } = line;
  const { fillField, pressControl, t } = app;
  await pressControl(t("budget.addLine"));
  await fillField(t("budget.editor.label"), label);
  await fillField(t("budget.editor.planned"), planned);
  if (actual) await fillField(t("budget.editor.actual"), actual);
  await pressControl(t("budget.categories.catering"), "radio");
  if (supplier) {
    await pressControl(`${t("contacts.supplier.singular")}:`);
    await pressControl(supplier, "radio");
  }
  if (newSupplier) await addContactInline(app, "supplier", "singular", newSupplier);
  if (hasDeposit) {
    await pressControl(t("budget.payments.add"));
    await submitForm(app, t("common.done"));
  }
  await submitForm(app, t("budget.editor.save"));
}
