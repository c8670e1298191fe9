import { current, isDraft } from "@reduxjs/toolkit";
import groupBy from "lodash/groupBy";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { Settings } from "../../domain/settings/settings";
import {
  ENTITY_TYPES,
  getEventId,
  type Entities,
  type Entity,
  type EntityType,
  type RecordsByType,
  type WorkspaceData,
} from "../../domain/workspace/entities";
import {
  findInPartition,
  removeFromPartition,
  upsertIntoPartition,
  type Chunk,
  type Partition,
} from "./chunks";

/**
 * Partitions by event id, and under NO_EVENT_KEY for records that belong to no event.
 * A table is frozen shallowly, so that Immer never traverses its partitions and records.
 */
export type Table<Item extends Entity = Entity> = Record<string, Partition<Item>>;

export type Tables = { [Type in EntityType]: Table<Entities[Type]> };

export type Workspace = { settings: Settings; tables: Tables };

const NO_EVENT_KEY = "none";
const EMPTY_PARTITION: Partition<never> = [];

export function getPartitionKey(record: Entity): string {
  return getEventId(record) ?? NO_EVENT_KEY;
}

function unwrapDraft<Value extends object>(value: Value): Value {
  return isDraft(value) ? (current(value as object) as Value) : value;
}

export function getTable<Type extends EntityType>(workspace: Workspace, type: Type): Tables[Type] {
  return unwrapDraft(workspace.tables[type]);
}

const flattenPartition = memoizeByReference((partition: Partition) =>
  ([] as Entity[]).concat(...partition),
);

const flattenTable = memoizeByReference((table: Table) =>
  Object.values(table).flatMap(flattenPartition),
);

const concatPartitions = memoizeByReference((table: Table) =>
  ([] as Chunk[]).concat(...Object.values(table)),
);

export function listChunks<Item extends Entity>(table: Table<Item>): readonly Chunk<Item>[] {
  return concatPartitions(table) as Chunk<Item>[];
}

/** For results that are cached by chunk. Everything else reads getRecords. */
export function getPartition<Type extends EntityType>(
  workspace: Workspace,
  type: Type,
  eventId: string = NO_EVENT_KEY,
): Partition<Entities[Type]> {
  return getTable(workspace, type)[eventId] ?? EMPTY_PARTITION;
}

/**
 * Returns one event's records, or all records without eventId, in insertion order.
 * The array keeps its reference until one of its records changes.
 */
export function getRecords<Type extends EntityType>(
  workspace: Workspace,
  type: Type,
  eventId?: string,
): readonly Entities[Type][] {
  const records =
    eventId === undefined
      ? flattenTable(getTable(workspace, type))
      : flattenPartition(getPartition(workspace, type, eventId));
  return records as Entities[Type][];
}

const indexById = memoizeByReference(
  (records: readonly Entity[]) => new Map(records.map((record) => [record.id, record])),
);

export function getRecordsById<Type extends EntityType>(
  workspace: Workspace,
  type: Type,
  eventId?: string,
): ReadonlyMap<string, Entities[Type]> {
  return indexById(getRecords(workspace, type, eventId)) as Map<string, Entities[Type]>;
}

/** Pass eventId for a record that belongs to an event, so that only its partition is searched. */
export function findRecord<Type extends EntityType>(
  workspace: Workspace,
  type: Type,
  id: string | undefined,
  eventId?: string,
): Entities[Type] | undefined {
  if (id === undefined) return undefined;
  if (eventId === undefined) return getRecordsById(workspace, type).get(id);
  return findInPartition(getPartition(workspace, type, eventId), id);
}

function updatePartitions(
  draft: Workspace,
  type: EntityType,
  records: readonly Entity[],
  updatePartition: (partition: Partition, records: readonly Entity[]) => Partition,
): void {
  if (records.length === 0) return;
  const table: Table = { ...getTable(draft, type) };
  for (const [key, group] of Object.entries(groupBy(records, getPartitionKey))) {
    const partition = updatePartition(table[key] ?? EMPTY_PARTITION, group);
    if (partition.length === 0) delete table[key];
    else table[key] = partition;
  }
  const tables: Record<EntityType, Table> = draft.tables;
  tables[type] = Object.freeze(table);
}

/** Inserts or replaces records by id. To change a record's eventId, remove the old record first. */
export function putRecords<Type extends EntityType>(
  draft: Workspace,
  type: Type,
  records: readonly Entities[Type][],
): void {
  updatePartitions(draft, type, records, upsertIntoPartition);
}

export function removeRecords<Type extends EntityType>(
  draft: Workspace,
  type: Type,
  records: readonly Entities[Type][],
): void {
  updatePartitions(draft, type, records, removeFromPartition);
}

export function createWorkspace(data: Partial<RecordsByType> & { settings: Settings }): Workspace {
  const tables = Object.fromEntries(ENTITY_TYPES.map((type) => [type, {}])) as Tables;
  const workspace = { settings: data.settings, tables };
  for (const type of ENTITY_TYPES) putRecords(workspace, type, data[type] ?? []);
  return workspace;
}

export function getWorkspaceData(workspace: Workspace): WorkspaceData {
  const entries = ENTITY_TYPES.map((type) => [type, getRecords(workspace, type)]);
  return { ...(Object.fromEntries(entries) as RecordsByType), settings: workspace.settings };
}
