import { createStore, del, entries, set } from "idb-keyval";

/** A Map that writes through to IndexedDB, which applies writes in the order of their calls. */
export async function openPersistentMap<Value>(databaseName: string): Promise<Map<string, Value>> {
  const store = createStore(databaseName, "entries");
  const map = new Map(await entries<string, Value>(store));
  return Object.assign(map, {
    set(key: string, value: Value) {
      void set(key, value, store);
      return Map.prototype.set.call(map, key, value);
    },
    delete(key: string) {
      void del(key, store);
      return Map.prototype.delete.call(map, key);
    },
  });
}
