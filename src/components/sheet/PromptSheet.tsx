import type { ReactNode } from "react";
import { Portal } from "react-native-paper";
import { z } from "zod";
import { nameSchema } from "../../domain/fieldSchemas";
import { useForm } from "../../hooks/useForm";
import { TextField } from "../form/TextField";
import { FormSheetBody } from "./FormSheetBody";

const promptSchema = z.object({ name: nameSchema });

type Props = {
  title: string;
  label: string;
  placeholder?: string;
  initialValue?: string;
  submitLabel: string;
  /** Resolves with true when the name was saved, which closes the sheet. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
};

/** Asks for one name or title. */
export function PromptSheet(props: Props): ReactNode {
  return (
    <Portal>
      <PromptForm {...props} />
    </Portal>
  );
}

function PromptForm({
  title,
  label,
  placeholder,
  initialValue = "",
  submitLabel,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const form = useForm({
    initialValues: { name: initialValue },
    toInput: (values) => values,
    schema: promptSchema,
    onSubmit: ({ name }) => onSubmit(name),
    onSaved: onClose,
  });
  return (
    <FormSheetBody form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        {...form.getFieldProps("name")}
        label={label}
        placeholder={placeholder}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheetBody>
  );
}
