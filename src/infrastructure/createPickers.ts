import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { Pickers } from "../domain/ports/pickers";

// pickDirectoryAsync reports a cancellation as an error, with one code on Android and one on iOS.
const CANCELLATION_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export function createPickers(): Pickers {
  return {
    async pickFile() {
      // Android reports CSV under many MIME types, so the picker filters none.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      return {
        uri: asset.uri,
        name: asset.name,
        mimeType: asset.mimeType ?? "application/octet-stream",
        sizeBytes: new File(asset.uri).size,
      };
    },

    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
      return assets?.[0]?.uri ?? null;
    },

    async pickDirectory() {
      try {
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return null;
        throw error;
      }
    },
  };
}
