import { useEffect, useState } from "react";
import { MS_PER_MINUTE, type Instant } from "../domain/time/zonedTime";
import { useServices } from "./useServices";

/** The time to display, refreshed every intervalMs and on return to the foreground. Commands read the clock instead. */
export function useNow(intervalMs: number = MS_PER_MINUTE): Instant {
  const { clock, system } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    function refreshNow(): void {
      setNow(clock.getNow());
    }
    const removeTickListener = clock.addTickListener(intervalMs, refreshNow);
    const removeForegroundListener = system.addForegroundListener(refreshNow);
    return () => {
      removeTickListener();
      removeForegroundListener();
    };
  }, [clock, system, intervalMs]);

  return now;
}
