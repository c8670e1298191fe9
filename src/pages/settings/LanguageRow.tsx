import Global from "iconsax-react-nativejs/dist/cjs/Global";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { isRightToLeft, LANGUAGES, type Language } from "../../domain/settings/language";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../i18n/LanguageProvider";
import { updateSettings } from "../../redux/slices/settingsSlice";
import { SettingsChoiceRow } from "./SettingsRow";

/** Each language in its own words, so that its speakers find it from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  ar: "العربية",
  "zh-Hans": "简体中文",
};

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** LaunchGate restarts the app once a language of the other direction is stored. */
export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language: currentLanguage } = useFormatters();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  async function changeLanguage(language: Language): Promise<void> {
    const isConfirmed =
      isRightToLeft(language) === isRightToLeft(currentLanguage) ||
      (await confirmAction({
        title: t("settings.language.restartTitle", { language: LANGUAGE_NAMES[language] }),
        message: t("settings.language.restartMessage"),
        confirmLabel: t("settings.language.restart"),
      }));
    if (isConfirmed) await commit(updateSettings({ language }));
  }

  return (
    <SettingsChoiceRow
      icon={Global}
      title={t("settings.language.label")}
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      onChange={changeLanguage}
    />
  );
}
