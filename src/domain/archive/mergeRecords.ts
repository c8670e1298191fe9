import type { Instant } from "../time/zonedTime";

type Mergeable = { id: string; updatedAt: Instant };

export type RecordChanges<Item> = { added: Item[]; updated: Item[] };

/** For records with no nested value. An absent field equals an undefined one. */
function haveSameFields<Item extends Mergeable>(first: Item, second: Item): boolean {
  if (first === second) return true;
  for (const field in first) if (first[field] !== second[field]) return false;
  for (const field in second) if (first[field] !== second[field]) return false;
  return true;
}

function serializeRecord(record: Mergeable): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/**
 * The later updatedAt wins. A tie goes to the longer serialization, which keeps a reference that
 * the other side cleared, and then to the greater one. This order is total, so merges commute.
 */
export function pickLaterRecord<Item extends Mergeable>(first: Item, second: Item): Item {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  if (haveSameFields(first, second)) return first;
  const [firstJson, secondJson] = [serializeRecord(first), serializeRecord(second)];
  if (firstJson.length !== secondJson.length) {
    return firstJson.length > secondJson.length ? first : second;
  }
  return firstJson > secondJson ? first : second;
}

/** Returns the union by id. `resolveConflict` decides for a record that is on both sides. */
export function mergeById<Item extends Mergeable>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[],
  resolveConflict: (local: Item, incoming: Item) => Item = pickLaterRecord,
): Item[] {
  const recordsById = new Map(localRecords.map((record) => [record.id, record]));
  for (const incoming of incomingRecords) {
    const local = recordsById.get(incoming.id);
    recordsById.set(incoming.id, local === undefined ? incoming : resolveConflict(local, incoming));
  }
  return [...recordsById.values()];
}

/** `mergedRecords` is a result of mergeById: the local records in position, then the new ones. */
export function listRecordChanges<Item extends Mergeable>(
  localRecords: readonly Item[],
  mergedRecords: readonly Item[],
): RecordChanges<Item> {
  return {
    added: mergedRecords.slice(localRecords.length),
    updated: mergedRecords.filter((merged, index) => {
      const local = localRecords[index];
      return local !== undefined && !haveSameFields(local, merged);
    }),
  };
}
