import difference from "lodash/difference";
import { ENTITY_TYPES, type Entity, type EntityType } from "../../domain/workspace/entities";
import type { RecordChange } from "../../domain/workspace/revertRecord";
import type { Chunk } from "./chunks";
import type { Table, Workspace } from "./workspace";

export type WorkspaceChange = RecordChange & { type: EntityType };

/** Returns the chunks of `table` that `otherTable` does not hold, compared by reference. */
export function subtractChunks(table: Table, otherTable: Table): Chunk[] {
  const chunks: Chunk[] = [];
  if (table === otherTable) return chunks;
  for (const key in table) {
    if (table[key] !== otherTable[key])
      chunks.push(...difference(table[key], otherTable[key] ?? []));
  }
  return chunks;
}

function diffTables(previous: Table, next: Table): RecordChange[] {
  const previousRecords = subtractChunks(previous, next).flat();
  const remainingById = new Map<string, Entity>(
    previousRecords.map((record) => [record.id, record]),
  );
  const changes: RecordChange[] = [];
  for (const after of subtractChunks(next, previous).flat()) {
    const before = remainingById.get(after.id);
    remainingById.delete(after.id);
    if (before !== after) changes.push({ before, after });
  }
  return changes.concat(Array.from(remainingById.values(), (before) => ({ before })));
}

export function diffWorkspaces(previous: Workspace, next: Workspace): WorkspaceChange[] {
  return ENTITY_TYPES.flatMap((type) =>
    diffTables(previous.tables[type], next.tables[type]).map((change) => ({ type, ...change })),
  );
}
