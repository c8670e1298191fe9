import difference from "lodash/difference";
import { ENTITY_TYPES, type Entity, type EntityType } from "../../domain/workspace/entities";
import type { RecordChange } from "../../domain/workspace/revertRecord";
import type { Chunk } from "./chunks";
import { listChunks, type Table, type Workspace } from "./workspace";

export type WorkspaceChange = RecordChange & { type: EntityType };

/** Returns the chunks of `table` that `otherTable` does not hold, compared by reference. */
export function subtractChunks<Item extends Entity>(
  table: Table<Item>,
  otherTable: Table<Item>,
): Chunk<Item>[] {
  if (table === otherTable) return [];
  const chunks = listChunks(table);
  const otherChunks = listChunks(otherTable);

  // A commit changes few chunks, so the common prefix and suffix cover nearly all of them.
  let start = 0;
  while (start < chunks.length && chunks[start] === otherChunks[start]) start++;
  let end = chunks.length;
  let otherEnd = otherChunks.length;
  while (end > start && chunks[end - 1] === otherChunks[otherEnd - 1]) {
    end--;
    otherEnd--;
  }
  return difference(chunks.slice(start, end), otherChunks.slice(start, otherEnd));
}

/** An edit leaves the other records of its chunk at their index, so they need no lookup by id. */
function omitSameAtIndex<Item>(records: readonly Item[], otherRecords: readonly Item[]): Item[] {
  return records.filter((record, index) => record !== otherRecords[index]);
}

export function diffTables<Item extends Entity>(
  previous: Table<Item>,
  next: Table<Item>,
): RecordChange<Item>[] {
  const previousRecords = subtractChunks(previous, next).flat();
  const nextRecords = subtractChunks(next, previous).flat();
  const remainingById = new Map(
    omitSameAtIndex(previousRecords, nextRecords).map((record) => [record.id, record]),
  );
  const changes: RecordChange<Item>[] = [];
  for (const after of omitSameAtIndex(nextRecords, previousRecords)) {
    const before = remainingById.get(after.id);
    remainingById.delete(after.id);
    if (before !== after) changes.push({ before, after });
  }
  return changes.concat(Array.from(remainingById.values(), (before) => ({ before })));
}

export function diffWorkspaces(previous: Workspace, next: Workspace): WorkspaceChange[] {
  return ENTITY_TYPES.flatMap((type) =>
    diffTables<Entity>(previous.tables[type], next.tables[type]).map((change) => ({
      type,
      ...change,
    })),
  );
}
