import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { strToU8, unzipSync, zipSync } from "fflate";
import range from "lodash/range";
import { createWorkbook } from "../../../../dev/samples/createWorkbook";
import { planTable, readGuestNames, readValues } from "../../../../test/importTables";
import { guestList } from "../guests/guestList";
import { openTable } from "../openTable";

const CLEAN_TEXT = "Name,Company\nZoé Bœuf,Crédit Rivière\nTom Okafor,Lumen\n";
const CLEAN_GUESTS = [
  { name: "Zoé Bœuf", company: "Crédit Rivière" },
  { name: "Tom Okafor", company: "Lumen" },
];

function createCompoundFile(streamName) {
  const bytes = Buffer.alloc(1024);
  bytes.write("d0cf11e0a1b11ae1", "hex");
  bytes.write(streamName, 640, "utf16le");
  return bytes;
}

function replaceSheetXml(xml) {
  const parts = unzipSync(createWorkbook({ Guests: [["Name"]] }));
  return zipSync({ ...parts, "xl/worksheets/sheet1.xml": strToU8(xml) });
}

describe("delimited text", () => {
  test.each([
    ["semicolons", CLEAN_TEXT.replaceAll(",", ";")],
    ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
    ["a sep= line", `sep=|\n${CLEAN_TEXT.replaceAll(",", "|")}`],
    ["Windows line ends", CLEAN_TEXT.replaceAll("\n", "\r\n")],
    ["mixed line ends", CLEAN_TEXT.replace("\n", "\r")],
    ["title rows", `Gala, final list\nGuests\n\n${CLEAN_TEXT}`],
    ["empty rows and columns", CLEAN_TEXT.replace(/^(?=.)/gm, ",,\n,")],
    ["upper case and stray spaces", CLEAN_TEXT.replace("Name,Company", " NAME , company ")],
    ["spaces before quotes", CLEAN_TEXT.replace(",Lumen", ', "Lumen"')],
    ["decomposed accents", CLEAN_TEXT.normalize("NFD")],
    ["a repeated header", CLEAN_TEXT.replace("Tom", "Name,Company\nTom")],
    ["UTF-8", strToU8(CLEAN_TEXT)],
    ["UTF-8 with a byte-order mark", strToU8(`\ufeff${CLEAN_TEXT}`)],
    ["UTF-16 LE", Buffer.from(`\ufeff${CLEAN_TEXT}`, "utf16le")],
    ["UTF-16 BE", Buffer.from(`\ufeff${CLEAN_TEXT}`, "utf16le").swap16()],
    ["UTF-16 with no byte-order mark", Buffer.from(CLEAN_TEXT, "utf16le")],
    ["windows-1252", createSinglebyteEncoder("windows-1252")(CLEAN_TEXT)],
  ])("gives the clean result with %s", async (_, source) => {
    expect(await readValues("guests", source)).toMatchObject(CLEAN_GUESTS);
  });

  test("decodes windows-1256", async () => {
    const bytes = createSinglebyteEncoder("windows-1256")("الاسم;الشركة\nمريم النجار;دار الضيافة");
    expect(await readGuestNames(bytes)).toEqual(["مريم النجار"]);
  });

  test("decodes GBK", async () => {
    const bytes = createMultibyteEncoder("gbk")("姓名,公司\n李建国,东方会展");
    expect(await readGuestNames(bytes)).toEqual(["李建国"]);
  });

  test("decodes an accent that follows 300 kB of ASCII", async () => {
    const text = `Name\n${"Tom Okafor the Younger\n".repeat(14_000)}Hélène Lefèvre`;
    const names = await readGuestNames(createSinglebyteEncoder("windows-1252")(text));
    expect(names.at(-1)).toBe("Hélène Lefèvre");
  });

  test("keeps every quoted row across chunk boundaries", async () => {
    const names = range(6_000).map((index) => `Doe, "John" ${index}`);
    const rows = names.map((name) => `"${name.replaceAll('"', '""')}","line 1\nline 2"`);
    expect(await readGuestNames(`Name,Notes\n${rows.join("\n")}`)).toEqual(names);
  });

  test("numbers rows as a spreadsheet does", async () => {
    const plan = await planTable("guests", 'Name,Notes\nAda,"a\nb"\n\n,no name');
    expect(plan.skippedRows).toMatchObject([{ rowNumber: 4, reason: "missingName" }]);
  });

  test("skips a row that an unquoted comma has shifted", async () => {
    const plan = await planTable("guests", "Name,Group\nDoe, John,VIP");
    expect(plan.skippedRows).toMatchObject([{ rowNumber: 2, reason: "extraCells" }]);
  });

  test("reports progress between batches", async () => {
    const ratios = [];
    await openTable(guestList, "Tom Okafor\n".repeat(20_000), async (ratio) => ratios.push(ratio));
    expect(new Set(ratios).size).toBeGreaterThan(2);
  });
});

