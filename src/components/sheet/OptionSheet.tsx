import type { ReactNode } from "react";
import { Portal } from "react-native-paper";
import { OptionList, type Option } from "./OptionList";

export type { Option };

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  footer?: ReactNode;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** Chooses one option, and closes. */
export function OptionSheet<Value>({ value, onChange, ...listProps }: Props<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    listProps.onClose();
    if (selectedValue !== value) onChange(selectedValue);
  }
  return (
    <Portal>
      <OptionList {...listProps} role="radio" selectedValues={[value]} onSelect={selectValue} />
    </Portal>
  );
}
