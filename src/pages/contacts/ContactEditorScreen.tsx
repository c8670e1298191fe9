import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import type { Contact, ContactKind } from "../../domain/contact/contact";
import { useCloseScreen, useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { useContactForm } from "./useContactForm";

export function ContactEditorScreen({ route }: StackScreenProps<"ContactEditor">): ReactNode {
  const { kind, contactId } = route.params;
  const contact = useRecord("contacts", contactId);
  const isMissing = contactId !== undefined && contact === undefined;
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <ContactEditor kind={kind} contact={contact} />;
}

function ContactEditor({ kind, contact }: { kind: ContactKind; contact?: Contact }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useContactForm({ kind, contact, onSaved: closeScreen });
  return (
    <FormScreen
      form={form}
      title={contact ? t(`contacts.${kind}.edit`) : t(`contacts.${kind}.new`)}
      subtitle={t("contacts.editor.subtitle")}
      submitLabel={t("contacts.editor.save")}
    >
      <FormSection title={t("contacts.editor.profile")}>
        <TextField
          {...form.getFieldProps("company")}
          kind="name"
          label={t("contacts.editor.company")}
          autoFocus={!contact}
        />
        <TextField
          {...form.getFieldProps("person")}
          kind="name"
          label={t("contacts.editor.person")}
        />
        {kind === "supplier" && (
          <TextField
            {...form.getFieldProps("category")}
            label={t("contacts.editor.category")}
            placeholder={t("contacts.editor.categoryPlaceholder")}
          />
        )}
      </FormSection>
      <FormSection title={t("contacts.editor.reach")}>
        <TextField
          {...form.getFieldProps("phone")}
          kind="phone"
          label={t("contacts.editor.phone")}
        />
        <TextField
          {...form.getFieldProps("email")}
          kind="email"
          label={t("contacts.editor.email")}
        />
      </FormSection>
      <FormSection>
        <TextField {...form.getFieldProps("notes")} kind="notes" label={t("common.notes")} />
      </FormSection>
    </FormScreen>
  );
}
