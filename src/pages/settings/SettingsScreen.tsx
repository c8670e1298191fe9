import { useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/cjs/Clock";
import Coin1 from "iconsax-react-nativejs/dist/cjs/Coin1";
import Hashtag from "iconsax-react-nativejs/dist/cjs/Hashtag";
import InfoCircle from "iconsax-react-nativejs/dist/cjs/InfoCircle";
import Notification from "iconsax-react-nativejs/dist/cjs/Notification";
import union from "lodash/union";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCurrencyOptions } from "../../components/form/CurrencyField";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import type { Settings } from "../../domain/settings/settings";
import { toArabicDigits } from "../../domain/text/digits";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../redux/hooks";
import { updateSettings } from "../../redux/slices/settingsSlice";
import { ExactAlarmRow } from "../reminders/ExactAlarmRow";
import { formatLeadTime } from "../reminders/formatLeadTime";
import { AppearancePicker } from "./AppearancePicker";
import { DataSection } from "./DataSection";
import { LanguageRow } from "./LanguageRow";
import { SettingsChoiceRow, SettingsRow } from "./SettingsRow";

const LEAD_TIMES_MIN = [0, 15, 30, 60, 120, 1440, 2880];
const SAMPLE_DIGITS = "123";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const settings = useSettings();
  const currencyOptions = useCurrencyOptions();
  const commit = useCommit();

  function saveSettings(changes: Partial<Settings>): void {
    void commit(updateSettings(changes));
  }

  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader title={t("settings.title")} subtitle={t("settings.subtitle")} />
        <ScrollBody>
          <Section title={t("settings.general")}>
            <RowGroup>
              <LanguageRow />
              {settings.language === "ar" && (
                <SettingsChoiceRow
                  icon={Hashtag}
                  title={t("settings.digits.label")}
                  options={[
                    {
                      value: "arab",
                      label: t("settings.digits.arab"),
                      hint: toArabicDigits(SAMPLE_DIGITS),
                    },
                    { value: "latn", label: t("settings.digits.latn"), hint: SAMPLE_DIGITS },
                  ]}
                  value={settings.numberingSystem}
                  onChange={(numberingSystem) => saveSettings({ numberingSystem })}
                />
              )}
              <SettingsChoiceRow
                icon={Coin1}
                title={t("settings.currency")}
                options={currencyOptions}
                value={settings.currency}
                onChange={(currency) => saveSettings({ currency })}
              />
            </RowGroup>
          </Section>
          <Section title={t("settings.appearance.label")}>
            <AppearancePicker
              value={settings.appearance}
              onChange={(appearance) => saveSettings({ appearance })}
            />
          </Section>
          <Section title={t("reminders.title")}>
            <RowGroup>
              <SettingsRow
                icon={Notification}
                title={t("settings.allReminders")}
                onPress={() => navigation.navigate("Reminders")}
              />
              <SettingsChoiceRow
                icon={Clock}
                title={t("settings.leadTime")}
                options={union(LEAD_TIMES_MIN, [settings.reminderLeadMin]).map((value) => ({
                  value,
                  label: formatLeadTime(value, t),
                }))}
                value={settings.reminderLeadMin}
                onChange={(reminderLeadMin) => saveSettings({ reminderLeadMin })}
              />
              {system.openExactAlarmSettings && (
                <ExactAlarmRow openSettings={system.openExactAlarmSettings} />
              )}
            </RowGroup>
          </Section>
          <DataSection />
          <RowGroup>
            <SettingsRow
              icon={InfoCircle}
              title={t("settings.about.title")}
              subtitle={t("settings.about.version", { version: system.appVersion })}
              onPress={() => navigation.navigate("About")}
            />
          </RowGroup>
        </ScrollBody>
      </FormColumn>
    </Screen>
  );
}
