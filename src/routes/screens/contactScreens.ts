import { ContactDetailScreen } from "../../pages/contacts/ContactDetailScreen";
import { ContactEditorScreen } from "../../pages/contacts/ContactEditorScreen";
import { ContactsScreen } from "../../pages/contacts/ContactsScreen";
import type { ScreenLoaders } from "./screenLoaders";

export const contactScreens: ScreenLoaders = {
  mainTabs: { Contacts: () => ContactsScreen },
  stack: { ContactDetail: () => ContactDetailScreen, ContactEditor: () => ContactEditorScreen },
};
