import { BackupScreen } from "../../pages/backup/BackupScreen";
import { OpenEventFileScreen } from "../../pages/handover/OpenEventFileScreen";
import { ShareEventScreen } from "../../pages/handover/ShareEventScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const archiveScreens: ScreenLoaders = {
  stack: {
    Backup: () => BackupScreen,
    ShareEvent: () => ShareEventScreen,
    OpenEventFile: () => OpenEventFileScreen,
  },
};
