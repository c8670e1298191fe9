import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../redux/hooks";
import { useBackup } from "../backup/useBackup";
import { LaunchNotice } from "./LaunchNotice";

/** Offers a backup too, so that an error that recurs cannot lock the user's data in. */
export function RecoveryScreen({ onReopen }: { onReopen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const isLoaded = useAppSelector((state) => state.loadStatus === "ready");
  const { startBackup, isRunning, progressDialog } = useBackup();

  // An error in the first render comes before LaunchGate has hidden the splash screen.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <LaunchNotice
      icon={Danger}
      tone="warning"
      title={t("launch.crash.title")}
      hint={t("launch.crash.hint")}
    >
      <Button label={t("launch.crash.reopen")} onPress={onReopen} />
      {isLoaded && (
        <Button
          variant="surface"
          label={t("settings.erase.backUpFirst")}
          isLoading={isRunning}
          onPress={startBackup}
        />
      )}
      {progressDialog}
    </LaunchNotice>
  );
}
