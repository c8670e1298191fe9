import { useEffect } from "react";
import { getSearchKey } from "../../domain/guest/guestIndex";
import { useAppStore } from "../../redux/hooks";
import { selectGuestIndex } from "../../redux/selectors/guestListSelectors";

const BATCH_SIZE = 500;

/** Computes the search keys between frames, so that the first keystroke does not wait for them. */
export function useSearchIndexWarmUp(eventId: string): void {
  const store = useAppStore();
  useEffect(() => {
    const index = selectGuestIndex(store.getState().workspace, eventId);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleBatch(start: number): void {
      if (start >= index.length) return;
      timeoutId = setTimeout(() => {
        index.slice(start, start + BATCH_SIZE).forEach(getSearchKey);
        scheduleBatch(start + BATCH_SIZE);
      });
    }

    scheduleBatch(0);
    return () => clearTimeout(timeoutId);
  }, [store, eventId]);
}
