import type { ComponentType, Ref } from "react";

export type PhotoProcessor = {
  /** Re-encodes as a smaller JPEG in the cache, which strips GPS data, and returns its URI. */
  shrinkPhoto(uri: string): Promise<string>;
};

export type CameraHandle = {
  /** Resolves with the URI of a photo in the cache. */
  takePhoto(): Promise<string>;
};

export type Camera = {
  requestPermission(): Promise<"granted" | "denied">;
  /** Fills its parent. */
  View: ComponentType<{ ref: Ref<CameraHandle>; onReady: () => void }>;
};
