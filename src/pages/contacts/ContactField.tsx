import Add from "iconsax-react-nativejs/dist/cjs/Add";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { CONTACT_APPEARANCE } from "../../components/ContactRow";
import { Field } from "../../components/form/Field";
import { FieldButton } from "../../components/form/FieldButton";
import { OptionSheet, type Option } from "../../components/sheet/OptionSheet";
import type { ContactKind } from "../../domain/contact/contact";
import type { FieldProps } from "../../hooks/useForm";
import { useWorkspace } from "../../redux/hooks";
import { selectContactsOfKind } from "../../redux/selectors/contactSelectors";
import { NewContactSheet } from "./NewContactSheet";

export function useContactOptions(kind: ContactKind): Option<string>[] {
  return useWorkspace((workspace) => selectContactsOfKind(workspace, kind)).map(
    ({ id, company, category, person }) => ({
      value: id,
      label: company,
      hint: category ?? person,
    }),
  );
}

type PickerProps = { title: string; footer: ReactNode; onClose: () => void };

type ContactFieldProps = {
  kind: ContactKind;
  label: string;
  selectedNames: string[];
  renderPicker: (props: PickerProps) => ReactNode;
  onCreated: (contactId: string) => void;
  children?: ReactNode;
};

/** A field whose picker can also create the contact, without leaving the form. */
export function ContactField({
  kind,
  label,
  selectedNames,
  renderPicker,
  onCreated,
  children,
}: ContactFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"picker" | "newContact">();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Field label={label}>
      <FieldButton
        label={label}
        text={selectedNames.join(", ") || t("common.choose")}
        isPlaceholder={selectedNames.length === 0}
        icon={CONTACT_APPEARANCE[kind].icon}
        hasCaret
        isOpen={openSheet !== undefined}
        hasError={false}
        onPress={() => setOpenSheet("picker")}
      >
        {children}
      </FieldButton>
      {openSheet === "picker" &&
        renderPicker({
          title: label,
          onClose: closeSheet,
          footer: (
            <Button
              variant="tonal"
              icon={Add}
              label={t(`contacts.${kind}.new`)}
              onPress={() => setOpenSheet("newContact")}
            />
          ),
        })}
      {openSheet === "newContact" && (
        <NewContactSheet kind={kind} onSaved={({ id }) => onCreated(id)} onClose={closeSheet} />
      )}
    </Field>
  );
}

type SingleContactFieldProps = FieldProps<string | undefined> & {
  kind: ContactKind;
  options: readonly Option<string>[];
};

/** Chooses one optional contact. */
export function SingleContactField({
  kind,
  options,
  value,
  onChange,
}: SingleContactFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ContactField
      kind={kind}
      label={t(`contacts.${kind}.singular`)}
      selectedNames={options.filter((option) => option.value === value).map(({ label }) => label)}
      onCreated={onChange}
      renderPicker={(pickerProps) => (
        <OptionSheet
          {...pickerProps}
          options={[{ value: undefined, label: t("common.none") }, ...options]}
          value={value}
          onChange={onChange}
        />
      )}
    />
  );
}
