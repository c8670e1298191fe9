/** These selectors update their last result from the guests that changed, and scan no others. */
import type { Guest } from "../../domain/guest/guest";
import {
  buildGuestIndex,
  updateGuestIndex,
  type GuestChange,
  type GuestIndex,
} from "../../domain/guest/guestIndex";
import {
  filterGuests,
  updateGuestList,
  type GuestFilter,
  type GuestList,
} from "../../domain/guest/guestList";
import type { Partition } from "../workspace/chunks";
import { diffTables } from "../workspace/diffWorkspaces";
import { getPartition, getRecords, type Workspace } from "../workspace/workspace";

type Selector<Result> = (workspace: Workspace) => Result;

/** `update` returns undefined to fall back on `compute`. */
function createIncrementalSelector<Result>(
  eventId: string,
  compute: Selector<Result>,
  update: (result: Result, changes: GuestChange[]) => Result | undefined,
): Selector<Result> {
  let cache: { partition: Partition<Guest>; result: Result } | undefined;
  return (workspace) => {
    const partition = getPartition(workspace, "guests", eventId);
    if (cache?.partition === partition) return cache.result;
    const updatedResult =
      cache &&
      update(cache.result, diffTables({ [eventId]: cache.partition }, { [eventId]: partition }));
    cache = { partition, result: updatedResult ?? compute(workspace) };
    return cache.result;
  };
}

// Only the event that was searched last keeps its index. It outlives the screen, which reopens at once.
let indexedEvent: { eventId: string; selectIndex: Selector<GuestIndex> } | undefined;

export function selectGuestIndex(workspace: Workspace, eventId: string): GuestIndex {
  if (indexedEvent?.eventId !== eventId) {
    const selectIndex = createIncrementalSelector(
      eventId,
      (latestWorkspace) => buildGuestIndex(getRecords(latestWorkspace, "guests", eventId)),
      updateGuestIndex,
    );
    indexedEvent = { eventId, selectIndex };
  }
  return indexedEvent.selectIndex(workspace);
}

/** Create one selector for each filter. Its `rows` keep their reference across check-ins. */
export function createGuestListSelector(eventId: string, filter: GuestFilter): Selector<GuestList> {
  return createIncrementalSelector(
    eventId,
    (workspace) => filterGuests(selectGuestIndex(workspace, eventId), filter),
    (list, changes) => updateGuestList(list, changes, filter),
  );
}
