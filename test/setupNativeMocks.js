require("@shopify/flash-list/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// With Node's Buffer in scope, @exodus/bytes assumes Node's TextDecoder. A phone has neither.
jest.mock("@exodus/bytes/encoding.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = nodeBuffer;
  return encoding;
});

// bottom-sheet enumerates react-native's exports, which would evaluate DevMenu's native module.
Object.setPrototypeOf(require("react-native"), {});
