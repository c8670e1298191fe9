import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const { galaEvent, emptyEvent, summitEvent } = AGENCY_IDS;

function openTasks({ openScreen }: PreviewDriver, eventId: string): Promise<void> {
  return openScreen("EventDetail", { eventId, tab: "Tasks" });
}

export const scenarios: Scenario[] = [
  { name: "tasks-timeline", arrange: (driver) => openTasks(driver, galaEvent) },
  { name: "tasks-empty", arrange: (driver) => openTasks(driver, emptyEvent) },
  {
    name: "tasks-expanded",
    async arrange(driver) {
      await openTasks(driver, summitEvent);
      await driver.pressControl("Book interpreters", "checkbox");
    },
  },
  {
    name: "tasks-editor-new",
    arrange: ({ openScreen }) => openScreen("TaskEditor", { eventId: galaEvent }),
  },
  {
    name: "tasks-editor-overdue",
    async arrange(driver) {
      await openTasks(driver, galaEvent);
      await driver.pressControl("Approve printed menus");
    },
  },
  {
    name: "tasks-editor-errors",
    async arrange({ openScreen, fillField, pressControl, t }) {
      await openScreen("TaskEditor", { eventId: galaEvent });
      await fillField(t("tasks.editor.days"), "400");
      await pressControl(t("tasks.editor.save"));
    },
  },
  {
    name: "tasks-template",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("TemplatePicker", { eventId: galaEvent });
      await pressControl(t("templates.gala.name"), "radio");
      await pressControl(t("templates.tasks.budget"), "checkbox");
    },
  },
  {
    name: "tasks-template-applied",
    async arrange({ openScreen, pressControl, page, t }) {
      await openScreen("TemplatePicker", { eventId: emptyEvent });
      await pressControl(t("templates.picker.addTasks", { count: 27 }));
      await page.getByText(t("templates.picker.applied")).waitFor();
      await openScreen("TemplatePicker", { eventId: emptyEvent });
      await pressControl(t("templates.conference.name"), "radio");
    },
  },
  {
    name: "tasks-editor-supplier",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("TaskEditor", { eventId: galaEvent });
      await pressControl(`${t("contacts.supplier.singular")}:`);
    },
  },
];
