import type { Instant } from "../time/zonedTime";

export type Clock = {
  getNow(): Instant;
  /** Calls `listener` at each multiple of intervalMs. Returns the unsubscriber. */
  addTickListener(intervalMs: number, listener: () => void): () => void;
};