describe("a workbook", () => {
  test("opens on the sheet whose header fits the list", async () => {
    const bytes = createWorkbook({
      Cover: [["Autumn Gala"]],
      List: [
        ["Name", "Table"],
        ["Ada", 3],
      ],
    });
    expect(await readValues("guests", bytes)).toMatchObject([{ name: "Ada", group: "3" }]);
  });

  test("keeps the text and the row numbers of a long sheet", async () => {
    const rows = range(4_000).map((index) => (index % 3 === 0 ? [] : [`Zoé ${index + 1}`]));
    const plan = await planTable(
      "guests",
      createWorkbook({ "Invités & co": rows, Notes: [["x"]] }),
    );
    expect(plan.entries.map(({ rowNumber }) => [`Zoé ${rowNumber}`])).toEqual(rows.filter(String));
  });

  test("reads a sheet that unpacks beyond 512 kB", async () => {
    const rows = range(15_000).map((index) => [`Guest ${index}`]);
    expect(await readGuestNames(createWorkbook({ List: rows }))).toHaveLength(15_000);
  });
});

describe("a refusal", () => {
  const rowXml = "<row><c><v>1</v></c></row>";

  test.each([
    ["emptyFile", () => new Uint8Array()],
    ["emptyFile", () => " \n;;\n"],
    ["pdf", () => strToU8("%PDF-1.7")],
    ["legacyWorkbook", () => createCompoundFile("Workbook")],
    ["passwordProtected", () => createCompoundFile("EncryptedPackage")],
    ["unsupportedFormat", () => zipSync({ "word/document.xml": strToU8("<w/>") })],
    ["unsupportedFormat", () => strToU8("<html><table><tr><td>Ada")],
    ["damagedWorkbook", () => createWorkbook({ List: [["Ada"]] }).slice(0, 300)],
    ["fileTooLarge", () => new Uint8Array(20_000_001)],
    ["tooManyRows", () => "Ada\n".repeat(50_001)],
    ["tooManyRows", () => replaceSheetXml(rowXml.repeat(60_000))],
    ["distantCell", () => replaceSheetXml('<row><c r="XFD1048576"><v>1</v></c></row>')],
  ])("has the code %s", async (code, createSource) => {
    await expect(planTable("guests", createSource())).rejects.toMatchObject({ code });
  });

  test("precedes inflation when a workbook declares an excessive size", async () => {
    const bytes = Buffer.from(replaceSheetXml(range(60_000).join()));
    const directoryEntryOffset = bytes.lastIndexOf("xl/worksheets/sheet1.xml") - 46;
    bytes.writeUInt32LE(100_000_001, directoryEntryOffset + 24);
    await expect(planTable("guests", bytes)).rejects.toMatchObject({ code: "workbookTooLarge" });
  });

  test("names the row of an unclosed quote", async () => {
    const error = { code: "unclosedQuote", rowNumber: 3 };
    await expect(planTable("guests", 'Name\nAda\n"Tom\nSam')).rejects.toMatchObject(error);
  });

  test("does not count the header against the row limit", async () => {
    expect(await readGuestNames(`Name\n${"Ada\n".repeat(50_000)}`)).toHaveLength(50_000);
  });
});
