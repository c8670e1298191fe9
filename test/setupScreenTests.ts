import { configure } from "@testing-library/react-native";
import { format } from "node:util";

configure({ asyncUtilTimeout: 5_000 });

let consoleErrors: string[];

// Animations and toasts start timers that would otherwise outlive their test.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] });
  consoleErrors = [];
  jest.spyOn(console, "error").mockImplementation((...args) => consoleErrors.push(format(...args)));
  // The app logs each failure that it handles.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleErrors).toEqual([]);
});
