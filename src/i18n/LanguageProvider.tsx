import { createContext, use, useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useWorkspace } from "../redux/hooks";
import { createI18n } from "./createI18n";
import { createFormatters, type Formatters } from "./formatters";

const FormattersContext = createContext<Formatters | null>(null);

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useWorkspace(({ settings }) => settings.language);
  const numberingSystem = useWorkspace(({ settings }) => settings.numberingSystem);
  const formatters = useMemo(
    () => createFormatters(language, numberingSystem),
    [language, numberingSystem],
  );
  const i18n = useMemo(() => createI18n(formatters), [formatters]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (formatters === null) throw new Error("useFormatters requires a LanguageProvider ancestor");
  return formatters;
}
