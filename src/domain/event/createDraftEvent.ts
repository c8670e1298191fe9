import { addDays, toInstant, toLocalDate, type Instant } from "../time/zonedTime";
import type { AgencyEvent } from "./event";

const DEFAULT_LEAD_DAYS = 30;

type Fields = Pick<AgencyEvent, "id" | "timeZone" | "currency" | "clientId">;

/** The unnamed event that the editor starts from: an evening, 30 days ahead. */
export function createDraftEvent(fields: Fields, now: Instant): AgencyEvent {
  const date = addDays(toLocalDate(now, fields.timeZone), DEFAULT_LEAD_DAYS);
  return {
    ...fields,
    name: "",
    startAt: toInstant(`${date}T19:00`, fields.timeZone),
    endAt: toInstant(`${date}T23:00`, fields.timeZone),
    supplierIds: [],
    status: "draft",
    createdAt: now,
    updatedAt: now,
  };
}
