import Calendar from "iconsax-react-nativejs/dist/cjs/Calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FieldProps } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useAppTheme } from "../../theme/appTheme";
import { Field } from "./Field";
import { FieldButton } from "./FieldButton";

type PickerMode = "date" | "time";

/** `value` is a LocalDateTime, or a LocalDate, in which case the field has no time button. */
type Props = FieldProps<string> & { label: string; hint?: string };

export function DateTimeField({ label, hint, value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { language, formatLocalDate, localizeDigits } = useFormatters();
  const { dark: isDark } = useAppTheme();
  const [openMode, setOpenMode] = useState<PickerMode>();

  const date = value.slice(0, 10);
  const time = value.slice(11);
  const labels = { date: t("common.dateOf", { label }), time: t("common.timeOf", { label }) };

  function getButtonProps(mode: PickerMode): {
    label: string;
    isOpen: boolean;
    hasError: boolean;
    onPress: () => void;
  } {
    const isOpen = openMode === mode;
    return {
      label: labels[mode],
      isOpen,
      hasError: error !== undefined,
      onPress: () => setOpenMode(isOpen ? undefined : mode),
    };
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.buttons}>
        <FieldButton
          {...getButtonProps("date")}
          text={formatLocalDate(date, "full")}
          icon={Calendar}
          style={styles.date}
        />
        {time !== "" && <FieldButton {...getButtonProps("time")} text={localizeDigits(time)} />}
      </View>
      {openMode !== undefined && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={openMode === "date" ? date : time}
          label={labels[openMode]}
          language={language}
          isDark={isDark}
          onChange={(picked) =>
            onChange(openMode === "date" ? picked + value.slice(10) : `${date}T${picked}`)
          }
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  date: { flexGrow: 1, flexShrink: 1 },
});
