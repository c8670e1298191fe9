import type { Settings } from "../../domain/settings/settings";
import {
  ENTITY_TYPES,
  SCHEMA_VERSION,
  type Entity,
  type EntityType,
} from "../../domain/workspace/entities";

/** The only unversioned key. Writing it is the commit point. */
export const INDEX_KEY = "cuebook:index";

const CHUNK_KEY_PATTERN = /^cuebook:v\d+:\w+:(\d+)$/;

// iOS stores values up to 1,024 characters inline, and shrinking across that size is not atomic.
const MIN_INDEX_LENGTH = 1_100;

export type ChunkIds = Record<EntityType, readonly number[]>;

export type ChunkIndex = { schemaVersion: number; settings: Settings; chunkIds: ChunkIds };

export class NewerWorkspaceError extends Error {}

export function getChunkKey(type: EntityType, chunkId: number): string {
  return `cuebook:v${SCHEMA_VERSION}:${type}:${chunkId}`;
}

/** Returns undefined when `key` is not the key of a chunk. */
export function parseChunkId(key: string): number | undefined {
  const match = CHUNK_KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

export function serializeIndex(settings: Settings, chunkIds: ChunkIds): string {
  const index: ChunkIndex = { schemaVersion: SCHEMA_VERSION, settings, chunkIds };
  return JSON.stringify(index).padEnd(MIN_INDEX_LENGTH);
}

export function parseIndex(json: string): ChunkIndex {
  const index: ChunkIndex = JSON.parse(json);
  if (index.schemaVersion > SCHEMA_VERSION) {
    throw new NewerWorkspaceError(
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${index.schemaVersion}`,
    );
  }
  const isValid =
    index.schemaVersion === SCHEMA_VERSION &&
    typeof index.settings.language === "string" &&
    ENTITY_TYPES.every((type) => Array.isArray(index.chunkIds[type]));
  if (!isValid) throw new TypeError(`${INDEX_KEY} must hold schemaVersion, settings and chunkIds`);
  return index;
}

export function parseChunk(key: string, json: string | null | undefined): [Entity, ...Entity[]] {
  const records = JSON.parse(json ?? "null");
  if (!Array.isArray(records) || typeof records[0]?.id !== "string") {
    throw new TypeError(`${key} must hold a non-empty array of records`);
  }
  return records as [Entity, ...Entity[]];
}
