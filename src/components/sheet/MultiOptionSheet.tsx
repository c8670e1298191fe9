import xor from "lodash/xor";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { Button } from "../Button";
import { OptionList, type Option } from "./OptionList";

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
        role="checkbox"
        selectedValues={values}
        onSelect={(value) => onChange(xor(values, [value]))}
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
