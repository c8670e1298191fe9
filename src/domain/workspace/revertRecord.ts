import isEqual from "lodash/isEqual";
import union from "lodash/union";
import type { Instant } from "../time/zonedTime";
import type { Entity } from "./entities";

/** What one action did to one record. `before` is absent for an insertion, `after` for a removal. */
export type RecordChange<Item extends Entity = Entity> = { before?: Item; after?: Item };

function listChangedFields<Item extends Entity>(first: Item, second: Item): (keyof Item)[] {
  const fields = union(Object.keys(first), Object.keys(second)) as (keyof Item)[];
  return fields.filter((field) => field !== "updatedAt" && !isEqual(first[field], second[field]));
}

/**
 * Returns `current` with `change` reversed, or undefined when the record must not exist.
 * A record is returned as it is when a field that `change` set has been modified since.
 */
export function revertRecord<Item extends Entity>(
  { before, after }: RecordChange<Item>,
  current: Item | undefined,
  now: Instant,
): Item | undefined {
  if (after === undefined) return current ?? before;
  if (current === undefined) return undefined;

  const fieldsModifiedSince = listChangedFields(after, current);
  if (before === undefined) return fieldsModifiedSince.length === 0 ? undefined : current;

  const changedFields = listChangedFields(before, after);
  if (changedFields.length === 0) return current;
  if (changedFields.some((field) => fieldsModifiedSince.includes(field))) return current;

  const reverted = "updatedAt" in current ? { ...current, updatedAt: now } : { ...current };
  for (const field of changedFields) reverted[field] = before[field];
  return reverted;
}
