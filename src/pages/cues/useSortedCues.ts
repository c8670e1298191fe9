import type { Cue } from "../../domain/cue/cue";
import { useWorkspace } from "../../redux/hooks";
import { selectSortedCues } from "../../redux/selectors/cueSelectors";

export function useSortedCues(eventId: string): readonly Cue[] {
  return useWorkspace((workspace) => selectSortedCues(workspace, eventId));
}
