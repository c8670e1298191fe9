import range from "lodash/range";
import type { Contact } from "../../src/domain/contact/contact";
import type { AgencyEvent } from "../../src/domain/event/event";
import { MINUTES_PER_DAY, addMinutes, type Instant } from "../../src/domain/time/zonedTime";
import type { RecordsByType } from "../../src/domain/workspace/entities";
import {
  buildBudgetLine,
  buildChecklist,
  buildChecklistItem,
  buildContact,
  buildCue,
  buildEvent,
  buildPayment,
  buildReminder,
  buildTask,
} from "./builders";
import { createRandom, type Random } from "./createRandom";
import { formatSampleId } from "./createSequentialId";
import { generateGuests, generatePersonName } from "./generateGuests";

const SIZES = {
  typical: { eventCount: 50, guestCount: 10_000, largestGuestCount: 2_000, largestCueCount: 30 },
  large: { eventCount: 500, guestCount: 100_000, largestGuestCount: 20_000, largestCueCount: 300 },
};

export type WorkspaceSize = keyof typeof SIZES;

const REFERENCE_GUEST_COUNT = 160;
const EVENT_KINDS = ["Gala", "Summit", "Launch", "Awards", "مؤتمر", "发布会"];
const CATEGORIES = ["Catering", "Venue", "Technical", "Staff", "Decoration", "Printing"];

/** Event 0 is live and event 1 is a month ahead. Of the others, one in five is upcoming. */
function generateEvent(
  random: Random,
  index: number,
  now: Instant,
  clients: Contact[],
  suppliers: Contact[],
): AgencyEvent {
  const isUpcoming = index % 5 === 1;
  const randomDayOffset = isUpcoming ? random.nextInteger(2, 300) : -random.nextInteger(35, 1_500);
  const dayOffset = [0, 30][index] ?? randomDayOffset;
  const pastStatus = index === 0 ? "live" : "completed";
  return buildEvent({
    id: formatSampleId("b", index),
    name: `${random.pickItem(EVENT_KINDS)} ${index + 1}`,
    startAt: addMinutes(now, dayOffset * MINUTES_PER_DAY - 30),
    venue: `Hall ${random.nextInteger(1, 40)}`,
    clientId: random.pickItem(clients).id,
    supplierIds: [...new Set(range(4).map(() => random.pickItem(suppliers).id))],
    status: isUpcoming ? "confirmed" : pastStatus,
  });
}

function generateEventRecords(
  random: Random,
  event: AgencyEvent,
  now: Instant,
  cueCount: number,
): Pick<RecordsByType, "tasks" | "budgetLines" | "cues" | "checklists" | "reminders"> {
  const eventId = event.id;
  const isPast = event.status === "completed";
  return {
    tasks: range(50).map((order) => {
      const task = buildTask(
        {
          title: `Task ${order + 1}`,
          offsetDays: random.nextInteger(-120, 14),
          assignee: generatePersonName(random),
          order,
        },
        event,
      );
      const isDone = isPast || (task.dueAt < now && order % 10 !== 0);
      return isDone ? { ...task, done: true, doneAt: task.dueAt } : task;
    }),
    budgetLines: range(30).map((index) => {
      const plannedMinor = random.nextInteger(100, 20_000) * 100;
      const dueAt = addMinutes(event.startAt, -14 * MINUTES_PER_DAY);
      const paidAt = dueAt < now ? dueAt : undefined;
      return buildBudgetLine({
        eventId,
        category: random.pickItem(CATEGORIES),
        label: `Item ${index + 1}`,
        plannedMinor,
        actualMinor:
          isPast || index % 2 === 0 ? plannedMinor + random.nextInteger(-50, 50) * 100 : undefined,
        supplierId: random.pickItem(event.supplierIds),
        payments:
          index % 10 === 0 ? [buildPayment({ amountMinor: plannedMinor / 2, dueAt, paidAt })] : [],
      });
    }),
    cues: range(cueCount).map((order) =>
      buildCue({
        eventId,
        title: `Cue ${order + 1}`,
        plannedAt: addMinutes(event.startAt, 30 + order * 10),
        durationMin: 10,
        owner: generatePersonName(random),
        order,
      }),
    ),
    checklists: [
      buildChecklist({
        eventId,
        items: range(12).map((order) =>
          buildChecklistItem({ label: `Check ${order + 1}`, checked: isPast, order }),
        ),
      }),
    ],
    reminders:
      event.status === "confirmed"
        ? [buildReminder({ eventId, fireAt: addMinutes(event.startAt, -60) })]
        : [],
  };
}

/** The benchmarks' workspaces, with Latin, Arabic and Chinese names. */
export function generateWorkspace(size: WorkspaceSize, now: Instant, seed: number): RecordsByType {
  const { eventCount, guestCount, largestGuestCount, largestCueCount } = SIZES[size];
  const random = createRandom(seed);

  function generateContacts(kind: Contact["kind"], contactCount: number): Contact[] {
    return range(contactCount).map((index) =>
      buildContact({
        kind,
        company: `${generatePersonName(random)} ${index + 1}`,
        person: generatePersonName(random),
        phone: "+33199001234",
      }),
    );
  }

  function countGuests(eventIndex: number): number {
    const otherGuestCount = guestCount - largestGuestCount - REFERENCE_GUEST_COUNT;
    const share = Math.floor((otherGuestCount + eventIndex - 2) / (eventCount - 2));
    return [largestGuestCount, REFERENCE_GUEST_COUNT][eventIndex] ?? share;
  }

  const clients = generateContacts("client", eventCount * 0.4);
  const suppliers = generateContacts("supplier", eventCount * 0.6);
  const events = range(eventCount).map((index) =>
    generateEvent(random, index, now, clients, suppliers),
  );
  const records = events.map((event, index) =>
    generateEventRecords(random, event, now, index === 0 ? largestCueCount : 30),
  );
  return {
    events,
    contacts: [...clients, ...suppliers],
    tasks: records.flatMap(({ tasks }) => tasks),
    budgetLines: records.flatMap(({ budgetLines }) => budgetLines),
    cues: records.flatMap(({ cues }) => cues),
    checklists: records.flatMap(({ checklists }) => checklists),
    reminders: records.flatMap(({ reminders }) => reminders),
    guests: events.flatMap((event, index) => generateGuests(random, event.id, countGuests(index))),
    documents: [],
    incidents: [],
  };
}
