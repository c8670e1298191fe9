import Coin1 from "iconsax-react-nativejs/dist/cjs/Coin1";
import memoize from "lodash/memoize";
import partition from "lodash/partition";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listCurrencies } from "../../domain/money/currency";
import type { FieldProps } from "../../hooks/useForm";
import { useFormatters } from "../../i18n/LanguageProvider";
import { getCurrencyName } from "../../i18n/currencyNames";
import type { Language } from "../../domain/settings/language";
import { useWorkspace } from "../../redux/hooks";
import type { Option } from "../sheet/OptionSheet";
import { SelectField } from "./SelectField";

const listOptions = memoize((language: Language): Option<string>[] =>
  partition(listCurrencies(), ({ code }) => getCurrencyName(code, language) !== undefined)
    .flat()
    .map(({ code, englishName }) => ({
      value: code,
      label: code,
      hint: getCurrencyName(code, language) ?? englishName,
    })),
);

/** Every ISO 4217 currency: the default one first, then the widely used ones, then the rest. */
export function useCurrencyOptions(): readonly Option<string>[] {
  const { language } = useFormatters();
  const defaultCurrency = useWorkspace(({ settings }) => settings.currency);
  return partition(listOptions(language), ({ value }) => value === defaultCurrency).flat();
}

type Props = FieldProps<string> & { label?: string; hint?: string };

export function CurrencyField({ label, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useCurrencyOptions();
  return (
    <SelectField
      {...fieldProps}
      label={label ?? t("budget.currency")}
      icon={Coin1}
      options={options}
    />
  );
}
