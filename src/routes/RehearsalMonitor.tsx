import { useNavigationState } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useCommit } from "../hooks/useCommit";
import { useNow } from "../hooks/useNow";
import { useServices } from "../hooks/useServices";
import { useWorkspace } from "../redux/hooks";
import { selectRehearsedEventIds } from "../redux/selectors/eventSelectors";
import { endRehearsals } from "../redux/slices/eventsSlice";
import type { RootStackParams } from "./routeParams";

/**
 * Returns a live event to confirmed when its day is still ahead, no cue is running and its
 * console is closed. Render it in a screen of the root stack, outside any nested navigator.
 */
export function RehearsalMonitor(): ReactNode {
  const { clock } = useServices();
  const commit = useCommit();
  const now = useNow();
  const routes = useNavigationState((state) => state.routes);
  const consoleEventIds = routes
    .filter(({ name }) => name === "Console")
    .map(({ params }) => (params as RootStackParams["Console"]).eventId);
  const hasEndedRehearsal = useWorkspace((workspace) =>
    selectRehearsedEventIds(workspace, now).some((id) => !consoleEventIds.includes(id)),
  );

  const commitStatus = useEffectEvent(() => {
    void commit(endRehearsals({ consoleEventIds, now: clock.getNow() }));
  });

  useEffect(() => {
    if (hasEndedRehearsal) commitStatus();
  }, [hasEndedRehearsal]);

  return null;
}
