import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const eventId = AGENCY_IDS.liveEvent;

async function openIncident(driver: PreviewDriver, title: string): Promise<void> {
  await driver.openScreen("Incidents", { eventId });
  await driver.pressControl(title);
}

async function openCamera({ openScreen, pressControl, t }: PreviewDriver): Promise<void> {
  await openScreen("IncidentEditor", { eventId });
  await pressControl(t("incidents.photo.take"));
}

export const scenarios: Scenario[] = [
  { name: "incidents-list", arrange: ({ openScreen }) => openScreen("Incidents", { eventId }) },
  {
    name: "incidents-empty",
    arrange: ({ openScreen }) => openScreen("Incidents", { eventId: AGENCY_IDS.emptyEvent }),
  },
  { name: "incidents-new", arrange: ({ openScreen }) => openScreen("IncidentEditor", { eventId }) },
  { name: "incidents-critical", arrange: (driver) => openIncident(driver, "Power cut") },
  {
    name: "incidents-resolved",
    arrange: (driver) => openIncident(driver, "Queue at the cloakroom"),
  },
  {
    name: "incidents-photo",
    async arrange(driver) {
      await openIncident(driver, "Power cut");
      await driver.pressControl(driver.t("incidents.photo.view"));
    },
  },
  {
    name: "incidents-delete",
    async arrange(driver) {
      await openIncident(driver, "Power cut");
      await driver.pressControl(driver.t("incidents.delete.action"));
    },
  },
  {
    name: "incidents-photo-preparing",
    async arrange({ page, openScreen, pressControl, queueFile, t }) {
      await page.evaluate(() => {
        cuebookPreview.services.photoProcessor.shrinkPhoto = () => new Promise(() => undefined);
      });
      await openScreen("IncidentEditor", { eventId });
      await queueFile("stage.jpg", "JPEG");
      await pressControl(t("incidents.photo.choose"));
      await pressControl(t("incidents.editor.save"));
    },
  },
  {
    name: "incidents-cue-sheet",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("IncidentEditor", { eventId });
      await pressControl(`${t("incidents.editor.cue")}:`);
    },
  },
  { name: "incidents-camera", arrange: openCamera },
  {
    name: "incidents-camera-denied",
    async arrange(driver) {
      await driver.page.evaluate(() => void (cuebookPreview.services.camera.permission = "denied"));
      await openCamera(driver);
    },
  },
  {
    name: "incidents-alert",
    async arrange({ openScreen, fillField, pressControl, t }) {
      await openScreen("Console", { eventId });
      await openScreen("IncidentEditor", { eventId });
      await fillField(t("incidents.editor.title"), "Smoke in the kitchen");
      await pressControl(t("incidents.severity.critical"), "radio");
      await pressControl(t("incidents.editor.save"));
    },
  },
];
