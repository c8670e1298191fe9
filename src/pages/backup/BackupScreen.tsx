import DocumentDownload from "iconsax-react-nativejs/dist/cjs/DocumentDownload";
import Lock1 from "iconsax-react-nativejs/dist/cjs/Lock1";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { FormSection } from "../../components/form/FormSection";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenFooter } from "../../components/screen/ScreenFooter";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollBody } from "../../components/screen/ScrollBody";
import type { StackScreenProps } from "../../routes/routeParams";
import { BackupStatusCard } from "./BackupStatusCard";
import { RestoreButton } from "./RestoreButton";
import { useBackup } from "./useBackup";

export function BackupScreen({ navigation }: StackScreenProps<"Backup">): ReactNode {
  const { t } = useTranslation();
  const { startBackup, isRunning, progressDialog } = useBackup();
  return (
    <Screen>
      <FormColumn>
        <ScreenHeader
          title={t("archive.backup.title")}
          subtitle={t("archive.backup.subtitle")}
          onBack={navigation.goBack}
        />
      </FormColumn>
      <ScrollBody isNarrow>
        <BackupStatusCard />
        <Banner icon={Lock1} tone="accent" message={t("archive.backup.advice")} />
        <FormSection title={t("archive.restore.title")}>
          <AppText tone="neutral">{t("archive.restore.hint")}</AppText>
          <RestoreButton variant="secondary" />
        </FormSection>
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={t("archive.backup.action")}
          icon={DocumentDownload}
          isLoading={isRunning}
          onPress={startBackup}
        />
      </ScreenFooter>
      {progressDialog}
    </Screen>
  );
}
