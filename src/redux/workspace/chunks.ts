import chunkArray from "lodash/chunk";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { Entity } from "../../domain/workspace/entities";

/** An immutable run of records, stored under one key. */
export type Chunk<Item extends Entity = Entity> = readonly Item[];

/** The chunks of one entity type that belong to one event, or to no event. */
export type Partition<Item extends Entity = Entity> = readonly Chunk<Item>[];

const MAX_CHUNK_RECORDS = 250;

// Android cannot read a value above 2 MB, so MAX_CHUNK_BYTES stays far below it.
const MAX_CHUNK_BYTES = 256_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The JSON of the chunks that were measured and are not yet written. */
const pendingJsonByChunk = new WeakMap<Chunk, string>();

/** Returns the JSON of a chunk to store, reusing that of its size check. */
export function takeChunkJson(chunk: Chunk): string {
  const json = pendingJsonByChunk.get(chunk) ?? JSON.stringify(chunk);
  pendingJsonByChunk.delete(chunk);
  return json;
}

function splitBySize<Item extends Entity>(records: readonly Item[]): Chunk<Item>[] {
  const json = JSON.stringify(records);
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_CHUNK_BYTES && records.length > 1) {
    return chunkArray(records, Math.ceil(records.length / 2)).flatMap(splitBySize);
  }
  pendingJsonByChunk.set(records, json);
  return [records];
}

function createChunks<Item extends Entity>(records: readonly Item[]): Chunk<Item>[] {
  return chunkArray(records, MAX_CHUNK_RECORDS).flatMap(splitBySize);
}

const getIndexesById = memoizeByReference((chunk: Chunk) => {
  const indexesById = new Map<string, number>();
  chunk.forEach(({ id }, index) => indexesById.set(id, index));
  return indexesById;
});

export function findInPartition<Item extends Entity>(
  partition: Partition<Item>,
  id: string,
): Item | undefined {
  for (const chunk of partition) {
    const index = getIndexesById(chunk).get(id);
    if (index !== undefined) return chunk[index];
  }
  return undefined;
}

/** Replaces records by id, in position, and appends the rest. Other chunks keep their reference. */
export function upsertIntoPartition<Item extends Entity>(
  partition: Partition<Item>,
  records: readonly Item[],
): Partition<Item> {
  const remainingById = new Map(records.map((record) => [record.id, record]));

  function replaceInChunk(chunk: Chunk<Item>): Chunk<Item>[] {
    if (remainingById.size === 0) return [chunk];
    const indexesById = getIndexesById(chunk);
    const candidateIds = (remainingById.size < chunk.length ? remainingById : indexesById).keys();
    let updatedRecords: Item[] | undefined;
    for (const id of candidateIds) {
      const index = indexesById.get(id);
      const replacement = remainingById.get(id);
      if (index === undefined || replacement === undefined) continue;
      (updatedRecords ??= chunk.slice())[index] = replacement;
      remainingById.delete(id);
    }
    return updatedRecords === undefined ? [chunk] : splitBySize(updatedRecords);
  }

  const chunks = partition.flatMap(replaceInChunk);
  if (remainingById.size === 0) return chunks;

  const lastChunk = chunks.pop() ?? [];
  return [...chunks, ...createChunks([...lastChunk, ...remainingById.values()])];
}

export function removeFromPartition<Item extends Entity>(
  partition: Partition<Item>,
  records: readonly Item[],
): Partition<Item> {
  const ids = new Set(records.map((record) => record.id));
  return partition.flatMap((chunk) => {
    const remainingRecords = chunk.filter((record) => !ids.has(record.id));
    if (remainingRecords.length === chunk.length) return [chunk];
    return remainingRecords.length === 0 ? [] : [remainingRecords];
  });
}
