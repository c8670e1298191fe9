import { isRunningInExpoGo } from "expo";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { SharedFile, Sharing } from "../domain/ports/sharing";
import { shareInOneSheet } from "./shareInOneSheet";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  return shareAsync(uri, { mimeType });
}

export function createSharing(): Sharing {
  return {
    async shareFiles(files) {
      // expo-sharing takes one file, and Expo Go lacks the module that takes several.
      if (files.length === 1 || isRunningInExpoGo()) {
        for (const file of files) await shareFile(file);
      } else {
        await shareInOneSheet(files);
      }
    },

    async shareText(text) {
      await Share.share({ message: text });
    },

    async openFile(file) {
      if (Platform.OS !== "android") return shareFile(file);
      await startActivityAsync("android.intent.action.VIEW", {
        data: new File(file.uri).contentUri,
        type: file.mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    },
  };
}
