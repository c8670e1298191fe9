import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from "fflate";
import range from "lodash/range";
import { readVerifiedChunks } from "./entryChunks";
import { writeZip } from "./writeZip";
import { readZipEntries } from "./zipDirectory";

const TEXT_BYTES = strToU8("Hélène, إبراهيم, 王小明\n".repeat(20_000));

function createReader(bytes) {
  return { read: (offset, byteCount) => bytes.slice(offset, offset + byteCount), close() {} };
}

async function packSources(sources) {
  const parts = [];
  await writeZip({ write: (bytes) => parts.push(bytes.slice()) }, sources, async () => {});
  return new Uint8Array(Buffer.concat(parts));
}

function packEntry(bytes, isCompressed) {
  return packSources([{ name: "entry", isCompressed, chunks: [bytes] }]);
}

function readFirstEntry(zipBytes, overrides = {}) {
  const reader = createReader(zipBytes);
  const [entry] = readZipEntries(reader, zipBytes.length);
  return Buffer.concat([...readVerifiedChunks(reader, { ...entry, ...overrides })]);
}

test.each([true, false])("reads back an entry with isCompressed %s", async (isCompressed) => {
  expect(readFirstEntry(await packEntry(TEXT_BYTES, isCompressed)).equals(TEXT_BYTES)).toBe(true);
});

test.each([true, false])("reads back an empty entry with isCompressed %s", async (isCompressed) => {
  const zipBytes = await packSources([{ name: "entry", isCompressed, chunks: [] }]);
  expect(readFirstEntry(zipBytes)).toHaveLength(0);
});

test("reads back a stored entry that is itself a streamed zip", async () => {
  const innerZip = await packEntry(TEXT_BYTES, true);
  expect(readFirstEntry(await packEntry(innerZip, false)).equals(innerZip)).toBe(true);
});

test("writes a zip that another reader opens", async () => {
  const { entry } = unzipSync(await packEntry(TEXT_BYTES, true));
  expect(Buffer.from(entry).equals(TEXT_BYTES)).toBe(true);
});

test("reads a zip that another writer made", () => {
  expect(readFirstEntry(zipSync({ entry: TEXT_BYTES })).equals(TEXT_BYTES)).toBe(true);
});

test("lists more than 65,535 entries through the ZIP64 end record", async () => {
  const sources = range(65_536).map((index) => ({ name: `${index}`, chunks: [] }));
  const zipBytes = await packSources(sources);
  expect(readZipEntries(createReader(zipBytes), zipBytes.length).length).toBe(65_536);
});

test("reads an entry that starts beyond 4 GiB", () => {
  const paddingChunk = new Uint8Array(2 ** 24);
  const paddingBytes = 2 ** 32;
  // The padding is counted and not kept, so `parts` is the file with that range cut out.
  const parts = [];
  const zip = new Zip((_error, bytes) => bytes !== paddingChunk && parts.push(bytes));
  const padding = { filename: "padding", compression: 0, crc: 0, size: paddingBytes };
  zip.add(padding);
  range(256).forEach((index) => padding.ondata(null, paddingChunk, index === 255));
  const lastEntry = new ZipPassThrough("entry");
  zip.add(lastEntry);
  lastEntry.push(TEXT_BYTES, true);
  zip.end();

  const bytes = new Uint8Array(Buffer.concat(parts));
  const reader = { read: (offset, size) => createReader(bytes).read(offset - paddingBytes, size) };
  const [, entry] = readZipEntries(reader, bytes.length + paddingBytes);
  expect(Buffer.concat([...readVerifiedChunks(reader, entry)]).equals(TEXT_BYTES)).toBe(true);
});

test("rejects an entry whose CRC-32 differs", async () => {
  const zipBytes = await packEntry(TEXT_BYTES, false);
  zipBytes[1_000] ^= 1;
  expect(() => readFirstEntry(zipBytes)).toThrow("must have CRC");
});

test("rejects an entry that inflates beyond its declared size", async () => {
  const zipBytes = await packEntry(TEXT_BYTES, true);
  expect(() => readFirstEntry(zipBytes, { size: 10 })).toThrow("must hold 10 bytes");
});
