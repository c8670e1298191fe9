import type { Clock } from "../domain/ports/clock";

export function createSystemClock(): Clock {
  return {
    getNow: () => new Date().toISOString(),
    addTickListener(intervalMs, listener) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          intervalMs - (Date.now() % intervalMs),
        );
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}
