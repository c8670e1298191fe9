import type { ReactNode } from "react";
import type { DateTimePickerProps } from "../../src/domain/ports/dateTimePicker";

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  isDark,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      defaultValue={value}
      min={mode === "date" ? "2000-01-01" : undefined}
      max={mode === "date" ? "2099-12-31" : undefined}
      onChange={({ target }) =>
        target.value !== "" && target.validity.valid && onChange(target.value)
      }
      onKeyDown={({ key }) => key === "Enter" && onClose()}
      style={{
        padding: 12,
        border: "1px solid gray",
        borderRadius: 16,
        font: "16px system-ui",
        colorScheme: isDark ? "dark" : "light",
      }}
    />
  );
}
