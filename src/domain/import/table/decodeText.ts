import { legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";
import attempt from "lodash/attempt";
import isError from "lodash/isError";

// jschardet needs a global TextDecoder that accepts "latin1", and Expo's accepts only UTF-8.
// A complete one must stay in place, because @exodus/bytes delegates to it.
if (isError(attempt(() => new globalThis.TextDecoder("latin1")))) {
  globalThis.TextDecoder = TextDecoder;
}

const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "windows-1252", "windows-1256", "gb18030"];

/** legacyHookDecode is TextDecoder that obeys a byte-order mark. It spells "utf-16-le" as "utf-16le". */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(
    bytes,
    chardet
      .detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length })
      .encoding?.replace("16-", "16"),
  );
}
