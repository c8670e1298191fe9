import { ZipPassThrough } from "fflate";
import noop from "lodash/noop";

type Checksum = { update(chunk: Uint8Array): void; digest(): number };

/** A streaming CRC-32. fflate exposes its implementation only through a zip entry. */
export function createChecksum(): Checksum {
  const entry = new ZipPassThrough("");
  entry.ondata = noop;
  return {
    update: (chunk) => entry.push(chunk),
    digest() {
      entry.push(new Uint8Array(), true);
      return entry.crc >>> 0;
    },
  };
}
