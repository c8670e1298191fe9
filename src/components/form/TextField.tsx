import { useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInputProps } from "react-native";
import type { FieldProps } from "../../hooks/useForm";
import { AppText } from "../AppText";
import { BareInput, type BareInputProps } from "./BareInput";
import { Field, useFieldBoxStyle } from "./Field";

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "none", autoCorrect: false },
  notes: { multiline: true, textAlignVertical: "top" },
  integer: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type Props = FieldProps<string> &
  Omit<BareInputProps, "value" | "onChange" | "onChangeText" | "style"> & {
    /** Chooses the keypad and the capitalization. */
    kind?: keyof typeof INPUT_PROPS_BY_KIND;
    hint?: string;
    /** A unit or a currency, at the end of the box. */
    suffix?: string;
    /** A button at the very end of the box. */
    trailingControl?: ReactNode;
  };

export function TextField({
  kind = "text",
  error,
  hint,
  suffix,
  trailingControl,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(isFocused, error !== undefined);
  const isLeftToRight = kind === "phone" || kind === "email" || kind === "decimal";
  return (
    <Field label={inputProps.label} error={error} hint={hint}>
      <View style={boxStyle}>
        <BareInput
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[kind === "notes" && styles.notes, isLeftToRight && styles.leftToRight]}
        />
        {suffix !== undefined && <AppText tone="neutral">{suffix}</AppText>}
        {trailingControl}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 104, maxHeight: 220, paddingVertical: 13 },
  leftToRight: { writingDirection: "ltr" },
});
