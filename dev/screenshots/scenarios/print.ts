import type { RootStackParams } from "../../../src/routes/routeParams";
import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

function openPrint(
  { openScreen }: PreviewDriver,
  report?: RootStackParams["Print"]["report"],
): Promise<void> {
  return openScreen("Print", { eventId: AGENCY_IDS.liveEvent, report });
}

export const scenarios: Scenario[] = [
  { name: "print-run-of-show", arrange: (driver) => openPrint(driver) },
  {
    name: "print-owner-sheet",
    async arrange(driver) {
      await openPrint(driver);
      await driver.pressControl(driver.t("cues.editor.owner"));
    },
  },
  { name: "print-event-report", arrange: (driver) => openPrint(driver, "eventReport") },
  {
    name: "print-empty",
    arrange: ({ openScreen }) =>
      openScreen("Print", { eventId: AGENCY_IDS.emptyEvent, report: "guestList" }),
  },
  {
    name: "print-preparing",
    async arrange(driver) {
      await openPrint(driver, "guestList");
      await driver.page.evaluate(() => {
        cuebookPreview.services.pdfPrinter.printToFile = () => new Promise(() => undefined);
      });
      await driver.pressControl(driver.t("print.sharePdf"));
    },
  },
  {
    name: "print-failed",
    async arrange(driver) {
      await openPrint(driver, "budget");
      await driver.page.evaluate(() => {
        cuebookPreview.services.fileSystem.freeBytes = 0;
      });
      await driver.pressControl(driver.t("print.sharePdf"));
      await driver.page.getByText(driver.t("print.failed")).waitFor();
    },
  },
];
