import type { Icon } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../hooks/useForm";
import { OptionSheet, type Option } from "../sheet/OptionSheet";
import { Field } from "./Field";
import { FieldButton } from "./FieldButton";

type Props<Value> = FieldProps<Value> & {
  label: string;
  icon?: Icon;
  hint?: string;
  /** For an optional field, include an option whose value is undefined. */
  options: readonly Option<Value>[];
};

export function SelectField<Value extends string | number | undefined>({
  label,
  icon,
  hint,
  options,
  value,
  error,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={selectedOption?.label ?? t("common.choose")}
        isPlaceholder={selectedOption?.value === undefined}
        icon={icon}
        hasCaret
        isOpen={isOpen}
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
