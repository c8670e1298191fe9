import type { ReactNode } from "react";
import { TextInput } from "react-native";
import type { DateTimePickerProps } from "../src/domain/ports/dateTimePicker";

/** Takes "2027-10-16" or "19:00" as text, and closes like Android's dialog. */
export function FakeDateTimePicker({
  value,
  label,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  function pickValue(text: string): void {
    onChange(text);
    onClose();
  }
  return <TextInput aria-label={label} defaultValue={value} onChangeText={pickValue} />;
}
