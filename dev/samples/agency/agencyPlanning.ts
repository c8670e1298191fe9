import type { BudgetLine } from "../../../src/domain/budget/budgetLine";
import type { Checklist } from "../../../src/domain/checklist/checklist";
import type { AgencyEvent } from "../../../src/domain/event/event";
import { computeDueAt } from "../../../src/domain/task/dueDate";
import type { Task } from "../../../src/domain/task/task";
import {
  buildBudgetLine,
  buildChecklist,
  buildChecklistItem,
  buildPayment,
  buildTask,
} from "../builders";
import { SUPPLIERS } from "./agencyContacts";

const TASKS: [offsetDays: number, title: string, assignee: string][] = [
  [-90, "Agree the brief", "Inès"],
  [-90, "Sign the client contract", "Inès"],
  [-75, "Book the venue", "Karim"],
  [-60, "Book the caterer", "Karim"],
  [-60, "Pay deposits", "Inès"],
  [-60, "Take out insurance", "Inès"],
  [-45, "Send invitations", "Léa"],
  [-40, "Book interpreters", "Léa"],
  [-30, "Menu tasting", "Inès"],
  [-21, "Technical visit", "Karim"],
  [-14, "Approve printed menus", "Inès"],
  [-12, "Close RSVPs", "Karim"],
  [-7, "Send final numbers", "Léa"],
  [-3, "Print lists and badges", "Inès"],
  [-1, "Load-in and rehearsal", "Karim"],
  [0, "Crew briefing", "Karim"],
  [7, "Debrief with the client", "Inès"],
];

/** The tasks with an offset up to doneUntilOffset are done. */
export function buildAgencyTasks(event: AgencyEvent, doneUntilOffset: number): Task[] {
  return TASKS.map(([offsetDays, title, assignee], order) => {
    const task = buildTask({ offsetDays, title, assignee, order }, event);
    return offsetDays <= doneUntilOffset ? { ...task, done: true, doneAt: task.dueAt } : task;
  });
}

const CHECKLISTS = {
  "Venue walk-through": [
    "Fire exits clear",
    "Step-free route to the hall",
    "Power for the stage",
    "Cloakroom rails",
    "Loading bay hours",
    "Kitchen access",
    "First-aid room",
  ],
  "Door kit": [
    "Printed guest list",
    "Badges and lanyards",
    "Two charged phones",
    "Table plan",
    "Pens and tape",
  ],
};

export function buildAgencyChecklists(event: AgencyEvent, checkedCount: number): Checklist[] {
  return Object.entries(CHECKLISTS).map(([name, labels]) =>
    buildChecklist({
      eventId: event.id,
      name,
      items: labels.map((label, order) =>
        buildChecklistItem({ label, order, checked: order < checkedCount }),
      ),
    }),
  );
}

export function buildGalaBudget(event: AgencyEvent): BudgetLine[] {
  const depositAt = computeDueAt(event.startAt, event.timeZone, -60);
  const balanceAt = computeDueAt(event.startAt, event.timeZone, -8);
  const paid = { dueAt: depositAt, paidAt: depositAt };
  const lines: Partial<BudgetLine>[] = [
    {
      label: "Seated dinner, 600",
      plannedMinor: 4_500_000,
      actualMinor: 4_600_000,
      supplierId: SUPPLIERS.caterer.id,
      payments: [
        buildPayment({ amountMinor: 1_380_000, ...paid }),
        buildPayment({
          label: "Balance",
          amountMinor: 3_220_000,
          dueAt: balanceAt,
          paidAt: event.status === "confirmed" ? undefined : balanceAt,
        }),
      ],
    },
    {
      label: "Champagne and bar",
      plannedMinor: 800_000,
      actualMinor: 844_000,
      supplierId: SUPPLIERS.wine.id,
    },
    {
      category: "Venue",
      label: "Hall hire",
      plannedMinor: 2_250_000,
      actualMinor: 2_230_000,
      supplierId: SUPPLIERS.venue.id,
      payments: [buildPayment({ label: "Full payment", amountMinor: 2_230_000, ...paid })],
    },
    {
      category: "Technical",
      label: "Sound and light",
      plannedMinor: 1_200_000,
      supplierId: SUPPLIERS.sound.id,
    },
    {
      category: "Decoration",
      label: "Table flowers",
      plannedMinor: 500_000,
      supplierId: SUPPLIERS.florist.id,
    },
  ];
  return lines.map((line) => buildBudgetLine({ ...line, eventId: event.id }));
}

export function buildSummitBudget({ id: eventId }: AgencyEvent): BudgetLine[] {
  return [
    buildBudgetLine({
      eventId,
      label: "Lunches, three days",
      plannedMinor: 30_000_000,
      actualMinor: 30_250_750,
      supplierId: SUPPLIERS.gulfCaterer.id,
    }),
    buildBudgetLine({
      eventId,
      category: "Venue",
      label: "Conference centre",
      plannedMinor: 18_000_000,
    }),
  ];
}
