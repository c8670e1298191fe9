import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "contacts-list",
    arrange: ({ pressControl, t }) => pressControl(t("common.tabs.Contacts"), "tab"),
  },
  {
    name: "contacts-empty",
    isFreshInstall: true,
    arrange: ({ pressControl, t }) => pressControl(t("common.tabs.Contacts"), "tab"),
  },
  {
    name: "contacts-editor-errors",
    async arrange({ openScreen, fillField, pressControl, t }) {
      await openScreen("ContactEditor", { kind: "supplier" });
      await fillField(t("contacts.editor.phone"), "12");
      await pressControl(t("contacts.editor.save"));
    },
  },
  {
    name: "contacts-editor-discard",
    async arrange({ openScreen, fillField, pressControl, t }) {
      await openScreen("ContactEditor", { kind: "client" });
      await fillField(t("contacts.editor.company"), "Atelier Sud");
      await pressControl(t("common.back"));
    },
  },
];
