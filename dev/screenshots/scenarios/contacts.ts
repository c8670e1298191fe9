import { AGENCY_IDS } from "../../samples/sampleIds";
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
    name: "contacts-client",
    async arrange({ pressControl, t }) {
      await pressControl(t("common.tabs.Contacts"), "tab");
      await pressControl("Maison Verlaine");
    },
  },
  {
    name: "contacts-supplier",
    arrange: ({ openScreen }) => openScreen("ContactDetail", { contactId: AGENCY_IDS.supplier }),
  },
  {
    name: "contacts-no-events",
    isFreshInstall: true,
    async arrange({ pressControl, fillField, t }) {
      await pressControl(t("common.tabs.Contacts"), "tab");
      await pressControl(t("contacts.client.new"));
      await fillField(t("contacts.editor.company"), "Atelier Sud");
      await pressControl(t("contacts.editor.save"));
      await pressControl("Atelier Sud");
    },
  },
  {
    name: "contacts-deletion-blocked",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("ContactDetail", { contactId: AGENCY_IDS.client });
      await pressControl(t("contacts.deletion.action"));
    },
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
  {
    name: "contacts-no-results",
    async arrange({ pressControl, fillField, t }) {
      await pressControl(t("common.tabs.Contacts"), "tab");
      await fillField(t("contacts.search"), "zzz");
    },
  },
];
