import ArchiveBox from "iconsax-react-nativejs/dist/cjs/ArchiveBox";
import CloudCross from "iconsax-react-nativejs/dist/cjs/CloudCross";
import Code from "iconsax-react-nativejs/dist/cjs/Code";
import Lock1 from "iconsax-react-nativejs/dist/cjs/Lock1";
import ShieldTick from "iconsax-react-nativejs/dist/cjs/ShieldTick";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { TextRow } from "../../components/list/TextRow";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../routes/routeParams";
import { SettingsRow } from "./SettingsRow";

const APP_ICON = require("../../../assets/icon.png");

const PRIVACY_STATEMENTS = [
  { key: "collection", icon: ShieldTick },
  { key: "offline", icon: CloudCross },
  { key: "backups", icon: ArchiveBox },
  { key: "permissions", icon: Lock1 },
] as const;

export function AboutScreen({ navigation }: StackScreenProps<"About">): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader title={t("settings.about.title")} onBack={() => navigation.goBack()} />
        <ScrollBody>
          <View style={styles.identity}>
            <Image source={APP_ICON} alt="" style={styles.icon} />
            <AppText variant="title">{t("common.appName")}</AppText>
            <AppText tone="neutral" isCentered>
              {t("settings.about.tagline")}
            </AppText>
            <Badge
              tone="accent"
              label={t("settings.about.version", { version: system.appVersion })}
            />
          </View>
          <Section title={t("settings.about.privacy")}>
            <RowGroup>
              {PRIVACY_STATEMENTS.map(({ key, icon }) => (
                <TextRow
                  key={key}
                  icon={icon}
                  tone="success"
                  title={t(`settings.about.${key}.title`)}
                  text={t(`settings.about.${key}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
          <RowGroup>
            <SettingsRow
              icon={Code}
              title={t("settings.licences.title")}
              onPress={() => navigation.navigate("Licences")}
            />
          </RowGroup>
        </ScrollBody>
      </FormColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingTop: 4, gap: 6 },
  icon: { width: 72, height: 72, marginBottom: 4, borderRadius: 20 },
});
