import { useNavigation } from "@react-navigation/native";
import Call from "iconsax-react-nativejs/dist/cjs/Call";
import CallAdd from "iconsax-react-nativejs/dist/cjs/CallAdd";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, type MenuItem } from "../../components/sheet/MenuSheet";
import type { Contact } from "../../domain/contact/contact";
import { formatPhoneNumber } from "../../domain/contact/phoneNumber";
import type { AgencyEvent } from "../../domain/event/event";
import { useCallContact } from "../../hooks/useCallContact";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";

type Props = { event: AgencyEvent; onClose: () => void };

/** The event's suppliers. One tap calls. */
export function SupplierSheet({ event, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinFacts, keepLeftToRight } = useFormatters();
  const callContact = useCallContact();
  const suppliers = useWorkspace((workspace) => selectContactsOfKind(workspace, "supplier")).filter(
    ({ id }) => event.supplierIds.includes(id),
  );

  function toMenuItem(supplier: Contact): MenuItem {
    const { id: contactId, company, category, person, phone } = supplier;
    if (phone === undefined) {
      return {
        label: company,
        hint: t("liveConsole.addPhone"),
        icon: CallAdd,
        onPress: () => navigation.navigate("ContactEditor", { kind: "supplier", contactId }),
      };
    }
    return {
      label: company,
      hint: joinFacts(category, person) || keepLeftToRight(formatPhoneNumber(phone)),
      icon: Call,
      onPress: () => callContact(supplier),
    };
  }

  if (suppliers.length > 0) {
    const items = suppliers.map(toMenuItem);
    return <MenuSheet title={t("liveConsole.callSupplier")} items={items} onClose={onClose} />;
  }
  return (
    <MenuSheet
      title={t("liveConsole.noSuppliers")}
      subtitle={t("liveConsole.noSuppliersHint")}
      items={[
        {
          label: t("liveConsole.editEvent"),
          icon: Edit2,
          onPress: () => navigation.navigate("EventEditor", { eventId: event.id }),
        },
      ]}
      onClose={onClose}
    />
  );
}
