import { TextDecoder } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";

// jschardet constructs the global TextDecoder with legacy labels, and Expo's accepts only UTF-8.
globalThis.TextDecoder = TextDecoder;

const ENCODINGS = [
  "utf-8",
  "utf-8-sig",
  "utf-16",
  "utf-16-le",
  "utf-16-be",
  "windows-1252",
  "windows-1256",
  "gb18030",
];

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(
    chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length }).encoding ??
      "utf-8",
  ).decode(bytes);
}
