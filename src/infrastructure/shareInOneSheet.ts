/**
 * Evaluating react-native-share is fatal in Expo Go. inlineRequires defers a named import to its
 * first use but not a default one, so the default import is kept in this module of its own.
 */
import MultiFileShare from "react-native-share";
import type { SharedFile } from "../domain/ports/sharing";

export async function shareInOneSheet(files: readonly SharedFile[]): Promise<void> {
  await MultiFileShare.open({
    urls: files.map(({ uri }) => uri),
    type: files[0]?.mimeType,
    failOnCancel: false,
  });
}
