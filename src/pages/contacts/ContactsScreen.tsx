import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Profile2User from "iconsax-react-nativejs/dist/cjs/Profile2User";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { CONTACT_APPEARANCE, ContactRow } from "../../components/ContactRow";
import { EmptyState, NoResults } from "../../components/EmptyState";
import { SearchBox } from "../../components/form/SearchBox";
import { GroupedList } from "../../components/list/GroupedList";
import { AddButton } from "../../components/screen/AddButton";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { SplitView } from "../../components/screen/SplitView";
import { Toolbar } from "../../components/screen/Toolbar";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { Contact, ContactKind } from "../../domain/contact/contact";
import { createSearchFilter } from "../../domain/text/search";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useRecord, useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";
import { ContactProfile } from "./ContactProfile";

const filterContacts = createSearchFilter((contact: Contact) => [
  contact.company,
  contact.person,
  contact.category,
  contact.email,
  contact.phone,
]);

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedContact = useRecord("contacts", selectedId);

  function openContact(contactId: string): void {
    setSelectedId(contactId);
    if (!isTablet) navigation.navigate("ContactDetail", { contactId });
  }

  const detail = selectedContact ? (
    <ContactProfile key={selectedContact.id} contact={selectedContact} />
  ) : (
    <View style={styles.placeholder}>
      <EmptyState
        icon={Profile2User}
        title={t("contacts.selectTitle")}
        hint={t("contacts.selectHint")}
      />
    </View>
  );

  return (
    <Screen>
      <SplitView
        list={<ContactList selectedId={isTablet ? selectedId : undefined} onOpen={openContact} />}
        detail={detail}
        isSplit={isTablet}
      />
    </Screen>
  );
}

type ContactListProps = { selectedId?: string; onOpen: (contactId: string) => void };

function ContactList({ selectedId, onOpen }: ContactListProps): ReactNode {
  const { t } = useTranslation();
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
        subtitle={t("contacts.summary", {
          clientCount: clients.length,
          supplierCount: suppliers.length,
        })}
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

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: "center" },
});
