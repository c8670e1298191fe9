import type { ImportKind } from "../../../src/domain/import/listDefinition";
import type { PreviewDriver } from "../../browser/previewDriver";
import { createWorkbook } from "../../samples/createWorkbook";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const GUEST_CSV = `First Name,Last Name,Email,Ticket Type,Attendee #,Attendee Status
Nora,Quill,quill@example.com,Standard,90417,Attending
Sam,Quill,quill@example.com,Standard,90418,Attending
Ivo,Brandt,ivo@example.com,VIP,90419,Not Attending
إبراهيم,الخطيب,ibrahim.example.com,VIP,90420,Attending
小明,王,wang@example.com,Press,90421,Attending
Zoé,Bœuf,zoe@example.com,Standard,90422,Refunded
,,plus-one@example.com,Standard,90423,Attending`;

const CUE_CSV = `Date;Time;Duration;Cue;Owner
10/11/2027;19h00;1h;Doors open;Inès
;20h;15 min;Welcome speech;Karim
;23:45;45;Concert;Stage
;00h30;30;Load-out;Stage`;

const BUDGET_WORKBOOK = createWorkbook({
  "Version 3": [
    ["Category", "Label", "Planned", "Actual", "Supplier"],
    ["Catering", "Seated dinner", 45000, 46000, "Traiteur Belleville"],
    [null, "Champagne and bar", 8000],
    ["Venue", "Loyalty discount", -200.5],
    [null, "Total", 52799.5, 46000],
  ],
  "Version 2": [
    ["Label", "Planned"],
    ["Seated dinner", 41000],
  ],
});

async function openFile(
  { openScreen, queueFile, pressControl, t }: PreviewDriver,
  kind: ImportKind,
  fileName: string,
  content: string | Uint8Array,
): Promise<void> {
  const eventId = kind === "guests" ? AGENCY_IDS.liveEvent : AGENCY_IDS.emptyEvent;
  await openScreen("Import", { eventId, kind });
  await queueFile(fileName, content);
  await pressControl(t("imports.source.chooseFile"));
}

function createGuestScenario(tab: "columns" | "skipped" | "warnings" | "missing"): Scenario {
  return {
    name: `import-guests-${tab}`,
    async arrange(driver) {
      await openFile(driver, "guests", "attendees.csv", GUEST_CSV);
      await driver.pressControl(driver.t(`imports.tabs.${tab}`), "tab");
      if (tab === "skipped" || tab === "missing") {
        await driver.page.getByRole("checkbox").first().click();
      }
    },
  };
}

async function openPreview(...args: Parameters<typeof openFile>): Promise<void> {
  const [{ findControl, t }] = args;
  await openFile(...args);
  await findControl(t("imports.tabs.columns"), "tab").waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: "import-source",
    arrange: ({ openScreen }) =>
      openScreen("Import", { eventId: AGENCY_IDS.galaEvent, kind: "guests" }),
  },
  {
    name: "import-refused",
    async arrange(driver) {
      await openFile(driver, "cues", "schedule.pdf", "%PDF-1.7");
      await driver.page.getByText(driver.t("imports.errors.pdf")).waitFor();
    },
  },
  {
    name: "import-reading",
    async arrange(driver) {
      await driver.page.evaluate(() => {
        cuebookPreview.services.fileSystem.readBytes = () => new Promise(() => undefined);
      });
      await openFile(driver, "budget", "budget.xlsx", BUDGET_WORKBOOK);
    },
  },
  {
    name: "import-guests",
    arrange: (driver) => openPreview(driver, "guests", "attendees.csv", GUEST_CSV),
  },
  ...(["columns", "skipped", "warnings", "missing"] as const).map(createGuestScenario),
  {
    name: "import-guests-unmapped",
    arrange: (driver) =>
      openPreview(driver, "guests", "list.csv", "Person,Company,Table\nNora Quill,Atelier Nord,4"),
  },
  {
    name: "import-cues-question",
    arrange: (driver) => openPreview(driver, "cues", "run-of-show.csv", CUE_CSV),
  },
  {
    name: "import-budget",
    arrange: (driver) => openPreview(driver, "budget", "budget.xlsx", BUDGET_WORKBOOK),
  },
  {
    name: "import-budget-column-sheet",
    async arrange(driver) {
      await openFile(driver, "budget", "budget.xlsx", BUDGET_WORKBOOK);
      await driver.pressControl(driver.t("imports.tabs.columns"), "tab");
      await driver.pressControl(`${driver.t("imports.fields.label")}:`);
    },
  },
  {
    name: "import-no-rows",
    arrange: (driver) => openPreview(driver, "cues", "empty.csv", "Title,Start,Duration"),
  },
  {
    name: "import-save-failed",
    async arrange(driver) {
      await openPreview(driver, "budget", "budget.xlsx", BUDGET_WORKBOOK);
      await driver.page.evaluate(() => (cuebookPreview.services.storage.isFull = true));
      await driver.pressControl(driver.t("imports.budget.submit", { count: 3 }));
    },
  },
];
