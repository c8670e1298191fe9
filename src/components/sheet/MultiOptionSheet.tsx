import xor from "lodash/xor";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { Button } from "../Button";
import { OptionList, type Option } from "./OptionList";
import { SheetRow } from "./SheetRow";

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Shown above the Done button. */
  footer?: ReactNode;
  onChange: (values: Value[]) => void;
  onClose: () => void;
};

/** Toggles any number of options, and stays open until Done. */
export function MultiOptionSheet<Value>({
  values,
  footer,
  onChange,
  ...listProps
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Portal>
      <OptionList
        {...listProps}
        renderOption={(option) => (
          <SheetRow
            role="checkbox"
            label={option.label}
            hint={option.hint}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => onChange(xor(values, [option.value]))}
          />
        )}
        footer={
          <>
            {footer}
            <Button label={t("common.done")} onPress={listProps.onClose} />
          </>
        }
      />
    </Portal>
  );
}
