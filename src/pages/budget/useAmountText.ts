import { useTranslation } from "react-i18next";
import { MAX_AMOUNT_MINOR } from "../../domain/limits";
import { getFractionDigits } from "../../domain/money/currency";
import { formatDecimalText, getDecimalSeparator } from "../../domain/money/decimalText";
import { parseAmount, readAmount } from "../../domain/money/parseAmount";
import { useFormatters } from "../../i18n/LanguageProvider";

const EXAMPLE_AMOUNT_MAJOR = 1250;

type AmountText = {
  /** The text that an AmountField starts with. */
  formatText(amountMinor: number): string;
  /** Returns undefined for blank text, and null for text that is not an amount. */
  parseText(text: string): number | null | undefined;
  /** Returns undefined for blank text and for a valid amount. */
  describeError(text: string): string | undefined;
};

/** Converts between minor units and the text of an AmountField. */
export function useAmountText(currency: string): AmountText {
  const { t } = useTranslation();
  const { language, localizeDigits, formatMoney } = useFormatters();

  function formatText(amountMinor: number): string {
    return localizeDigits(formatDecimalText(amountMinor, currency, getDecimalSeparator(language)));
  }

  function parseText(text: string): number | null | undefined {
    return text.trim() === "" ? undefined : parseAmount(text, currency, language);
  }

  function describeError(text: string): string | undefined {
    const result = readAmount(text, currency, language);
    if (text.trim() === "" || typeof result === "number") return undefined;
    if (result === "tooLarge") {
      return t("budget.errors.tooLarge", { limit: formatMoney(MAX_AMOUNT_MINOR, currency) });
    }
    const example = formatText(EXAMPLE_AMOUNT_MAJOR * 10 ** getFractionDigits(currency));
    return t(`budget.errors.${result}`, { currency, example });
  }

  return { formatText, parseText, describeError };
}
