import ArrowUp from "iconsax-react-nativejs/dist/cjs/ArrowUp";
import Danger from "iconsax-react-nativejs/dist/cjs/Danger";
import Refresh from "iconsax-react-nativejs/dist/cjs/Refresh";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { TextButton } from "../../components/TextButton";
import { showToast } from "../../components/toast/showToast";
import { useAppDispatch, useAppStore } from "../../redux/hooks";
import { loadWorkspace } from "../../redux/thunks/loadWorkspace";
import { RestoreButton } from "../backup/RestoreButton";
import { EraseSheet } from "../settings/EraseSheet";
import { LaunchNotice } from "./LaunchNotice";

const REASON_ICONS = { unreadable: Danger, newerVersion: ArrowUp };

/** Writes nothing until the user restores or erases. */
export function UnreadableWorkspaceScreen({
  reason,
}: {
  reason: keyof typeof REASON_ICONS;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isRetrying, setIsRetrying] = useState(false);
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  async function retryLoad(): Promise<void> {
    setIsRetrying(true);
    await dispatch(loadWorkspace());
    setIsRetrying(false);
    if (store.getState().loadStatus !== "ready") {
      showToast({ tone: "error", message: t("launch.retryFailed") });
    }
  }

  return (
    <LaunchNotice
      icon={REASON_ICONS[reason]}
      tone="warning"
      title={t(`launch.${reason}.title`)}
      hint={t(`launch.${reason}.hint`)}
    >
      <Button icon={Refresh} label={t("common.retry")} isLoading={isRetrying} onPress={retryLoad} />
      <RestoreButton variant="surface" />
      <TextButton
        tone="danger"
        label={t("settings.erase.title")}
        onPress={() => setIsEraseOpen(true)}
      />
      {isEraseOpen && <EraseSheet onClose={() => setIsEraseOpen(false)} />}
    </LaunchNotice>
  );
}
