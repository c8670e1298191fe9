import type { System } from "../src/domain/ports/system";

export type FakeSystem = System & {
  openedUrls: string[];
  openedSettings: ("app" | "exactAlarm")[];
  wakeLockCount: number;
  returnToForeground(): void;
};

export function createFakeSystem(): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const system: FakeSystem = {
    appVersion: "1.0.0",
    openedUrls: [],
    openedSettings: [],
    wakeLockCount: 0,
    openUrl: async (url) => void system.openedUrls.push(url),
    openAppSettings: async () => void system.openedSettings.push("app"),
    openExactAlarmSettings: async () => void system.openedSettings.push("exactAlarm"),
    keepScreenAwake() {
      system.wakeLockCount += 1;
      return () => (system.wakeLockCount -= 1);
    },
    addForegroundListener(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    returnToForeground: () => [...foregroundListeners].forEach((listener) => listener()),
    hideSplashScreen: () => undefined,
  };
  return system;
}
