export type Haptics = {
  play(pattern: "selection" | "success" | "warning" | "critical"): void;
};

export type System = {
  appVersion: string;
  /** Opens a tel: or mailto: URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Null where the system has no exact-alarm setting: on iOS and before Android 12. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
  hideSplashScreen(): void;
};
