import type { Language } from "../settings/language";

export type DateTimePickerProps = {
  mode: "date" | "time";
  /** "2027-10-16" in date mode and "19:00" in time mode: wall-clock values, with no zone. */
  value: string;
  label: string;
  language: Language;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Called when a picker that is a system dialog closes. */
  onClose: () => void;
};
