import type { PreviewDriver } from "../../browser/previewDriver";
import { createSamplePhoto } from "../../samples/createSamplePhoto";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const eventId = AGENCY_IDS.galaEvent;

function openDocuments({ openScreen }: PreviewDriver): Promise<void> {
  return openScreen("EventDetail", { eventId, tab: "Documents" });
}

async function openMenu(driver: PreviewDriver): Promise<void> {
  await openDocuments(driver);
  await driver.pressControl(driver.t("common.moreFor", { name: "Venue contract" }));
}

export const scenarios: Scenario[] = [
  { name: "documents-tab", arrange: openDocuments },
  {
    name: "documents-empty-low-storage",
    async arrange({ page, openScreen }) {
      await page.evaluate(() => (cuebookPreview.services.fileSystem.freeBytes = 12_000_000));
      await openScreen("EventDetail", { eventId: AGENCY_IDS.emptyEvent, tab: "Documents" });
    },
  },
  { name: "documents-menu", arrange: openMenu },
  {
    name: "documents-delete",
    async arrange(driver) {
      await openMenu(driver);
      await driver.pressControl(driver.t("common.delete"));
    },
  },
  {
    name: "documents-missing-file",
    async arrange(driver) {
      await openDocuments(driver);
      await driver.page.evaluate(() => {
        const { files } = cuebookPreview.services.fileSystem;
        for (const uri of files.keys()) if (uri.endsWith(".pdf")) files.delete(uri);
      });
      await driver.pressControl("Venue contract,");
    },
  },
  {
    name: "documents-editor-errors",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("DocumentEditor", { eventId });
      await pressControl(t("documents.editor.save"));
    },
  },
  {
    name: "documents-editor-photo",
    async arrange({ openScreen, queueFile, pressControl, t }) {
      await openScreen("DocumentEditor", { eventId });
      await queueFile("stage.jpg", createSamplePhoto(), "image/jpeg");
      await pressControl(t("documents.editor.sources.library"));
    },
  },
  {
    name: "documents-editor-rename",
    async arrange(driver) {
      await openMenu(driver);
      await driver.pressControl(driver.t("documents.edit"));
    },
  },
  {
    name: "documents-editor-save-failed",
    async arrange({ openScreen, queueFile, pressControl, page, t }) {
      await openScreen("DocumentEditor", { eventId });
      await queueFile("Traiteur Belleville - invoice 2027-114.pdf", "%PDF-1.7", "application/pdf");
      await pressControl(t("documents.editor.sources.files"));
      await page.evaluate(() => (cuebookPreview.services.storage.isFull = true));
      await pressControl(t("documents.editor.save"));
    },
  },
  {
    name: "documents-editor-too-large",
    async arrange({ openScreen, pressControl, page, t }) {
      await openScreen("DocumentEditor", { eventId });
      await page.evaluate(() =>
        cuebookPreview.services.pickers.queueFile("rehearsal.mov", new Uint8Array(110_000_000)),
      );
      await pressControl(t("documents.editor.sources.files"));
    },
  },
  {
    name: "documents-camera-denied",
    async arrange({ openScreen, pressControl, page, t }) {
      await page.evaluate(() => (cuebookPreview.services.camera.permission = "denied"));
      await openScreen("DocumentEditor", { eventId });
      await pressControl(t("documents.editor.sources.camera"));
    },
  },
];
