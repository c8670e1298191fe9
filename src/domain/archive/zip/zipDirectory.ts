/**
 * Reads the central directory (PKWARE APPNOTE 4.3.12 to 4.3.16). fflate's streaming Unzip finds
 * the end of an entry by scanning for signatures, which cuts a stored .xlsx or .zip short.
 */
import { strFromU8 } from "fflate";
import type { FileReader } from "../../ports/fileSystem";
import { ArchiveError } from "../archiveError";
import { readExactly } from "../fileChunks";

export type ZipEntry = {
  name: string;
  compressionMethod: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
};

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function readRecord(reader: FileReader, offset: number, record: typeof END_RECORD): DataView {
  const view = toView(readExactly(reader, offset, record.size));
  if (view.getUint32(0, true) !== record.signature) {
    const signature = record.signature.toString(16);
    throw new ArchiveError("corrupt", `expected signature 0x${signature} at offset ${offset}`);
  }
  return view;
}

/** The end record is followed only by its comment, which tells it from that of a stored zip. */
function findEndRecordOffset(reader: FileReader, fileSize: number): number | undefined {
  const tailOffset = Math.max(0, fileSize - END_RECORD.size - MAX_UINT16);
  const tail = toView(readExactly(reader, tailOffset, fileSize - tailOffset));
  for (let index = tail.byteLength - END_RECORD.size; index >= 0; index--) {
    const isEndRecord =
      tail.getUint32(index, true) === END_RECORD.signature &&
      index + END_RECORD.size + tail.getUint16(index + 20, true) === tail.byteLength;
    if (isEndRecord) return tailOffset + index;
  }
  return undefined;
}

type DirectoryLocation = { entryCount: number; offset: number };

function locateDirectory(reader: FileReader, endOffset: number): DirectoryLocation {
  const endRecord = readRecord(reader, endOffset, END_RECORD);
  const offset = endRecord.getUint32(16, true);
  if (offset !== MAX_UINT32) return { entryCount: endRecord.getUint16(10, true), offset };

  const locator = readRecord(reader, Math.max(0, endOffset - ZIP64_LOCATOR.size), ZIP64_LOCATOR);
  const zip64EndRecord = readRecord(reader, getUint64(locator, 8), ZIP64_END_RECORD);
  return { entryCount: getUint64(zip64EndRecord, 32), offset: getUint64(zip64EndRecord, 48) };
}

/** Returns the 64-bit values that replace, in order, the header's fields set to MAX_UINT32. */
function readZip64Values(extra: DataView): number[] {
  const values: number[] = [];
  let offset = 0;
  while (offset + 4 <= extra.byteLength) {
    const endOffset = Math.min(offset + 4 + extra.getUint16(offset + 2, true), extra.byteLength);
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (let index = offset + 4; index + 8 <= endOffset; index += 8) {
        values.push(getUint64(extra, index));
      }
    }
    offset = endOffset;
  }
  return values;
}

function readCentralHeader(reader: FileReader, offset: number): [ZipEntry, nextOffset: number] {
  const header = readRecord(reader, offset, CENTRAL_HEADER);
  const nameLength = header.getUint16(28, true);
  const nameOffset = offset + CENTRAL_HEADER.size;
  const nameAndExtra = readExactly(reader, nameOffset, nameLength + header.getUint16(30, true));
  const zip64Values = readZip64Values(toView(nameAndExtra.subarray(nameLength)));

  function readWideField(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset, true);
    return value === MAX_UINT32 ? (zip64Values.shift() ?? value) : value;
  }

  const entry = {
    name: strFromU8(nameAndExtra.subarray(0, nameLength), true),
    compressionMethod: header.getUint16(10, true),
    crc: header.getUint32(16, true),
    size: readWideField(24),
    compressedSize: readWideField(20),
    headerOffset: readWideField(42),
  };
  return [entry, nameOffset + nameAndExtra.length + header.getUint16(32, true)];
}

/** Returns undefined when the file has no end record: it is truncated, or not a zip. */
export function readZipEntries(reader: FileReader, fileSize: number): ZipEntry[] | undefined {
  const endOffset = findEndRecordOffset(reader, fileSize);
  if (endOffset === undefined) return undefined;

  const directory = locateDirectory(reader, endOffset);
  const entries: ZipEntry[] = [];
  let offset = directory.offset;
  while (entries.length < directory.entryCount) {
    const [entry, nextOffset] = readCentralHeader(reader, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}

export function readDataOffset(reader: FileReader, { headerOffset }: ZipEntry): number {
  const header = readRecord(reader, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Needs only the first bytes of the file, so it also recognizes a truncated one. */
export function startsWithEntry(reader: FileReader, fileSize: number, name: string): boolean {
  if (fileSize < LOCAL_HEADER.size + name.length) return false;
  return strFromU8(readExactly(reader, LOCAL_HEADER.size, name.length), true) === name;
}
