import { useNavigation } from "@react-navigation/native";
import Profile2User from "iconsax-react-nativejs/dist/cjs/Profile2User";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PanePlaceholder } from "../../components/screen/PanePlaceholder";
import { Screen } from "../../components/screen/Screen";
import { SplitView } from "../../components/screen/SplitView";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useRecord } from "../../redux/hooks";
import { ContactListPane } from "./ContactListPane";
import { ContactProfile } from "./ContactProfile";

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
    <PanePlaceholder
      icon={Profile2User}
      title={t("contacts.selectTitle")}
      hint={t("contacts.selectHint")}
    />
  );

  return (
    <Screen>
      <SplitView
        list={
          <ContactListPane selectedId={isTablet ? selectedId : undefined} onOpen={openContact} />
        }
        detail={detail}
        isSplit={isTablet}
      />
    </Screen>
  );
}
