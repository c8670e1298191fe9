import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";
import type { DateTimePickerProps } from "../domain/ports/dateTimePicker";

// The picker runs in UTC, which has no clock changes, so its Date maps one to one to wall-clock text.
const TIME_ZONE_NAME = "UTC";

// iOS follows the locale for its 12- or 24-hour clock, and the app shows 24-hour times.
const IOS_LOCALES = { en: "en-GB", fr: "fr-FR", ar: "ar", "zh-Hans": "zh-Hans" };

function toDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

/** Opens the system dialog once. The library's component would reopen it at each render. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(props),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      onValueChange(_, date) {
        props.onChange(toValue(props, date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Only the spinner follows `locale` on iOS. */
function IosSpinner(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display="spinner"
      value={toDate(props)}
      timeZoneName={TIME_ZONE_NAME}
      locale={IOS_LOCALES[props.language]}
      themeVariant={props.isDark ? "dark" : "light"}
      accessibilityLabel={props.label}
      onValueChange={(_, date) => props.onChange(toValue(props, date))}
    />
  );
}

export const DeviceDateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSpinner;
