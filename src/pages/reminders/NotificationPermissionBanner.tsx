import NotificationBing from "iconsax-react-nativejs/dist/cjs/NotificationBing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../redux/hooks";
import { selectHasPendingReminder } from "../../redux/selectors/reminderSelectors";
import { useNotificationPermission } from "./useNotificationPermission";

/** Renders null unless a pending reminder cannot be scheduled for lack of permission. */
export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const now = useNow();
  const { permission, requestPermission } = useNotificationPermission();
  const hasPendingReminder = useWorkspace((workspace) => selectHasPendingReminder(workspace, now));
  if (!hasPendingReminder || permission === undefined || permission === "granted") return null;

  const allowAction = { label: t("reminders.permission.allow"), onPress: requestPermission };
  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () => void system.openAppSettings().catch(console.warn),
  };
  return (
    <Banner
      icon={NotificationBing}
      title={t("reminders.permission.title")}
      message={t("reminders.permission.message")}
      actions={permission === "denied" ? [settingsAction] : [allowAction, settingsAction]}
    />
  );
}
