import chunkArray from "lodash/chunk";
import type { Entity } from "../../domain/workspace/entities";

/** An immutable run of records, stored under one key. */
export type Chunk<Item extends Entity = Entity> = readonly Item[];

/** The chunks of one entity type that belong to one event, or to no event. */
export type Partition<Item extends Entity = Entity> = readonly Chunk<Item>[];

const MAX_CHUNK_RECORDS = 250;

// Android cannot read a value above 2 MB, so MAX_CHUNK_BYTES stays far below it.
const MAX_CHUNK_BYTES = 256_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Immer does not descend into a frozen array, so no reducer ever traverses the records. */
export function freezeChunk<Item extends Entity>(records: readonly Item[]): Chunk<Item> {
  return Object.freeze(records);
}

function splitBySize<Item extends Entity>(records: readonly Item[]): Chunk<Item>[] {
  const maxByteCount = JSON.stringify(records).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
  if (maxByteCount <= MAX_CHUNK_BYTES || records.length === 1) return [freezeChunk(records)];
  return chunkArray(records, Math.ceil(records.length / 2)).flatMap(splitBySize);
}

function createChunks<Item extends Entity>(records: readonly Item[]): Chunk<Item>[] {
  return chunkArray(records, MAX_CHUNK_RECORDS).flatMap(splitBySize);
}

/** Replaces records by id, in position, and appends the rest. Other chunks keep their reference. */
export function upsertIntoPartition<Item extends Entity>(
  partition: Partition<Item>,
  records: readonly Item[],
): Partition<Item> {
  const remainingById = new Map(records.map((record) => [record.id, record]));

  function takeReplacement(record: Item): Item {
    const replacement = remainingById.get(record.id) ?? record;
    remainingById.delete(record.id);
    return replacement;
  }

  const chunks = partition.flatMap((chunk) =>
    remainingById.size > 0 && chunk.some((record) => remainingById.has(record.id))
      ? createChunks(chunk.map(takeReplacement))
      : [chunk],
  );
  if (remainingById.size === 0) return chunks;

  const lastChunk = chunks.pop() ?? [];
  return [...chunks, ...createChunks([...lastChunk, ...remainingById.values()])];
}

export function removeFromPartition<Item extends Entity>(
  partition: Partition<Item>,
  ids: ReadonlySet<string>,
): Partition<Item> {
  return partition.flatMap((chunk) => {
    const remainingRecords = chunk.filter((record) => !ids.has(record.id));
    if (remainingRecords.length === chunk.length) return [chunk];
    return remainingRecords.length === 0 ? [] : [freezeChunk(remainingRecords)];
  });
}
