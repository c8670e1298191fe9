import mapValues from "lodash/mapValues";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { KeyValueStorage } from "../../domain/ports/storage";
import type { Settings } from "../../domain/settings/settings";
import { ENTITY_TYPES, type Entity, type EntityType } from "../../domain/workspace/entities";
import { takeChunkJson, type Chunk } from "../workspace/chunks";
import { subtractChunks } from "../workspace/diffWorkspaces";
import {
  createWorkspace,
  getPartitionKey,
  listChunks,
  type Table,
  type Workspace,
} from "../workspace/workspace";
import {
  getChunkKey,
  INDEX_KEY,
  parseChunk,
  parseChunkId,
  parseIndex,
  serializeIndex,
} from "./storageFormat";

/** Calls must not overlap: the store's write queue runs them one at a time. */
export type WorkspaceRepository = {
  /** Writes nothing. Rejects when the stored workspace is unreadable or newer. */
  loadWorkspace(): Promise<Workspace>;
  /** All or nothing: after a rejection or a kill, storage holds the old or the new workspace. */
  saveWorkspace(workspace: Workspace): Promise<void>;
  /** Deletes the chunks that the saved index does not list. */
  deleteObsoleteChunks(): Promise<void>;
  /** Removes every key, and returns the workspace of a fresh install. */
  eraseWorkspace(): Promise<Workspace>;
};

export function createWorkspaceRepository(
  storage: KeyValueStorage,
  getDefaultSettings: () => Settings,
): WorkspaceRepository {
  const idByChunk = new WeakMap<Chunk, number>();
  let storedWorkspace = createEmptyWorkspace();
  let obsoleteKeys = new Set<string>();
  let nextChunkId = 0;
  let storageState: "unscanned" | "empty" | "used" = "unscanned";

  function createEmptyWorkspace(): Workspace {
    return createWorkspace({ settings: getDefaultSettings() });
  }

  function getChunkId(chunk: Chunk): number {
    const chunkId = idByChunk.get(chunk);
    if (chunkId === undefined) throw new Error(`the chunk of record ${chunk[0]?.id} has no id`);
    return chunkId;
  }

  const listChunkIds = memoizeByReference((table: Table) => listChunks(table).map(getChunkId));

  function writeIndex({ settings, tables }: Workspace): Promise<void> {
    return storage.setItem(INDEX_KEY, serializeIndex(settings, mapValues(tables, listChunkIds)));
  }

  /** Treats every stored chunk as obsolete until an index claims it. */
  async function scanKeys(): Promise<void> {
    const keys = await storage.getAllKeys();
    obsoleteKeys = new Set();
    for (const key of keys) {
      const chunkId = parseChunkId(key);
      if (chunkId === undefined) continue;
      obsoleteKeys.add(key);
      nextChunkId = Math.max(nextChunkId, chunkId + 1);
    }
    storedWorkspace = createEmptyWorkspace();
    storageState = obsoleteKeys.size > 0 || keys.includes(INDEX_KEY) ? "used" : "empty";
  }

  async function readTable(type: EntityType, chunkIds: readonly number[]): Promise<Table> {
    const table: Record<string, Chunk[]> = {};
    if (chunkIds.length === 0) return table;
    const jsonByKey = new Map(await storage.multiGet(chunkIds.map((id) => getChunkKey(type, id))));
    for (const chunkId of chunkIds) {
      const key = getChunkKey(type, chunkId);
      const chunk = parseChunk(key, jsonByKey.get(key));
      idByChunk.set(chunk, chunkId);
      (table[getPartitionKey(chunk[0])] ??= []).push(chunk);
    }
    return table;
  }

  async function loadWorkspace(): Promise<Workspace> {
    await scanKeys();
    if (storageState === "empty") return storedWorkspace;

    const indexJson = await storage.getItem(INDEX_KEY);
    if (indexJson === null)
      throw new Error(`${obsoleteKeys.size} chunks exist without ${INDEX_KEY}`);
    const { settings, chunkIds } = parseIndex(indexJson);

    const workspace = createWorkspace({ settings });
    const tables: Record<EntityType, Table> = workspace.tables;
    for (const type of ENTITY_TYPES)
      tables[type] = Object.freeze(await readTable(type, chunkIds[type]));
    for (const type of ENTITY_TYPES) {
      for (const chunkId of chunkIds[type]) obsoleteKeys.delete(getChunkKey(type, chunkId));
    }
    storedWorkspace = workspace;
    return workspace;
  }

  async function writeNewChunks(workspace: Workspace): Promise<string[]> {
    const entries = ENTITY_TYPES.flatMap((type) =>
      subtractChunks<Entity>(workspace.tables[type], storedWorkspace.tables[type]).map((chunk) => {
        if (!idByChunk.has(chunk)) idByChunk.set(chunk, nextChunkId++);
        return [getChunkKey(type, getChunkId(chunk)), takeChunkJson(chunk)] as const;
      }),
    );
    const keys = entries.map(([key]) => key);
    // After a failed index write, iOS may return that index, so its chunks must stay.
    const unlistedKeys = keys.filter((key) => !obsoleteKeys.has(key));
    for (const key of keys) obsoleteKeys.add(key);
    try {
      if (entries.length > 0) await storage.multiSet(entries);
    } catch (error) {
      await storage.multiRemove(unlistedKeys).catch(console.warn);
      throw error;
    }
    return keys;
  }

  async function saveWorkspace(workspace: Workspace): Promise<void> {
    if (storageState === "unscanned") await scanKeys();
    if (storageState === "empty") {
      // Chunks without an index mean "unreadable", so an empty index precedes the first chunk.
      await writeIndex(storedWorkspace);
      storageState = "used";
    }
    const newKeys = await writeNewChunks(workspace);
    await writeIndex(workspace);

    for (const key of newKeys) obsoleteKeys.delete(key);
    for (const type of ENTITY_TYPES) {
      for (const chunk of subtractChunks<Entity>(
        storedWorkspace.tables[type],
        workspace.tables[type],
      )) {
        obsoleteKeys.add(getChunkKey(type, getChunkId(chunk)));
      }
    }
    storedWorkspace = workspace;
  }

  async function deleteObsoleteChunks(): Promise<void> {
    if (obsoleteKeys.size === 0) return;
    await storage.multiRemove([...obsoleteKeys]);
    obsoleteKeys.clear();
  }

  async function eraseWorkspace(): Promise<Workspace> {
    // The empty index keeps an interrupted erase readable. Full storage refuses it, and must still be erased.
    await saveWorkspace(createEmptyWorkspace()).catch(() => storage.multiRemove([INDEX_KEY]));
    await scanKeys();
    await deleteObsoleteChunks();
    await storage.multiRemove([INDEX_KEY]);
    storageState = "empty";
    return storedWorkspace;
  }

  return { loadWorkspace, saveWorkspace, deleteObsoleteChunks, eraseWorkspace };
}
