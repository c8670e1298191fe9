import type { KeyValueStorage } from "../src/domain/ports/storage";

// Android's CursorWindow cannot read back a larger value.
const MAX_READ_BYTES = 2 * 1024 * 1024;

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Makes every write throw, as on a full device. */
  isFull: boolean;
  /** Runs before each single-key write or removal. Throwing from it fails the call there. */
  onBeforeWrite?: (key: string) => void | Promise<void>;
};

/** An in-memory AsyncStorage. As on iOS, a multi-key call is not atomic. */
export function createFakeStorage(values: Map<string, string> = new Map()): FakeStorage {
  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    const mayExceedLimit = value !== null && value.length * 3 > MAX_READ_BYTES;
    if (mayExceedLimit && new TextEncoder().encode(value).length > MAX_READ_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  const storage: FakeStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        if (storage.onBeforeWrite) await storage.onBeforeWrite(key);
        if (storage.isFull) throw new Error(`database or disk is full: ${key}`);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        if (storage.onBeforeWrite) await storage.onBeforeWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}
