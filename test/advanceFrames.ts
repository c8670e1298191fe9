import { act } from "@testing-library/react-native";
import { flushUpdates } from "./renderApp";

/** Runs the work that follows waitForPaint. */
export async function advanceFrames() {
  await act(() => jest.advanceTimersByTimeAsync(50));
  await flushUpdates();
}
