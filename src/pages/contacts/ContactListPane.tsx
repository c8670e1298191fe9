import Add from "iconsax-react-nativejs/dist/cjs/Add";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { CONTACT_APPEARANCE, ContactRow } from "../../components/ContactRow";
import { EmptyState, NoResults } from "../../components/EmptyState";
import { SearchBox } from "../../components/form/SearchBox";
import { GroupedList } from "../../components/list/GroupedList";
import { AddButton } from "../../components/screen/AddButton";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { Toolbar } from "../../components/screen/Toolbar";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { Contact, ContactKind } from "../../domain/contact/contact";
import { createSearchFilter } from "../../domain/text/search";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";

const filterContacts = createSearchFilter((contact: Contact) => [
  contact.company,
  contact.person,
  contact.category,
  contact.email,
  contact.phone,
]);

type Props = { selectedId?: string; onOpen: (contactId: string) => void };

/** The contacts list with its header and search: all of a phone's screen, or a tablet's sidebar. */
export function ContactListPane({ selectedId, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const navigation = useNavigation();
  const [kind, setKind] = useState<ContactKind>("client");
  const [query, setQuery] = useState("");
  const clients = useWorkspace((workspace) => selectContactsOfKind(workspace, "client"));
  const suppliers = useWorkspace((workspace) => selectContactsOfKind(workspace, "supplier"));
  const contacts = kind === "client" ? clients : suppliers;

  function addContact(): void {
    navigation.navigate("ContactEditor", { kind });
  }

  return (
    <>
      <ScreenHeader
        title={t("contacts.title")}
        subtitle={joinFacts(
          clients.length > 0 && t("contacts.clientCount", { count: clients.length }),
          suppliers.length > 0 && t("contacts.supplierCount", { count: suppliers.length }),
        )}
      />
      <Toolbar>
        <SegmentedControl
          label={t("contacts.title")}
          options={[
            { value: "client", label: t("contacts.client.plural") },
            { value: "supplier", label: t("contacts.supplier.plural") },
          ]}
          value={kind}
          onChange={setKind}
        />
        <SearchBox label={t("contacts.search")} value={query} onChange={setQuery} />
      </Toolbar>
      <GroupedList
        sections={[{ key: kind, items: filterContacts(contacts, query) }]}
        selectedKey={selectedId}
        getKey={(contact) => contact.id}
        renderRow={(contact) => <ContactRow contact={contact} onPress={() => onOpen(contact.id)} />}
        emptyState={
          contacts.length > 0 ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={CONTACT_APPEARANCE[kind].icon}
              title={t(`contacts.${kind}.emptyTitle`)}
              hint={t(`contacts.${kind}.emptyHint`)}
            >
              <Button icon={Add} label={t(`contacts.${kind}.add`)} onPress={addContact} />
            </EmptyState>
          )
        }
      />
      <AddButton label={t(`contacts.${kind}.new`)} onPress={addContact} />
    </>
  );
}
