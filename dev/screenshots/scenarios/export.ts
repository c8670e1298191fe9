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
];
