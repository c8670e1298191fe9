import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { TextField } from "../../components/form/TextField";
import { Touchable } from "../../components/Touchable";
import { isAmbiguousAmount, parseAmount } from "../../domain/money/parseAmount";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";
import { MIN_TOUCH_SIZE } from "../../theme/layout";

const LEADING_SIGN = /^\s*[-−+]/;
const LEADING_MINUS = /^\s*[-−]/;
const SIGN_GLYPH = "+/−";

type Props = Omit<ComponentProps<typeof TextField>, "kind" | "suffix" | "trailingControl"> & {
  currency: string;
};

/** A phone's decimal keypad has no minus key, so the field has a button that toggles the sign. */
export function AmountField({ currency, hint, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { language, formatMoney, joinFacts } = useFormatters();
  const styles = useStyles();
  const { label, value, onChange } = fieldProps;
  const isNegative = LEADING_MINUS.test(value);

  // The keypad's separator follows the device's region, which may not be the app's language.
  const ambiguousMinor = isAmbiguousAmount(value) ? parseAmount(value, currency, language) : null;
  const readingText =
    ambiguousMinor !== null &&
    t("budget.editor.readAs", { amount: formatMoney(ambiguousMinor, currency) });

  return (
    <TextField
      {...fieldProps}
      kind="decimal"
      hint={joinFacts(readingText, hint) || undefined}
      suffix={currency}
      trailingControl={
        <Touchable
          role="switch"
          label={t("budget.editor.negative", { label })}
          aria-checked={isNegative}
          onPress={() => onChange((isNegative ? "" : "-") + value.replace(LEADING_SIGN, ""))}
          style={styles.target}
        >
          <View style={[styles.key, isNegative && styles.negativeKey]}>
            <AppText
              variant="label"
              tone={isNegative ? "accent" : "neutral"}
              maxFontSizeMultiplier={1.2}
            >
              {SIGN_GLYPH}
            </AppText>
          </View>
        </Touchable>
      }
    />
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginEnd: -8,
    justifyContent: "center",
  },
  key: {
    height: 36,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: palette.divider,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.surface,
  },
  negativeKey: { borderColor: palette.accent, backgroundColor: palette.tones.accent.container },
}));
