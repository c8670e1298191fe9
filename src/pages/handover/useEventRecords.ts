import { shallowEqual } from "react-redux";
import type { RecordsByType } from "../../domain/workspace/entities";
import { useAppSelector } from "../../redux/hooks";
import { selectEventWithContacts } from "../../redux/selectors/archiveSelectors";

/** Keeps its reference until the event, one of its records or a contact changes. */
export function useEventRecords(eventId: string): RecordsByType {
  return useAppSelector(
    ({ workspace }) => selectEventWithContacts(workspace, eventId),
    shallowEqual,
  );
}
