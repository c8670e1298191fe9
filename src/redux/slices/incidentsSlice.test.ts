import {
  buildContact,
  buildCue,
  buildEvent,
  buildIncident,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { createTestStore } from "../../../test/createTestStore";
import { incidentDetailsSchema } from "../../domain/incident/incident";
import { saveIncident } from "./incidentsSlice";

const NOW = "2027-10-16T19:00:00.000Z";
const RESOLVED_AT = "2027-10-16T18:00:00.000Z";
const supplier = buildContact({ kind: "supplier" });
const openIncident = buildIncident();
const resolvedIncident = buildIncident({ status: "resolved", resolvedAt: RESOLVED_AT });

async function saveChanges(incident, changes) {
  const { commit, getData } = await createTestStore({
    events: [buildEvent()],
    contacts: [supplier],
    incidents: [incident],
  });
  const details = incidentDetailsSchema.parse({ ...incident, ...changes });
  await commit(saveIncident({ eventId, incidentId: incident.id, details, now: NOW }));
  return getData();
}

test("an open incident can be resolved directly", async () => {
  const { incidents } = await saveChanges(openIncident, { status: "resolved" });
  expect(incidents).toMatchObject([{ status: "resolved", resolvedAt: NOW }]);
});

test("an edit keeps the times of the report and of the resolution", async () => {
  const { incidents } = await saveChanges(resolvedIncident, { title: "Fuse blown" });
  expect(incidents).toEqual([{ ...resolvedIncident, title: "Fuse blown", updatedAt: NOW }]);
});

test("reopening clears resolvedAt", async () => {
  const { incidents } = await saveChanges(resolvedIncident, { status: "open" });
  expect(incidents).toMatchObject([{ status: "open", resolvedAt: undefined }]);
});

test("choosing a supplier links it to the event", async () => {
  const { events } = await saveChanges(openIncident, { supplierId: supplier.id });
  expect(events[0].supplierIds).toEqual([supplier.id]);
});

test("a link to a deleted cue is dropped", async () => {
  const { incidents } = await saveChanges(openIncident, { cueId: buildCue().id });
  expect(incidents).toMatchObject([{ cueId: undefined }]);
});
