import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useServices } from "../../hooks/useServices";
import { LaunchNotice } from "./LaunchNotice";

export function RecoveryScreen({ onReopen }: { onReopen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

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
    </LaunchNotice>
  );
}
