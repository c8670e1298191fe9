import { useEffect } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch } from "../../redux/hooks";
import { endRehearsal } from "../../redux/slices/cuesSlice";
import { commitWorkspace } from "../../redux/thunks/commitWorkspace";

/** Keeps the screen awake while the console is open, and ends an idle rehearsal when it closes. */
export function useConsoleSession(eventId: string): void {
  const { clock, system } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => system.keepScreenAwake(), [system]);

  useEffect(
    () => () => {
      dispatch(commitWorkspace(endRehearsal({ eventId, now: clock.getNow() }))).catch(console.warn);
    },
    [clock, dispatch, eventId],
  );
}
