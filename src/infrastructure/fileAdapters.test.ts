import { isRunningInExpoGo } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, mockCalls } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { startActivityAsync } from "expo-intent-launcher";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import MultiFileShare from "react-native-share";
import { createFileSystem } from "./createFileSystem";
import { createPdfPrinter } from "./createPdfPrinter";
import { createPhotoProcessor } from "./createPhotoProcessor";
import { createPickers } from "./createPickers";
import { createSharing } from "./createSharing";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-asset", () => ({}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-image-picker", () => ({}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "cache/a.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("expo-file-system", () => {
  const mockCalls = [];
  class Entry {
    static pickDirectoryAsync = jest.fn();
    exists = true;
    size = 12;
    constructor(...segments) {
      this.uri = segments.join("/");
      this.contentUri = `content://${this.uri}`;
    }
    get parentDirectory() {
      return new Entry(this.uri.slice(0, this.uri.lastIndexOf("/")));
    }
    create = (options) => mockCalls.push(["create", this.uri, options]);
    delete = () => mockCalls.push(["delete", this.uri]);
    copy = async (destination) => mockCalls.push(["copy", this.uri, destination.uri]);
    write = (_, options) => mockCalls.push(["write", this.uri, options]);
    open(mode) {
      mockCalls.push(["open", this.uri, mode]);
      return { close: () => mockCalls.push(["close"]) };
    }
  }
  return {
    mockCalls,
    File: Entry,
    Directory: Entry,
    FileMode: { ReadOnly: "r", Truncate: "wt" },
    Paths: { document: "documents", cache: "cache" },
  };
});

const csvFiles = ["cache/events.csv", "cache/tasks.csv"].map((uri) => ({
  uri,
  mimeType: "text/csv",
}));

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  mockCalls.length = 0;
});

describe("the file system", () => {
  test("creates the attachment directory before copying into it", async () => {
    const fileSystem = createFileSystem();
    await fileSystem.copyFile("cache/picked.pdf", fileSystem.getAttachmentUri("a.pdf"));
    expect(mockCalls).toEqual([
      ["create", "documents/attachments", { intermediates: true, idempotent: true }],
      ["copy", "cache/picked.pdf", "documents/attachments/a.pdf"],
    ]);
  });

  test("writes to a content URI without holding a handle", () => {
    createFileSystem().openWriter("content://backup.zip").write(new Uint8Array(1));
    expect(mockCalls).toEqual([
      ["open", "content://backup.zip", "wt"],
      ["close"],
      ["write", "content://backup.zip", { append: true }],
    ]);
  });

  test("clears its own cache and the copies that the Expo modules leave", async () => {
    await createFileSystem().clearCache();
    expect(mockCalls).toEqual(
      ["cuebook", "DocumentPicker", "ImagePicker", "ImageManipulator", "Camera", "Print"].map(
        (name) => ["delete", `cache/${name}`],
      ),
    );
  });
});

describe("the pickers", () => {
  test("offer every file type", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: "cache/a", name: "guests.csv", mimeType: "text/csv" }],
    });
    expect(await createPickers().pickFile()).toEqual({
      uri: "cache/a",
      name: "guests.csv",
      mimeType: "text/csv",
      sizeBytes: 12,
    });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
  });

  test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
    "resolve with null for %s",
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });
      expect(await createPickers().pickDirectory()).toBeNull();
    },
  );
});

describe("sharing", () => {
  test("puts several files in one share sheet", async () => {
    await createSharing().shareFiles(csvFiles);
    expect(MultiFileShare.open).toHaveBeenCalledWith({
      urls: ["cache/events.csv", "cache/tasks.csv"],
      type: "text/csv",
      failOnCancel: false,
    });
  });

  test("shares files one after the other in Expo Go", async () => {
    isRunningInExpoGo.mockReturnValue(true);
    await createSharing().shareFiles(csvFiles);
    expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([
      "cache/events.csv",
      "cache/tasks.csv",
    ]);
  });

  test("opens a file in the platform's viewer", async () => {
    await createSharing().openFile({ uri: "a.pdf", mimeType: "application/pdf" });
    expect([...startActivityAsync.mock.calls, ...shareAsync.mock.calls]).toEqual([
      Platform.select({
        android: [
          "android.intent.action.VIEW",
          { data: "content://a.pdf", type: "application/pdf", flags: 1 },
        ],
        ios: ["a.pdf", { mimeType: "application/pdf" }],
      }),
    ]);
  });
});

describe("the photo processor", () => {
  async function shrinkPhotoOfSize(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: "cache/small.jpg" })),
    };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate.mockReturnValue(context);
    await createPhotoProcessor().shrinkPhoto("cache/photo.heic");
    return { image, context };
  }

  test("limits the longer side", async () => {
    const { context } = await shrinkPhotoOfSize(3024, 4032);
    expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  });

  test("re-encodes a small photo without enlarging it", async () => {
    const { image, context } = await shrinkPhotoOfSize(800, 600);
    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
  });
});

test("the PDF printer prints on A4", async () => {
  await createPdfPrinter().printToFile("<p>Gala</p>");
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Gala</p>", width: 595, height: 842 }),
  );
});
