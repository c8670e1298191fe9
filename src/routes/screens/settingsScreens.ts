import { ReminderEditorScreen } from "../../pages/reminders/ReminderEditorScreen";
import { RemindersScreen } from "../../pages/reminders/RemindersScreen";
import { AboutScreen } from "../../pages/settings/AboutScreen";
import { LicencesScreen } from "../../pages/settings/LicencesScreen";
import { SettingsScreen } from "../../pages/settings/SettingsScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const settingsScreens: ScreenLoaders = {
  mainTabs: { Settings: () => SettingsScreen },
  stack: {
    Reminders: () => RemindersScreen,
    ReminderEditor: () => ReminderEditorScreen,
    About: () => AboutScreen,
    Licences: () => LicencesScreen,
  },
};
