import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "export-all", arrange: ({ openScreen }) => openScreen("Export", {}) },
  {
    name: "export-event",
    arrange: ({ openScreen }) => openScreen("Export", { eventId: AGENCY_IDS.galaEvent }),
  },
  {
    name: "export-empty",
    isFreshInstall: true,
    arrange: ({ openScreen }) => openScreen("Export", {}),
  },
  {
    name: "export-event-sheet",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("Export", { eventId: AGENCY_IDS.galaEvent });
      await pressControl(`${t("csvExport.event")}:`);
    },
  },
  {
    name: "export-failed",
    async arrange({ openScreen, pressControl, page, t }) {
      await page.evaluate(() => (cuebookPreview.services.fileSystem.freeBytes = 0));
      await openScreen("Export", {});
      await pressControl(t("csvExport.share", { count: 2 }));
    },
  },
];
