import Call from "iconsax-react-nativejs/dist/cjs/Call";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Contact } from "../domain/contact/contact";
import { useCallContact } from "../hooks/useCallContact";
import { IconButton } from "./IconButton";

/** Renders nothing for a contact with no phone number. */
export function CallButton({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const callContact = useCallContact();
  if (contact.phone === undefined) return null;
  return (
    <IconButton
      icon={Call}
      fill="field"
      label={t("contacts.call", { name: contact.company })}
      onPress={() => callContact(contact)}
    />
  );
}
