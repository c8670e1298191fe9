import { useNavigation } from "@react-navigation/native";
import ArchiveBox from "iconsax-react-nativejs/dist/cjs/ArchiveBox";
import ExportCurve from "iconsax-react-nativejs/dist/cjs/ExportCurve";
import FolderOpen from "iconsax-react-nativejs/dist/cjs/FolderOpen";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/list/RowGroup";
import { Section } from "../../components/list/Section";
import { useServices } from "../../hooks/useServices";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useSettings } from "../../redux/hooks";
import { EraseSheet } from "./EraseSheet";
import { SettingsRow } from "./SettingsRow";

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localization } = useServices();
  const { formatDateTime } = useFormatters();
  const { lastBackupAt } = useSettings();
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  const backupStatus =
    lastBackupAt === undefined
      ? t("settings.noBackup")
      : t("settings.lastBackup", {
          time: formatDateTime(
            lastBackupAt,
            localization.getDeviceLocale().timeZone,
            "dayMonthYear",
          ),
        });

  function openBackup(): void {
    setIsEraseOpen(false);
    navigation.navigate("Backup");
  }

  return (
    <Section title={t("settings.data")}>
      <RowGroup>
        <SettingsRow
          icon={ArchiveBox}
          title={t("settings.backup")}
          subtitle={backupStatus}
          onPress={openBackup}
        />
        <SettingsRow
          icon={ExportCurve}
          title={t("settings.export")}
          subtitle={t("settings.exportHint")}
          onPress={() => navigation.navigate("Export", {})}
        />
        <SettingsRow
          icon={FolderOpen}
          title={t("settings.openEventFile")}
          subtitle={t("settings.openEventFileHint")}
          onPress={() => navigation.navigate("OpenEventFile")}
        />
        <SettingsRow
          icon={Trash}
          title={t("settings.erase.title")}
          isDestructive
          onPress={() => setIsEraseOpen(true)}
        />
      </RowGroup>
      {isEraseOpen && <EraseSheet onBackUp={openBackup} onClose={() => setIsEraseOpen(false)} />}
    </Section>
  );
}
