import { useState } from "react";
import { contactSchema, type Contact, type ContactKind } from "../../domain/contact/contact";
import { formatPhoneNumber, parsePhoneNumber } from "../../domain/contact/phoneNumber";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { saveContact } from "../../redux/slices/contactsSlice";

type ContactValues = Record<
  "company" | "person" | "category" | "phone" | "email" | "notes",
  string
>;

type Options = { kind: ContactKind; contact?: Contact; onSaved: (contact: Contact) => void };

export function useContactForm({ kind, contact, onSaved }: Options): Form<ContactValues> {
  const { clock, createId, localization } = useServices();
  const commit = useCommit();
  const [identity] = useState(() => contact ?? { id: createId(), kind, createdAt: clock.getNow() });

  // A number that cannot be parsed is passed on as null, which the schema rejects.
  function parsePhone(text: string): string | null | undefined {
    return text.trim() === ""
      ? undefined
      : parsePhoneNumber(text, localization.getDeviceLocale().regionCode);
  }

  return useForm({
    initialValues: {
      company: contact?.company ?? "",
      person: contact?.person ?? "",
      category: contact?.category ?? "",
      phone: contact?.phone === undefined ? "" : formatPhoneNumber(contact.phone),
      email: contact?.email ?? "",
      notes: contact?.notes ?? "",
    },
    toInput: (values) => ({ ...identity, ...values, phone: parsePhone(values.phone) }),
    schema: contactSchema,
    onSubmit: async (savedContact) => (await commit(saveContact(savedContact))) !== null,
    onSaved,
  });
}
