import type { Cue } from "../../../src/domain/cue/cue";
import type { AgencyEvent } from "../../../src/domain/event/event";
import type { Guest } from "../../../src/domain/guest/guest";
import type { Incident } from "../../../src/domain/incident/incident";
import { addMinutes, type Instant } from "../../../src/domain/time/zonedTime";
import { buildCue, buildGuest, buildIncident } from "../builders";
import type { Random } from "../createRandom";
import { createSequentialId } from "../createSequentialId";
import { generateGuests, generatePersonName } from "../generateGuests";
import { SUPPLIERS } from "./agencyContacts";

/** The live event started this long ago, so that its fourth cue has been running for 7 minutes. */
export const LIVE_ELAPSED_MIN = 87;

const RUNNING_CUE_INDEX = 3;
const DELAY_MIN = 15;

const CUES: [
  offsetMin: number,
  durationMin: number,
  title: string,
  owner: string,
  location: string,
][] = [
  [0, 30, "Doors open", "Inès", "Entrance"],
  [30, 25, "Drinks reception", "Traiteur Belleville", "Terrace"],
  [55, 10, "Guests take their seats", "Léa", "Main hall"],
  [65, 15, "Welcome speech", "Karim", "Main stage"],
  [80, 25, "Starter served", "Traiteur Belleville", "Main hall"],
  [105, 30, "Awards, part one", "Karim", "Main stage"],
  [180, 10, "Fireworks", "Scène & Son", "Terrace"],
  [190, 40, "Main course", "Traiteur Belleville", "Main hall"],
  [230, 30, "Awards, part two", "Karim", "Main stage"],
  [260, 70, "Live band", "Scène & Son", "Main stage"],
];

export function buildPlannedCues(event: AgencyEvent): Cue[] {
  return CUES.map(([offsetMin, durationMin, title, owner, location], order) =>
    buildCue({
      eventId: event.id,
      plannedAt: addMinutes(event.startAt, offsetMin),
      durationMin,
      title,
      owner,
      location,
      order,
      isFixed: title === "Fireworks",
    }),
  );
}

export function buildLiveCues(event: AgencyEvent): Cue[] {
  return buildPlannedCues(event).map((cue, index): Cue => {
    const startedAt = addMinutes(cue.plannedAt, Math.min(index * 5, DELAY_MIN));
    if (index < RUNNING_CUE_INDEX)
      return {
        ...cue,
        status: "done",
        startedAt,
        endedAt: addMinutes(startedAt, cue.durationMin + 5),
      };
    if (index === RUNNING_CUE_INDEX) return { ...cue, status: "running", startedAt };
    return index <= RUNNING_CUE_INDEX + 2 ? { ...cue, plannedAt: startedAt } : cue;
  });
}

export function buildLiveGuests(random: Random, event: AgencyEvent): Guest[] {
  function generateArrival(): { checkedInAt: Instant; updatedAt: Instant } {
    const checkedInAt = addMinutes(
      event.startAt,
      random.nextInteger(-30, 25) + random.nextInteger(0, 60),
    );
    return { checkedInAt, updatedAt: checkedInAt };
  }
  const listedGuests = generateGuests(random, event.id, 600).map((guest, index) =>
    index < 412 ? { ...guest, ...generateArrival() } : guest,
  );
  const walkIns = Array.from({ length: 9 }, () =>
    buildGuest({
      eventId: event.id,
      name: generatePersonName(random),
      walkIn: true,
      ...generateArrival(),
    }),
  );
  return [...listedGuests, ...walkIns];
}

export function buildLiveIncidents(
  { id: eventId }: AgencyEvent,
  cues: readonly Cue[],
  now: Instant,
): Incident[] {
  return [
    buildIncident({
      eventId,
      severity: "critical",
      status: "in_progress",
      occurredAt: addMinutes(now, -4),
      cueId: cues[5]?.id,
      supplierId: SUPPLIERS.sound.id,
      description: "The left lighting rig and one screen are off. Yann is checking the breaker.",
      photoPath: `${createSequentialId()}.jpg`,
    }),
    buildIncident({
      eventId,
      title: "Two vegan meals missing",
      occurredAt: addMinutes(now, -18),
      supplierId: SUPPLIERS.caterer.id,
    }),
    buildIncident({
      eventId,
      title: "Queue at the cloakroom",
      severity: "low",
      status: "resolved",
      occurredAt: addMinutes(now, -70),
      resolvedAt: addMinutes(now, -60),
      resolution: "Opened a second counter.",
    }),
  ];
}
