import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { TextField } from "../../components/form/TextField";
import { FormSheetBody } from "../../components/sheet/FormSheetBody";
import type { Contact, ContactKind } from "../../domain/contact/contact";
import { useContactForm } from "./useContactForm";

type Props = {
  kind: ContactKind;
  /** Called once the contact is stored, before onClose. */
  onSaved: (contact: Contact) => void;
  onClose: () => void;
};

/** Creates a contact without leaving the form that needs it. */
export function NewContactSheet(props: Props): ReactNode {
  return (
    <Portal>
      <NewContactForm {...props} />
    </Portal>
  );
}

function NewContactForm({ kind, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm({
    kind,
    onSaved(contact) {
      onSaved(contact);
      onClose();
    },
  });
  return (
    <FormSheetBody
      form={form}
      title={t(`contacts.${kind}.new`)}
      subtitle={t("contacts.editor.subtitle")}
      submitLabel={t("contacts.editor.save")}
      onClose={onClose}
    >
      <TextField
        {...form.getFieldProps("company")}
        kind="name"
        label={t("contacts.editor.company")}
        autoFocus
      />
      <TextField
        {...form.getFieldProps("person")}
        kind="name"
        label={t("contacts.editor.person")}
      />
      <TextField {...form.getFieldProps("phone")} kind="phone" label={t("contacts.editor.phone")} />
    </FormSheetBody>
  );
}
