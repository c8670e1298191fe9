import type { AgencyEvent } from "../../../src/domain/event/event";
import {
  addDays,
  addMinutes,
  toInstant,
  toLocalDate,
  type Instant,
} from "../../../src/domain/time/zonedTime";
import type { RecordsByType } from "../../../src/domain/workspace/entities";
import { buildDocument, buildEvent, buildReminder } from "../builders";
import { createRandom } from "../createRandom";
import { createSequentialId } from "../createSequentialId";
import { generateGuests } from "../generateGuests";
import { AGENCY_IDS } from "../sampleIds";
import { CLIENTS, SUPPLIERS } from "./agencyContacts";
import {
  buildLiveCues,
  buildLiveGuests,
  buildLiveIncidents,
  buildPlannedCues,
  LIVE_ELAPSED_MIN,
} from "./agencyEventDay";
import {
  buildAgencyChecklists,
  buildAgencyTasks,
  buildGalaBudget,
  buildSummitBudget,
} from "./agencyPlanning";

/** A small agency, dated relative to `now`. Every person and company is invented. */
export function buildAgencyWorkspace(now: Instant): RecordsByType {
  const random = createRandom(2027);
  const { gulfCaterer, ...parisSuppliers } = SUPPLIERS;
  const supplierIds = Object.values(parisSuppliers).map(({ id }) => id);

  function getInstant(dayOffset: number, time: string, timeZone = "Europe/Paris"): Instant {
    return toInstant(`${addDays(toLocalDate(now, timeZone), dayOffset)}T${time}`, timeZone);
  }

  function buildOtherEvent(
    name: string,
    startAt: Instant,
    overrides: Partial<AgencyEvent>,
  ): AgencyEvent {
    return buildEvent({ id: createSequentialId(), name, startAt, ...overrides });
  }

  const live = buildEvent({
    id: AGENCY_IDS.liveEvent,
    name: "Design Awards",
    status: "live",
    startAt: addMinutes(`${now.slice(0, 16)}:00.000Z`, -LIVE_ELAPSED_MIN),
    venue: "Halle aux Verrières",
    clientId: CLIENTS.atelier.id,
    supplierIds,
    expectedGuests: 600,
  });
  const gala = buildEvent({
    id: AGENCY_IDS.galaEvent,
    startAt: getInstant(12, "19:00"),
    venue: "Pavillon des Tilleuls",
    clientId: CLIENTS.verlaine.id,
    supplierIds,
    expectedGuests: 600,
    notes: "Black tie. The chair arrives by the garden entrance at 19:40.",
  });
  const summit = buildEvent({
    id: AGENCY_IDS.summitEvent,
    name: "Energy Summit",
    timeZone: "Asia/Kuwait",
    startAt: getInstant(43, "08:00", "Asia/Kuwait"),
    endAt: getInstant(45, "17:00", "Asia/Kuwait"),
    venue: "International Conference Centre",
    clientId: CLIENTS.gulfForum.id,
    supplierIds: [gulfCaterer.id],
    expectedGuests: 4_000,
    currency: "KWD",
  });
  const launch = buildOtherEvent("Lumen X2 launch", getInstant(51, "14:00", "Asia/Shanghai"), {
    status: "draft",
    timeZone: "Asia/Shanghai",
    currency: "CNY",
    clientId: CLIENTS.lumen.id,
  });
  const party = buildOtherEvent("Year-end party", getInstant(66, "20:00"), {
    id: AGENCY_IDS.emptyEvent,
    status: "draft",
  });
  const past = buildOtherEvent("Summer garden party", getInstant(-80, "18:00"), {
    status: "completed",
    clientId: CLIENTS.verlaine.id,
    supplierIds,
  });
  const cancelled = buildOtherEvent("Press breakfast", getInstant(20, "08:30"), {
    status: "cancelled",
    clientId: CLIENTS.lumen.id,
  });
  const archived = buildOtherEvent("Spring showroom", getInstant(-190, "11:00"), {
    status: "archived",
    statusBeforeArchive: "completed",
    clientId: CLIENTS.atelier.id,
  });

  const liveCues = buildLiveCues(live);
  return {
    events: [live, gala, summit, launch, party, past, cancelled, archived],
    contacts: [...Object.values(CLIENTS), ...Object.values(SUPPLIERS)],
    tasks: [
      ...buildAgencyTasks(live, 0),
      ...buildAgencyTasks(gala, -21),
      ...buildAgencyTasks(summit, -45),
      ...buildAgencyTasks(launch, -60),
      ...buildAgencyTasks(past, 30),
    ],
    checklists: [...buildAgencyChecklists(live, 7), ...buildAgencyChecklists(gala, 4)],
    budgetLines: [
      ...buildGalaBudget(gala),
      ...buildGalaBudget(live),
      ...buildGalaBudget(past),
      ...buildSummitBudget(summit),
    ],
    documents: [
      buildDocument({ eventId: gala.id, addedAt: getInstant(-60, "11:00"), sizeBytes: 284_000 }),
      buildDocument({
        eventId: gala.id,
        addedAt: getInstant(-41, "16:00"),
        title: "Catering quote",
        category: "quote",
        sizeBytes: 96_000,
      }),
      buildDocument({
        eventId: gala.id,
        addedAt: getInstant(-9, "10:00"),
        title: "Stage, from the technical visit",
        category: "photo",
        mime: "image/jpeg",
        localPath: `${createSequentialId()}.jpg`,
        sizeBytes: 129_654,
      }),
    ],
    cues: [...liveCues, ...buildPlannedCues(gala)],
    guests: [...buildLiveGuests(random, live), ...generateGuests(random, gala.id, 600)],
    incidents: buildLiveIncidents(live, liveCues, now),
    reminders: [
      buildReminder({ eventId: gala.id, fireAt: addMinutes(now, 63) }),
      buildReminder({
        eventId: gala.id,
        title: "Confirm the head table",
        fireAt: getInstant(5, "08:00"),
      }),
      buildReminder({
        eventId: summit.id,
        title: "Check visa letters",
        fireAt: getInstant(-2, "10:00"),
        delivered: true,
      }),
    ],
  };
}
