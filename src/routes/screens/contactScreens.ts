import { ContactEditorScreen } from "../../pages/contacts/ContactEditorScreen";
import { ContactsScreen } from "../../pages/contacts/ContactsScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const contactScreens: ScreenLoaders = {
  mainTabs: { Contacts: () => ContactsScreen },
  stack: { ContactEditor: () => ContactEditorScreen },
};
