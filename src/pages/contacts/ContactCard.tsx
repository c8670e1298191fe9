import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Call from "iconsax-react-nativejs/dist/cjs/Call";
import DocumentText from "iconsax-react-nativejs/dist/cjs/DocumentText";
import Sms from "iconsax-react-nativejs/dist/cjs/Sms";
import User from "iconsax-react-nativejs/dist/cjs/User";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chevron } from "../../components/Chevron";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/list/Row";
import { RowGroup } from "../../components/list/RowGroup";
import { TextRow } from "../../components/list/TextRow";
import { showToast } from "../../components/toast/showToast";
import type { Contact } from "../../domain/contact/contact";
import { buildMailtoUrl } from "../../domain/contact/mailtoUrl";
import { formatPhoneNumber } from "../../domain/contact/phoneNumber";
import { useCallContact } from "../../hooks/useCallContact";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";

/** The person, the notes, and one row each to call and to email. */
export function ContactCard({
  contact,
  onEdit,
}: {
  contact: Contact;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { keepLeftToRight } = useFormatters();
  const callContact = useCallContact();
  const { person, phone, email, notes } = contact;

  function writeEmail(address: string): void {
    system
      .openUrl(buildMailtoUrl(address))
      .catch(() => showToast({ tone: "error", message: t("contacts.cannotEmail") }));
  }

  return (
    <RowGroup>
      {person !== undefined && (
        <Row
          title={person}
          subtitle={t("contacts.editor.person")}
          leading={<IconTile icon={User} tone="neutral" />}
        />
      )}
      {phone !== undefined && (
        <Row
          title={keepLeftToRight(formatPhoneNumber(phone))}
          subtitle={t("contacts.detail.call")}
          leading={<IconTile icon={Call} />}
          trailing={<Chevron />}
          onPress={() => callContact(contact)}
        />
      )}
      {email !== undefined && (
        <Row
          title={keepLeftToRight(email)}
          subtitle={t("contacts.detail.email")}
          leading={<IconTile icon={Sms} />}
          trailing={<Chevron />}
          onPress={() => writeEmail(email)}
        />
      )}
      {phone === undefined && email === undefined && (
        <Row
          title={t("contacts.detail.addDetails")}
          titleTone="accent"
          leading={<IconTile icon={Add} />}
          onPress={onEdit}
        />
      )}
      {notes !== undefined && (
        <TextRow icon={DocumentText} tone="neutral" title={t("common.notes")} text={notes} />
      )}
    </RowGroup>
  );
}
